// The two fixtures are what phones hold. Every later release must open them, so never edit them.
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { changeTimings } from '@/domain/edits';
import { connectBar } from '@/redux/connectThunks';
import { editBar } from '@/redux/editThunks';
import { selectPending } from '@/redux/selectors';

import { MemoryStorage } from '../support/memoryStorage';
import { launch } from '../support/launch';
import unfinished from './format1-unfinished.json';
import finished from './format1.json';

const west = {
  bar: {
    id: 'west',
    name: 'Côte ouest',
    moduleCount: 3,
    foldingType: 'threeSection',
    deviceId: 'D1:22:9A:40:07:3C',
    deviceName: 'BAR-073C',
    mode: 'knife',
    responsiveness: 'fast',
    cutHeightMm: 1435,
    tearHeightMm: 1610,
    forksTogether: false,
    pattern: null,
    lastUsedAt: '2027-07-12T17:05:31.250Z',
    createdAt: '2027-06-28T09:14:02.000Z',
  },
  modules: [
    {
      id: 'left',
      position: 1,
      label: 'Left wing',
      address: 17,
      enabled: false,
      offByHand: true,
      initialHeightTireMm: 345,
      initialHeightKnifeMm: 420,
      lastSeenAt: '2027-07-11T10:00:00.000Z',
    },
    {
      id: 'middle',
      position: 2,
      label: '中央',
      address: 32,
      enabled: true,
      offByHand: false,
      initialHeightTireMm: 0,
      initialHeightKnifeMm: 800,
      lastSeenAt: '2027-07-12T18:30:09.000Z',
    },
    {
      id: 'right',
      position: 3,
      label: 'Right wing',
      address: 1,
      enabled: false,
      offByHand: true,
      initialHeightTireMm: 515,
      initialHeightKnifeMm: 95,
      lastSeenAt: null,
    },
  ],
  profiles: {
    slow: { descentPct: 10, ascentPct: 25, reactionDelayMs: 410 },
    normal: { descentPct: 55, ascentPct: 68, reactionDelayMs: 175 },
    fast: { descentPct: 85, ascentPct: 100, reactionDelayMs: 0 },
  },
  timings: {
    forkCloseMs: 240,
    tearPulseMs: 135,
    descentDelayMs: 80,
    ascentDelayMs: 120,
    foldStepMs: 10000,
  },
  assignments: { fold: 'right', unfold: 'middle', powerMaster: 'middle', heightRef: 'right' },
  pending: ['initialHeight:17', 'enabled:1', 'foldStepMs'],
};

const holding = (fixture: Record<string, string>) =>
  new MemoryStorage(new Map(Object.entries(fixture)));

test.each([
  ['as it was saved', finished],
  ['killed while a new bar took over its device', unfinished],
])('format 1 opens with no write, %s', async (_name, fixture) => {
  const storage = holding(fixture);
  const app = await launch(storage);
  expect([app.bars().configs, app.bars().damaged]).toEqual([{ west }, []]);
  expect(selectPending(app.store.getState(), 'west', 'initialHeight:17')).toBe(true);
  expect(storage.writes).toBe(0);
});

test.each([finished, unfinished])(
  'every value of format 1 reaches the bar (%#)',
  async (fixture) => {
    const app = await launch(holding(fixture), [17, 32, 1]);
    void app.dispatch(connectBar('west', SIMULATED_DEVICE, new AbortController().signal));
    await app.clock.advance(2000);
    // prettier-ignore
    expect(app.bar.held).toEqual({
    'PWR;ALL': '0', 'MODE;ALL': 'K', 'RS;D': '85', 'RS;A': '100', 'RS;R': '0',
    'TM;C': '240', 'TM;T': '135', 'TM;D': '80', 'TM;A': '120', 'TM;F': '10000',
    'FN;F': '1', 'FN;U': '32', 'FN;P': '32', 'FN;H': '1',
    'EN;17': '0', 'EN;32': '1', 'EN;1': '0', 'H0;17': '420', 'H0;32': '800', 'H0;1': '95',
    'FH;C': '1435', 'FH;T': '1610',
  });
    expect(app.bars().configs.west.pending).toEqual([]);
  },
);

test('the first save after an unfinished change undoes that change, and keeps the pending flags', async () => {
  const storage = holding(unfinished);
  const app = await launch(storage);
  await app.dispatch(editBar('west', changeTimings({ foldStepMs: 900 })));
  await app.clock.advance(1000);
  expect([...storage.values.keys()]).toEqual(Object.keys(finished));
  expect((await launch(storage)).bars().configs).toEqual({
    west: { ...west, timings: { ...west.timings, foldStepMs: 900 } },
  });
});

test('a bar whose deletion was unfinished is whole after a kill at any write of its next save', async () => {
  const journal = JSON.stringify({ format: 1, data: Object.entries(finished) });
  const foldSteps: number[] = [];
  for (let killedAt = 1; killedAt <= 14; killedAt++) {
    const storage = holding({ 'tasselhand:journal': journal });
    const app = await launch(storage);
    storage.beforeWrite = () => storage.writes >= killedAt && new Promise(() => {});
    void app.dispatch(editBar('west', changeTimings({ foldStepMs: 900 })));
    await app.clock.advance(1000);
    const { configs } = (await launch(new MemoryStorage(storage.values))).bars();
    expect(configs).toEqual({ west: { ...west, timings: expect.anything() } });
    foldSteps.push(configs.west.timings.foldStepMs);
  }
  expect(foldSteps.join(' ')).toMatch(/^(10000 )+(900 ?)+$/);
});
