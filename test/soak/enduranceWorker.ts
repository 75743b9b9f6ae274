import * as fc from 'fast-check';

import { serveJobs } from '../support/inWorkers';
import { longDay, longFlood, type Sample } from './endurance';
import { anyLine } from './noise';
import { quietDay } from './quietDay';

/** Compiled code, the alert history and the logs of traffic fill up over the first samples. */
const WARM_UP_SAMPLES = 5;
/** The engine goes on compiling, by up to half of this. */
const FLAT_WITHIN_KB = 512;

type Verdict = [passed: boolean, line: string];
export type Report = { title: string; verdicts: Verdict[] };

function judgeSamples(title: string, samples: Sample[]): Report {
  const [first, warm, last] = [samples[0]!, samples[WARM_UP_SAMPLES]!, samples.at(-1)!];
  const grownKb = last.heapKb - warm.heapKb;
  const heaps = samples.map(({ heapKb }) => heapKb).join(', ');
  const verdicts = (['timers', 'listeners'] as const).map((count): Verdict => [
    first[count] === last[count],
    `${count}: ${first[count]} before, ${last[count]} after`,
  ]);
  verdicts.push([grownKb < FLAT_WITHIN_KB, `heap: ${grownKb} kB more than when warm (${heaps})`]);
  return { title, verdicts };
}

async function judgeQuietDay(bar: string, ...setUp: Parameters<typeof quietDay>): Promise<Verdict> {
  const { sounds, alerts, passesStopped } = await quietDay(...setUp);
  return [
    sounds + alerts.length + passesStopped === 0,
    `${bar}: ${sounds} sounds, ${passesStopped} stops, ${alerts.length} alerts ${alerts.join(', ')}`,
  ];
}

const PARTS: Record<string, (seed: number) => Promise<Report>> = {
  day: async () => judgeSamples('A 12-hour day with 24 modules and 100 drops', await longDay()),
  async flood(seed) {
    const lines = fc.sample(anyLine, { seed, numRuns: 50_000 });
    return judgeSamples('10 minutes of any lines at 1,000 a second', await longFlood(lines));
  },
  quiet: async () => ({
    title: 'A 12-hour day with no fault',
    verdicts: [
      await judgeQuietDay('12 modules, 5 ms a command', 12, { commandMs: 5 }),
      await judgeQuietDay('6 modules, 1,000 ms a command, and STATs that wait for it', 6, {
        commandMs: 1000,
        reportsWaitFor: 'command',
        statsInBurst: true,
      }),
    ],
  }),
};

serveJobs(({ part, seed }: { part: string; seed: number }) => PARTS[part]!(seed));
