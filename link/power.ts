import { type Clock, Timer } from './clock';
import type { CommandQueue, Outcome } from './commandQueue';
import { type Emit, isPowerSurely, type PowerReport, UNKNOWN_POWER } from './events';
import { POWER_OFF, POWER_ON } from './protocol';

export const POWER_SLOT = 'power';
const REPEAT_OFF_MS = 5000;
/** A tap this soon after switching off is the cab bouncing. */
const BOUNCE_MS = 1000;

/** The bar's power on one connection. Whatever is uncertain ends in Power off. */
export class Power {
  /** Power on was written, and no Power off has been confirmed since. */
  private mayBeOn = false;
  private awaitingOff: ((outcome: Outcome | null) => void)[] = [];
  private readonly repeat: Timer;
  private readonly bounce: Timer;

  constructor(
    /** What the previous connection left. */
    public report: PowerReport,
    private readonly queue: CommandQueue,
    clock: Clock,
    private readonly emit: Emit,
    /** Runs when Power off is about to be written, and again when the bar confirms it. */
    private readonly onStopping: () => void,
  ) {
    this.repeat = new Timer(clock);
    this.bounce = new Timer(clock);
  }

  switchOn(): void {
    if (!isPowerSurely(this.report, 'off') || this.bounce.running) return;
    this.set({ requested: 'on', wasOn: false });
    this.queue.enqueue({
      slot: POWER_SLOT,
      text: POWER_ON,
      onWrite: () => (this.mayBeOn = true),
      onOutcome: (outcome) => {
        if (outcome.type === 'acknowledged') return this.set({ confirmed: 'on', requested: null });
        this.mayBeOn = outcome.mayHaveApplied;
        this.set({ requested: null, inDoubt: this.mayBeOn });
        if (this.mayBeOn) this.repeatOff();
        this.emit({ type: 'commandFailed', command: { kind: 'powerOn' }, failure: outcome });
      },
    });
  }

  /** The operator's Power off. Resolves with null if the link ends first. */
  switchOff(): Promise<Outcome | null> {
    if (this.report.requested === 'on') this.queue.cancel(POWER_SLOT);
    this.set({ requested: 'off', wasOn: false });
    return this.ensureOff();
  }

  /** The app's own Power off, which opens a sync. */
  ensureOff(): Promise<Outcome | null> {
    return new Promise((resolve) => {
      this.awaitingOff.push(resolve);
      this.writeOff();
    });
  }

  /** Nobody is watching, so Power on is not written again. */
  leaveScreen(): void {
    if (this.report.requested === 'on' && !this.queue.stopWriting(POWER_SLOT))
      this.set({ requested: null });
  }

  dismissWasOn(): void {
    if (isPowerSurely(this.report, 'off')) this.set({ wasOn: false });
  }

  close(): void {
    this.repeat.stop();
    this.bounce.stop();
    const { inDoubt, wasOn } = this.report;
    this.set({ ...UNKNOWN_POWER, inDoubt, wasOn: wasOn || this.mayBeOn });
    this.resolveOff(null);
  }

  private writeOff(): void {
    this.onStopping();
    this.queue.sendNow({
      slot: POWER_SLOT,
      text: POWER_OFF,
      onOutcome: (outcome) => this.offEnded(outcome),
    });
  }

  private repeatOff(): void {
    this.repeat.start(REPEAT_OFF_MS, () => this.repeatOff());
    this.writeOff();
  }

  private offEnded(outcome: Outcome): void {
    const { confirmed, requested, inDoubt } = this.report;
    if (outcome.type === 'acknowledged') {
      this.mayBeOn = false;
      this.repeat.stop();
      if (requested || inDoubt) this.bounce.start(BOUNCE_MS, () => {});
      this.onStopping();
      this.set({ confirmed: 'off', requested: null, inDoubt: false });
    } else if (outcome.type === 'refused') {
      this.repeat.stop();
      const known =
        confirmed === 'on' ? !outcome.mayHaveApplied : confirmed === 'off' && !this.mayBeOn;
      this.set({ requested: null, inDoubt: inDoubt || !known });
    } else {
      this.set({ requested: null, inDoubt: true });
      if (!this.repeat.running) this.repeatOff();
    }
    if (requested && outcome.type !== 'acknowledged') {
      this.emit({ type: 'commandFailed', command: { kind: 'powerOff' }, failure: outcome });
    }
    this.resolveOff(outcome);
  }

  private resolveOff(outcome: Outcome | null): void {
    this.awaitingOff.splice(0).forEach((resolve) => resolve(outcome));
  }

  private set(change: Partial<PowerReport>): void {
    this.report = { ...this.report, ...change };
    this.emit({ type: 'power', report: this.report });
  }
}
