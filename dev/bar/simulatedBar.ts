import { type Cancel, type Clock, Timer } from '@/link/clock';
import { Listeners } from '@/link/listeners';

import { parseLeniently, parseStrictly, splitNumber } from './commandParser';
import { type Faults, NO_FAULTS } from './faults';
import { Mechanics } from './mechanics';
import { ReceiveBuffer } from './receiveBuffer';
import { spell } from './spellings';
import { SPEC_TRAITS, type Traits } from './traits';

const encoder = new TextEncoder();

/** A module's address, for its STAT, or the wings. */
type Report = number | 'fold';

/** A bar's microcontroller, with no radio. It works through its buffer one line at a time. */
export class SimulatedBar {
  readonly buffer = new ReceiveBuffer();
  /** Each line that it sends, in its own spelling. */
  readonly output = new Listeners<string>();
  /** The same lines as they go on the wire, with their line ending. */
  readonly bytesOut = new Listeners<Uint8Array>();
  /** Each command that has just taken effect, without its number. */
  readonly carriedOut = new Listeners<string>();
  readonly faultChanges = new Listeners<Faults>();
  readonly traitChanges = new Listeners<Traits>();
  faults = NO_FAULTS;
  traits: Traits;

  private readonly mechanics: Mechanics;
  private readonly work: Timer;
  private readonly reporter: Timer;
  private readonly watchdog: Timer;
  private readonly boot: Timer;
  private readonly finishingLate = new Set<Cancel>();
  private readonly dueReports = new Set<Report>();
  private lateCount = 0;
  private phonePresent = false;
  private greeted = false;

  constructor(
    private readonly clock: Clock,
    private pluggedIn: number[] = [],
    traits: Partial<Traits> = {},
  ) {
    this.traits = { ...SPEC_TRAITS, ...traits };
    this.mechanics = new Mechanics(clock, () => this.report('fold'));
    this.work = new Timer(clock);
    this.reporter = new Timer(clock);
    this.watchdog = new Timer(clock);
    this.boot = new Timer(clock);
    this.output.add((line) => this.bytesOut.emit(encoder.encode(line + this.traits.lineEnding)));
  }

  /** What the bar holds, by key and target: `held['H0;3']` is `'420'`. */
  get held(): Record<string, string> {
    return this.mechanics.held;
  }

  get powered(): boolean {
    return this.mechanics.powered;
  }

  get foldState(): string {
    return this.mechanics.foldState;
  }

  get addresses(): number[] {
    return this.traits.ownAddresses ?? this.pluggedIn;
  }

  setFaults(change: Partial<Faults>): void {
    this.faults = { ...this.faults, ...change };
    this.faultChanges.emit(this.faults);
  }

  setTraits(change: Partial<Traits>): void {
    this.traits = { ...this.traits, ...change };
    this.lateCount = 0;
    this.traitChanges.emit(this.traits);
  }

  plugIn(addresses: number[]): void {
    this.pluggedIn = addresses;
  }

  phoneConnected(): void {
    this.phonePresent = true;
    this.greeted = false;
    if (!this.boot.running) this.pollFrom(0);
  }

  phoneLeft(): void {
    this.phonePresent = false;
    this.reporter.stop();
  }

  /** Stops, forgets everything, and neither hears nor speaks for this long. The radio stays up. */
  reboot(ms: number): void {
    [this.work, this.reporter, this.watchdog].forEach((timer) => timer.stop());
    this.finishingLate.forEach((cancel) => cancel());
    [this.finishingLate, this.dueReports, this.buffer].forEach((memory) => memory.clear());
    this.mechanics.stop();
    this.mechanics.forget();
    this.boot.start(ms, () => {
      if (this.traits.bootText) this.output.emit(this.traits.bootText);
      if (this.phonePresent) this.pollFrom(0);
    });
  }

  receive(frame: string): void {
    this.receiveBytes(`${frame}\n`);
  }

  receiveBytes(bytes: string): void {
    if (this.boot.running || this.faults.hung) return;
    this.buffer.write(bytes, this.traits.bufferBytes);
    if (this.work.running) this.refuseWhileBusy();
    else this.startNextLine();
  }

  private refuseWhileBusy(): void {
    const { busyReason } = this.traits;
    const { lines } = this.buffer;
    if (busyReason === null || lines[0] === 'PING') return;
    for (const line of lines.splice(1)) {
      const numbered = splitNumber(line);
      if (numbered) this.answer(numbered.sequence, busyReason);
      else lines.push(line);
    }
  }

