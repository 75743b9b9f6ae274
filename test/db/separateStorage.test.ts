import { BarDatabase } from '@/db/barDatabase';
import { separateStorage } from '@/dev/separateStorage';

import { barWith, readStored } from '../support/rig';
import { storageWith } from '../support/launch';

test('the simulator on a phone neither sees nor changes the real bars', async () => {
  const [real, trial] = [barWith([1, 2]), barWith([5])];
  const storage = await storageWith(real);
  const simulator = new BarDatabase(separateStorage(storage));
  expect(await simulator.loadAll()).toEqual([]);
  await simulator.save([trial]);
  expect([await simulator.loadAll(), await readStored(storage)]).toEqual([[trial], [real]]);
});
