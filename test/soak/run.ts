// Usage: npm run soak [-- <part>... <seed> <number of schedules>]
//        npm run soak -- replay '<schedule>'
import { inWorkers } from '../support/inWorkers';
import type { Report } from './enduranceWorker';
import { judgeSchedules, replay } from './manySchedules';
import { printVerdict } from './verdict';

const PARTS = ['day', 'flood', 'quiet', 'schedules'];

async function soak(args: string[]) {
  const isNumber = (arg: string) => /^\d+$/.test(arg);
  const [seed = 1, schedules = 10_000] = args.filter(isNumber).map(Number);
  const named = args.filter((arg) => !isNumber(arg));
  if (named.some((part) => !PARTS.includes(part)))
    throw new Error(`The parts are ${PARTS.join(', ')}.`);
  const parts = named.length > 0 ? named : PARTS;

  const jobs = parts.filter((part) => part !== 'schedules').map((part) => ({ part, seed }));
  for await (const report of inWorkers<Report>(require.resolve('./enduranceWorker'), jobs)) {
    console.log(report.title);
    for (const verdict of report.verdicts) printVerdict(...verdict);
  }
  if (parts.includes('schedules')) await judgeSchedules(seed, schedules);
  console.log(`Took ${Math.round(process.uptime())} s`);
}

const args = process.argv.slice(2);
void (args[0] === 'replay' ? replay(args[1]!) : soak(args));
