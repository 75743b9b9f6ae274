import { BarDatabase } from '@/db/barDatabase';
import { TIDY_AFTER_MS } from '@/db/journaledStore';
import { changeBar, changeTimings } from '@/domain/edits';

import { FakeClock } from '../support/fakeClock';
import { storageWith } from '../support/launch';
import { readStored } from '../support/rig';
import { barWith } from '../support/sampleConfigs';

const north = barWith([11, 7]);

async function openDatabase() {
  const [storage, clock] = [await storageWith(north), new FakeClock()];
  const database = new BarDatabase(storage, clock);
  await database.loadAll();
  return { storage, clock, database };
}

test('an edit to a record that is being tidied stops the tidying, and outlasts it', async () => {
  const { storage, clock, database } = await openDatabase();
  const first = changeBar({ cutHeightMm: 900 })(changeTimings({ foldStepMs: 5 })(north));
  await database.save([first]);
  storage.queueWrites(clock, () => 100);
  await clock.advance(TIDY_AFTER_MS + 50);

  const writesBefore = storage.writes;
  const second = changeBar({ cutHeightMm: 800 })(first);
  storage.beforeWrite = () => {};
  await database.save([second]);
  await clock.advance(TIDY_AFTER_MS - 1);
  expect(storage.writes - writesBefore).toBe(1);

  await clock.advance(1);
  expect([await readStored(storage), storage.values.size]).toEqual([[second], 6]);
});

test('a save that changes nothing writes nothing, unless it must prove that storage works again', async () => {
  const { storage, database } = await openDatabase();
  storage.isFull = true;
  await database.save([north]);
  await expect(database.save([changeBar({ name: 'Other' })(north)])).rejects.toThrow();
  await expect(database.save([north])).rejects.toThrow();
  storage.isFull = false;
  await expect(database.save([north])).resolves.toBeUndefined();
});
