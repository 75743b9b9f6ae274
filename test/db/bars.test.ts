import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { changeBar, changeTimings, setInitialHeight } from '@/domain/edits';
import { addBar, deleteBar, loadBars, saveBarDetails } from '@/redux/barThunks';
import { connectBar } from '@/redux/connectThunks';
import { moveWings } from '@/redux/controlThunks';
import { saveEdit } from '@/redux/saveThunks';
import { selectPending } from '@/redux/selectors';

import { MemoryStorage } from '../support/memoryStorage';
import { barWith, runningRig } from '../support/rig';
import { launch, storageWith } from '../support/launch';

const north = changeBar({ deviceId: 'AA', deviceName: 'BAR-AA' })(barWith([11, 7, 23]));
const south = barWith([4, 2], 'south', 'South bar');
const details = {
  name: 'New',
  moduleCount: 2,
  foldingType: 'twoWing',
  deviceId: 'AA',
  deviceName: 'BAR-AA',
} as const;

const relaunch = (storage: MemoryStorage) => launch(new MemoryStorage(new Map(storage.values)));
const recordsOf = (storage: MemoryStorage, barId: string) =>
  [...storage.values].filter(([key]) => key.endsWith(`:${barId}`));

test('a new bar is stored with the defaults', async () => {
  const storage = new MemoryStorage();
  await (await launch(storage)).dispatch(addBar(details));
  const [config] = Object.values((await relaunch(storage)).bars().configs);
  const heights = { enabled: true, initialHeightTireMm: 300, initialHeightKnifeMm: 250 };
  expect(config).toMatchObject({
    bar: { mode: 'tire', responsiveness: 'normal', cutHeightMm: 1000, tearHeightMm: 1100 },
    modules: [1, 2].map((address) => ({ address, ...heights })),
  });
  expect(Object.values(config.profiles).flatMap(Object.values)).toEqual([
    30, 30, 300, 60, 60, 150, 90, 90, 50,
  ]);
  expect(Object.values(config.timings)).toEqual([200, 150, 100, 100, 2000]);
  expect(Object.values(config.assignments)).toEqual(Array(4).fill(config.modules[0].id));
});

test('after a kill, an unanswered edit is pending and nothing that the bar reported is shown', async () => {
  const rig = await runningRig();
  await rig.act(moveWings('unfold'), 5000);
  rig.bar.setFaults({ ignoreCommands: true });
  await rig.act(saveEdit('north', setInitialHeight('north-m3', 'tire', 420)));
  const state = (await relaunch(rig.storage)).store.getState();
  expect(state.bars.configs.north.modules[2].initialHeightTireMm).toBe(420);
  expect(selectPending(state, 'north', 'initialHeight:23')).toBe(true);
  expect([state.live.power.confirmed, state.live.fold.state, state.live.modules]).toEqual([
    'unknown',
    'unknown',
    {},
  ]);
});

test.each([
  ['an edit', saveEdit('north', changeTimings({ foldStepMs: 5 })), 'Could not save'],
  ['a new bar', addBar(details), 'Could not save'],
  ['a deletion', deleteBar('north'), 'Could not delete'],
])('a failed write of %s shows an error and keeps what was there', async (_name, change, error) => {
  const storage = await storageWith(north, south);
  const app = await launch(storage);
  storage.failWrites();
  const result = await app.dispatch(change);
  await app.clock.advance();
  expect(result.saved ?? result).toBe(false);
  expect(app.toasts).toEqual([expect.stringContaining(error)]);
  expect(app.bars().configs).toEqual({ north, south });
});

test('a failed read is not taken for having no bars, and can be tried again', async () => {
  const storage = await storageWith(north);
  storage.failReads = true;
  const app = await launch(storage);
  expect([app.bars().phase, storage.writes]).toEqual(['unreadable', 0]);
  storage.failReads = false;
  await app.dispatch(loadBars());
  expect([app.bars().phase, app.bars().configs]).toEqual(['ready', { north }]);
});

