import { NO_FAULTS } from '@/dev/bar/faults';
import { enableModule, enterForkHeight, switchOff, switchOn } from '@/redux/controlThunks';
import { selectCanSwitchOff, selectMayBeRunning } from '@/redux/selectors';

import { barWith, createRig, upTo } from '../support/rig';

const ON = 'SET;PWR;ALL;1';

/** Eight modules with row 5 off, long after the sync. `heldAtStart` is what each Power on found. */
async function settledRig(traits = {}) {
  const rig = await createRig(barWith(upTo(8)));
  rig.bar.setTraits(traits);
  await rig.connect(20_000);
  await rig.act(enableModule('north-m5', false), 7000);
  const tuned = { ...rig.bar.held, 'PWR;ALL': '1' };
  const heldAtStart: object[] = [];
  let wasPowered = false;
  rig.bar.carriedOut.add(() => {
    if (rig.bar.powered && !wasPowered) heldAtStart.push({ ...rig.bar.held });
    wasPowered = rig.bar.powered;
  });
  rig.sent();
  return { ...rig, tuned, heldAtStart };
}

describe('Power on', () => {
  test.each([1, 100, 1000, 4000].flatMap((ms) => [0, 600, 5000].map((tapAfter) => [ms, tapAfter])))(
    'finds every setting on a bar that rebooted for %i ms, tapped %i ms after it began',
    async (ms, tapAfter) => {
      const rig = await settledRig();
      rig.bar.reboot(ms);
      await rig.clock.advance(tapAfter);
      if ((await rig.act(switchOn(), 12_000)) !== 'on') await rig.act(switchOn(), 3000);
      expect(rig.heldAtStart).toEqual([rig.tuned]);
    },
  );

  test.each([40, 300, 1000])(
    'starts over when a reboot of %i ms falls into the resend',
    async (ms) => {
      const rig = await settledRig();
      await rig.act(switchOn(), 150);
      rig.bar.reboot(ms);
      await rig.clock.advance(8000);
      expect(rig.heldAtStart).toEqual([rig.tuned]);
    },
  );

  test('shows the progress of the resend, and a tap cancels it', async () => {
    const rig = await settledRig();
    const starting = rig.dispatch(switchOn());
    await rig.clock.advance(100);
    expect(rig.live().power).toMatchObject({ requested: 'on', resending: { done: 6, total: 31 } });
    await rig.act(switchOff(), 3000);
    expect([await starting, rig.heldAtStart, rig.status().tone]).toEqual(['notOn', [], 'calm']);
  });

  test('goes alone within 5 s of a sync', async () => {
    const rig = await createRig();
    await rig.connect(5000);
    rig.sent();
    await rig.act(switchOn());
    expect(rig.sent()).toEqual([ON]);
  });

  test('is not repeated to a bar that rebooted under it', async () => {
    const rig = await createRig();
    await rig.connect();
    await rig.act(switchOn(), 35);
    rig.bar.reboot(700);
    await rig.clock.advance(10_000);
    expect([rig.bar.powered, rig.sent().filter((command) => command === ON)]).toEqual([
      false,
      [ON],
    ]);
  });

  test.each([
    ['no sign', () => {}, 1],
    ['a pause', (rig) => rig.bar.reboot(1000), 32],
    ['stray text', (rig) => rig.hear('DT-8 v2.1'), 32],
  ])('on a slow bar, resends only after a sign (%s)', async (_sign, give, commands) => {
    const rig = await settledRig({ commandMs: 300 });
    give(rig);
    await rig.clock.advance(2000);
    await rig.act(switchOn(), 15_000);
    expect([rig.sent().length, rig.heldAtStart]).toEqual([commands, [rig.tuned]]);
  });

  test('that is tapped during the reboot of a slow bar waits for its settings', async () => {
    const rig = await settledRig({ commandMs: 300, statsInBurst: true });
    rig.bar.reboot(400);
    await rig.act(switchOn(), 30_000);
    expect(rig.heldAtStart).toEqual([rig.tuned]);
  });

  test('gives a setting whose three tries were lost one more chance', async () => {
    const rig = await settledRig();
    rig.bar.setFaults({ ignoreCommands: true, onlyCommands: 'EN;5' });
    await rig.act(switchOn(), 4000);
    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(3000);
    expect(rig.heldAtStart).toEqual([rig.tuned]);
  });

  test('stops at what the bar newly refuses, until the operator says anyway', async () => {
    const rig = await settledRig();
    rig.bar.setFaults({ nakReason: 'jammed', onlyCommands: 'EN;5' });
    expect([await rig.act(switchOn(), 3000), rig.bar.powered]).toEqual(['incomplete', false]);
    expect(await rig.act(switchOn(true), 3000)).toBe('on');
  });

  test('fails after 4.5 s on a bar that ignores commands, and works at the next tap', async () => {
    const rig = await settledRig();
    rig.bar.setFaults({ ignoreCommands: true });
    expect(await rig.act(switchOn(), 4550)).toBe('notOn');
    expect(rig.feedback.toasts).toEqual(['Bar did not respond']);
    rig.bar.setFaults(NO_FAULTS);
    expect([await rig.act(switchOn(), 3000), rig.status().tone]).toEqual(['on', 'calm']);
  });

  test.each([
    [null, 'on', [{ 'FH;C': '700' }]],
    ['too low', 'notOn', []],
  ])(
    'follows a height that is still being stored, with the refusal %p',
    async (nakReason, result, held) => {
      const rig = await settledRig();
      rig.bar.setFaults({ nakReason, onlyCommands: 'FH;C;700' });
      rig.storage.beforeWrite = () => new Promise<void>((resolve) => rig.clock.after(800, resolve));
      rig.dispatch(enterForkHeight('cutHeightMm', '700', false));
      expect(await rig.act(switchOn(), 4000)).toBe(result);
      expect(rig.heldAtStart).toMatchObject(held);
    },
  );
});

describe('a running bar', () => {
  test.each(
    [false, true].flatMap((burst) => [0, 250, 500, 750].map((phase) => [burst, phase] as const)),
  )(
    'that reboots for 1 s is no longer called running (STATs in a burst: %p, %i ms into the round)',
    async (statsInBurst, phase) => {
      const rig = await settledRig({ statsInBurst });
      await rig.act(switchOn(), 3000 + phase);
      rig.bar.reboot(1000);
      await rig.clock.advance(60_000);
      const state = rig.store.getState();
      expect(state.live.power).toMatchObject({ confirmed: 'unknown', wentQuiet: true });
      expect([rig.status().tone, selectMayBeRunning(state), selectCanSwitchOff(state)]).toEqual([
        'alarm',
        true,
        true,
      ]);

      await rig.act(switchOn(), 3000);
      expect([rig.bar.held, rig.status().tone]).toEqual([rig.tuned, 'calm']);
    },
  );

  test('that prints a boot banner is no longer called running', async () => {
    const rig = await settledRig({ bootText: 'boot v2.1' });
    await rig.act(switchOn(), 3000);
    rig.bar.reboot(20);
    await rig.clock.advance(100);
    expect(rig.live().power.wentQuiet).toBe(true);
  });

  test.each([{ reportsWaitFor: 'emptyBuffer' }, { statsInBurst: true }])(
    'that works on one slow command is still called running, with %j',
    async (traits) => {
      const rig = await settledRig(traits);
      await rig.act(switchOn(), 3000);
      rig.bar.setTraits({ commandMs: 1400 });
      await rig.act(enableModule('north-m1', false), 10_000);
      expect([rig.live().power.confirmed, rig.feedback.toasts]).toEqual(['on', []]);
    },
  );
});
