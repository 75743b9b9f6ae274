import { type FoldDirection, type FoldState, isMoving } from '@/domain/choices';
import { LINK_MS } from '@/domain/linkTimings';

import { type Clock, Timer } from './clock';
import type { CommandQueue } from './commandQueue';
import { type Emit, type FoldReport, UNKNOWN_FOLD } from './events';
import { FOLD_COMMANDS } from './protocol';

const SLOT = 'wings';
const COURSES = {
  fold: { moving: 'folding', settled: 'folded' },
  unfold: { moving: 'unfolding', settled: 'unfolded' },
} as const;

/** Where the wings are. Only the bar's own report settles it. */
export class Folding {
  private report: FoldReport = UNKNOWN_FOLD;
  private readonly deadline: Timer;

  constructor(
    private readonly queue: CommandQueue,
    clock: Clock,
    private readonly emit: Emit,
  ) {
    this.deadline = new Timer(clock);
  }

  move(direction: FoldDirection): void {
    const { state, requested } = this.report;
    if (requested || isMoving(state)) return;
    this.set(state, direction);
    this.queue.enqueue({
      slot: SLOT,
      text: FOLD_COMMANDS[direction],
      onOutcome: (outcome) => {
        if (outcome.type === 'acknowledged') return this.set(COURSES[direction].moving);
        this.set(outcome.mayHaveApplied ? 'unknown' : this.report.state);
        this.emit({ type: 'commandFailed', command: { kind: direction }, failure: outcome });
      },
    });
  }

  barReported(state: FoldState): void {
    const { requested } = this.report;
    const course = requested && this.queue.inFlightIn(SLOT) && COURSES[requested];
    // Any other report may be older than the command, or routine, so the retries go on.
    if (!course || (state !== course.moving && state !== course.settled))
      return this.set(state, requested);
    this.queue.cancel(SLOT);
    this.set(state);
  }

  /** Power is going off: wings that were moving stop somewhere. */
  interrupt(): void {
    const { state } = this.report;
    const written = this.queue.cancel(SLOT);
    this.set(written || isMoving(state) ? 'unknown' : state);
  }

  /** Writes the command no more, but still hears its answer. */
  withdraw(): void {
    if (!this.queue.stopWriting(SLOT)) this.set(this.report.state);
  }

  close(): void {
    this.set('unknown');
  }

  private set(state: FoldState, requested: FoldDirection | null = null): void {
    if (state === this.report.state && requested === this.report.requested) return;
    this.deadline.stop();
    if (isMoving(state)) {
      this.deadline.start(LINK_MS.foldReportWithin, () => {
        this.set('unknown');
        this.emit({ type: 'foldTimedOut' });
      });
    }
    this.report = { state, requested };
    this.emit({ type: 'fold', report: this.report });
  }
}
