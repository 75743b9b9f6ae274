import { LINK_MS } from '@/domain/linkTimings';

import type { BarBuffer } from './barBuffer';
import { type Clock, stopwatch, Timer } from './clock';
import type { Power } from './power';
import type { QuietWatch } from './quietWatch';
import type { SettingsSender } from './settingsSender';

/** `incomplete`: the bar lacks settings that the operator has not agreed to do without. */
export type StartResult = 'on' | 'notOn' | 'incomplete';

/** A poor radio gives a sign in every round, and must not keep the bar off for good. */
const MOST_ROUNDS = { afterLoss: 2, afterStrayText: 4 };

type Options = {
  clock: Clock;
  buffer: BarBuffer;
  quiet: QuietWatch;
  settings: SettingsSender;
  power: Power;
  ping(): void;
};

type Attempt = {
  /** The keys that the operator has agreed to do without. */
  excused: string[];
  /** Edits made before the tap are stored first. Without a resend, a PONG shows that the bar is up. */
  awaits: 'edits' | 'settings' | 'pong';
  hasPinged: boolean;
  hasRetried: boolean;
  rounds: number;
  total: number;
  resolve(result: StartResult): void;
};

/** Lets Power on reach only a bar that cannot have restarted since its settings were confirmed. */
export class StartUp {
  private attempt: Attempt | null = null;
  private lastSignAt = -Infinity;
  private lastStrayTextAt = -Infinity;
  private syncBeganAt = -Infinity;
  /** The bar's working time when the full sync that is under way began. */
  private workBeforeSync: number | null = null;
  private quickestSyncMs = Infinity;
  private sinceSync = () => Infinity;
  private readonly pongDeadline: Timer;

  constructor(private readonly options: Options) {
    this.pongDeadline = new Timer(options.clock);
  }

  noteStrayText(): void {
    this.lastStrayTextAt = this.options.clock.now();
    this.noteSign();
  }

  /** A lost or late frame, or a time in which the bar was not watched. */
  noteSign(at = this.options.clock.now()): void {
    this.lastSignAt = Math.max(this.lastSignAt, at);
  }

  /** Call when every setting is about to be sent. */
  fullSyncBegins(): void {
    this.syncBeganAt = this.options.clock.now();
    this.workBeforeSync = this.options.buffer.workMs;
  }

  switchOn(anyway: boolean, editsStored: Promise<unknown>): Promise<StartResult> {
    const { power, settings } = this.options;
    const excused = settings.book.keysIn('failed');
    if (!power.canSwitchOn) return Promise.resolve('notOn');
    if (excused.length > 0 && !anyway) return Promise.resolve('incomplete');
    return new Promise((resolve) => {
      const attempt: Attempt = {
        excused,
        awaits: 'edits',
        hasPinged: false,
        hasRetried: false,
        rounds: 0,
        total: 0,
        resolve,
      };
      this.attempt = attempt;
      power.requestOn((isOn) => {
        this.attempt = null;
        this.pongDeadline.stop();
        resolve(isOn ? 'on' : 'notOn');
      });
      void editsStored.then(() => {
        attempt.awaits = 'settings';
        if (this.attempt === attempt) settings.resend(settings.book.keysIn('inDoubt'));
      });
    });
  }

  /** Call after each change of the settings, with the number that are still on their way. */
  follow(open: number): void {
    const { clock, buffer, power } = this.options;
    if (open === 0 && this.workBeforeSync !== null) {
      this.quickestSyncMs = Math.min(this.quickestSyncMs, buffer.workMs - this.workBeforeSync);
      this.workBeforeSync = null;
      this.sinceSync = stopwatch(clock);
    }
    const { attempt } = this;
    if (attempt?.awaits !== 'settings') return;
    if (open === 0) return this.decide(attempt);
    attempt.total = Math.max(attempt.total, open);
    power.showResending({ done: attempt.total - open, total: attempt.total });
  }

  endWaitForPong(): void {
    const { attempt } = this;
    if (attempt?.awaits !== 'pong') return;
    this.pongDeadline.stop();
    Object.assign(attempt, { awaits: 'settings', hasPinged: true });
    this.follow(this.options.settings.book.keysIn('due', 'sent').length);
  }

  private awaitPong(attempt: Attempt): void {
    attempt.awaits = 'pong';
    this.pongDeadline.start(2 * (this.options.buffer.pace.pongMs + LINK_MS.earliestOverdue), () => {
      this.noteSign();
      this.endWaitForPong();
    });
    this.options.ping();
  }

  private decide(attempt: Attempt): void {
    const { settings, power } = this.options;
    const lacking = settings.book.keysIn('failed').filter((key) => !attempt.excused.includes(key));
    const isRefused = lacking.some((key) => settings.book.get(key)?.failure?.type === 'refused');
    // Among so many commands, a poor radio now and then loses all three tries of one.
    if (lacking.length > 0 && !isRefused && !attempt.hasRetried) {
      attempt.hasRetried = true;
      return settings.resend(lacking);
    }
    if (lacking.length > 0) {
      attempt.resolve('incomplete');
      return power.withdrawOn();
    }
    const keys = settings.book.keysIn('confirmed', 'inDoubt');
    const mostRounds =
      MOST_ROUNDS[this.lastStrayTextAt >= this.syncBeganAt ? 'afterStrayText' : 'afterLoss'];
    if (this.needsResend && attempt.rounds < mostRounds && keys.length > 0) {
      attempt.rounds += 1;
      this.fullSyncBegins();
      return settings.resend(keys);
    }
    if (attempt.rounds === 0 && !attempt.hasPinged) return this.awaitPong(attempt);
    this.attempt = null;
    power.writeOn(() => !this.mayBeRestarting);
  }

  private get needsResend(): boolean {
    const isQuick = this.quickestSyncMs <= LINK_MS.slowSync;
    return (
      this.lastSignAt >= this.syncBeganAt ||
      this.mayBeRestarting ||
      (isQuick && this.sinceSync() > LINK_MS.syncStaysFresh)
    );
  }

  private get mayBeRestarting(): boolean {
    const { quiet, buffer } = this.options;
    return quiet.isUnsettled || buffer.hasMissedPong;
  }
}
