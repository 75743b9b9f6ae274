import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';

const MOST_WORKERS = 4;

/** Gives the jobs to processes that run `script`, which must call `serveJobs`. */
export function inWorkers<Result>(script: string, jobs: object[]): Promise<Result>[] {
  const waiting: { job: object; resolve(result: Result): void; reject(error: Error): void }[] = [];
  const results = jobs.map(
    (job) => new Promise<Result>((resolve, reject) => waiting.push({ job, resolve, reject })),
  );

  function startWorker() {
    // As in the release, Redux then leaves out its development checks.
    const worker = fork(script, { env: { ...process.env, NODE_ENV: 'production' } });
    let current = waiting.shift();
    worker.send(current!.job);
    worker.on('message', (result) => {
      current!.resolve(result as Result);
      current = waiting.shift();
      if (current) worker.send(current.job);
      else worker.disconnect();
    });
    worker.on('exit', () => current?.reject(new Error(`${script} ended in the middle of a job`)));
  }
  Array.from({ length: Math.min(MOST_WORKERS, availableParallelism(), jobs.length) }, startWorker);
  return results;
}

export function serveJobs<Job>(work: (job: Job) => Promise<object>): void {
  process.on('message', async (job) => process.send!(await work(job as Job)));
}
