// All that can happen in a schedule: each action's weight, its random arguments, and what it does.
import * as fc from 'fast-check';

import { NO_FAULTS } from '@/dev/bar/faults';
import {
  BAR_FUNCTIONS,
  FOLDING_TYPES,
  FORK_FIELDS,
  LEVELS,
  MODES,
  PROFILE_FIELDS,
  TIMING_FIELDS,
} from '@/domain/choices';
import {
  changeAssignments,
  changeProfiles,
  changeTimings,
  setAllInitialHeights,
  setInitialHeight,
} from '@/domain/edits';
import { removeModule } from '@/domain/modules';
import { dismissNotices } from '@/redux/alertThunks';
import { saveBarDetails, saveModule } from '@/redux/barThunks';
import { appLeftScreen, appReturned, disconnect, reconnect } from '@/redux/connectThunks';
import * as control from '@/redux/controlThunks';
import { saveEdit } from '@/redux/editThunks';
import {
  selectCanSwitchOff,
  selectControlsReady,
  selectFoldObstacle,
  selectMayBeRunning,
} from '@/redux/selectors';

import { CLEAR_AIR } from './flakyLink';
import { ON } from './wireJudge';
import { ADDRESSES, BAR_ID, SOUND_DISK, type World } from './world';

const oneOf = (values) => fc.constantFrom(...values);
const flag = fc.boolean();
const anyModule = fc.nat(3);
const anyAddress = oneOf([...ADDRESSES, 2, 32]);
const anyHeight = oneOf([0, 250, 300, 305, 420, 800]);
const duration = oneOf([100, 1000, 2000, 4000, 5000, 7000, 12_000]);
const someCommands = oneOf([
  '',
  '',
  '',
  'PWR',
  'PWR;ALL;0',
  'MODE',
  'H0',
  'EN',
  ';11',
  'RS;A',
  'FN',
  'FH;C',
  'FH;T',
  'CMD',
]);

const action = (weight: number, args, run: (world: World, ...args) => unknown) => ({
  weight,
  args,
  run,
});
const gesture = (weight, args, thunk: (world: World, ...args) => unknown) =>
  action(weight, args, (world, ...values) => world.dispatch(thunk(world, ...values)));
const save = (weight, args, edit: (world: World, ...args) => Parameters<typeof saveEdit>[1]) =>
  gesture(weight, args, (world, ...values) => saveEdit(BAR_ID, edit(world, ...values)));
const idOf = ({ shown }: World, index: number) => shown.modules[index % shown.modules.length]!.id;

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

