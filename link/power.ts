import { LINK_MS } from '@/domain/linkTimings';

import { type Clock, Timer } from './clock';
import type { Command, Failure, Outcome } from './command';
import type { CommandQueue } from './commandQueue';
import { type Emit, isPowerSurely, type PowerReport, UNKNOWN_POWER } from './events';
import { POWER_OFF, POWER_ON } from './protocol';

export const POWER_SLOT = 'power';

/** The bar's power on one connection. Whatever is uncertain ends in Power off. */
export class Power {
  /** Power on was written, and no Power off has been confirmed since. */
  private mayBeOn = false;
  private onStartEnded: ((isOn: boolean) => void) | null = null;
  private awaitingOff: ((outcome: Outcome | null) => void)[] = [];
  private refusals = 0;
  private readonly repeat: Timer;
  private readonly rest: Timer;

  constructor(
    /** What the previous connection left. */
    public report: PowerReport,
    private readonly queue: CommandQueue,
    clock: Clock,
    private readonly emit: Emit,
    private readonly hooks: {
      /** Runs when Power off is about to be written, and again when the bar confirms it. */
      onStopping(): void;
      onOff(): void;
      areSettingsDue(): boolean;
    },
  ) {
    this.repeat = new Timer(clock);
    this.rest = new Timer(clock);
  }

  /** The bar has confirmed Power off, and no Power on has been written since. */
  get isOff(): boolean {
    return this.report.confirmed === 'off' && !this.mayBeOn && !this.report.inDoubt;
  }

  get canSwitchOn(): boolean {
    const { wentQuiet, requested, inDoubt, resting } = this.report;
    const mayHaveStopped = wentQuiet && requested === null && !inDoubt;
    return (isPowerSurely(this.report, 'off') || mayHaveStopped) && !resting;
  }

  /** Shows the operator's request. `onEnded` runs once, however it ends. */
  requestOn(onEnded: (isOn: boolean) => void): void {
    this.repeat.stop();
    this.queue.cancel(POWER_SLOT);
    this.onStartEnded = onEnded;
    this.set({ requested: 'on', stoppedByApp: false });
  }

  showResending(resending: { done: number; total: number }): void {
    const shown = this.report.resending;
    if (shown?.done !== resending.done || shown.total !== resending.total) this.set({ resending });
  }

  writeOn(mayRepeat: () => boolean): void {
    this.queue.enqueue({
      slot: POWER_SLOT,
      text: POWER_ON,
      mayRepeat,
      onWrite: () => {
        this.mayBeOn = true;
        this.set({ resending: null });
      },
      onOutcome: (outcome) => this.onEnded(outcome),
      onLateAck: () => {
        if (!this.isOff) return;
        this.mayBeOn = true;
        this.endStart({ inDoubt: true });
        this.repeatOff();
      },
    });
  }

  /** Power on is not written, or not again. An answer to one that has been is still heard. */
  withdrawOn(): void {
    if (this.report.requested === 'on' && !this.queue.stopWriting(POWER_SLOT)) this.endStart();
  }

  /** After a sign of a restart, a repeat of Power on could start a bar that has no settings. */
  stopRepeatingOn(): void {
    if (this.isOnWritten) this.queue.stopWriting(POWER_SLOT);
  }

  /** What had to go ahead of Power on has failed, so the bar would not run as the operator expects. */
  abandonOn(failure: Failure): void {
    if (this.report.requested !== 'on' || this.isOnWritten) return;
    this.withdrawOn();
    this.emit({ type: 'commandFailed', command: { kind: 'powerOn' }, failure });
  }

  /** A restart would have stopped the bar, and nothing would tell us. */
  barMayHaveRestarted(): void {
    if (this.report.confirmed === 'on') this.set({ confirmed: 'unknown', wentQuiet: true });
  }

  /** The operator's Power off. Resolves with null if the link ends first. */
  switchOff(): Promise<Outcome | null> {
    if (this.report.requested === 'on') this.queue.cancel(POWER_SLOT);
    this.endStart({ requested: 'off', stoppedByApp: false, wentQuiet: false });
    return this.ensureOff();
  }

