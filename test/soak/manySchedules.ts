import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';

import { describeFailures, type Findings } from '../invariants/check';
import { runSchedule } from '../invariants/schedules';
import { printVerdict } from './verdict';

/** Each batch has its own seed, so the schedules do not depend on the number of cores. */
const BATCH_SIZE = 500;
const MOST_WORKERS = 4;

async function runBatch(seed: number, count: number): Promise<Findings> {
  const script = [...process.execArgv, require.resolve('./scheduleWorker'), `${seed}`, `${count}`];
  // As in the release, Redux then leaves out its development checks.
  const options = { env: { ...process.env, NODE_ENV: 'production' }, maxBuffer: Infinity };
  const { stdout } = await promisify(execFile)(process.execPath, script, options);
  return JSON.parse(stdout);
}

export async function judgeSchedules(seed: number, count: number) {
  console.log(`${count} schedules of random firmware, gestures and faults, seed ${seed}`);
  const { reached, failing }: Findings = { reached: {}, failing: {} };
  let taken = 0;

  async function work() {
    while (taken < count) {
      const batchSeed = seed * 1000 + taken / BATCH_SIZE;
      const size = Math.min(BATCH_SIZE, count - taken);
      taken += size;
      const batch = await runBatch(batchSeed, size);
      for (const [state, times] of Object.entries(batch.reached))
        reached[state] = (reached[state] ?? 0) + times;
      for (const [kind, schedules] of Object.entries(batch.failing))
        (failing[kind] ??= []).push(...schedules);
    }
  }
  await Promise.all(Array.from({ length: Math.min(MOST_WORKERS, availableParallelism()) }, work));

  const failures = await describeFailures(failing);
  for (const failure of failures) printVerdict(false, `${failure}\n`);
  if (failures.length === 0) printVerdict(true, 'no violation');
  console.log('     Schedules that reached each state:');
  for (const [state, times] of Object.entries(reached)) console.log(`       ${state}: ${times}`);
}

/** Prints all that happens in one schedule, as a failure gives it. */
export async function replay(json: string) {
  const { log, violations } = await runSchedule(JSON.parse(json));
  console.log(log.join('\n'));
  printVerdict(violations.length === 0, violations[0] ?? 'no violation');
}
