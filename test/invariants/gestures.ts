// What the operator can do in a schedule.
import * as fc from 'fast-check';

import {
  BAR_FUNCTIONS,
  FOLDING_TYPES,
  FORK_FIELDS,
  LEVELS,
  MODES,
  PROFILE_FIELDS,
  TIMING_FIELDS,
} from '@/domain/choices';
import * as edits from '@/domain/edits';
import { removeModule } from '@/domain/modules';
import { choosePattern, nextPass, switchAllRows } from '@/domain/pattern';
import type { Edit } from '@/domain/schemas';
import { dismissNotices, silence } from '@/redux/alertThunks';
import { saveBarDetails, saveFoundModules, saveModule } from '@/redux/barThunks';
import { disconnect, reconnect } from '@/redux/connectThunks';
import * as control from '@/redux/controlThunks';
import { nudgeAllCylinders } from '@/redux/cylinderThunks';
import { saveEdit } from '@/redux/saveThunks';

import { action, flag, oneOf } from './action';
import { ADDRESSES, BAR_ID, type World } from './world';

const anyModule = fc.nat(3);
export const anyAddress = oneOf([...ADDRESSES, 2, 32]);
/** The modes share few heights, so that one sent in the wrong mode shows. */
const anyHeight = fc.oneof(
  fc.tuple(fc.constant('tire'), oneOf([0, 300, 305, 420])),
  fc.tuple(fc.constant('knife'), oneOf([250, 300, 600, 800])),
);
const anyForkHeight = oneOf([600, 800, 1000, 1020, 1080, 1100, 1300, 1700, 2200]);
const anyDirection = oneOf([1, -1]);

const gesture = (weight, args, thunk: (world: World, ...args) => unknown) =>
  action(weight, args, (world, ...values) => world.dispatch(thunk(world, ...values)));
const save = (weight, args, edit: (world: World, ...args) => Edit) =>
  gesture(weight, args, (world, ...values) => saveEdit(BAR_ID, edit(world, ...values)));
const idOf = ({ shown }: World, index: number) => shown.modules[index % shown.modules.length]!.id;

/** None of these is a cause for an alert. */
export const EVERYDAY_GESTURES = {
  switchOn: gesture(10, [flag], (world, anyway) => {
    world.tell('pressesOn', anyway);
    return control.switchOn(anyway);
  }),
  switchOff: action(4, [], (world) => world.pressOff(() => world.dispatch(control.switchOff()))),
  moveWings: gesture(7, [oneOf(['fold', 'unfold'])], (world, direction) => {
    world.tell('pressesWings', direction);
    return control.moveWings(direction);
  }),
  nudge: gesture(5, [oneOf(FORK_FIELDS), anyDirection, flag], (_, field, direction, both) =>
    control.nudgeForkHeight(field, direction, both),
  ),
  enter: gesture(10, [oneOf(FORK_FIELDS), anyForkHeight, flag], (_, field, mm, alone) =>
    control.enterForkHeight(field, `${mm}`, !alone),
  ),
  mode: gesture(5, [oneOf(MODES)], (_, mode) => control.chooseMode(mode)),
  level: gesture(4, [oneOf(LEVELS)], (_, level) => control.chooseResponsiveness(level)),
  enable: gesture(5, [anyModule, flag], (world, index, enabled) =>
    control.enableModule(idOf(world, index), enabled),
  ),
  allRows: gesture(1, [flag], (_, on) => control.operate(switchAllRows(on))),
  pattern: gesture(3, [oneOf([[1, 1], [2, 1], [1, 2], null])], (_, blocks) =>
    control.operate(choosePattern(blocks)),
  ),
  nextPass: gesture(5, [oneOf(['left', 'right'])], (_, turn) => control.operate(nextPass(turn))),
  allCylinders: gesture(4, [anyDirection], (_, direction) => nudgeAllCylinders(direction)),
  dismiss: gesture(1, [], (world) => (world.tell('dismisses'), dismissNotices())),
  silence: gesture(3, [], (world) => (world.tell('silences'), silence())),
  waitForBar: action(6, [], (world) => world.settle(30_000)),

  height: save(4, [anyModule, anyHeight], (world, index, [mode, mm]) =>
    edits.setInitialHeight(idOf(world, index), mode, mm),
  ),
  copyToAll: save(2, [anyHeight], (_, [mode, mm]) => edits.setAllInitialHeights(mode, mm)),
  timing: save(2, [oneOf(TIMING_FIELDS), oneOf([0, 150, 10_000])], (_, field, ms) =>
    edits.changeTimings({ [field]: ms }),
  ),
  profile: save(
    2,
    [oneOf(LEVELS), oneOf(PROFILE_FIELDS), oneOf([10, 60, 100])],
    ({ shown }, level, field, value) =>
      edits.changeProfiles({ [level]: { ...shown.profiles[level], [field]: value } }),
  ),
  assign: save(1, [oneOf(BAR_FUNCTIONS), anyModule], (world, name, index) =>
    edits.changeAssignments({ [name]: idOf(world, index) }),
  ),
  // Past the screen's own check, so that the one below it is put to the test.
  forksTooClose: save(1, [], ({ shown }) =>
    edits.changeBar({ tearHeightMm: shown.bar.cutHeightMm + 10 }),
  ),
};

/** These may stop the bar, or leave it with other modules than the app lists. */
export const DISRUPTIVE_GESTURES = {
  resend: gesture(3, [], control.resend),
  remove: save(1, [anyModule], (world, index) => removeModule(idOf(world, index))),
  useModulesFound: gesture(1, [], () => saveFoundModules(BAR_ID, ADDRESSES)),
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
  reconnect: action(3, [], (world) =>
    world.state.live.link.status === 'idle' ? world.connect() : world.dispatch(reconnect()),
  ),
  reopen: action(1, [oneOf([0, 1000])], async (world, ms) => {
    world.tell('disconnects');
    world.dispatch(disconnect());
    await world.clock.advance(ms);
    world.connect();
  }),
};
