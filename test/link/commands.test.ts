import { NO_FAULTS } from '@/dev/bar/faults';
import { setAllInitialHeights, setInitialHeight } from '@/domain/edits';
import {
  chooseMode,
  chooseResponsiveness,
  enableModule,
  nudgeForkHeight,
} from '@/redux/controlThunks';
import { saveEdit } from '@/redux/saveThunks';

import { barWith, connectedRig, runningRig, upTo } from '../support/rig';

const raiseCut = nudgeForkHeight('cutHeightMm', 1, false);
const setHeight = (mm) => saveEdit('north', setInitialHeight('north-m1', 'tire', mm));

describe('an edit', () => {
  test('is stored as pending before it is sent, and its ACK clears the flag', async () => {
    const rig = await connectedRig();
    await rig.act(enableModule('north-m2', false), 0);
    expect(await rig.stored()).toMatchObject({
      pending: ['enabled:7'],
      modules: { 1: { enabled: false } },
    });
    expect(rig.isPending('enabled:7')).toBe(true);

    await rig.clock.advance(30);
    expect(rig.sent()).toEqual(['SET;EN;7;0']);
    expect(rig.isPending('enabled:7')).toBe(false);
    await rig.clock.advance(300);
    expect((await rig.stored()).pending).toEqual([]);
  });

  test('that cannot be stored is not sent, and the screen keeps the previous value', async () => {
    const rig = await connectedRig();
    rig.storage.failWrites();
    await rig.act(raiseCut);
    expect(rig.sent()).toEqual([]);
    expect(rig.shown().bar.cutHeightMm).toBe(1000);
    expect(rig.feedback.toasts).toEqual([expect.stringContaining('Could not save')]);
  });

  test('that is refused is not retried, goes back, and shows the reason as text', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ nakReason: 'limit; <b>switch</b>' });
    await rig.act(raiseCut, 6000);
    expect(rig.sent()).toEqual(['SET;FH;C;1005']);
    expect(await rig.stored()).toMatchObject({ bar: { cutHeightMm: 1000 }, pending: [] });
    expect(rig.alerts()).toMatchObject([
      {
        kind: 'commandRejected',
        advice: expect.stringContaining('Cutting height: limit; <b>switch</b>'),
      },
    ]);

    rig.bar.setFaults(NO_FAULTS);
    await rig.act(raiseCut);
    expect(rig.alerts()).toEqual([]);
  });

  test('that is refused while storage fails still goes back, and is stored by the next save', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ nakReason: 'no', onlyCommands: 'H0' });
    await rig.act(setHeight(400), 0);
    rig.storage.failWrites();
    await rig.clock.advance(5000);
    expect(rig.sent()).toEqual(['SET;H0;11;400']);
    expect([rig.shown().modules[0].initialHeightTireMm, rig.isPending('initialHeight:11')]).toEqual(
      [300, false],
    );

    rig.storage.beforeWrite = () => {};
    await rig.act(raiseCut);
    expect(await rig.stored()).toEqual(rig.shown());
  });

  test('that meets silence is retried with its number at 1.5 and 3 s, and goes back at 4.5 s', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ ignoreCommands: true });
    await rig.act(raiseCut, 4499);
    expect(rig.writes()).toMatchObject(
      [2000, 3500, 5000].map((at) => ({ at, frame: '#23 SET;FH;C;1005' })),
    );
    expect(rig.feedback.toasts).toEqual([]);

    await rig.clock.advance(1);
    expect(rig.feedback.toasts).toEqual(['Bar did not respond']);
    expect((await rig.stored()).bar.cutHeightMm).toBe(1000);
  });

  test('stays pending after silence, and the shown value follows the next ACK', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ loseAcks: true });
    await rig.act(raiseCut, 5000);
    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(5000);
    expect([rig.bar.held['FH;C'], rig.isPending('cutHeightMm')]).toEqual(['1005', true]);

    await rig.act(enableModule('north-m1', false));
    expect([rig.bar.held['FH;C'], rig.isPending('cutHeightMm')]).toEqual(['1000', false]);
  });

  test('is not brought back by a late or repeated ACK', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ ignoreCommands: true });
    await rig.act(raiseCut, 5000);
    rig.hear('ACK;23');
    rig.hear('ACK;23');
    await rig.clock.advance(100);
    expect([rig.shown().bar.cutHeightMm, rig.isPending('cutHeightMm')]).toEqual([1000, true]);
  });

  test('stays pending when the link drops, and reaches the bar on the next connection', async () => {
    const rig = await connectedRig();
    await rig.act(raiseCut, 0);
    rig.bar.setFaults({ outOfRange: true });
    await rig.clock.advance(8000);
    expect(await rig.stored()).toMatchObject({
      bar: { cutHeightMm: 1005 },
      pending: ['cutHeightMm'],
    });

    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(6000);
    expect(rig.bar.held['FH;C']).toBe('1005');
  });

  test('of the profile goes back whole if one of its values is refused', async () => {
    const rig = await connectedRig();
    const before = await rig.stored();
    rig.bar.setFaults({ nakReason: 'too fast', onlyCommands: 'RS;A;90' });
    await rig.act(chooseResponsiveness('fast'));
    expect(await rig.stored()).toEqual(before);
    expect(rig.bar.held).toMatchObject({ 'RS;D': '60', 'RS;A': '60', 'RS;R': '150' });
  });
});

