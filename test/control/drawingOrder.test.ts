// When each part of the screen hears of a change, on the real store and link.
import { chooseResponsiveness, enableModule, switchOn } from '@/redux/controlThunks';
import { inRegions } from '@/redux/storeRegions';

import { barWith, connectedRig, runningRig, upTo } from '../support/rig';

/** A screen with two tiles, under a sheet. */
async function regionsRig() {
  const rig = await connectedRig();
  const afterPaint: (() => void)[] = [];
  const screen = inRegions(rig.store, (run) => afterPaint.push(run));
  const { newRegion } = screen;
  const regions = { screen, tile1: newRegion(), tile2: newRegion(), sheet: newRegion() };
  const told: string[] = [];
  const leave = Object.fromEntries(
    Object.entries(regions).map(([name, region]) => [
      name,
      region.subscribe(() => told.push(name)),
    ]),
  );
  return {
    ...rig,
    ...regions,
    leave,
    told: () => [...new Set(told.splice(0))].sort(),
    paint: () => afterPaint.splice(0).forEach((run) => run()),
  };
}

describe('a tap', () => {
  test('is drawn where it landed, and elsewhere after the paint', async () => {
    const rig = await regionsRig();
    rig.tile1.dispatch(enableModule('north-m1', false));
    expect(rig.told()).toEqual(['tile1']);
    expect(rig.tile2.getState().bars.configs.north.modules[0].enabled).toBe(false);
    rig.paint();
    expect(rig.told()).toEqual(['screen', 'sheet', 'tile2']);

    rig.sheet.dispatch(chooseResponsiveness('fast'));
    expect(rig.told()).toEqual(['sheet']);
    rig.paint();
    expect(rig.told()).toEqual(['screen', 'tile1', 'tile2']);
  });

  test('reaches the bar without waiting for a paint', async () => {
    const rig = await regionsRig();
    rig.tile1.dispatch(enableModule('north-m1', false));
    await rig.clock.advance(0);
    expect(rig.sent()).toEqual(['SET;EN;11;0']);
  });

  test('holds back neither a second finger nor, once painted, a report', async () => {
    const rig = await regionsRig();
    rig.tile1.dispatch(enableModule('north-m1', false));
    rig.tile2.dispatch(enableModule('north-m2', false));
    expect(rig.told()).toEqual(['tile1', 'tile2']);
    rig.leave.sheet();
    rig.paint();
    expect(rig.told()).not.toContain('sheet');

    await rig.clock.advance(200);
    expect(rig.told()).toEqual(['screen', 'tile1', 'tile2']);
  });

  test.each([
    ['an alert', (rig) => rig.hear('STAT;23;0;0')],
    ['a dropped link', (rig) => rig.link.drop()],
    ['the power', (rig) => rig.dispatch(switchOn())],
  ])('that is never painted does not hold back %s', async (_what, happen) => {
    const rig = await regionsRig();
    rig.tile1.dispatch(enableModule('north-m1', false));
    await rig.clock.advance(200);
    expect(rig.told()).toEqual(['tile1']);
    happen(rig);
    await rig.clock.advance(0);
    expect(rig.told()).toEqual(['screen', 'sheet', 'tile1', 'tile2']);
  });
});

describe('on a running bar of 24 modules', () => {
  test('moving heights are drawn about three times a second', async () => {
    const rig = await runningRig(barWith(upTo(24)));
    await rig.clock.advance(5000);
    const drawnAt: number[] = [];
    rig.store.subscribe(() => drawnAt.push(rig.clock.now()));
    await rig.clock.advance(10_000);
    const pauses = drawnAt.slice(1).map((at, index) => at - drawnAt[index]);
    expect(drawnAt.length).toBeGreaterThan(25);
    expect(drawnAt.length).toBeLessThan(40);
    expect(Math.max(...pauses)).toBeLessThan(500);
  });

  test.each([0, 50, 110, 170, 230, 290])(
    'an ACK is drawn within 100 ms, for a tap at %i ms',
    async (phaseMs) => {
      const rig = await runningRig(barWith(upTo(24)));
      await rig.clock.advance(5000 + phaseMs);
      let shownPending = false;
      rig.store.subscribe(() => (shownPending = rig.isPending('enabled:1')));
      rig.dispatch(enableModule('north-m1', false));
      expect(shownPending).toBe(true);
      while (rig.isPending('enabled:1')) await rig.clock.advance(1);
      await rig.clock.advance(100);
      expect(shownPending).toBe(false);
    },
  );
});
