// What can befall the bar, the radio and the phone in a schedule.
import * as fc from 'fast-check';

import { NO_FAULTS } from '@/dev/bar/faults';

import { action, flag, oneOf } from './action';
import { CLEAR_AIR } from './flakyLink';
import { anyAddress } from './gestures';
import { ADDRESSES, SOUND_DISK, type World } from './world';

const duration = oneOf([100, 1000, 2000, 4000, 5000, 7000, 12_000]);
const someCommands = oneOf([
  ...['', '', ''],
  ...['PWR', 'PWR;ALL;0', 'MODE', 'H0', 'EN', ';11', 'RS;A', 'FN', 'FH;C', 'FH;T', 'CMD'],
]);

/** A fault ends by itself, so that schedules keep coming back to a working bar. */
const fault = (healthy, apply: (world: World, change) => unknown) => (weight, fields) =>
  action(weight, [fc.record(fields, { noNullPrototype: true }), duration], (world, change, ms) => {
    const healed = Object.fromEntries(Object.keys(change).map((key) => [key, healthy[key]]));
    apply(world, change);
    world.clock.after(ms, () => apply(world, healed));
  });
const barFault = fault(NO_FAULTS, ({ bar }, change) => bar.setFaults(change));
const airFault = fault(CLEAR_AIR, ({ air }, change) => Object.assign(air, change));
const diskFault = fault(SOUND_DISK, ({ disk }, change) => Object.assign(disk, change));
const on = fc.constant(true);

const timeAway = oneOf([20, 1000, 3500, 5900, 6100, 9000, 35_000]);
const anyOrder = (sources: string[]) => fc.shuffledSubarray(sources, { minLength: sources.length });

/** Leaves the screen, unless `wakingOrder` has no return in it. */
async function goAway(world: World, ms, depth, wakingOrder, meanwhile?: () => unknown) {
  const { phone, clock, services } = world;
  if (wakingOrder.includes('return')) {
    world.tell('leavesScreen');
    services.screen.changes.emit(false);
  }
  if (depth !== 'running') phone.freeze('timers');
  if (depth === 'suspended' || depth === 'asleep') phone.freeze('events');
  await clock.advance(ms / 4);
  world.announce('meanwhile');
  meanwhile?.();
  await clock.advance(ms - ms / 4);
  if (depth === 'asleep') phone.slept(ms);
  for (const next of wakingOrder) {
    world.announce(`wakes: ${next}`);
    if (next === 'return') services.screen.changes.emit(true);
    else await phone.thaw(next);
  }
}

const OUTSIDE_THE_PHONE = {
  ignore: barFault(4, { ignoreCommands: on, onlyCommands: someCommands }),
  loseAcks: barFault(4, { loseAcks: on, onlyCommands: someCommands }),
  refuse: barFault(5, { nakReason: oneOf(['', 'no; never']), onlyCommands: someCommands }),
  stopPong: barFault(2, { stopPong: on }),
  stopStats: barFault(3, { silentAddresses: fc.subarray(ADDRESSES, { minLength: 1 }) }),
  hang: barFault(1, { hung: on }),
  withholdFold: barFault(1, { withholdFoldReport: on }),
  noRadio: barFault(1, { outOfRange: flag, bluetoothOff: flag, refuseToConnect: flag }),
  loss: airFault(2, { loss: oneOf([0.1, 0.4, 1]) }),
  reboot: action(3, [oneOf([5, 200, 1000, 3000])], (world, ms) => {
    world.tell('barReboots', ms);
    world.bar.reboot(ms);
  }),
  drop: action(2, [], ({ link }) => link.drop()),
  reportFold: action(1, [], ({ bar }) => bar.output.emit(`FOLD;${bar.foldState}`)),
  reportModule: action(1, [anyAddress, oneOf([0, 1])], ({ bar }, address, present) =>
    bar.output.emit(`STAT;${address};${present};0`),
  ),
};

const anyOutside = fc.oneof(
  ...Object.entries(OUTSIDE_THE_PHONE).map(([name, { args }]) =>
    fc.tuple(fc.constant(name), ...args),
  ),
);

/** The driver takes a call, and may tap Switch off in the notification. It is no cause for an alert. */
export const CALL = action(
  2,
  [timeAway, oneOf(['running', 'timers frozen']), anyOrder(['timers', 'return']), flag],
  (world, ms, depth, wakingOrder, switchesOff) => {
    const { background } = world.services;
    return goAway(world, ms, depth, wakingOrder, () => {
      if (switchesOff && background.state.notification?.buttons.includes('switchOff'))
        world.pressOff(() => background.events.emit('switchOff'));
    });
  },
);

export const MISHAPS = {
  ...OUTSIDE_THE_PHONE,
  loseEveryAck: barFault(3, { loseAcks: on, onlyCommands: fc.constant('') }),
  powerUnanswered: barFault(5, {
    loseAcks: on,
    ignoreCommands: flag,
    onlyCommands: oneOf(['PWR', 'PWR;ALL;1']),
  }),
  forksUnanswered: barFault(3, {
    loseAcks: on,
    ignoreCommands: flag,
    onlyCommands: oneOf(['FH', 'FH;C', 'FH;T']),
  }),
  duplicates: airFault(2, { duplicates: oneOf([0.3, 1]) }),
  delay: airFault(3, { delayMs: oneOf([100, 500, 2000, 5000]) }),
  slowWrites: airFault(2, { writeMs: oneOf([30, 400, 2000]) }),
  slowDisk: diskFault(3, { writeMs: oneOf([5, 100, 1500]) }),
  failingDisk: diskFault(2, { failures: oneOf([0.1, 0.3, 1]) }),

  setClock: action(1, [oneOf([-3_600_000, 3_600_000])], ({ clock }, ms) => clock.shiftWallTime(ms)),
  restart: action(1, [], async (world) => {
    await world.launch();
    world.connect();
  }),
  refuseBackground: action(1, [flag], ({ services }, refusing) =>
    services.background.setRefusing(refusing),
  ),
  freeze: action(
    2,
    [timeAway, oneOf(['timers frozen', 'suspended', 'asleep']), anyOrder(['timers', 'events'])],
    (world, ms, depth, wakingOrder) => goAway(world, ms, depth, wakingOrder),
  ),
  background: action(
    4,
    [
      timeAway,
      oneOf(['running', 'timers frozen', 'timers frozen', 'suspended', 'asleep']),
      anyOrder(['timers', 'events', 'return']),
      fc.option(anyOutside, { freq: 2 }),
    ],
    (world, ms, depth, wakingOrder, mishap) =>
      goAway(world, ms, depth, wakingOrder, () => {
        if (!mishap) return;
        const [name, ...args] = mishap;
        OUTSIDE_THE_PHONE[name].run(world, ...args);
      }),
  ),
};