export const ACTIONS = {
  switchOn: gesture(10, [], ({ state, wire }) => {
    if (selectControlsReady(state) && !selectMayBeRunning(state)) wire.permit(ON);
    return control.switchOn();
  }),
  switchOff: action(4, [], (world) => {
    if (selectCanSwitchOff(world.state))
      world.wire.pressPowerOff(() => world.dispatch(control.switchOff()));
  }),
  moveWings: action(7, [oneOf(['fold', 'unfold'])], (world, direction) => {
    if (world.shown.bar.foldingType === 'none') return;
    if (!selectFoldObstacle(world.state)) world.wire.permit(`CMD;${direction.toUpperCase()}`);
    world.dispatch(control.moveWings(direction));
  }),
  nudge: gesture(5, [oneOf(FORK_FIELDS), oneOf([1, -1]), flag], (_, field, direction, both) =>
    control.nudgeForkHeight(field, direction, both),
  ),
  enter: gesture(
    10,
    [oneOf(FORK_FIELDS), oneOf([600, 800, 1000, 1020, 1080, 1100, 1300, 1700, 2200]), flag],
    (_, field, mm, alone) => control.enterForkHeight(field, `${mm}`, !alone),
  ),
  mode: gesture(5, [oneOf(MODES)], (_, mode) => control.chooseMode(mode)),
  level: gesture(4, [oneOf(LEVELS)], (_, level) => control.chooseResponsiveness(level)),
  enable: gesture(5, [anyModule, flag], (world, index, enabled) =>
    control.enableModule(idOf(world, index), enabled),
  ),
  resend: gesture(3, [], control.resend),
  dismiss: gesture(1, [], (world) => ((world.dismissed = true), dismissNotices())),

  height: save(4, [anyModule, oneOf(MODES), anyHeight], (world, index, mode, mm) =>
    setInitialHeight(idOf(world, index), mode, mm),
  ),
  copyToAll: save(2, [oneOf(MODES), anyHeight], (_, mode, mm) => setAllInitialHeights(mode, mm)),
  timing: save(2, [oneOf(TIMING_FIELDS), oneOf([0, 150, 10_000])], (_, field, ms) =>
    changeTimings({ [field]: ms }),
  ),
  profile: save(
    2,
    [oneOf(LEVELS), oneOf(PROFILE_FIELDS), oneOf([10, 60, 100])],
    ({ shown }, level, field, value) =>
      changeProfiles({ [level]: { ...shown.profiles[level], [field]: value } }),
  ),
  assign: save(1, [oneOf(BAR_FUNCTIONS), anyModule], (world, name, index) =>
    changeAssignments({ [name]: idOf(world, index) }),
  ),
  remove: save(1, [anyModule], (world, index) => removeModule(idOf(world, index))),
  place: gesture(2, [anyModule, anyAddress, oneOf([1, 2, 3])], (world, index, address, position) =>
    saveModule(BAR_ID, idOf(world, index), { address, position }),
  ),
  details: gesture(
    1,
    [oneOf([2, 3, 5]), oneOf(FOLDING_TYPES)],
    ({ shown }, moduleCount, foldingType) => {
      const { name, deviceId, deviceName } = shown.bar;
      return saveBarDetails(BAR_ID, { name, deviceId, deviceName, moduleCount, foldingType });
    },
  ),

  ignore: barFault(4, { ignoreCommands: on, onlyCommands: someCommands }),
  loseAcks: barFault(4, { loseAcks: on, onlyCommands: someCommands }),
  refuse: barFault(5, { nakReason: oneOf(['', 'no; never']), onlyCommands: someCommands }),
  stopPong: barFault(2, { stopPong: on }),
  silence: barFault(2, { silentAddresses: fc.subarray(ADDRESSES) }),
  withholdFold: barFault(1, { withholdFoldReport: on }),
  noRadio: barFault(1, { outOfRange: flag, bluetoothOff: flag, refuseToConnect: flag }),
  loss: airFault(2, { loss: oneOf([0.1, 0.4, 1]) }),
  duplicates: airFault(2, { duplicates: oneOf([0.3, 1]) }),
  delay: airFault(3, { delayMs: oneOf([100, 500, 2000, 5000]) }),
  slowWrites: airFault(2, { writeMs: oneOf([30, 400, 2000]) }),
  slowDisk: diskFault(3, { writeMs: oneOf([5, 100, 1500]) }),
  failingDisk: diskFault(2, { failures: oneOf([0.1, 0.3, 1]) }),

  drop: action(2, [], ({ link }) => link.drop()),
  reportFold: action(1, [], ({ bar }) => bar.output.emit(`FOLD;${bar.foldState}`)),
  reportModule: action(1, [anyAddress, oneOf([0, 1])], ({ bar }, address, present) =>
    bar.output.emit(`STAT;${address};${present};0`),
  ),
  setClock: action(1, [oneOf([-3_600_000, 3_600_000])], ({ clock }, ms) => clock.shiftWallTime(ms)),
  reconnect: action(3, [], (world) =>
    world.state.live.link.status === 'idle' ? world.connect() : world.dispatch(reconnect()),
  ),
  reopen: action(1, [oneOf([0, 1000])], async (world, ms) => {
    world.dispatch(disconnect());
    await world.clock.advance(ms);
    world.connect();
  }),
  restart: action(1, [], async (world) => {
    await world.launch();
    world.connect();
  }),
  background: action(
    3,
    [
      oneOf([20, 1000, 3500, 5900, 6100, 35_000]),
      oneOf(['running', 'timers frozen', 'suspended', 'asleep']),
      fc.shuffledSubarray(['timers', 'events', 'return'], { minLength: 3 }),
    ],
    async (world, ms, depth, wakingOrder) => {
      const { phone } = world;
      world.wire.endPermits('A');
      world.dispatch(appLeftScreen());
      if (depth !== 'running') phone.freeze('timers');
      if (depth === 'suspended' || depth === 'asleep') phone.freeze('events');
      await world.clock.advance(ms);
      if (depth === 'asleep') phone.slept(ms);
      for (const next of wakingOrder) {
        if (next === 'return') world.dispatch(appReturned());
        else await phone.thaw(next);
      }
    },
  ),
};