describe('a newer value', () => {
  test('replaces a queued one, and one that the bar has passed over', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ ignoreCommands: true });
    for (const mm of [305, 310, 315]) await rig.act(setHeight(mm), 50);
    await rig.clock.advance(1700);
    expect(rig.writes()).toMatchObject([
      { at: 2000, frame: '#23 SET;H0;11;305' },
      { at: 2130, frame: '#24 SET;H0;11;315' },
      { at: 3630, frame: '#24 SET;H0;11;315' },
    ]);
  });

  test('does not put off "Bar did not respond"', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ ignoreCommands: true });
    for (let tap = 0; tap < 9; tap++) await rig.act(raiseCut, 500);
    expect(rig.feedback.toasts).toEqual(['Bar did not respond']);
  });

  test('does not make a slow bar look silent', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ loseAcks: true });
    for (let tap = 1; tap <= 60; tap++) {
      await rig.act(setHeight(300 + tap * 5), 100);
      for (const { sequence } of rig.writes())
        rig.clock.after(400, () => rig.hear(`ACK;${sequence}`));
    }
    expect(rig.alerts()).toEqual([]);
  });

  test('adds to the latest request, so no tap is lost on slow storage', async () => {
    const rig = await connectedRig();
    rig.storage.beforeWrite = () => new Promise<void>((resolve) => rig.clock.after(80, resolve));
    for (let tap = 0; tap < 30; tap++)
      await rig.act(nudgeForkHeight('tearHeightMm', 1, false), 100);
    await rig.clock.advance(800);
    expect(rig.bar.held['FH;T']).toBe('1250');
  });

  test('goes ahead of the heights of a mode switch', async () => {
    const rig = await runningRig(barWith(upTo(24)));
    await rig.act(chooseMode('knife'), 40);
    await rig.act(raiseCut, 1000);
    expect(rig.sent().indexOf('SET;FH;C;1005')).toBe(3);
  });
});

describe('the bar’s buffer', () => {
  test.each([
    ['off', connectedRig, 3],
    ['on', runningRig, 2],
  ])(
    'with power %s takes only as many unanswered frames as leave room',
    async (_power, start, frames) => {
      const rig = await start(barWith(upTo(8)));
      rig.bar.setFaults({ ignoreCommands: true });
      await rig.act(saveEdit(rig.barId, setAllInitialHeights('tire', 400)), 1400);
      expect(rig.sent()).toHaveLength(frames);
    },
  );

  test('is freed by the first timeout, which puts the whole batch back', async () => {
    const rig = await connectedRig(barWith(upTo(8)));
    rig.bar.setFaults({ ignoreCommands: true });
    expect(
      await rig.act(saveEdit(rig.barId, setAllInitialHeights('tire', 400)), 4500),
    ).toMatchObject({ setbacks: { length: 8 } });
    expect((await rig.stored()).modules.map((module) => module.initialHeightTireMm)).toEqual(
      Array(8).fill(300),
    );
    expect(rig.feedback.toasts).toEqual(['Bar did not respond']);
  });
});

test('sequence numbers wrap from 255 to 1, and carry on across reconnects', async () => {
  const rig = await connectedRig();
  const numbers: number[] = [];
  while (numbers.length < 600) {
    rig.link.drop();
    await rig.clock.advance(1000);
    numbers.push(...rig.writes().map(({ sequence }) => sequence));
  }
  expect(numbers).toEqual(numbers.map((_, index) => ((22 + index) % 255) + 1));
});
