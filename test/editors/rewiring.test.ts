import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { changeAssignments, changeBar, setInitialHeight } from '@/domain/edits';
import { removeModule } from '@/domain/modules';
import { deleteBar, saveBarDetails, saveFoundModules, saveModule } from '@/redux/barThunks';
import { enableModule } from '@/redux/controlThunks';
import { selectFoundAddresses } from '@/redux/foundModules';
import { saveEdit } from '@/redux/saveThunks';

import { barWith, connectedRig, createRig, readStored, runningRig } from '../support/rig';

const details = (change) =>
  saveBarDetails('north', {
    name: 'North bar',
    moduleCount: 3,
    foldingType: 'twoWing',
    deviceId: SIMULATED_DEVICE.id,
    deviceName: SIMULATED_DEVICE.name,
    ...change,
  });
const addressesOf = (config) => config?.modules.map(({ address }) => address);

const GIVING_UP_AN_ADDRESS = [
  ['re-addressing', saveModule('north', 'north-m3', { address: 9 })],
  ['removing a module', saveEdit('north', removeModule('north-m3'))],
  ['fewer modules', details({ moduleCount: 2 })],
];
const CHANGES = [
  ...GIVING_UP_AN_ADDRESS,
  ['swapping addresses', saveModule('north', 'north-m2', { address: 23 }, 'north-m3')],
  ['reordering', saveModule('north', 'north-m2', { position: 3 })],
  ['adding a module', saveModule('north', null, {})],
  ['using the modules found', saveFoundModules('north', [7, 11])],
  ['another control module', saveEdit('north', changeAssignments({ fold: 'north-m2' }))],
  ['pairing another device', details({ deviceId: 'another' })],
  ['deleting', deleteBar('north')],
];

test.each(CHANGES)('%s waits for the bar to confirm Power off', async (_name, change) => {
  const rig = await runningRig();
  const before = rig.shown();
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(change, 100);
  expect([...new Set(rig.sent())]).toEqual(['SET;PWR;ALL;0']);
  expect([rig.shown(), rig.live().link.status]).toEqual([before, 'connected']);
  rig.bar.setFaults({ loseAcks: false });
  await rig.clock.advance(2500);
  expect(rig.bar.powered).toBe(false);
  expect(rig.shown()).not.toEqual(before);
});

describe.each([
  ['ignores', { ignoreCommands: true }],
  ['refuses', { nakReason: 'stuck' }],
])('a bar that %s Power off', (_fault, faults) => {
  test.each(CHANGES)('is left as it is by %s', async (_name, change) => {
    const rig = await runningRig();
    const before = await readStored(rig.storage);
    rig.bar.setFaults({ ...faults, onlyCommands: 'PWR' });
    const result = await rig.act(change, 6000);
    expect(result.saved ?? result).toBe(false);
    expect(rig.feedback.toasts.at(-1)).toContain('Nothing was changed');
    expect([...new Set(rig.sent())]).toEqual(['SET;PWR;ALL;0']);
    expect([await readStored(rig.storage), rig.link.connected]).toEqual([before, true]);
  });
});

test('a new name, label or height leaves a running bar running', async () => {
  const rig = await runningRig();
  await rig.act(details({ name: 'Top field' }));
  await rig.act(saveModule('north', 'north-m2', { label: 'Left', initialHeightTireMm: 420 }));
  expect([rig.sent(), rig.bar.powered]).toEqual([['SET;H0;7;420'], true]);
});

test.each(GIVING_UP_AN_ADDRESS)('%s raises no Unlisted notice', async (_name, change) => {
  const rig = await connectedRig();
  rig.bar.setTraits({ ownAddresses: [11, 7, 23] });
  await rig.act(change, 5000);
  expect([rig.bar.held['EN;23'], rig.live().unlisted]).toEqual(['0', []]);
  rig.link.drop();
  await rig.clock.advance(8000);
  expect([rig.live().link.status, rig.live().unlisted]).toEqual(['connected', []]);
});

test('a swap moves two addresses in one save, and each module takes its height along', async () => {
  const rig = await connectedRig(setInitialHeight('north-m2', 'tire', 420)(barWith([11, 7, 23])));
  await rig.act(saveModule('north', 'north-m2', { address: 23 }, 'north-m3'));
  expect(addressesOf(await rig.stored())).toEqual([11, 23, 7]);
  expect(rig.bar.held).toMatchObject({ 'H0;23': '420', 'H0;7': '300' });
});

test('a swap whose heights the bar refuses loses neither height, and says so', async () => {
  const rig = await connectedRig(setInitialHeight('north-m2', 'tire', 420)(barWith([11, 7, 23])));
  rig.bar.setFaults({ nakReason: 'no', onlyCommands: 'H0' });
  const result = await rig.act(saveModule('north', 'north-m2', { address: 23 }, 'north-m3'), 3000);
  expect((await rig.stored()).modules.map((m) => m.initialHeightTireMm)).toEqual([300, 420, 300]);
  expect(result.setbacks).toMatchObject([{ kept: true }, { kept: true }]);
});

test('the modules found replace the list, get their settings, and end every alert', async () => {
  const rig = await createRig(setInitialHeight('north-m2', 'tire', 420)(barWith([1, 2, 3])));
  rig.bar.setTraits({ ownAddresses: [2, 3, 14, 15] });
  await rig.connect(8000);
  const found = selectFoundAddresses(rig.store.getState(), 'north');
  await rig.act(saveFoundModules('north', found), 5000);
  expect(addressesOf(await rig.stored())).toEqual([2, 3, 14, 15]);
  expect(rig.bar.held).toMatchObject({ 'H0;2': '420', 'EN;14': '1', 'EN;15': '1', 'FN;F': '2' });
  expect([rig.alerts(), rig.live().unlisted]).toEqual([[], []]);
});

test('a bar stored under an invisible name opens and runs', async () => {
  const rig = await runningRig(changeBar({ name: '\u200e' })(barWith([11, 7])));
  await rig.act(enableModule('north-m2', false));
  expect([rig.bar.powered, rig.sent()]).toEqual([true, ['SET;EN;7;0']]);
});
