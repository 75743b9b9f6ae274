import { LINK_MS } from '@/domain/linkTimings';

const REMEMBERED_MS = 5000;
const USUAL_ROUND_MS = 1000;
/** With fewer modules than this, a round goes missing too easily through lost frames. */
const MODULES_THAT_PROVE_A_PAUSE = 3;

/** The longest of the spans seen in the last 5 to 10 s. */
class RecentLongest {
  private since = 0;
  private current = 0;
  private previous = 0;

  get ms(): number {
    return Math.max(this.current, this.previous);
  }

  add(ms: number, now: number): void {
    if (now - this.since > REMEMBERED_MS)
      [this.since, this.previous, this.current] = [now, this.current, 0];
    this.current = Math.max(this.current, ms);
  }
}

/** Learns how a bar spaces its STATs: evenly, or all at once in each round. */
export class ReportRhythm {
  private readonly gap = new RecentLongest();
  /** The latest time between two reports of one module. */
  private roundMs = 0;
  private readonly reportedAt = new Map<number, number>();
  private lastReportAt: number | null = null;

  /** The longest wait for a line that is normal for this bar. Without STATs, that is for a PONG. */
  usualGapMs(now: number): number {
    if (this.roundMs === 0 || this.lastReportAt === null) return LINK_MS.pingEvery;
    return Math.min(LINK_MS.pingEvery, Math.max(this.gap.ms, now - this.lastReportAt));
  }

  isOverdue(now: number): boolean {
    return now - (this.lastReportAt ?? -Infinity) > this.gap.ms;
  }

  /** The fewest reports that a working bar would have sent in a gap. A single round proves nothing. */
  reportsIn(gapMs: number): number {
    if (this.roundMs === 0) return Infinity;
    const atOnce = Math.max(1, (this.reportedAt.size * this.gap.ms) / this.roundMs);
    return Math.round(atOnce * Math.max(2, Math.floor(gapMs / this.gap.ms) - 1));
  }

  /** A pause says nothing of the usual pace. */
  interrupted(): void {
    this.reportedAt.clear();
    this.lastReportAt = null;
  }

  /** Returns the gap that this STAT ends, if every module missed its turn in it. */
  reported(address: number, now: number): { ms: number; excessMs: number } | null {
    const lastAt = this.lastReportAt ?? now;
    const gapMs = now - lastAt;
    const longestMs = Math.max(USUAL_ROUND_MS, this.gap.ms) + LINK_MS.pauseMargin;
    const missedRound =
      this.roundMs > 0 &&
      gapMs > longestMs &&
      [...this.reportedAt.values()].filter((at) => lastAt - at < longestMs).length >=
        MODULES_THAT_PROVE_A_PAUSE;

    this.gap.add(gapMs, now);
    this.roundMs = now - (this.reportedAt.get(address) ?? now) || this.roundMs;
    this.reportedAt.set(address, now);
    this.lastReportAt = now;
    return missedRound ? { ms: gapMs, excessMs: gapMs - longestMs } : null;
  }
}
