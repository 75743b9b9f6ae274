import * as gestures from '../bench/wire/gestures';
import type { CreateSender } from '../bench/wire/sender';
import { createTestBed, GaveUp, type TestBed } from '../bench/wire/testBed';
import type { Wire } from '../bench/wire/wire';
import { seededRandom } from '../support/random';

/** The driver looks up before the next thing, which also outlasts the rest after Power off. */
const BETWEEN_JOBS_MS = 1200;

type Job = {
  name: string;
  /** The protocol key that it needs. A driver leaves out what the bar is known to ignore. */
  key?: string;
  start(bed: TestBed): unknown;
  /** What must be true of the bar afterwards, besides that it holds every setting. */
  outcome?(bed: TestBed): boolean;
};

const power = (on: boolean): Job => ({
  name: on ? 'switch on' : 'switch off',
  start: ({ sender }) => sender.switchPower(on),
  outcome: ({ bar }) => bar.powered === on,
});

const wings = (direction: 'fold' | 'unfold'): Job => ({
  name: direction,
  start: ({ sender }) => sender.moveWings(direction),
  outcome: ({ bar }) => bar.foldState === `${direction}ed`,
});

const drive = (ms: number): Job => ({ name: 'drive', start: ({ clock }) => clock.advance(ms) });

const JOBS: Job[] = [
  { name: 'sync', start: ({ sender }) => sender.connect() },
  { name: 'copy a height to all', start: gestures.copyToAll },
  drive(5000),
  power(true),
  wings('unfold'),
  { name: 'switch row 5 off', start: (bed) => gestures.switchRow(bed, 5) },
  { name: 'switch to Knife', start: gestures.switchMode },
  { name: 'choose Fast', key: 'RS', start: gestures.switchResponsiveness },
  { name: 'hold the stepper', key: 'FH', start: (bed) => gestures.holdStepper(bed, false) },
  { name: 'hold it with Both', key: 'FH', start: (bed) => gestures.holdStepper(bed, true) },
  { name: 'save one height', start: gestures.saveHeight },
  { name: 'switch row 5 on', start: (bed) => gestures.switchRow(bed, 5) },
  {
    name: 'switch row 2 twice',
    async start(bed) {
      gestures.switchRow(bed, 2);
      await bed.clock.advance(400);
      gestures.switchRow(bed, 2);
    },
  },
  { name: 'choose a pattern', start: (bed) => gestures.plant(bed, [4, 2]) },
  { name: 'turn at the headland', start: (bed) => gestures.turn(bed, 'right') },
  {
    name: 'hold All cylinders',
    async start(bed) {
      for (let step = 0; step < 6; step++) {
        await bed.clock.advance(100);
        gestures.raiseAllCylinders(bed);
      }
    },
  },
  {
    name: 'switch every row in one sweep',
    async start(bed) {
      for (const { position } of bed.wanted().modules) {
        gestures.switchRow(bed, position);
        await bed.clock.advance(150);
      }
    },
  },
  {
    name: 'go past command 255',
    async start(bed) {
      for (let turn = 0; bed.bar.traits.oneByteSequence && turn < 30; turn++) {
        gestures.switchMode(bed);
        await bed.timeUntil(bed.sender.isDone);
      }
    },
  },
  { ...drive(8000), outcome: ({ bar }) => bar.powered },
  {
    ...power(false),
    name: 'switch off during a change of mode',
    async start(bed) {
      gestures.switchMode(bed);
      await bed.clock.advance(100);
      bed.sender.switchPower(false);
    },
  },
  power(true),
  wings('fold'),
  power(false),
];

/** Works through a day with no Resend, and returns all that went wrong. */
export async function driveThroughDay(createSender: CreateSender, wire: Wire, modules: number) {
  const bed = await createTestBed(createSender, wire, modules, seededRandom(1));
  const problems: string[] = [];
  const took: Record<string, number> = {};

  for (const { name, key, start, outcome } of JOBS) {
    if (bed.bar.traits.ignoredKeys.includes(key!)) continue;
    try {
      await start(bed);
      took[name] = await bed.timeUntil(bed.sender.isDone);
      await bed.clock.advance(BETWEEN_JOBS_MS);
      // The late ACK of an old value makes its setting pending again.
      if (!bed.sender.isDone()) await bed.timeUntil(bed.sender.isDone);
    } catch (error) {
      if (!(error instanceof GaveUp)) throw error;
      problems.push(`${name}: never confirmed`);
      break;
    }
    if (outcome?.(bed) === false) problems.push(`${name}: confirmed, but not so on the bar`);
    for (const [, target, value] of bed.missingOnBar())
      problems.push(`${name}: ${target} is ${bed.bar.held[target]}, and confirmed as ${value}`);
  }

  if (bed.overflows() > 0) problems.push(`${bed.overflows()} overflows`);
  if (bed.sender.timesLost() > 0) problems.push('a false Lost');
  return { problems, alerts: bed.sender.alerts(), syncMs: took.sync };
}
