import { type Clock, stopwatch, Timer } from './clock';

const PING_EVERY_MS = 2000;
const MISSED_PONGS = 3;
const LAST_PONG_WITHIN_MS = 500;
/** The first answer can be lost while notifications start, so a probe asks more often. */
const PROBE_EVERY_MS = 500;
const PROBE_FOR_MS = 5000;

type Options = { clock: Clock; ping(): void; onAnswered(silentMs: number): void; onSilent(): void };

/** Tells whether the bar is there: first by a probe, then by a steady PING. */
export class Heartbeat {
  private state: 'stopped' | 'probing' | 'beating' = 'stopped';
  private unanswered = 0;
  private sinceLastPong = () => 0;
  private readonly nextPing: Timer;
  private readonly verdict: Timer;

  constructor(private readonly options: Options) {
    this.nextPing = new Timer(options.clock);
    this.verdict = new Timer(options.clock);
  }

  probe(): void {
    this.state = 'probing';
    this.verdict.start(PROBE_FOR_MS, this.options.onSilent);
    this.ping();
  }

  pong(): void {
    if (this.state === 'stopped') return;
    const silentMs = this.sinceLastPong();
    this.sinceLastPong = stopwatch(this.options.clock);
    this.unanswered = 0;
    this.verdict.stop();
    if (this.state === 'beating') return;
    this.state = 'beating';
    this.nextPing.start(PING_EVERY_MS, () => this.ping());
    this.options.onAnswered(silentMs);
  }

  stop(): void {
    this.state = 'stopped';
    this.nextPing.stop();
    this.verdict.stop();
  }

  private ping(): void {
    const beating = this.state === 'beating';
    this.nextPing.start(beating ? PING_EVERY_MS : PROBE_EVERY_MS, () => this.ping());
    this.unanswered += 1;
    if (beating && this.unanswered === MISSED_PONGS)
      this.verdict.start(LAST_PONG_WITHIN_MS, this.options.onSilent);
    this.options.ping();
  }
}
