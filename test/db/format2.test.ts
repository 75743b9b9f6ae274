// The two fixtures are what phones hold. Every later release must open them, so never edit them.
import { launch } from '../support/launch';
import { MemoryStorage } from '../support/memoryStorage';
import { tunedBar } from '../support/sampleConfigs';
import unfinished from './format2-unfinished.json';
import finished from './format2.json';

test.each([
  ['as it was saved', finished],
  ['killed before tidying, just after a write that was given up had landed', unfinished],
])('format 2 opens with no write, %s', async (_name, fixture) => {
  const storage = new MemoryStorage(new Map(Object.entries(fixture)));
  const { configs, damaged } = (await launch(storage)).bars();
  expect([configs, damaged, storage.writes]).toEqual([{ west: tunedBar() }, [], 0]);
});
