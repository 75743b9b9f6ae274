import { type Clock, Timer } from '@/link/clock';
import { Listeners } from '@/link/listeners';

import { type Faults, NO_FAULTS } from './faults';

const REPORT_ROUND_MS = 1000;
const FOLD_STEPS = 2;
/** With no PING for this long, the bar switches itself off. */
const WATCHDOG_MS = 8000;

const between = (min: number, max: number) => (value: string) =>
  /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max;

// The firmware's own reading of the protocol. It shares nothing with the app's, so that a wrong
// frame is refused here instead of agreed on.
const ACCEPTED: [RegExp, (value: string) => boolean][] = [
  [/^(PWR;ALL|EN;\d+)$/, between(0, 1)],
  [/^MODE;ALL$/, (value) => value === 'T' || value === 'K'],
  [/^H0;\d+$/, between(0, 800)],
  [/^RS;[DA]$/, between(10, 100)],
  [/^(RS;R|TM;[CTDAF])$/, between(0, 10_000)],
  [/^FN;[FUPH]$/, between(1, 32)],
  [/^FH;[CT]$/, between(600, 2200)],
];

/** A bar's controller and mechanics, with no radio: frames go in by `receive` and out by `output`. */
export class SimulatedBar {
  /** What the bar holds, by key and target: `held['H0;3']` is `'420'`. */
  readonly held: Record<string, string> = { 'PWR;ALL': '0' };
  readonly output = new Listeners<string>();
  readonly faultChanges = new Listeners<Faults>();
  faults = NO_FAULTS;
  foldState = 'folded';

  private readonly reporter: Timer;
  private readonly hydraulics: Timer;
  private readonly watchdog: Timer;
  private greeted = false;

  constructor(
    private readonly clock: Clock,
    /** The modules that are plugged in. */
    public addresses: number[] = [],
  ) {
    this.reporter = new Timer(clock);
    this.hydraulics = new Timer(clock);
    this.watchdog = new Timer(clock);
  }

  get powered(): boolean {
    return this.held['PWR;ALL'] === '1';
  }

  setFaults(change: Partial<Faults>): void {
    this.faults = { ...this.faults, ...change };
    this.faultChanges.emit(this.faults);
  }

  plugIn(addresses: number[]): void {
    this.addresses = addresses;
  }

  phoneConnected(): void {
    this.greeted = false;
    this.reportFrom(0);
  }

  phoneLeft(): void {
    this.reporter.stop();
  }

  receive(frame: string): void {
    if (frame === 'PING') return this.answerPing();
    const [, sequence, command] = /^#(\d+) (.+)$/.exec(frame) ?? [];
    if (!command) return;

    const faults = command.includes(this.faults.onlyCommands) ? this.faults : NO_FAULTS;
    if (faults.ignoreCommands) return;
    const refusal = faults.nakReason ?? this.execute(command);
    if (refusal !== null) this.output.emit(`NAK;${sequence};${refusal}`);
    else if (!faults.loseAcks) this.output.emit(`ACK;${sequence}`);
  }

  /** Returns the reason if the command is refused. */
  private execute(command: string): string | null {
    if (command === 'CMD;FOLD') return this.moveWings('folding', 'folded');
    if (command === 'CMD;UNFOLD') return this.moveWings('unfolding', 'unfolded');

    const [, setting = '', value = ''] = /^SET;(\w+;\w+);(\w+)$/.exec(command) ?? [];
    const accepts = ACCEPTED.find(([pattern]) => pattern.test(setting))?.[1];
    if (!accepts) return 'unknown command';
    if (!accepts(value)) return 'out of range';
    this.held[setting] = value;
    if (!this.powered) this.stop();
    return null;
  }

  private moveWings(moving: string, settled: string): string | null {
    if (!this.powered) return 'power is off';
    if (this.foldState === moving) return null;
    const steps = this.foldState === settled ? 0 : FOLD_STEPS;
    this.foldState = moving;
    this.hydraulics.start(steps * Number(this.held['TM;F'] ?? 2000), () => {
      this.foldState = settled;
      this.reportFold();
    });
    return null;
  }

  private stop(): void {
    this.held['PWR;ALL'] = '0';
    if (this.hydraulics.running) this.foldState = 'unknown';
    this.hydraulics.stop();
  }

  private answerPing(): void {
    this.watchdog.start(WATCHDOG_MS, () => this.stop());
    if (this.faults.stopPong) return;
    this.output.emit('PONG');
    this.output.emit(`VOLT;${this.powered ? '13.8' : '14.1'}`);
    if (!this.greeted) this.reportFold();
    this.greeted = true;
  }

  private reportFold(): void {
    if (!this.faults.withholdFoldReport) this.output.emit(`FOLD;${this.foldState}`);
  }

  /** Polls the modules one after another, so that each reports once a second. */
  private reportFrom(index: number): void {
    this.reporter.start(REPORT_ROUND_MS / Math.max(1, this.addresses.length), () => {
      const address = this.addresses[index];
      this.reportFrom(index + 1 < this.addresses.length ? index + 1 : 0);
      if (address === undefined || this.faults.silentAddresses.includes(address)) return;
      this.output.emit(`STAT;${address};1;${this.heightOf(address)}`);
    });
  }

  /** A working module follows a rolling crop; any other rests at its initial height. */
  private heightOf(address: number): number {
    const initial = Number(this.held[`H0;${address}`] ?? 300);
    if (!this.powered || this.held[`EN;${address}`] === '0') return initial;
    const seconds = this.clock.now() / 1000;
    const crop =
      45 * Math.sin(seconds / 2 + address * 0.9) + 20 * Math.sin(seconds + address * 2.3);
    return Math.min(800, Math.max(0, initial + Math.round(crop / 5) * 5));
  }
}
