import { changeTimings } from '@/domain/edits';
import { editBar } from '@/redux/editThunks';

import { barWith, upTo } from '../support/sampleConfigs';
import { launch, storageWith } from '../support/launch';

async function keysWrittenAmong(barCount: number) {
  const storage = await storageWith(...upTo(barCount).map((n) => barWith(upTo(24), `bar${n}`)));
  const { dispatch, clock } = await launch(storage);
  const written: string[] = [];
  storage.beforeWrite = (key) => written.push(key);
  await dispatch(editBar('bar1', changeTimings({ foldStepMs: 900 })));
  await clock.advance(1000);
  return written;
}

test('a save writes the same keys among 50 bars as among one', async () => {
  const written = await keysWrittenAmong(50);
  expect(written).toContain('tasselhand:timings:bar1');
  expect(written).not.toContain('tasselhand:profiles:bar1');
  expect(written).toEqual(await keysWrittenAmong(1));
});
