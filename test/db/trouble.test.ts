import { WRITE_DEADLINE_MS } from '@/db/deadlineWriter';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { changeBar, changeTimings } from '@/domain/edits';
import { settingsOf } from '@/domain/settings';
import { deleteBar } from '@/redux/barThunks';
import { connectBar } from '@/redux/connectThunks';
import { operate, switchOff } from '@/redux/controlThunks';
import { editBar } from '@/redux/editThunks';

import { launch, storageWith } from '../support/launch';
import { createRig, readStored, runningRig } from '../support/rig';
import { barWith, tunedBar } from '../support/sampleConfigs';

const [north, south] = [barWith([11, 7, 23]), barWith([4, 2], 'south', 'South bar')];
const lowerCut = operate((config) =>
  changeBar({ cutHeightMm: config.bar.cutHeightMm - 5 })(config),
);
const bannersOf = (rig) => rig.alerts().filter((alert) => /not save/.test(JSON.stringify(alert)));

describe('a full phone', () => {
  test('deletes a bar, and keeps an edit to another that is only in the journal', async () => {
    const storage = await storageWith(north, south);
    const app = await launch(storage);
    for (const barId of ['north', 'south']) {
      await app.dispatch(editBar(barId, changeBar({ cutHeightMm: 900 })));
    }
    storage.isFull = true;
    expect(await app.dispatch(deleteBar('north'))).toBe(true);
    expect(await readStored(storage)).toEqual([app.bars().configs.south]);
    expect(app.bars().configs.south.bar.cutHeightMm).toBe(900);
    expect([...storage.values.keys()].join()).not.toContain('north');
  });

  test('keeps all of a bar’s settings or none, wherever its deletion is killed', async () => {
    const outcomes: string[] = [];
    for (let killedAt = 1; killedAt <= 10; killedAt++) {
      const storage = await storageWith(tunedBar(), south);
      const app = await launch(storage);
      storage.isFull = true;
      storage.beforeWrite = () => storage.writes >= killedAt && new Promise(() => {});
      void app.dispatch(deleteBar('west'));
      await app.clock.advance();

      Object.assign(storage, { isFull: false, beforeWrite: () => {} });
      const next = await launch(storage);
      const { configs, damaged } = next.bars();
      expect(damaged).toEqual([]);
      if (configs.west) expect(configs.west).toEqual({ ...tunedBar(), pending: expect.anything() });
      outcomes.push(configs.west ? 'whole' : 'gone');

      await next.dispatch(editBar('south', changeTimings({ foldStepMs: 5 })));
      await next.clock.advance(1000);
      expect([...storage.values.keys()].join().includes('west')).toBe(configs.west !== undefined);
    }
    expect(outcomes.join(' ')).toMatch(/^(whole )+(gone ?)+$/);
  });

  test('shows one banner and sends no edit, until a write succeeds', async () => {
    const rig = await createRig({ ...north, pending: [...settingsOf(north).keys()] });
    rig.storage.isFull = true;
    await rig.connect(10_000);
    rig.sent();
    await rig.act(lowerCut, 10_000);
    await rig.act(editBar('north', (config) => config));
    expect([bannersOf(rig).length, rig.sent(), rig.shown().bar.cutHeightMm]).toEqual([1, [], 1000]);
    expect(rig.feedback.toasts.filter((text) => /not save/.test(text)).length).toBeLessThan(2);

    rig.storage.isFull = false;
    await rig.act(lowerCut);
    expect([bannersOf(rig), rig.sent()]).toEqual([[], ['SET;FH;C;995']]);
  });
});

describe('a write that hangs for 60 s', () => {
  test('with all others queued behind it, moves nothing then or later', async () => {
    const rig = await runningRig();
    await rig.clock.advance(2000);
    const delays = [60_000];
    rig.storage.queueWrites(rig.clock, () => delays.shift() ?? 5);
    await rig.act(lowerCut, WRITE_DEADLINE_MS);
    expect([bannersOf(rig).length, rig.shown().bar.cutHeightMm]).toEqual([1, 1000]);

    for (let tap = 1; tap < 40; tap++) await rig.act(lowerCut, 400);
    expect(await rig.act(switchOff(), 200)).toBe(true);
    await rig.clock.advance(60_000);
    expect(rig.sent()).toEqual(['SET;PWR;ALL;0']);
    expect([(await rig.stored()).bar.cutHeightMm, rig.storage.values.size]).toEqual([1000, 6]);

    await rig.act(lowerCut);
    expect([bannersOf(rig), rig.sent()]).toEqual([[], ['SET;FH;C;995']]);
  });

  test('and is overtaken, undoes no later edit, even if the app is killed as it lands', async () => {
    const rig = await runningRig();
    await rig.clock.advance(2000);
    const { storage, clock } = rig;
    const hanging = storage.writes + 1;
    storage.beforeWrite = () =>
      storage.writes === hanging && new Promise<void>((resolve) => clock.after(60_000, resolve));
    await rig.act(operate(changeBar({ cutHeightMm: 600 })), 2000);
    await rig.act(lowerCut, 5000);
    storage.beforeWrite = () => new Promise(() => {});
    await clock.advance(60_000);
    expect(storage.values.get('tasselhand:journal')).toContain(':600,');
    expect([rig.sent(), (await rig.stored()).bar.cutHeightMm]).toEqual([['SET;FH;C;995'], 995]);
  });
});

test.each([
  ['lost', undefined],
  ['cut off', '{"format":2,"data":["fold'],
  ['of another shape', '{"format":1,"data":{"foldStepMs":true}}'],
])('a bar whose pending record is %s opens with everything pending', async (_name, text) => {
  const storage = await storageWith(north);
  if (text) storage.values.set('tasselhand:pending:north', text);
  else storage.values.delete('tasselhand:pending:north');
  const app = await launch(storage, [11, 7, 23]);
  expect(app.bars().configs.north).toEqual({ ...north, pending: expect.anything() });
  expect(app.bars().configs.north.pending).toHaveLength(15 + 2 * 3);

  void app.dispatch(connectBar('north', SIMULATED_DEVICE, new AbortController().signal));
  await app.clock.advance(3000);
  expect(await readStored(storage)).toMatchObject([{ pending: [] }]);
});
