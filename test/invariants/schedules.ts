import * as fc from 'fast-check';

import { ACTIONS } from './actions';
import { judgeAgreement } from './agreement';
import { World } from './world';

type Step = [name: string, args: unknown[], thenWaitMs: number];
export type Schedule = { seed: number; steps: Step[] };

/** A check that passes means little unless its schedules get here. */
export const STATES_TO_REACH = [
  'powered',
  'folding',
  'pending while powered',
  'Sync incomplete',
  'incomplete while powered',
  'power in doubt',
  'module missing',
  'reconnecting',
  'checking',
  'lost',
  'Bar did not respond',
  'Bar refused a command',
  'Could not save',
];

// Most waits are shorter than a round trip or lie just beside a deadline, where the races are.
const wait = fc.constantFrom(0, 0, 5, 20, 40, 40, 100, 310, 310, 700, 1510, 3010, 4490);

const COMMAND_FAULTS = ['ignore', 'loseAcks', 'refuse', 'loss', 'delay'];
const EDIT_FAULTS = [...COMMAND_FAULTS, 'slowDisk', 'failingDisk', 'resend'];

/** A schedule that keeps to one subject piles up more faults on it than one that draws from all. */
const SUBJECTS = [
  Object.keys(ACTIONS),
  Object.keys(ACTIONS),
  [...EDIT_FAULTS, 'switchOn', 'enter', 'nudge'],
  [...EDIT_FAULTS, 'mode', 'height', 'copyToAll', 'level', 'profile', 'drop'],
  [...EDIT_FAULTS, 'enable', 'height', 'place', 'remove', 'details', 'assign'],
  [...COMMAND_FAULTS, 'switchOn', 'switchOff', 'moveWings', 'reportFold', 'background', 'mode'],
];

const stepOf = (names: string[]) =>
  fc.oneof(
    ...names.map((name) => ({
      weight: ACTIONS[name].weight,
      arbitrary: fc.tuple(fc.constant(name), fc.tuple(...ACTIONS[name].args), wait),
    })),
  );

const schedule = fc.noBias(
  fc.record({
    seed: fc.noShrink(fc.nat()),
    steps: fc.oneof(
      ...SUBJECTS.map((names) => fc.array(stepOf(names), { maxLength: 50, size: 'max' })),
    ),
  }),
);

export async function runSchedule({ seed, steps }: Schedule) {
  const world = new World(seed);
  await world.start();
  world.connect();
  await world.clock.advance(700);
  for (const [name, args, thenWaitMs] of steps) {
    world.note(`${name} ${JSON.stringify(args)}`);
    await ACTIONS[name].run(world, ...args);
    await world.clock.advance(thenWaitMs);
    if (world.violations.length > 0) return world;
  }
  await judgeAgreement(world);
  return world;
}

/** Throws the shortest failing schedule that it can find. Returns how many reached each state. */
export async function checkSchedules(seed: number, numRuns: number) {
  const reached = Object.fromEntries(STATES_TO_REACH.map((state) => [state, 0]));
  await fc.assert(
    fc.asyncProperty(schedule, async (each) => {
      const world = await runSchedule(each);
      if (world.violations.length > 0)
        throw new Error([world.violations[0], ...world.log.slice(-60)].join('\n'));
      for (const state of STATES_TO_REACH) if (world.reached.has(state)) reached[state]! += 1;
    }),
    { seed, numRuns, includeErrorInReport: true },
  );
  return reached;
}
