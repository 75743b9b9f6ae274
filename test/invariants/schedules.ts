import * as fc from 'fast-check';

import type { Traits } from '@/dev/bar/traits';

import { judgeAgreement } from './agreement';
import { anyFirmware } from './firmware';
import { DISRUPTIVE_GESTURES, EVERYDAY_GESTURES } from './gestures';
import { CALL, MISHAPS } from './mishaps';
import { World } from './world';

export type Step = [name: string, args: unknown[], thenWaitMs: number];
export type Schedule = { seed: number; firmware: Partial<Traits>; steps: Step[] };

const FAULT_FREE = { ...EVERYDAY_GESTURES, call: CALL };
const ACTIONS = { ...FAULT_FREE, ...DISRUPTIVE_GESTURES, ...MISHAPS };

// Most waits are shorter than a round trip or lie just beside a deadline, where the races are.
const wait = fc.constantFrom(0, 0, 5, 20, 40, 40, 100, 310, 310, 700, 1510, 3010, 4490);

const COMMAND_FAULTS = ['ignore', 'loseAcks', 'refuse', 'loss', 'delay'];
const EDIT_FAULTS = [...COMMAND_FAULTS, 'slowDisk', 'failingDisk', 'resend'];
const POWER = ['switchOn', 'switchOff', 'waitForBar'];

/** A schedule that keeps to one subject piles up more faults on it than one that draws from all. */
const SUBJECTS = [
  Object.keys(ACTIONS),
  Object.keys(ACTIONS).filter((name) => !['duplicates', 'delay', 'slowWrites'].includes(name)),
  Object.keys(FAULT_FREE),
  [...EDIT_FAULTS, 'switchOn', 'enter', 'nudge'],
  ['forksUnanswered', 'switchOn', 'enter'],
  ['forksUnanswered', 'switchOn', 'enter', 'drop', 'waitForBar'],
  ['loseEveryAck', 'mode', 'height', 'allCylinders'],
  [...EDIT_FAULTS, 'mode', 'height', 'copyToAll', 'allCylinders', 'level', 'profile', 'drop'],
  [
    ...EDIT_FAULTS,
    'enable',
    'pattern',
    'nextPass',
    'height',
    'place',
    'remove',
    'details',
    'assign',
  ],
  [...COMMAND_FAULTS, ...POWER, 'powerUnanswered', 'moveWings', 'reportFold', 'background', 'mode'],
  [...POWER, 'reboot', 'freeze', 'hang', 'loss', 'enable', 'nextPass', 'mode', 'call'],
  [...POWER, 'background', 'refuseBackground', 'stopStats', 'drop', 'refuse', 'enable', 'silence'],
];

const stepOf = (names: string[]) =>
  fc.oneof(
    ...names.map((name) => ({
      weight: ACTIONS[name].weight,
      arbitrary: fc.tuple(fc.constant(name), fc.tuple(...ACTIONS[name].args), wait),
    })),
  );

export const anySchedule: fc.Arbitrary<Schedule> = fc.noBias(
  fc.record({
    seed: fc.nat(999),
    firmware: anyFirmware,
    steps: fc.oneof(
      ...SUBJECTS.map((names) => fc.array(stepOf(names), { maxLength: 50, size: 'max' })),
    ),
  }),
);

/** Takes away the traits that no sender could cope with on this schedule's radio. */
function fairFirmware({ firmware, steps }: Schedule): Partial<Traits> {
  const doubles = steps.some(([name]) => name === 'duplicates');
  const outlastsRetry = steps.some(
    ([name, [change]]) =>
      (name === 'delay' && change.delayMs > 1500) ||
      (name === 'slowWrites' && change.writeMs > 1500),
  );
  return {
    ...firmware,
    // Bytes that are doubled or held up cannot be counted.
    ...((doubles || outlastsRetry) && { bufferBytes: Infinity }),
    // A busy bar would refuse the copy of the very command that it is carrying out.
    ...(doubles && { busyReason: null }),
  };
}

export async function runSchedule(schedule: Schedule) {
  const world = new World(schedule.seed, fairFirmware(schedule));
  await world.start();
  for (const [name, args, thenWaitMs] of schedule.steps) {
    if (world.violations.length > 0) return world;
    world.announce(`${name} ${JSON.stringify(args)}`);
    world.faultFree &&= name in FAULT_FREE;
    await ACTIONS[name].run(world, ...args);
    await world.clock.advance(thenWaitMs);
  }
  await judgeAgreement(world);
  return world;
}
