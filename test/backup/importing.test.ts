import { changeBar } from '@/domain/edits';
import { operate } from '@/redux/controlThunks';
import { duplicateBar, saveBackup } from '@/redux/copyThunks';
import { inclusionToggled, replacingToggled } from '@/redux/importSlice';
import { importChosenBars, pickBackup } from '@/redux/importThunks';

import { storageWith } from '../support/launch';
import type { MemoryFiles } from '../support/memoryFiles';
import { readStored, runningRig } from '../support/rig';
import { barWith, tunedBar, upTo } from '../support/sampleConfigs';
import { backupApp, backupOf, essenceOf } from './backupApp';

const [west, south] = [tunedBar(), barWith([4, 2], 'south', 'South')];
const idsOf = (configs) =>
  configs.flatMap(({ bar, modules }) => [bar, ...modules].map((e) => e.id));
const manyBars = (count: number, modules = 24) =>
  upTo(count).map((n) => tunedBar(`bar${n}`, `Bar ${n}`, modules));

async function withDamagedWest(damage = '{"format":2,"da') {
  const storage = await storageWith(west, south);
  storage.values.set('tasselhand:modules:west', damage);
  return backupApp(storage);
}

test('a backup carries every setting to another phone, in order, and no id or pairing', async () => {
  const old = await backupApp(await storageWith(west, south));
  await old.dispatch(saveBackup());
  const [{ name, text }] = old.files.shared;
  expect(name).toMatch(/^Tasselhand-backup-2027-07-1[34]\.json$/);
  expect(text).not.toMatch(/device|BAR-|"id"|west-m/);

  const app = await backupApp();
  await app.pick(text);
  expect(app.storage.writes).toBe(0);
  expect([await app.add(), app.toasts]).toEqual([true, ['Added 2 bars.']]);
  const relaunched = await backupApp(app.storage);
  expect(relaunched.configs().map(essenceOf)).toEqual([west, south].map(essenceOf));
});

test('the backup of one bar is named after it, and a share that fails is reported', async () => {
  const app = await backupApp(await storageWith(changeBar({ name: '../Côte #2' })(west), south));
  await app.dispatch(saveBackup('west'));
  expect(app.files.shared[0].name).toMatch(/^Tasselhand-Côte-2-2027/);
  expect(JSON.parse(app.files.shared[0].text).bars).toMatchObject([{ name: '../Côte #2' }]);
  app.files.failing = 'share';
  await app.dispatch(saveBackup());
  expect(app.toasts).toEqual([expect.stringContaining('Could not share')]);
});

test('an import overwrites nothing, chooses free names, and leaves out what is switched off', async () => {
  const app = await backupApp(await storageWith(west, south));
  const named = (name: string) => changeBar({ name })(south);
  await app.pick(backupOf(west, named('SOUTH'), named('South (2)'), named('\u200e'), west));
  app.dispatch(inclusionToggled(0));
  await app.add();
  expect(app.configs().slice(0, 2)).toEqual([west, south]);
  expect(app.names().slice(2)).toEqual(['SOUTH (3)', 'South (2)', 'Unnamed bar', 'Côte ouest (2)']);
  expect(new Set(idsOf(app.configs())).size).toBe(idsOf(app.configs()).length);
});

test('a bounced second tap adds the bars once', async () => {
  const app = await backupApp();
  await app.pick(backupOf(west));
  expect(await Promise.all([app.add(), app.add()])).toEqual([true, false]);
  expect(app.names()).toEqual(['Côte ouest']);
});

test('Duplicate copies everything but the pairing, which stays with the original', async () => {
  const app = await backupApp(await storageWith(west));
  const copyId = await app.dispatch(duplicateBar('west'));
  const [original, copy] = (await backupApp(app.storage)).configs();
  expect(original).toEqual(west);
  expect(copy.bar).toMatchObject({ id: copyId, deviceId: null, deviceName: null });
  expect(essenceOf(copy)).toEqual(essenceOf(changeBar({ name: 'Côte ouest (2)' })(west)));
  expect(app.store.getState().setup.barId).toBe(copyId);

  app.storage.isFull = true;
  expect([await app.dispatch(duplicateBar('west')), app.names().length]).toEqual([null, 2]);
});

