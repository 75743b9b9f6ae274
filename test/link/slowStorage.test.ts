import { NO_FAULTS } from '@/dev/bar/faults';
import { setInitialHeight } from '@/domain/edits';
import { choosePattern, nextPass } from '@/domain/pattern';
import { chooseMode, enterForkHeight, operate } from '@/redux/controlThunks';
import { selectAlarmSounding } from '@/redux/notices';
import { saveEdit } from '@/redux/saveThunks';

import { connectedRig, runningRig } from '../support/rig';

const setHeight = (mm) => saveEdit('north', setInitialHeight('north-m1', 'tire', mm));

function slowDown({ storage, clock }, ms: number) {
  storage.beforeWrite = () => new Promise((resolve) => clock.after(ms, resolve));
}

test('a save that is put back before it reaches the link is not called confirmed', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ nakReason: 'no' });
  await rig.act(setHeight(400), 0);
  slowDown(rig, 100);
  expect(await rig.act(setHeight(450), 2000)).toMatchObject({ setbacks: [{ kept: false }] });
  expect(rig.feedback.toasts).toEqual(['Bar refused a command']);
  expect(rig.shown().modules[0].initialHeightTireMm).toBe(300);
});

test('a value that was put back is not sent by a reconnect that overtakes storage', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ nakReason: 'no', onlyCommands: ';400' });
  await rig.act(setHeight(400), 0);
  slowDown(rig, 1000);
  await rig.clock.advance(50);
  rig.sent();
  rig.link.drop();
  await rig.clock.advance(10_000);
  expect(rig.sent().filter((command) => command.includes('H0;11'))).toEqual(['SET;H0;11;300']);
});

test('a value that was changed and changed back is pending while the bar may hold the other', async () => {
  const rig = await connectedRig();
  slowDown(rig, 20);
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(setHeight(400), 10);
  await rig.act(setHeight(300), 100);
  rig.bar.setFaults({ outOfRange: true });
  await rig.clock.advance(1000);
  expect([rig.bar.held['H0;11'], rig.isPending('initialHeight:11')]).toEqual(['400', true]);
});

test('a second tap on a mode that is still being stored does not send the old mode', async () => {
  const rig = await connectedRig();
  slowDown(rig, 100);
  await rig.act(chooseMode('knife'), 100);
  await rig.act(chooseMode('knife'), 2000);
  expect(rig.sent().filter((command) => command.includes('MODE'))).toEqual(['SET;MODE;ALL;K']);
});

test('a fork pair whose return could not be stored is never mixed with a later one', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ nakReason: 'no' });
  await rig.act(enterForkHeight('cutHeightMm', '1500', true), 0);
  rig.storage.failWrites();
  await rig.clock.advance(500);

  slowDown(rig, 0);
  rig.bar.setFaults({ ...NO_FAULTS, nakReason: 'no', onlyCommands: 'FH;C;1200' });
  await rig.act(enterForkHeight('cutHeightMm', '1200', true));
  expect(rig.bar.held).toMatchObject({ 'FH;C': '1000', 'FH;T': '1100' });
  expect((await rig.stored()).bar).toMatchObject({ cutHeightMm: 1000, tearHeightMm: 1100 });
});

test('a Next pass that could not be stored sounds until it is made, whatever else is stored', async () => {
  const rig = await runningRig();
  await rig.act(operate(choosePattern([2, 1])), 2000);
  rig.storage.failWrites();
  await rig.act(operate(nextPass('left')));
  slowDown(rig, 0);
  await rig.act(enterForkHeight('cutHeightMm', '900', false));
  expect([rig.status().title, selectAlarmSounding(rig.store.getState())]).toEqual([
    'Rows not switched',
    true,
  ]);
  await rig.act(operate(nextPass('left')));
  expect([rig.bar.held['EN;11'], rig.status().tone]).toEqual(['0', 'calm']);
});
