// Usage: npm run soak [-- <part>... <seed> <number of schedules>]
//        npm run soak -- replay '<schedule>'
import * as fc from 'fast-check';

import { longDay, longFlood, type Sample } from './endurance';
import { judgeSchedules, replay } from './manySchedules';
import { anyLine } from './noise';
import { quietDay } from './quietDay';
import { printVerdict } from './verdict';

/** Compiled code, the alert history and the simulated link's log fill up over the first samples. */
const WARM_UP_SAMPLES = 3;
/** The engine goes on compiling, by up to half of this. */
const FLAT_WITHIN_KB = 512;

const args = process.argv.slice(2);
const isNumber = (arg: string) => /^\d+$/.test(arg);
const [seed = 1, schedules = 10_000] = args.filter(isNumber).map(Number);

function judgeSamples(title: string, samples: Sample[]) {
  const [first, warm, last] = [samples[0]!, samples[WARM_UP_SAMPLES]!, samples.at(-1)!];
  console.log(title);
  for (const count of ['timers', 'listeners'] as const)
    printVerdict(
      first[count] === last[count],
      `${count}: ${first[count]} before, ${last[count]} after`,
    );
  printVerdict(
    last.heapKb - warm.heapKb < FLAT_WITHIN_KB,
    `heap: ${last.heapKb - warm.heapKb} kB more than when warm (${samples.map(({ heapKb }) => heapKb).join(', ')})`,
  );
}

async function judgeQuietDay(title: string, ...bar: Parameters<typeof quietDay>) {
  const { sounds, alerts, passesStopped } = await quietDay(...bar);
  printVerdict(
    sounds + alerts.length + passesStopped === 0,
    `${title}: ${sounds} sounds, ${passesStopped} stops, ${alerts.length} alerts ${alerts.join(', ')}`,
  );
}

const PARTS: Record<string, () => Promise<void>> = {
  day: async () => judgeSamples('A 12-hour day with 24 modules and 100 drops', await longDay()),
  async flood() {
    const lines = fc.sample(anyLine, { seed, numRuns: 50_000 });
    judgeSamples('10 minutes of any lines at 1,000 a second', await longFlood(lines));
  },
  async quiet() {
    console.log('A 12-hour day with no fault');
    await judgeQuietDay('12 modules, 5 ms a command', 12, { commandMs: 5 });
    await judgeQuietDay('6 modules, 1,000 ms a command, and STATs that wait for it', 6, {
      commandMs: 1000,
      reportsWaitFor: 'command',
      statsInBurst: true,
    });
  },
  schedules: () => judgeSchedules(seed, schedules),
};

async function soak() {
  const named = args.filter((arg) => !isNumber(arg));
  if (named.some((part) => !(part in PARTS)))
    throw new Error(`The parts are ${Object.keys(PARTS).join(', ')}.`);
  for (const part of named.length > 0 ? named : Object.keys(PARTS)) await PARTS[part]!();
  console.log(`Took ${Math.round(process.uptime())} s`);
}

void (args[0] === 'replay' ? replay(args[1]!) : soak());
