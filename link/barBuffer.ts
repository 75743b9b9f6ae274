import type { Clock } from './clock';
import { Pace } from './pace';
import { type Answer, bytesOnWire, kindOf } from './protocol';

/** One frame that was handed to the radio. */
export type Write = {
  frame: string;
  /** Null for a PING. */
  sequence: number | null;
  kind: string;
  writtenAt: number;
  /** When the bar could start on it: its writing, or the latest answer to a write ahead of it. */
  startedAt: number;
  /** `passed`: a PING behind it has been answered, so it was probably lost or ignored. */
  state: 'queued' | 'passed' | 'answered' | 'lost';
  ahead: 'nothing' | 'ping' | 'command';
  /** The write that followed while this one was unanswered. */
  follower: Write | null;
};

const isCommand = ({ sequence }: Write) => sequence !== null;

/**
 * Accounts for every byte that may still lie in the bar's receive buffer. The bar reads in order,
 * so an answer also tells that whatever was written before it has left the buffer.
 */
export class BarBuffer {
  readonly pace = new Pace();
  /** The time that the bar has needed for all that it has answered. */
  workMs = 0;

  private writes: Write[] = [];
  /** Some firmware answers PING ahead of its waiting commands. Null until this one has shown which. */
  private answersInOrder: boolean | null = null;
  /** PONGs have no number, so the latest may have answered this PING and not an older one. */
  private perhapsAnswered: Write | undefined;
  private lastCommandAnswer = { at: -Infinity, kind: '' };
  private lastLossAt = -Infinity;

  constructor(
    private readonly clock: Clock,
    private readonly onLoss: (write: Write) => void,
  ) {}

  get queued(): Write[] {
    return this.writes.filter(({ state }) => state === 'queued');
  }

  get commands(): Write[] {
    return this.queued.filter(isCommand);
  }

  get pings(): Write[] {
    return this.queued.filter((write) => !isCommand(write));
  }

  get bytes(): number {
    const held = this.answersInOrder ? this.queued : this.writes;
    return held.reduce((sum, { frame }) => sum + bytesOnWire(frame), 0);
  }

  /** The moments at which time alone changes what is known. */
  get deadlines(): number[] {
    return this.writes.flatMap((write) => [this.overdueAt(write), this.retryAt(write)]);
  }

  overdueAt = (write: Write): number => write.startedAt + this.pace.overdueAfterMs(write.kind);
  retryAt = (write: Write): number => write.startedAt + this.pace.retryAfterMs(write.kind);
  isOverdue = (write: Write): boolean => this.hasCome(this.overdueAt(write));
  isStale = (write: Write): boolean => this.hasCome(this.retryAt(write));
  /** Timers can fire a fraction of a millisecond early. */
  hasCome = (moment: number): boolean => this.clock.now() >= moment - 0.5;

  add(frame: string, sequence: number | null): Write {
    const now = this.clock.now();
    const last = this.queued.at(-1);
    const behindPing = last ? 'ping' : 'nothing';
    const write: Write = {
      frame,
      sequence,
      kind: kindOf(frame),
      writtenAt: now,
      startedAt: now,
      state: 'queued',
      ahead: this.commands.length > 0 ? 'command' : behindPing,
      follower: null,
    };
    if (last) last.follower ??= write;
    this.writes.push(write);
    return write;
  }

  /** Returns the write that was answered, unless it had been given up as lost. */
  answered({ type, sequence }: Answer): Write | undefined {
    const copies = this.writes.filter((write) => write.sequence === sequence);
    const write = copies.find(({ state }) => state === 'queued') ?? copies[0];
    if (!write) return;
    // A busy bar refuses at once, ahead of the command that it is working on.
    if (type === 'nak' && write !== this.queued[0]) {
      this.remove([write], 'answered');
      return write;
    }
    const now = this.clock.now();
    if (write.state === 'passed') this.answersInOrder = false;
    // With several copies on their way, nobody knows which of them took how long.
    if (copies.length === 1) this.pace.commandTook(write.kind, now - write.startedAt, write.ahead);
    this.lastCommandAnswer = { at: now, kind: write.kind };
    this.lose(this.aheadOf(write));
    this.finish(write);
    return write;
  }

  ponged(): void {
    const [ping, ...later] = this.pings;
    if (!ping) return;
    if (ping.ahead === 'nothing') this.pace.pongTook(this.clock.now() - ping.writtenAt);
    this.pass(this.aheadOf(ping));
    this.finish(ping);
    this.perhapsAnswered = later.at(-1);
  }

  /** Lets go of the writes that time has shown to be gone. */
  expire(): void {
    const ping = this.perhapsAnswered;
    if (ping?.state === 'queued') {
      const upToPing = [...this.aheadOf(ping), ping];
      if (upToPing.every(this.isOverdue)) this.pass(upToPing);
    }
    const gone = this.writes.filter((write) => write.state === 'passed' && this.isStale(write));
    if (gone.length > 0) this.answersInOrder ??= true;
    this.remove(gone, 'lost');
  }

  /**
   * Call when a pause in the bar's traffic ends. The returned function tells whether the bar spent
   * it working on our commands and forgot none of them, or null while that is not known yet.
   */
  explainsPause(pauseMs: number): () => boolean | null {
    const began = this.clock.now() - pauseMs;
    const { queued, lastCommandAnswer: last } = this;
    const answeredLately = last.at >= began - this.pace.overdueAfterMs(last.kind);
    const worked =
      queued.some(isCommand) ||
      (answeredLately && (queued.length > 0 || this.pace.isSlow(last.kind)));
    return () => {
      if (!worked || this.lastLossAt >= began) return false;
      const awaited = queued.find(({ state }) => state === 'queued');
      if (!awaited) return true;
      return this.isOverdue(awaited) ? false : null;
    };
  }

  private aheadOf(write: Write): Write[] {
    return this.writes
      .slice(0, this.writes.indexOf(write))
      .filter(({ state }) => state === 'queued');
  }

  private finish(write: Write): void {
    const now = this.clock.now();
    this.workMs += now - write.startedAt;
    for (const behind of this.writes.slice(this.writes.indexOf(write) + 1)) behind.startedAt = now;
    this.remove([write], 'answered');
  }

  private pass(writes: Write[]): void {
    this.noteLoss(writes);
    for (const write of writes.filter(isCommand)) write.state = 'passed';
    this.remove(
      writes.filter((write) => !isCommand(write)),
      'lost',
    );
  }

  private lose(writes: Write[]): void {
    this.noteLoss(writes);
    this.remove(writes, 'lost');
  }

  private noteLoss(writes: Write[]): void {
    if (writes.length === 0) return;
    this.lastLossAt = this.clock.now();
    if (writes.some((write) => isCommand(write) && write.ahead === 'command'))
      this.pace.overlapFailed();
    writes.forEach((write) => this.onLoss(write));
  }

  private remove(writes: Write[], state: 'answered' | 'lost'): void {
    for (const write of writes) write.state = state;
    this.writes = this.writes.filter((write) => !writes.includes(write));
  }
}
