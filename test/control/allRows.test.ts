import { cylinderHeights } from '@/domain/cylinders';
import { changeBar, inTurn, setInitialHeight } from '@/domain/edits';
import {
  applyPattern,
  choosePattern,
  modulesAgainstPattern,
  nextPass,
  shiftPattern,
  switchAllRows,
} from '@/domain/pattern';
import { enableModule, enterForkHeight, operate, switchOn } from '@/redux/controlThunks';
import { nudgeAllCylinders } from '@/redux/cylinderThunks';
import { selectModuleView } from '@/redux/moduleView';

import { barWith, connectedRig, runningRig } from '../support/rig';

// Each address is its position plus 10. Over 4:1, row 5 is male, and after a right turn 2 and 7.
const ADDRESSES = [11, 12, 13, 14, 15, 16, 17, 18];
const planted = () => choosePattern([4, 1])(barWith(ADDRESSES));
const offOnBar = (rig) =>
  ADDRESSES.filter((address) => rig.bar.held[`EN;${address}`] === '0').map((each) => each - 10);
const viewOf = (rig, position) => selectModuleView(rig.store.getState(), rig.barId, position - 1);

test('a turn switches the new male rows off before the old one goes on, and is stored', async () => {
  const rig = await runningRig(planted());
  await rig.act(operate(nextPass('right')));
  expect(rig.sent()).toEqual(['SET;EN;12;0', 'SET;EN;17;0', 'SET;EN;15;1']);
  await rig.act(operate(shiftPattern('right')));
  expect(offOnBar(await connectedRig(await rig.stored()))).toEqual([3, 8]);
});

test('a module switched off by hand stays off over passes, until it is switched on', async () => {
  const rig = await runningRig(planted());
  await rig.act(enableModule('north-m2', false));
  await rig.act(operate(nextPass('right')));
  await rig.act(operate(nextPass('right')));
  expect(offOnBar(rig)).toEqual([2, 5]);
  await rig.act(operate(choosePattern(null)));
  expect(offOnBar(rig)).toEqual([2]);

  await rig.act(enableModule('north-m2', true));
  await rig.act(operate(choosePattern([4, 1])));
  expect(offOnBar(rig)).toEqual([5]);
});

test('All off lasts through a turn, and All on never switches a male row on', async () => {
  const rig = await runningRig(planted());
  await rig.act(operate(switchAllRows(false)));
  await rig.act(operate(nextPass('right')));
  expect(offOnBar(rig)).toHaveLength(8);
  rig.sent();
  await rig.act(operate(switchAllRows(true)));
  expect(rig.sent()).toEqual([11, 13, 14, 15, 16, 18].map((address) => `SET;EN;${address};1`));
});

test.each([
  ['refuses', { nakReason: 'jammed' }],
  ['ignores', { ignoreCommands: true }],
])(
  'a male row whose switching off the bar %s shows as on, until Apply pattern',
  async (_, fault) => {
    const rig = await runningRig(planted());
    rig.bar.setFaults({ ...fault, onlyCommands: 'EN;17;0' });
    await rig.act(operate(nextPass('right')), 8000);
    expect(viewOf(rig, 7)).toMatchObject({ male: true, enabled: true, look: 'alarming' });
    expect(rig.status().title).toMatch(/male row 7/i);

    rig.bar.setFaults({ nakReason: null, ignoreCommands: false });
    await rig.act(operate(applyPattern));
    expect(offOnBar(rig)).toEqual([2, 7]);
    expect(modulesAgainstPattern(rig.shown())).toEqual([]);
    expect(rig.alerts()).toEqual([]);
    await rig.act(operate(nextPass('right')));
    expect(offOnBar(rig)).toEqual([5]);
  },
);

test('a missing module that is switched off greys only on the ACK', async () => {
  const rig = await runningRig(barWith(ADDRESSES));
  rig.bar.setFaults({ silentAddresses: [15], ignoreCommands: true });
  await rig.clock.advance(4000);
  await rig.act(enableModule('north-m5', false), 1000);
  expect(viewOf(rig, 5)).toMatchObject({ enabled: false, look: 'alarming' });
  rig.bar.setFaults({ ignoreCommands: false });
  await rig.clock.advance(2500);
  expect(viewOf(rig, 5)).toMatchObject({ enabled: false, look: 'idle' });
});

test('All cylinders keeps each trim, stops when one is at its limit, and leaves the other mode', async () => {
  const trimmed = inTurn(
    changeBar({ mode: 'knife' }),
    setInitialHeight('north-m2', 'knife', 790),
    setInitialHeight('north-m3', 'knife', 0),
  );
  const rig = await runningRig(trimmed(barWith([11, 12, 13])));
  expect(await rig.act(nudgeAllCylinders(-1))).toBe('Module 3 is at its limit');
  expect(await rig.act(nudgeAllCylinders(1))).toBeNull();
  expect(await rig.act(nudgeAllCylinders(1))).toBeNull();
  expect(await rig.act(nudgeAllCylinders(1))).toBe('Module 2 is at its limit');
  expect(rig.bar.held).toMatchObject({ 'H0;11': '260', 'H0;12': '800', 'H0;13': '10' });
  expect(cylinderHeights(changeBar({ mode: 'tire' })(await rig.stored()))).toEqual([300, 300, 300]);
});

test('Power on follows a height that was entered in the same moment', async () => {
  const rig = await connectedRig();
  rig.dispatch(enterForkHeight('cutHeightMm', '950', false));
  await rig.act(switchOn(), 2000);
  expect(rig.sent().filter((command) => /FH;C|PWR/.test(command))).toEqual([
    'SET;FH;C;950',
    'SET;PWR;ALL;1',
  ]);
});

test('the status does not pass a row off as switched until the bar has confirmed it', async () => {
  const rig = await runningRig(barWith(ADDRESSES));
  await rig.act(enableModule('north-m2', false), 20);
  expect(rig.status().advice).toBe('7 of 8 modules enabled, 1 pending');
  await rig.clock.advance(20);
  expect(rig.status().advice).toBe('7 of 8 modules enabled, all reporting');
});
