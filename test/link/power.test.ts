import { NO_FAULTS } from '@/dev/bar/faults';
import { dismissNotices } from '@/redux/alertThunks';
import { chooseMode, enableModule, moveWings, switchOff, switchOn } from '@/redux/controlThunks';
import { appLeftScreen, disconnect } from '@/redux/connectThunks';
import { selectCanSwitchOff } from '@/redux/selectors';

import { barWith, connectedRig, runningRig, upTo } from '../support/rig';

const OFF = 'SET;PWR;ALL;0';
const ON = 'SET;PWR;ALL;1';

test('power shows as on only after its ACK, and is never stored', async () => {
  const rig = await connectedRig();
  const { writes } = rig.storage;
  await rig.act(switchOn(), 59);
  expect(rig.live().power).toMatchObject({ confirmed: 'off', requested: 'on' });
  await rig.clock.advance(1);
  expect(rig.live().power).toMatchObject({ confirmed: 'on', requested: null });
  expect(rig.storage.writes).toBe(writes);
});

test('Power off is the very next write, behind a full buffer and stalled storage', async () => {
  const rig = await runningRig(barWith(upTo(24)));
  await rig.act(chooseMode('knife'), 40);
  rig.storage.beforeWrite = () => new Promise(() => {});
  rig.sent();
  void rig.dispatch(switchOff());
  expect(rig.sent()).toEqual([OFF]);
});

test.each([
  ['Power on', connectedRig, switchOn()],
  ['Unfold', runningRig, moveWings('unfold')],
])('Power off ends the retries of an unanswered %s', async (_name, start, gesture) => {
  const rig = await start();
  rig.bar.setFaults({ ignoreCommands: true });
  await rig.act(gesture);
  rig.bar.setFaults(NO_FAULTS);
  rig.sent();
  expect(await rig.act(switchOff(), 6000)).toBe(true);
  expect(rig.sent()).toEqual([OFF]);
});

test('a second tap just after switching off does not switch back on', async () => {
  const rig = await runningRig();
  await rig.act(switchOff(), 300);
  await rig.act(switchOn(), 800);
  expect(rig.sent()).toEqual([OFF]);
  await rig.act(switchOn());
  expect(rig.sent()).toEqual([ON]);
});

test.each([
  ['on', connectedRig, switchOn(), 'off'],
  ['off', runningRig, switchOff(), 'on'],
])(
  'an unanswered Power %s warns, and Power off follows every 5 s until its ACK',
  async (_name, start, gesture, before) => {
    const rig = await start();
    rig.bar.setFaults({ loseAcks: true });
    await rig.act(gesture, 15_000);
    expect(rig.live().power).toMatchObject({ confirmed: before, requested: null });
    expect(rig.status()).toMatchObject({ tone: 'alarm', title: 'The bar may be running' });
    expect(rig.feedback.toasts).toEqual(['Bar did not respond']);
    const firstWrites = rig
      .writes()
      .filter((write, index, all) => write.sequence !== all[index - 1]?.sequence);
    expect(firstWrites.map(({ at }) => at - firstWrites[0].at)).toEqual([0, 4500, 9500, 14_500]);

    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(2000);
    expect(new Set(rig.sent())).toEqual(new Set([OFF]));
    await rig.clock.advance(10_000);
    expect(rig.sent()).toEqual([]);
    expect(rig.live().power).toMatchObject({ confirmed: 'off', inDoubt: false });
  },
);

test('a refused Power off keeps the warning, and is repeated until its ACK', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(switchOn(), 4400);
  rig.bar.setFaults({ nakReason: 'busy' });
  rig.sent();
  await rig.clock.advance(20_000);
  expect(rig.sent()).toEqual(Array(8).fill(OFF));
  expect(rig.status().title).toBe('The bar may be running');

  rig.bar.setFaults(NO_FAULTS);
  await rig.clock.advance(5100);
  expect([rig.bar.powered, rig.live().power.inDoubt]).toEqual([false, false]);
});

test('a refused Power on leaves the bar plainly off', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ nakReason: 'guard open' });
  await rig.act(switchOn(), 6000);
  expect(rig.sent()).toEqual([ON]);
  expect(rig.live().power).toMatchObject({ confirmed: 'off', inDoubt: false });
});

test('a Power on that is refused only on its retry may have run, so Power off follows', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ loseAcks: true });
  await rig.act(switchOn());
  rig.bar.setFaults({ ...NO_FAULTS, nakReason: 'already on', onlyCommands: ON });
  await rig.clock.advance(2000);
  expect(rig.sent()).toEqual([ON, ON, OFF]);
  expect(rig.bar.powered).toBe(false);
});

test('a reconnect switches the bar off, and says so until the operator acts', async () => {
  const rig = await runningRig();
  rig.link.drop();
  await rig.clock.advance(60_000);
  expect(rig.bar.powered).toBe(false);
  expect(rig.status().title).toBe('Switched off after reconnecting');
  await rig.act(dismissNotices());
  expect(rig.status().tone).toBe('calm');
});

test('a Power on that the link cut short is never replayed', async () => {
  const rig = await connectedRig();
  await rig.act(switchOn(), 5);
  rig.sent();
  rig.link.drop();
  await rig.clock.advance(10_000);
  expect(rig.live().link.status).toBe('connected');
  expect(rig.sent()).not.toContain(ON);
});

test('Switch off is offered, and works, while the link is being checked', async () => {
  const rig = await runningRig();
  rig.background.setRefusing(true);
  await rig.act(appLeftScreen());
  expect([rig.live().link.status, selectCanSwitchOff(rig.store.getState())]).toEqual([
    'checking',
    true,
  ]);
  expect([await rig.act(switchOff()), rig.bar.powered]).toEqual([true, false]);
});

test('a slow bar that ignores Power off can still have a row switched off', async () => {
  const rig = await runningRig();
  rig.bar.setTraits({ commandMs: 1000 });
  await rig.act(enableModule('north-m2', false), 3000);
  rig.bar.setFaults({ ignoreCommands: true, onlyCommands: 'PWR' });
  await rig.act(switchOff(), 6000);
  await rig.act(enableModule('north-m1', false), 10_000);
  expect(rig.bar.held['EN;11']).toBe('0');
});

test('closing the link writes Power off again if the first is refused', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ nakReason: 'busy' });
  await rig.act(disconnect(), 100);
  rig.bar.setFaults(NO_FAULTS);
  await rig.clock.advance(200);
  expect([rig.bar.powered, rig.link.connected]).toEqual([false, false]);
});

test('a lost Power off is repeated at once, also behind two lost commands', async () => {
  const rig = await runningRig();
  rig.bar.setFaults({ ignoreCommands: true });
  await rig.act(enableModule('north-m1', false), 150);
  await rig.act(enableModule('north-m2', false), 150);
  await rig.act(switchOff(), 50);
  rig.bar.setFaults(NO_FAULTS);
  await rig.clock.advance(150);
  expect(rig.bar.powered).toBe(false);
});
