import type { BarDatabase } from '@/db/barDatabase';
import type { BarConfig, Edit } from '@/domain/schemas';
import type { BarSession } from '@/link/barSession';

type Job = { configs: Map<string, BarConfig>; stored: Promise<boolean> };

/**
 * Stores edits, and only then hands them to the link. Edits that come during a write share the
 * next one, so that a held stepper cannot outrun slow storage.
 */
export class BarWriter {
  private writing: Job | null = null;
  private waiting: Job | null = null;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: BarDatabase,
    private readonly session: BarSession,
    private readonly onUnsaved: (barIds: string[]) => void,
  ) {}

  /** Resolves once every edit made so far has reached the link, or has been dropped. */
  get settled(): Promise<unknown> {
    return (this.waiting ?? this.writing)?.stored ?? Promise.resolve();
  }

  /** Resolves with whether it was stored. Saves that are made in one go are stored all or none. */
  save(config: BarConfig): Promise<boolean> {
    const job = (this.waiting ??= this.newJob());
    job.configs.set(config.bar.id, config);
    return job.stored;
  }

  /** The write under way still holds a value that the link has put back, and must not send it again. */
  amendWriteUnderWay(barId: string, edit: Edit): void {
    const config = this.writing?.configs.get(barId);
    if (config) this.writing?.configs.set(barId, edit(config));
  }

  remove(barId: string): Promise<void> {
    return this.inTurn(async () => {
      await this.database.remove(barId);
      this.waiting?.configs.delete(barId);
    });
  }

  private newJob(): Job {
    const job: Job = { configs: new Map(), stored: this.inTurn(() => this.run(job)) };
    return job;
  }

  private async run(job: Job): Promise<boolean> {
    if (this.waiting !== job) return false;
    [this.writing, this.waiting] = [job, null];
    const stored = await this.database.save([...job.configs.values()]).then(
      () => true,
      () => false,
    );
    this.writing = null;
    if (stored) job.configs.forEach((config) => this.session.update(config));
    else this.dropUnsaved(job);
    return stored;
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