  private startNextLine(): void {
    const [line] = this.buffer.lines;
    if (line === undefined || this.traits.reportsWaitFor !== 'emptyBuffer') this.sendDueReports();
    if (line === undefined) return;

    const finish = () => {
      this.buffer.lines.shift();
      this.handle(line);
      this.startNextLine();
    };
    const workMs = line === 'PING' ? this.traits.pingMs : this.traits.commandMs;
    if (workMs === 0) finish();
    else this.work.start(workMs, finish);
  }

  private handle(line: string): void {
    if (this.traits.echoes) this.output.emit(line);
    if (line === 'PING') return this.answerPing();
    const numbered = splitNumber(line);
    if (!numbered) return;
    const { sequence, command } = numbered;
    if (this.traits.ignoredKeys.some((key) => command.startsWith(`SET;${key};`))) return;

    const { finishLateMs, lateCommands } = this.traits;
    const lateMs =
      command.includes(lateCommands) && finishLateMs[this.lateCount++ % finishLateMs.length];
    if (!lateMs) return this.execute(sequence, command);
    const cancel = this.clock.after(lateMs, () => {
      this.finishingLate.delete(cancel);
      this.execute(sequence, command);
    });
    this.finishingLate.add(cancel);
  }

  private execute(sequence: number, command: string): void {
    const faults = command.includes(this.faults.onlyCommands) ? this.faults : NO_FAULTS;
    if (faults.ignoreCommands) return;

    const parse = this.traits.lenientParser ? parseLeniently : parseStrictly;
    const oldMode = this.held['MODE;ALL'];
    const refusal = faults.nakReason ?? this.mechanics.carryOut(parse(command));
    if (refusal !== null) return this.answer(sequence, refusal);

    const modeChanged = this.held['MODE;ALL'] !== oldMode;
    if (modeChanged && this.traits.modeForgetsHeights) this.mechanics.forget('H0');
    this.carriedOut.emit(command);
    if (!faults.loseAcks) this.answer(sequence, null);
  }

  private answer(sequence: number, refusal: string | null): void {
    const kept = this.traits.oneByteSequence ? sequence % 256 : sequence;
    this.say(refusal === null ? `ACK;${kept}` : `NAK;${kept};${refusal}`);
  }

  private answerPing(): void {
    this.watchdog.start(this.traits.watchdogMs, () => this.mechanics.stop());
    if (this.faults.stopPong) return;
    this.say('PONG');
    if (!this.traits.sendsExtras) return;
    this.say(`VOLT;${this.powered ? '13.8' : '14.1'}`);
    if (!this.greeted) this.report('fold');
    this.greeted = true;
  }

  /** Polls the modules one after another, or all at once, so that each reports once a round. */
  private pollFrom(index: number): void {
    const { statEveryMs, statsInBurst } = this.traits;
    const polls = statsInBurst ? 1 : Math.max(1, this.addresses.length);
    const [stepMs, startedAt] = [statEveryMs / polls, this.clock.now()];
    this.reporter.start(stepMs, () => {
      // It shares the app's thread, so it catches up: a real bar does not wait for a busy phone.
      const due = Math.max(1, Math.round((this.clock.now() - startedAt) / stepMs));
      const next = statsInBurst ? Infinity : index + due;
      const roundEnds = next >= this.addresses.length;
      this.pollFrom(roundEnds ? 0 : next);
      this.addresses.slice(index, next).forEach((address) => this.report(address));
      if (roundEnds && this.traits.repeatsFoldReport) this.report('fold');
    });
  }

  private report(report: Report): void {
    this.dueReports.add(report);
    if (!this.work.running || this.traits.reportsWaitFor === 'nothing') this.sendDueReports();
  }

  private sendDueReports(): void {
    for (const report of this.dueReports) {
      this.dueReports.delete(report);
      if (report === 'fold') {
        if (!this.faults.withholdFoldReport) this.say(`FOLD;${this.foldState}`);
      } else if (!this.faults.silentAddresses.includes(report)) {
        this.say(`STAT;${report};1;${this.mechanics.heightOf(report)}`);
      }
    }
  }

  private say(frame: string): void {
    if (this.faults.hung) return;
    this.output.emit(this.faults.unknownWords ? '+ERR=4' : spell(frame, this.traits.spellings));
  }
}
