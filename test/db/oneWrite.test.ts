import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { BarDatabase } from '@/db/barDatabase';
import { changeBar } from '@/domain/edits';
import { choosePattern, nextPass } from '@/domain/pattern';
import type { BarConfig } from '@/domain/schemas';
import { connectBar } from '@/redux/connectThunks';
import { chooseMode, chooseResponsiveness, operate } from '@/redux/controlThunks';

import { launch } from '../support/launch';
import { MemoryStorage } from '../support/memoryStorage';
import format1 from './format1.json';

const WRITE_MS = 100;

const inFormat1 = () => new MemoryStorage(new Map(Object.entries(format1)));
const cutAt = (cutHeightMm: number) => operate(changeBar({ cutHeightMm }));

/** A bar that was stored in format 1, on storage that does one write at a time, as a phone's does. */
async function connectedOnSlowStorage() {
  const storage = inFormat1();
  const app = await launch(storage, [17, 32, 1]);
  void app.dispatch(connectBar('west', SIMULATED_DEVICE, new AbortController().signal));
  await app.clock.advance(3000);
  storage.queueWrites(app.clock, () => WRITE_MS);

  async function msToFrame(gesture, thenWaitMs = 3000) {
    const [tappedAt, lastId] = [app.clock.now(), app.link.traffic.at(-1)!.id];
    app.dispatch(gesture);
    await app.clock.advance(thenWaitMs);
    return app.link.traffic.find(({ id, frame }) => id > lastId && frame[0] === '#')!.at - tappedAt;
  }
  return { storage, msToFrame };
}

test.each([
  ['a height', cutAt(1440)],
  ['a mode', chooseMode('tire')],
  ['a responsiveness', chooseResponsiveness('slow')],
  ['a pattern', operate(choosePattern([1, 1]))],
])('one write stands between %s and its frame', async (_name, gesture) => {
  const { storage, msToFrame } = await connectedOnSlowStorage();
  expect(await msToFrame(gesture)).toBe(WRITE_MS);
  expect([...storage.values.keys()]).toEqual(Object.keys(format1));
});

test('one write stands between Next pass and its first frame', async () => {
  const { msToFrame } = await connectedOnSlowStorage();
  await msToFrame(operate(choosePattern([1, 1])));
  expect(await msToFrame(operate(nextPass('left')))).toBe(WRITE_MS);
});

test('the first save of a bar in format 1 is one write', async () => {
  const storage = inFormat1();
  const database = new BarDatabase(storage);
  const [west] = await database.loadAll();
  const edited = changeBar({ cutHeightMm: 1440 })(west as BarConfig);
  await database.save([edited]);
  expect([storage.writes, await new BarDatabase(storage).loadAll()]).toEqual([1, [edited]]);
});

test('whenever a second tap comes, it waits for no more than the write under way and its own', async () => {
  const { msToFrame } = await connectedOnSlowStorage();
  for (let gapMs = 250; gapMs < 2000; gapMs += 70) {
    await msToFrame(cutAt(1400), gapMs);
    expect(await msToFrame(cutAt(1405))).toBeLessThanOrEqual(2 * WRITE_MS);
  }
});
