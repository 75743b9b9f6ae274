import { LINK_MS } from '@/domain/linkTimings';

import { PING } from './protocol';

const SAMPLES_KEPT = 4;
/** Commands go one at a time for this many answers after a loss, and as many times more after each relapse. */
const CAUTION = 8;
/** A loss after this many overlapped answers in a row is the radio's doing, not the buffer's. */
const PROOF_OF_ROOM = 12;

const latest = (samples: number[], sample: number) => [...samples.slice(1 - SAMPLES_KEPT), sample];

/** Measures how fast this bar answers, and decides whether commands may overlap. */
export class Pace {
  /** The bar refuses whatever arrives while it works. */
  refusesWhileBusy = false;
  losesWhatFollowsPing = false;

  private quickestPongMs = Infinity;
  /** Round trips of commands that had nothing ahead of them. */
  private roundTrips: number[] = [];
  /** Times between the answers to commands that waited in line. */
  private spacings: number[] = [];
  private recent: number[] = [];
  /** A firmware may be quick with one kind of command and slow with another. */
  private readonly latestByKind = new Map<string, number>();
  private cautionLength = 1;
  private cautiousFor = 0;
  private overlappedInARow = 0;

  get pongMs(): number {
    return Number.isFinite(this.quickestPongMs) ? this.quickestPongMs : 0;
  }

  knows(kind: string): boolean {
    return this.latestByKind.has(kind);
  }

  pongTook(ms: number): void {
    this.quickestPongMs = Math.min(this.quickestPongMs, ms);
  }

  commandTook(kind: string, ms: number, ahead: 'nothing' | 'ping' | 'command'): void {
    this.latestByKind.set(kind, ms);
    this.recent = latest(this.recent, ms);
    this.cautiousFor = Math.max(0, this.cautiousFor - 1);
    if (ahead === 'nothing') this.roundTrips = latest(this.roundTrips, ms);
    if (ahead !== 'command') return;
    this.spacings = latest(this.spacings, ms);
    this.overlappedInARow += 1;
  }

  /** A write went unanswered among others, which may mean that the bar's buffer is small. */
  overlapFailed(): void {
    if (this.cautiousFor > 0) return;
    this.cautionLength =
      CAUTION * (this.overlappedInARow >= PROOF_OF_ROOM ? 1 : this.cautionLength);
    this.cautiousFor = this.cautionLength;
    this.overlappedInARow = 0;
  }

  /** Whether the bar, and not the radio, sets the pace. It is taken so until it has answered a command. */
  isSlow(kind: string): boolean {
    const backsUp =
      this.spacings.length === SAMPLES_KEPT && Math.min(...this.spacings) > LINK_MS.quickSpacing;
    const worksLong = Math.min(...this.recent) - this.pongMs > LINK_MS.quickWork;
    return (
      this.refusesWhileBusy ||
      backsUp ||
      worksLong ||
      this.expectedMs(kind) > LINK_MS.quickRoundTrip
    );
  }

  allowsOverlap(kind: string): boolean {
    return this.cautiousFor === 0 && !this.isSlow(kind);
  }

  /** After this long, the answer is later than this bar's own pace explains. */
  overdueAfterMs(kind: string): number {
    const ms = Math.max(LINK_MS.earliestOverdue, 1.5 * this.expectedMs(kind) + 50);
    return Math.min(ms, this.retryAfterMs(kind));
  }

  /** A bar that needs nearly the whole wait is given longer, since a repeat would only add to its work. */
  retryAfterMs(kind: string): number {
    const paced = this.recent.length > 0 ? 1.25 * this.expectedMs(kind) : 0;
    // A lost PING must be given up before the next PONG comes, or it would be awaited for ever.
    const longest = kind === PING ? 0.9 * LINK_MS.pingEvery : 2 * LINK_MS.retryAfter;
    return Math.min(longest, Math.max(LINK_MS.retryAfter, paced));
  }

  private expectedMs(kind: string): number {
    if (this.recent.length === 0) return Infinity;
    const roundTrip = Math.max(
      this.pongMs,
      this.roundTrips.length > 0 ? Math.min(...this.roundTrips) : 0,
    );
    return Math.max(roundTrip, this.latestByKind.get(kind) ?? 0, ...this.recent);
  }
}
