// Usage: npm run soak [-- <seed>]
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import * as fc from 'fast-check';

import { longDay, longFlood, type Sample } from './endurance';
import { anyLine } from './noise';

const SEED = Number(process.argv[2] ?? 1);
const SCHEDULES = 10_000;
const WORKERS = 2;
/** Compiled code, the alert history and the simulated link's log fill up over the first samples. */
const WARM_UP_SAMPLES = 3;
/** The engine goes on compiling, by up to half of this. */
const FLAT_WITHIN_KB = 512;

function judge(passed: boolean, line: string) {
  console.log(`${passed ? 'ok  ' : 'FAIL'} ${line}`);
  if (!passed) process.exitCode = 1;
}

function judgeSamples(title: string, samples: Sample[]) {
  const [first, warm, last] = [samples[0]!, samples[WARM_UP_SAMPLES]!, samples.at(-1)!];
  console.log(title);
  for (const count of ['timers', 'listeners'] as const)
    judge(first[count] === last[count], `${count}: ${first[count]} before, ${last[count]} after`);
  judge(
    last.heapKb - warm.heapKb < FLAT_WITHIN_KB,
    `heap: ${last.heapKb - warm.heapKb} kB more than when warm (${samples.map(({ heapKb }) => heapKb).join(', ')})`,
  );
}

async function runWorker(seed: number): Promise<Record<string, number>> {
  const script = [require.resolve('./scheduleWorker'), `${seed}`, `${SCHEDULES / WORKERS}`];
  const { stdout } = await promisify(execFile)(process.execPath, [...process.execArgv, ...script]);
  return JSON.parse(stdout);
}

async function judgeSchedules() {
  console.log(`${SCHEDULES} fault schedules, seed ${SEED}`);
  const seeds = Array.from({ length: WORKERS }, (_, worker) => SEED * WORKERS + worker);
  try {
    const counts = await Promise.all(seeds.map(runWorker));
    judge(true, 'no violation. Schedules that reached each state:');
    for (const state of Object.keys(counts[0]!))
      console.log(`       ${state}: ${counts.reduce((sum, reached) => sum + reached[state]!, 0)}`);
  } catch (error) {
    judge(false, `${error}`);
  }
}

async function soak() {
  judgeSamples('A 12-hour day with 24 modules and 100 drops', await longDay());
  const lines = fc.sample(anyLine, { seed: SEED, numRuns: 50_000 });
  judgeSamples('10 minutes of any lines at 1,000 a second', await longFlood(lines));
  await judgeSchedules();
  console.log(`Took ${Math.round(process.uptime())} s`);
}

void soak();
