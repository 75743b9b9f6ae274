import { LINK_MS } from '@/domain/linkTimings';

import type { Clock } from './clock';
import { Pace } from './pace';
import { type Answer } from './barFrames';
import { bytesOnWire, kindOf } from './protocol';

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
  wasAnsweredLate: boolean;
};

const WORK_KEPT = 80;

const bytesOf = (writes: Write[]) => writes.reduce((sum, { frame }) => sum + bytesOnWire(frame), 0);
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
  /** Some firmware answers PING ahead of its waiting commands. A PONG is trusted to clear the
   * buffer only from a command's proven loss to the next ACK, and never once it has misled. */
  answersInOrder: boolean | null = null;
  /** PONGs have no number, so the latest may have answered this PING and not an older one. */
  private perhapsAnswered: Write | undefined;
  /** When the bar worked on the latest commands that it answered in time. */
  private work: { from: number; to: number; kind: string }[] = [];
  /** When the newest command that has been answered was written. */
  private answeredUpTo = -Infinity;
  private lastLossAt = -Infinity;

  constructor(
    private readonly clock: Clock,
    /** A frame was lost, or answered far later than usual. */
    private readonly onHitch: (write: Write) => void,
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

  get hasMissedPong(): boolean {
    return this.pings.some(this.isOverdue) || this.perhapsAnswered?.state === 'queued';
  }

  get bytes(): number {
    const ignoresSome = this.answersInOrder !== false && this.lastLossAt > -Infinity;
    const isGone = ({ state, kind, writtenAt }: Write) =>
      state === 'passed' &&
      (this.answersInOrder ||
        writtenAt < this.answeredUpTo ||
        (ignoresSome && !this.pace.knows(kind)));
    return bytesOf(this.writes.filter((write) => !isGone(write)));
  }

  /** Takes a PONG at its word, unless this bar's have misled before. */
  get likelyBytes(): number {
    return this.answersInOrder === false ? this.bytes : bytesOf(this.queued);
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

  awaits = (text: string): boolean => this.writes.some(({ frame }) => frame.endsWith(text));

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
      wasAnsweredLate: false,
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
    else if (this.answersInOrder) this.answersInOrder = null;
    this.answeredUpTo = Math.max(this.answeredUpTo, write.writtenAt);
    write.wasAnsweredLate = this.isOverdue(write);
    if (this.pace.knows(write.kind) && this.hasCome(this.overdueAt(write) + LINK_MS.pauseMargin))
      this.onHitch(write);
    // With several copies on their way, nobody knows which of them took how long.
    if (copies.length === 1) this.pace.commandTook(write.kind, now - write.startedAt, write.ahead);
    if (!this.isStale(write))
      this.work = [
        ...this.work.slice(-WORK_KEPT),
        { from: write.startedAt, to: now, kind: write.kind },
      ];
    this.lose(this.aheadOf(write));
    this.finish(write);
    return write;
  }

  ponged(): void {
    const [ping, ...later] = this.pings;
    if (!ping) return;
    this.pace.pongTook(this.clock.now() - ping.writtenAt);
    this.pass(this.aheadOf(ping).filter(this.isOverdue));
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
    this.lose(gone);
  }

  /**
   * Call when a pause in the bar's traffic ends. The returned function tells whether work on our
   * commands took up its `excessMs` and the bar forgot nothing, or null while that is not known yet.
   */
  explainsPause(pauseMs: number, excessMs: number): () => boolean | null {
    const now = this.clock.now();
    const began = now - pauseMs;
    const unanswered = [...this.writes];
    const spans = [...this.work];
    const [inWork, last] = [unanswered.find(isCommand), this.work.at(-1)];
    if (inWork && !this.isStale(inWork)) spans.push({ ...inWork, from: inWork.startedAt, to: now });
    // Some firmware answers first and works afterwards, which keeps our PINGs waiting.
    else if (
      last &&
      !inWork &&
      unanswered.length > 0 &&
      now - last.to <= this.pace.retryAfterMs(last.kind)
    )
      spans.push({ ...last, from: last.to, to: now });
    const workMs = spans.reduce(
      (sum, { from, to }) => sum + Math.max(0, to - Math.max(from, began)),
      0,
    );
    // In a gap of the usual length, a poor radio can account for two frames.
    const excusable = excessMs > 0 ? 0 : 2;
    return () => {
      if (excessMs > 0 && (workMs < excessMs || this.lastLossAt >= began)) return false;
      const missing = unanswered.filter(({ state }) => state !== 'answered');
      if (missing.length <= excusable) return true;
      return missing.some((write) => write.state === 'lost' || this.isStale(write)) ? false : null;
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

  /** A command may yet be answered, by a firmware that answers PING first. A PING is lost. */
  private pass(writes: Write[]): void {
    for (const write of writes.filter(isCommand)) write.state = 'passed';
    this.lose(writes.filter((write) => !isCommand(write)));
  }

  private lose(writes: Write[]): void {
    if (writes.length === 0) return;
    this.lastLossAt = this.clock.now();
    if (writes.some((write) => isCommand(write) && write.ahead === 'command'))
      this.pace.overlapFailed();
    this.remove(writes, 'lost');
    writes.forEach((write) => this.onHitch(write));
  }

  private remove(writes: Write[], state: 'answered' | 'lost'): void {
    for (const write of writes) write.state = state;
    this.writes = this.writes.filter((write) => !writes.includes(write));
  }
}
