import { LinkError } from '@/link/barLink';
import type { Clock } from '@/link/clock';
import type { Listeners } from '@/link/listeners';

/** Settles as `work` does, unless `ms` pass or `aborts` emits first. The work itself goes on. */
export function withDeadline<Result>(
  clock: Clock,
  ms: number,
  work: Promise<Result>,
  aborts?: Listeners<LinkError>,
): Promise<Result> {
  let stopWaiting: () => void;
  return new Promise<Result>((resolve, reject) => {
    const cancelTimer = clock.after(ms, () => reject(new LinkError('unreachable')));
    const unsubscribe = aborts?.add(reject);
    stopWaiting = () => {
      cancelTimer();
      unsubscribe?.();
    };
    work.then(resolve, reject);
  }).finally(() => stopWaiting());
}
