import { commandIn, settingIn } from '../frames';
import type { World } from '../world';
import type { Judge } from './judge';

const PING_EVERY_MS = 2000;

/** A change on the bar that the app did not ask for, and the sign of it that the app has had. */
export type Upset = { at: number; sign?: 'pause' | 'text' };

/**
 * Keeps what has happened to the bar without the app being told, which is all that the other judges
 * excuse: a reboot, and an old command that the bar has carried out after a newer one.
 */
export class Unseen implements Judge {
  lastReboot: Upset | null = null;
  /** A reboot stopped the wings, and nothing has told of them since. */
  hidesWings = false;

  /** By target, until the bar is given that setting again. */
  private readonly forgotten = new Map<string, Upset>();
  /** By target, until the app hears the ACK of the old command. */
  private readonly overtaken = new Map<string, Upset & { command: string }>();
  /** The commands written on this connection, by number and in order. */
  private readonly written = new Map<number, string>();
  private readonly lastWritten = new Map<string, string>();
  private lastLineAt: number | null = null;
  private lastStatAt: number | null = null;
  private longestUsualGapMs = 0;
  private onScreenAt = 0;
  /** Until a module has reported twice, nobody knows the pace of the bar's STATs. */
  private hasSeenRound = false;
  private readonly reporters = new Set<string>();
  private reboots: (Upset & { endsAt: number })[] = [];

  constructor(private readonly world: World) {}

  hides = (target: string) => this.upsetOf(target) !== undefined;

  upsetOf(target: string): Upset | undefined {
    return this.forgotten.get(target) ?? this.overtaken.get(target);
  }

  barReboots(ms: number) {
    const { bar, now } = this.world;
    const reboot = { at: now, endsAt: now + ms };
    this.lastReboot = reboot;
    this.reboots.push(reboot);
    this.hidesWings = true;
    for (const target of Object.keys(bar.held)) {
      if (target !== 'PWR;ALL') this.forgotten.set(target, reboot);
    }
  }

  /** The app confirms everything anew on each connection, so nothing older is an excuse. */
  radioUp() {
    [this.forgotten, this.overtaken, this.written, this.reporters].forEach((each) => each.clear());
    this.reboots = [];
    this.hasSeenRound = false;
    this.lastLineAt = this.lastStatAt = null;
    this.longestUsualGapMs = 0;
  }

  inspect() {
    if (this.world.state.phone.onScreen) this.onScreenAt = this.world.now;
  }

  wrote(frame: string) {
    const parsed = commandIn(frame);
    if (parsed) this.written.set(parsed.sequence, parsed.command);
    if (parsed?.target) this.lastWritten.set(parsed.target, parsed.command);
  }

  barCarriedOut(command: string) {
    const { bar, now } = this.world;
    const { target } = settingIn(command);
    if (!target) return;
    // A mode that the bar had forgotten is a change of mode to it, which may cost it its heights.
    const lostMode = target === 'MODE;ALL' && this.upsetOf(target);
    if (lostMode && bar.traits.modeForgetsHeights)
      for (const { address } of this.world.shown.modules)
        this.forgotten.set(`H0;${address}`, lostMode);
    this.forgotten.delete(target);
    this.overtaken.delete(target);
    if (bar.traits.finishLateMs.length > 0 && this.lastWritten.get(target) !== command)
      this.overtaken.set(target, { at: now, signAt: null, command });
  }

  heard([type, field]: string[], line: string) {
    const acknowledged = type === 'ACK' && this.written.get(Number(field));
    for (const [target, { command }] of this.overtaken) {
      if (command === acknowledged) this.overtaken.delete(target);
    }
    this.watchForSigns(line);
    if (type === 'STAT') this.learnPace(field!);
  }

  private learnPace(address: string) {
    const { now } = this.world;
    const since = this.lastStatAt ?? now;
    if (since > (this.lastReboot?.at ?? -1))
      this.longestUsualGapMs = Math.max(
        this.longestUsualGapMs,
        Math.min(now - since, PING_EVERY_MS),
      );
    this.lastStatAt = now;
    this.hasSeenRound ||= this.reporters.has(address);
    this.reporters.add(address);
  }

  /** A sign is the boot text, or a pause of twice the bar's longest usual one and half a second more. */
  private watchForSigns(line: string) {
    const { bar, now, phone } = this.world;
    const { statEveryMs, statsInBurst, commandMs, bootText } = bar.traits;
    const statGapMs = statsInBurst ? statEveryMs : statEveryMs / bar.addresses.length;
    const ownGapMs = Math.min(this.hasSeenRound ? statGapMs : Infinity, PING_EVERY_MS) + commandMs;
    const since = this.lastLineAt ?? now;
    const gapMs = now - since;
    const isPause = gapMs > 2 * Math.max(ownGapMs, this.longestUsualGapMs) + 500;
    // An app that was frozen cannot tell the bar's pause from its own. Off the screen, frozen
    // timers are the rule, and only frozen events count.
    const stoodStill = this.onScreenAt >= since && phone.longestStandstillSince(since + 1) > 0;
    const couldTell = phone.eventsThawedAt < since && !stoodStill;
    const ended = this.reboots.filter(({ endsAt }) => endsAt <= now);
    const paused = isPause && couldTell ? ended.filter(({ endsAt }) => since < endsAt) : [];

    for (const reboot of paused) reboot.sign = 'pause';
    if (paused.length === 0) this.longestUsualGapMs = Math.max(this.longestUsualGapMs, gapMs);
    else this.world.note('  the pause of a reboot ends');
    if (line === bootText && ended.length > 0) this.reboots.shift()!.sign ??= 'text';
    this.lastLineAt = now;
  }
}
