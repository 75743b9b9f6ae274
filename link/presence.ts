import { LINK_MS } from '@/domain/linkTimings';

import { type Clock, Timer } from './clock';
import { type Emit, type PresenceReport, UNKNOWN_PRESENCE } from './events';
import type { ModuleReport } from './barFrames';
import type { QuietWatch } from './quietWatch';

const LOOK_AGAIN_MS = 40;

type Watch = { report: PresenceReport; heardAt: number; seenAt: number | null; deadline: Timer };

/** Gives each address a deadline of its own, and reports only what changed. */
export class Presence {
  private readonly watches = new Map<number, Watch>();

  constructor(
    private readonly clock: Clock,
    private readonly emit: Emit,
    private readonly quiet: QuietWatch,
  ) {}

  /** Expects reports from these addresses. Any other is watched only while it reports present. */
  watch(addresses: number[]): void {
    for (const [address, { report }] of this.watches)
      if (!addresses.includes(address) && report.presence !== 'present') this.unwatch(address);
    for (const address of addresses) if (!this.watches.has(address)) this.startWatching(address);
  }

  heard({ address, present, heightMm }: ModuleReport): void {
    const watch = this.watches.get(address) ?? (present ? this.startWatching(address) : undefined);
    if (!watch) return;
    if (!present) return this.markMissing(address, watch);
    watch.heardAt = this.quiet.reportingTime();
    watch.seenAt = this.clock.wallTime();
    // A running timer finds the later deadline when it fires, so a STAT costs no timer.
    if (!watch.deadline.running) this.checkDeadline(address, watch);
    const unchanged = watch.report.presence === 'present' && watch.report.heightMm === heightMm;
    if (!unchanged) this.set(address, watch, { presence: 'present', heightMm });
  }

  /** The bar is silent, so what its modules last said is no longer current. */
  forgetHeights(): void {
    for (const [address, watch] of this.watches)
      if (watch.report.presence === 'present') this.set(address, watch, UNKNOWN_PRESENCE);
  }

  /** After a pause of the whole bar, each module gets its full time to report. */
  renewDeadlines(): void {
    for (const [address, watch] of this.watches) {
      if (watch.report.presence === 'missing') continue;
      watch.heardAt = this.quiet.reportingTime();
      this.checkDeadline(address, watch);
    }
  }

  stop(): void {
    this.reportLastSeen([...this.watches]);
    for (const address of this.watches.keys()) this.unwatch(address);
  }

  private startWatching(address: number): Watch {
    const watch = {
      report: UNKNOWN_PRESENCE,
      heardAt: this.quiet.reportingTime(),
      seenAt: null,
      deadline: new Timer(this.clock),
    };
    this.watches.set(address, watch);
    this.checkDeadline(address, watch);
    return watch;
  }

  private unwatch(address: number): void {
    this.watches.get(address)?.deadline.stop();
    this.watches.delete(address);
    this.emit({ type: 'presence', address, report: UNKNOWN_PRESENCE });
  }

  private checkDeadline(address: number, watch: Watch): void {
    const left = Math.round(
      watch.heardAt + LINK_MS.moduleMissingAfter - this.quiet.reportingTime(),
    );
    // While the whole bar is quiet, that says nothing of one module.
    const waitMs = left <= 0 && this.quiet.isInQuestion ? LOOK_AGAIN_MS : left;
    if (waitMs > 0) return watch.deadline.start(waitMs, () => this.checkDeadline(address, watch));
    this.markMissing(address, watch);
    this.reportLastSeen([[address, watch]]);
  }

  private markMissing(address: number, watch: Watch): void {
    if (watch.report.presence === 'missing') return;
    this.set(address, watch, { presence: 'missing', seenAt: watch.seenAt });
  }

  private reportLastSeen(watches: [number, Watch][]): void {
    const times = new Map<number, number>();
    for (const [address, { seenAt }] of watches) if (seenAt !== null) times.set(address, seenAt);
    if (times.size > 0) this.emit({ type: 'lastSeen', times });
  }

  private set(address: number, watch: Watch, report: PresenceReport): void {
    watch.report = report;
    this.emit({ type: 'presence', address, report });
  }
}