describe('a damaged bar', () => {
  test('is replaced from its own card by its copy alone, under its own name', async () => {
    const app = await withDamagedWest();
    await app.pick(backupOf(west, south), { mendingId: 'west' });
    await app.add();
    expect([app.names(), app.bars().damaged]).toEqual([['South', 'Côte ouest'], []]);
    await app.clock.advance(1000);
    expect([...app.storage.values.keys()].join()).not.toContain('west');
  });

  test('is kept if the user says so', async () => {
    const app = await withDamagedWest();
    expect(await app.pick(backupOf(west))).toMatchObject({ choice: { replacing: ['west'] } });
    app.dispatch(replacingToggled('west'));
    await app.add();
    expect([app.names(), app.bars().damaged.length]).toEqual([['South', 'Côte ouest (2)'], 1]);
  });

  test('is kept unless the user says otherwise, if a newer version saved it', async () => {
    const app = await withDamagedWest('{"format":3,"data":[]}');
    expect(await app.pick(backupOf(west))).toMatchObject({ choice: { replacing: [] } });
  });
});

test.each(['is killed', 'fills the phone'])(
  'an import that %s at any write is all or nothing',
  async (mishap) => {
    const outcomes: string[] = [];
    for (let atWrite = 1; atWrite <= 16; atWrite++) {
      const app = await withDamagedWest();
      const { storage } = app;
      const before = new Map(storage.values);
      await app.pick(backupOf(west, south));
      storage.beforeWrite = () => {
        storage.isFull = storage.writes >= atWrite;
        return storage.isFull && mishap === 'is killed' && new Promise(() => {});
      };
      const added = await app.add();
      const found = await readStored(storage);
      outcomes.push(found.map((entry) => ('bar' in entry ? entry.bar.name : 'damaged')).join());
      if (added !== false) continue;

      expect([storage.values, app.names()]).toEqual([before, ['South']]);
      Object.assign(storage, { isFull: false, beforeWrite: () => {} });
      expect([await app.add(), app.bars().storageFailing]).toEqual([true, false]);
    }
    expect([...new Set(outcomes)]).toEqual(['damaged,South', 'South,Côte ouest,South (2)']);
  },
);

test('200 bars of 24 modules import with progress, and 500 would fit Android’s limits', async () => {
  const app = await backupApp();
  const progress = new Set<string>();
  app.store.subscribe(() => progress.add(`${app.step().name} ${app.step()['barsDone']}`));
  const setItem = jest.spyOn(app.storage, 'setItem');
  await app.pick(backupOf(...manyBars(200)));
  await app.add();

  expect(app.names()).toEqual(upTo(200).map((n) => `Bar ${n}`));
  expect([...progress]).toEqual(expect.arrayContaining(['reading 100', 'adding 100']));
  const rowBytes = setItem.mock.calls.map(([key, value]) => Buffer.byteLength(key + value));
  expect(rowBytes).toHaveLength(6 * 200 + 1);
  expect(Math.max(...rowBytes)).toBeLessThan((2e6 * 200) / 500);
  expect(rowBytes.reduce((sum, bytes) => sum + bytes)).toBeLessThan((4e6 * 200) / 500);
}, 30_000);

test('a tap on Control does not wait for an import, and does not make half of it count', async () => {
  const rig = await runningRig();
  const files = rig.dispatch((_dispatch, _getState, tools) => tools.files as MemoryFiles);
  files.chosen = { name: 'many.json', text: backupOf(...manyBars(20, 3)) };
  await rig.act(pickBackup());
  rig.storage.queueWrites(rig.clock, () => 50);
  await rig.act(importChosenBars(), 1000);
  await rig.act(operate(changeBar({ cutHeightMm: 900 })), 100);
  expect(rig.sent()).toEqual(['SET;FH;C;900']);
  await rig.clock.advance(3000);
  expect(await readStored(rig.storage)).toMatchObject([{ bar: { cutHeightMm: 900 } }]);
  await rig.clock.advance(5000);
  expect((await readStored(rig.storage)).filter((entry) => 'bar' in entry)).toHaveLength(21);
});

test('a file that cannot be read says so, and a slow one does not replace the next', async () => {
  const app = await backupApp();
  app.files.failing = 'read';
  expect(await app.pick('')).toMatchObject({ title: 'Could not open the file' });
  app.files.failing = null;

  const readText = () =>
    new Promise<string>((resolve) => app.clock.after(5000, () => resolve(backupOf(west))));
  jest.spyOn(app.files, 'pick').mockResolvedValueOnce({ name: 'cloud', size: 9, readText });
  await app.dispatch(pickBackup());
  await app.pick(backupOf(south));
  await app.clock.advance(5000);
  await app.add();
  expect(app.names()).toEqual(['South']);
});
