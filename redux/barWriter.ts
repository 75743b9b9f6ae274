import type { BarDatabase } from '@/db/barDatabase';
import type { BarConfig } from '@/domain/schemas';
import type { BarSession } from '@/link/barSession';
import type { Delivery } from '@/link/batches';

export type WriteResult = Delivery | 'unsaved';

type Results = Map<string, Promise<WriteResult>>;
type Job = { configs: Map<string, BarConfig>; reverted: Set<string>; results: Promise<Results> };

/**
 * Stores edits, and only then hands them to the link. Edits that come during a write share the
 * next one, so that a held stepper cannot outrun slow storage.
 */
export class BarWriter {
  private waiting: Job | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: BarDatabase,
    private readonly session: BarSession,
    private readonly onUnsaved: (barIds: string[]) => void,
  ) {}

  /** Saves that are made in one go are stored all or none. */
  async save(config: BarConfig, isRevert: boolean): Promise<WriteResult> {
    const barId = config.bar.id;
    const job = (this.waiting ??= this.newJob());
    job.configs.set(barId, config);
    if (isRevert) job.reverted.add(barId);
    return resultOf(job, barId);
  }

  remove(barId: string): Promise<void> {
    return this.inTurn(async () => {
      await this.database.remove(barId);
      this.waiting?.configs.delete(barId);
    });
  }

  private newJob(): Job {
    const job: Job = {
      configs: new Map(),
      reverted: new Set(),
      results: this.inTurn(() => this.run(job)),
    };
    return job;
  }

  private async run(job: Job): Promise<Results> {
    if (this.waiting !== job) return new Map();
    this.waiting = null;
    try {
      await this.database.save([...job.configs.values()]);
    } catch {
      this.dropUnsaved(job);
      return new Map();
    }
    return new Map([...job.configs].map(([barId, config]) => [barId, this.deliver(config)]));
  }

  private deliver(config: BarConfig): Promise<WriteResult> {
    // This one still holds the value that the link has just put back, and must not send it again.
    if (this.waiting?.reverted.has(config.bar.id)) return resultOf(this.waiting, config.bar.id);
    return this.session.update(config);
  }

  /** The edits that wait were made on top of the failed ones, so they go too. */
  private dropUnsaved(failed: Job): void {
    const barIds = new Set([...failed.configs.keys(), ...(this.waiting?.configs.keys() ?? [])]);
    this.waiting = null;
    this.onUnsaved([...barIds]);
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work, work);
    this.lastTurn = turn;
    return turn;
  }
}

const resultOf = async (job: Job, barId: string): Promise<WriteResult> =>
  (await job.results).get(barId) ?? 'unsaved';
