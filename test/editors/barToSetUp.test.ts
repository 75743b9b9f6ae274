import { addBar, deleteBar } from '@/redux/barThunks';
import { barChosen, selectBarToSetUp } from '@/redux/setupSlice';

import { launch } from '../support/launch';
import { connectedRig } from '../support/rig';

const EAST = {
  name: 'East',
  moduleCount: 2,
  foldingType: 'none',
  deviceId: null,
  deviceName: null,
};
const toSetUp = ({ store }) => selectBarToSetUp(store.getState()).bar;

test('the bar to set up is the one just added or opened, though another is connected', async () => {
  const rig = await connectedRig();
  rig.dispatch(barChosen('north'));
  await rig.act(addBar(EAST));
  const east = toSetUp(rig);
  expect([east.name, toSetUp(await launch(rig.storage)).name]).toEqual(['East', 'East']);

  rig.dispatch(barChosen('north'));
  expect(toSetUp(rig).name).toBe('North bar');

  rig.dispatch(barChosen(east.id));
  await rig.act(deleteBar(east.id));
  expect(toSetUp(rig).name).toBe('North bar');
});
