import { NO_FAULTS } from '@/dev/bar/faults';
import { setAllInitialHeights, setInitialHeight } from '@/domain/edits';
import {
  chooseMode,
  chooseResponsiveness,
  enableModule,
  nudgeForkHeight,
  switchOff,
  switchOn,
} from '@/redux/controlThunks';
import { editBar } from '@/redux/editThunks';
import { selectMayBeRunning } from '@/redux/selectors';

import { barWith, connectedRig, createRig, runningRig, upTo } from '../support/rig';

async function rigWith(traits, syncMs = 90_000) {
  const rig = await createRig(barWith(upTo(8)));
  rig.bar.setTraits(traits);
  await rig.connect(syncMs);
  return rig;
}

test.each([100, 500, 1400])(
  'a held stepper and a hammered Power off never overflow a bar of %i ms',
  async (commandMs) => {
    const rig = await rigWith({ commandMs, bufferBytes: 64, lenientParser: true });
    await rig.act(switchOn(), 8000);
    for (let step = 0; step < 30; step++)
      await rig.act(nudgeForkHeight('cutHeightMm', 1, true), 100);
    for (let tap = 0; tap < 8; tap++) await rig.act(switchOff(), 50);
    await rig.clock.advance(20_000);
    expect(rig.bar.held).toMatchObject({ 'FH;C': '1150', 'FH;T': '1250', 'PWR;ALL': '0' });
    expect([rig.bar.buffer.overflows, rig.feedback.toasts]).toEqual([0, []]);
  },
);

test.each([26, 32, 40, 48])(
  'a quick bar with only %i bytes ends with every value right',
  async (bufferBytes) => {
    const rig = await rigWith({ commandMs: 5, bufferBytes, lenientParser: true });
    expect(rig.bar.held).toEqual((await rigWith({}, 2000)).bar.held);
    expect([rig.status().tone, rig.feedback.toasts]).toEqual(['calm', []]);
  },
);

test.each([3, 4, 5].flatMap((count) => [32, 48, 50].map((bytes) => [count, bytes])))(
  'the last of %i overlapped heights, cut off by a buffer of %i bytes, is sent again',
  async (count, bufferBytes) => {
    const rig = await connectedRig(barWith(upTo(count)));
    rig.bar.setTraits({ commandMs: 30, bufferBytes, lenientParser: true });
    await rig.act(chooseMode('knife'), 10_000);
    expect(upTo(count).map((address) => rig.bar.held[`H0;${address}`])).toEqual(
      Array(count).fill('250'),
    );
  },
);

test('a bar that refuses while busy is asked once more alone, and then gets one command at a time', async () => {
  const rig = await rigWith({ commandMs: 30, busyReason: 'busy' }, 4000);
  const refusals = () => rig.link.traffic.filter(({ frame }) => /^NAK;[1-9]/.test(frame)).length;
  expect([refusals(), rig.status().tone]).toEqual([2, 'calm']);
  await rig.act(chooseMode('knife'), 2000);
  expect([refusals(), rig.bar.held['H0;8'], rig.feedback.toasts]).toEqual([2, '250', []]);
});

test('an old value that the bar carries out last is overwritten again', async () => {
  const rig = await runningRig();
  await rig.act(enableModule('north-m1', false));
  rig.bar.setTraits({ finishLateMs: [900, 0, 0], lateCommands: 'EN' });
  await rig.act(enableModule('north-m1', true), 400);
  await rig.act(enableModule('north-m1', false), 3000);
  expect(rig.sent().slice(1)).toEqual(['SET;EN;11;1', 'SET;EN;11;0', 'SET;EN;11;0']);
  expect([rig.bar.held['EN;11'], rig.isPending('enabled:11')]).toEqual(['0', false]);
});

test('a bar that refuses everything gives one refusal for Fast, and leaves nothing in doubt', async () => {
  const rig = await connectedRig();
  const before = await rig.stored();
  rig.bar.setFaults({ nakReason: 'locked' });
  await rig.act(chooseResponsiveness('fast'), 6000);
  expect(rig.live().settings).toMatchObject({ failed: [], inDoubt: [] });
  expect([rig.feedback.toasts.length, rig.alerts().length]).toEqual([1, 1]);
  expect(await rig.stored()).toEqual(before);
});

test('one silent module does not cost the others their share of an edit', async () => {
  const rig = await runningRig(barWith(upTo(8)));
  rig.bar.setFaults({ ignoreCommands: true, onlyCommands: 'H0;1;' });
  const { settings } = await rig.act(editBar('north', setAllInitialHeights('tire', 400)), 6000);
  expect(settings.map(({ verdict }) => verdict)).toEqual([
    'reverted',
    ...Array(7).fill('confirmed'),
  ]);
});

test('a height of the old mode is not retried in the new one', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(editBar('north', setInitialHeight('north-m1', 'tire', 400)));
  await rig.act(chooseMode('knife'), 1200);
  rig.bar.setFaults(NO_FAULTS);
  await rig.clock.advance(5000);
  expect(rig.sent().filter((command) => command.includes('H0;11'))).toEqual([
    'SET;H0;11;400',
    'SET;H0;11;250',
  ]);
});

test('a bar whose Power off never got through may be running, also once the link is lost', async () => {
  const rig = await createRig();
  rig.bar.setFaults({ ignoreCommands: true });
  await rig.connect(6000);
  rig.bar.setFaults({ outOfRange: true });
  await rig.clock.advance(6000);
  expect(selectMayBeRunning(rig.store.getState())).toBe(true);
  expect(rig.status()).toMatchObject({
    title: 'Link lost',
    advice: expect.stringContaining('may still be running'),
  });
});

test('a mode whose ACKs are lost leaves the heights in doubt too, and goes ahead of the next one', async () => {
  const rig = await connectedRig();
  rig.bar.setTraits({ modeForgetsHeights: true });
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(chooseMode('knife'), 5000);
  expect([rig.shown().bar.mode, rig.isPending('initialHeight:11')]).toEqual(['tire', true]);
  rig.bar.setFaults(NO_FAULTS);
  rig.sent();
  await rig.act(editBar('north', setInitialHeight('north-m2', 'tire', 400)));
  expect(rig.sent()[0]).toBe('SET;MODE;ALL;T');
  expect(rig.bar.held).toMatchObject({ 'MODE;ALL': 'T', 'H0;11': '300' });
});

test('a restarted bar that refuses the mode is not given that mode’s heights', async () => {
  const rig = await connectedRig();
  await rig.act(chooseMode('knife'));
  rig.bar.setFaults({ nakReason: 'not homed', onlyCommands: 'MODE' });
  rig.bar.reboot(1500);
  await rig.clock.advance(6000);
  expect([rig.bar.held['EN;11'], rig.bar.held['H0;11']]).toEqual(['1', undefined]);
  expect(rig.live().settings.failed).toHaveLength(4);
});