test('deleting a connected bar with a save under way leaves none of its keys, and all others', async () => {
  const storage = await storageWith(north, south);
  storage.values.set('other:bar:north', 'not ours');
  const kept = [...recordsOf(storage, 'south'), ['other:bar:north', 'not ours']];
  const app = await launch(storage);
  await app.dispatch(connectBar('north', SIMULATED_DEVICE, new AbortController().signal));
  await app.clock.advance(2000);
  storage.beforeWrite = () => new Promise<void>((resolve) => app.clock.after(50, resolve));
  for (const change of [
    saveEdit('north', changeTimings({ foldStepMs: 5 })),
    deleteBar('north'),
    saveEdit('north', changeTimings({ foldStepMs: 6 })),
  ]) {
    void app.dispatch(change);
    await app.clock.advance(10);
  }
  await app.clock.advance(5000);
  expect([[...storage.values], app.bars().configs]).toEqual([kept, { south }]);
});

test.each([
  ['fails', () => Promise.reject(new Error('disk full'))],
  ['is killed', () => new Promise(() => {})],
])(
  'a device moves from one bar to another wholly or not at all, whichever write %s',
  async (_name, mishap) => {
    const owners: string[] = [];
    for (let atWrite = 1; atWrite <= 10; atWrite++) {
      const storage = await storageWith(north, south);
      const app = await launch(storage);
      storage.beforeWrite = () => storage.writes === atWrite && mishap();
      void app.dispatch(saveBarDetails('south', details));
      await app.clock.advance(1000);
      const configs = Object.values((await relaunch(storage)).bars().configs);
      owners.push(configs.flatMap(({ bar }) => (bar.deviceId === 'AA' ? bar.id : [])).join());
    }
    expect(owners.join(' ')).toMatch(/^north( south)+$/);
  },
);

const lost = ['bar', 'modules', 'profiles', 'timings', 'assignments'].map((type) => [
  `a lost ${type} record`,
  type,
  () => undefined,
  'unreadable',
]);

test.each([
  ['cut-off JSON', 'modules', (text) => text.slice(0, 40), 'unreadable'],
  ['an empty record', 'timings', () => '', 'unreadable'],
  ['a value out of range', 'timings', (text) => text.replace('2000', '20000'), 'unreadable'],
  ['a missing field', 'bar', (text) => text.replace('"mode":"tire",', ''), 'unreadable'],
  ['a shared address', 'modules', (text) => text.replace(':7,', ':11,'), 'unreadable'],
  ['a function with no module', 'assignments', (text) => text.replace('m1', 'm9'), 'unreadable'],
  ['a newer format', 'profiles', (text) => text.replace('"format":2', '"format":3'), 'newerFormat'],
  ...lost,
])(
  'a bar with %s is damaged: untouched, not connected, deletable, and no harm to others',
  async (_name, type, damage, cause) => {
    const storage = await storageWith(north, south);
    const key = `tasselhand:${type}:north`;
    const damaged = damage(storage.values.get(key));
    if (damaged === undefined) storage.values.delete(key);
    else storage.values.set(key, damaged);
    const before = recordsOf(storage, 'north');
    const app = await launch(storage);
    const name = storage.values.has('tasselhand:bar:north') ? 'North bar' : null;
    expect(app.bars().configs).toEqual({ south });
    expect(app.bars().damaged).toEqual([{ id: 'north', name, cause }]);

    for (const [barId, works] of [
      ['north', false],
      ['south', true],
    ] as const) {
      expect((await app.dispatch(saveBarDetails(barId, details))).saved).toBe(works);
      await app.dispatch(connectBar(barId, SIMULATED_DEVICE, new AbortController().signal));
      await app.clock.advance(2000);
      expect(app.link.traffic.length > 0).toBe(works);
    }
    expect(recordsOf(storage, 'north')).toEqual(before);

    expect(await app.dispatch(deleteBar('north'))).toBe(true);
    expect([recordsOf(storage, 'north'), app.bars().damaged]).toEqual([[], []]);
  },
);