  /** The app's own Power off, which opens a sync. */
  ensureOff(): Promise<Outcome | null> {
    return new Promise((resolve) => {
      this.awaitingOff.push(resolve);
      this.writeOff();
    });
  }

  dismissWasOn(): void {
    this.set({ stoppedByApp: false });
  }

  close(): void {
    this.repeat.stop();
    this.rest.stop();
    const { inDoubt, wasOn, stoppedByApp } = this.report;
    this.endStart({ ...UNKNOWN_POWER, inDoubt, stoppedByApp, wasOn: wasOn || this.mayBeOn });
    this.resolveOff(null);
  }

  private get isOnWritten(): boolean {
    return this.queue.inFlightIn(POWER_SLOT)?.text === POWER_ON;
  }

  private onEnded(outcome: Outcome): void {
    if (outcome.type === 'acknowledged')
      return this.endStart({ confirmed: 'on', wentQuiet: false });
    const inDoubt = outcome.mayHaveApplied;
    this.mayBeOn = inDoubt || this.report.wentQuiet;
    this.endStart({ inDoubt });
    if (inDoubt) this.repeatOff();
    this.emit({ type: 'commandFailed', command: { kind: 'powerOn' }, failure: outcome });
  }

  private endStart(change: Partial<PowerReport> = {}): void {
    const { onStartEnded } = this;
    this.onStartEnded = null;
    onStartEnded?.(change.confirmed === 'on');
    this.set({ requested: null, resending: null, ...change });
  }

  private writeOff(mayRepeat?: () => boolean): void {
    this.hooks.onStopping();
    const command: Command = {
      slot: POWER_SLOT,
      text: POWER_OFF,
      urgent: true,
      mayRepeat,
      onOutcome: (outcome) => this.offEnded(outcome),
      onLateAck: () => {
        if (isPowerSurely(this.report, 'on')) this.barMayHaveRestarted();
      },
    };
    this.queue.sendNow(command);
  }

  private repeatOff(): void {
    this.repeat.start(LINK_MS.repeatPowerOffEvery, () => this.repeatOff());
    // Its retries would take all of a slow bar's time, and the operator may be switching rows off.
    this.writeOff(() => !this.hooks.areSettingsDue());
  }

  private offEnded(outcome: Outcome): void {
    const { confirmed, requested, inDoubt, wasOn } = this.report;
    if (outcome.type === 'acknowledged') {
      const resting = requested !== null || inDoubt || confirmed === 'on';
      const stoppedByApp = this.report.stoppedByApp || (wasOn && requested === null);
      this.mayBeOn = false;
      this.refusals = 0;
      this.repeat.stop();
      if (resting) this.rest.start(LINK_MS.restAfterPowerOff, () => this.set({ resting: false }));
      this.hooks.onStopping();
      this.set({
        confirmed: 'off',
        requested: null,
        inDoubt: false,
        wasOn: false,
        wentQuiet: false,
        stoppedByApp,
        resting,
      });
      this.hooks.onOff();
    } else if (outcome.type === 'refused') {
      // A busy bar soon takes it. One that keeps refusing is asked less and less often.
      const waitMs = LINK_MS.repeatRefusedPowerOffAfter * 2 ** this.refusals++;
      this.repeat.start(Math.min(waitMs, LINK_MS.repeatPowerOffEvery), () => this.repeatOff());
      const known = confirmed === 'on' ? !outcome.mayHaveApplied : this.isOff;
      this.set({ requested: null, inDoubt: inDoubt || !known });
    } else {
      this.set({ requested: null, inDoubt: !this.isOff });
      if (!this.repeat.running) this.repeatOff();
    }
    if (requested && outcome.type !== 'acknowledged' && !this.isOff)
      this.emit({ type: 'commandFailed', command: { kind: 'powerOff' }, failure: outcome });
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
