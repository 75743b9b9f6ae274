import { type Clock, Timer } from './clock';
import { type Emit, type PresenceReport, UNKNOWN_PRESENCE } from './events';
import type { ModuleReport } from './protocol';

/** Just under 3 s, so that the alert is drawn within them. */
const MISSING_AFTER_MS = 2950;

type Watch = { report: PresenceReport; heardAt: number; seenAt: number | null; deadline: Timer };

/** Gives each module a deadline of its own, and reports only what changed. */
export class Presence {
  private readonly watches = new Map<number, Watch>();

  constructor(
    private readonly clock: Clock,
    private readonly emit: Emit,
  ) {}

  /** Watches exactly these addresses from now on. */
  watch(addresses: number[]): void {
    for (const [address, watch] of this.watches) {
      if (addresses.includes(address)) continue;
      watch.deadline.stop();
      this.watches.delete(address);
      this.set(address, watch, UNKNOWN_PRESENCE);
    }
    for (const address of addresses) {
      if (this.watches.has(address)) continue;
      const watch = {
        report: UNKNOWN_PRESENCE,
        heardAt: this.clock.now(),
        seenAt: null,
        deadline: new Timer(this.clock),
      };
      this.watches.set(address, watch);
      this.checkDeadline(address, watch);
    }
  }

  heard({ address, present, heightMm }: ModuleReport): void {
    const watch = this.watches.get(address);
    if (!watch) return;
    if (!present) return this.markMissing(address, watch);
    watch.heardAt = this.clock.now();
    watch.seenAt = this.clock.wallTime();
    // A running timer finds the later deadline when it fires, so a STAT costs no timer.
    if (!watch.deadline.running) this.checkDeadline(address, watch);
    const unchanged = watch.report.presence === 'present' && watch.report.heightMm === heightMm;
    if (!unchanged) this.set(address, watch, { presence: 'present', heightMm });
  }

  stop(): void {
    this.reportLastSeen([...this.watches]);
    this.watch([]);
  }

  private checkDeadline(address: number, watch: Watch): void {
    const left = Math.round(watch.heardAt + MISSING_AFTER_MS - this.clock.now());
    if (left > 0) return watch.deadline.start(left, () => this.checkDeadline(address, watch));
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
