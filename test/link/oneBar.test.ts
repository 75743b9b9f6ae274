import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { addBar, deleteBar, saveBarDetails } from '@/redux/barThunks';
import { connectBar } from '@/redux/connectThunks';
import { selectConfigs, selectLinkedBarId } from '@/redux/selectors';

import { connectedRig, runningRig } from '../support/rig';

const details = (name: string, deviceId: string | null) =>
  ({ name, moduleCount: 3, foldingType: 'none', deviceId, deviceName: null }) as const;
const barsOf = (rig) => selectConfigs(rig.store.getState()).map(({ bar }) => bar);

test('connecting another bar ends the first one’s link, and starts with Power off', async () => {
  const rig = await runningRig();
  await rig.act(addBar(details('South bar', null)));
  const south = barsOf(rig)[1].id;
  await rig.act(connectBar(south, SIMULATED_DEVICE, new AbortController().signal), 2000);
  expect([selectLinkedBarId(rig.store.getState()), rig.sent()[0]]).toEqual([
    south,
    'SET;PWR;ALL;0',
  ]);
  expect(barsOf(rig).map(({ deviceId }) => deviceId)).toEqual([null, SIMULATED_DEVICE.id]);
});

test.each([
  ['deleting', deleteBar('north')],
  ['re-pairing', saveBarDetails('north', details('North bar', 'another device'))],
])('%s the connected bar ends its link', async (_name, change) => {
  const rig = await connectedRig();
  await rig.act(change, 10_000);
  expect([rig.live().link.status, rig.link.connected]).toEqual(['idle', false]);
});

test('a reconnect does not take back a device that has since been paired with another bar', async () => {
  const rig = await connectedRig();
  await rig.act(addBar(details('South bar', SIMULATED_DEVICE.id)));
  rig.link.drop();
  await rig.clock.advance(2000);
  expect(barsOf(rig).map(({ deviceId }) => deviceId)).toEqual([null, SIMULATED_DEVICE.id]);
});
