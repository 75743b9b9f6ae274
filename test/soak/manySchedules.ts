import { describeFailures, type Findings } from '../invariants/check';
import { runSchedule } from '../invariants/schedules';
import { inWorkers } from '../support/inWorkers';
import { printVerdict } from './verdict';

/** Each batch has its own seed, so the schedules do not depend on the number of cores. */
const BATCH_SIZE = 250;

export async function judgeSchedules(seed: number, count: number) {
  console.log(`${count} schedules of random firmware, gestures and faults, seed ${seed}`);
  const { reached, failing }: Findings = { reached: {}, failing: {} };
  const batches = Array.from({ length: Math.ceil(count / BATCH_SIZE) }, (_, index) => ({
    seed: seed * 1000 + index,
    count: Math.min(BATCH_SIZE, count - index * BATCH_SIZE),
  }));
  for await (const batch of inWorkers<Findings>(require.resolve('./scheduleWorker'), batches)) {
    for (const [state, times] of Object.entries(batch.reached))
      reached[state] = (reached[state] ?? 0) + times;
    for (const [kind, schedules] of Object.entries(batch.failing))
      (failing[kind] ??= []).push(...schedules);
  }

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
