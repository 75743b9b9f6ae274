import { NO_FAULTS } from '@/dev/bar/faults';
import { disconnect } from '@/redux/connectThunks';
import { enableModule, nudgeForkHeight } from '@/redux/controlThunks';

import { phoneOf } from '../alerts/watching';
import { barWith, connectedRig, runningRig, upTo } from '../support/rig';

test('a silent module is named by its position within 3 s, until its STAT returns', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ silentAddresses: [7] });
  await rig.clock.advance(100);
  rig.hear('STAT;7;1;300');
  await rig.clock.advance(2900);
  expect(rig.alerts()).toEqual([]);
  await rig.clock.advance(100);
  expect(rig.alerts()).toMatchObject([
    { kind: 'moduleMissing', moduleIds: ['north-m2'], title: 'Module 2 is missing' },
  ]);

  rig.hear('STAT;7;1;300');
  await rig.clock.advance();
  expect(rig.store.getState().alerts.events).toMatchObject([
    { moduleId: 'north-m2', cleared: true },
  ]);
});

test('present = 0 is missing at once', async () => {
  const rig = await connectedRig();
  rig.hear('STAT;23;0;0');
  expect(rig.status().title).toBe('Module 3 is missing');
});

test('a missing module alerts only while it is enabled', async () => {
  const rig = await connectedRig();
  await rig.act(enableModule('north-m2', false));
  rig.bar.setFaults({ silentAddresses: [7] });
  await rig.clock.advance(5000);
  expect([rig.live().modules[7].presence, rig.alerts()]).toEqual(['missing', []]);
  await rig.act(enableModule('north-m2', true));
  expect(rig.alerts()).toHaveLength(1);
  await rig.act(enableModule('north-m2', false));
  expect(rig.alerts()).toEqual([]);
});

test('with the link down, presence is unknown and raises nothing', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ outOfRange: true });
  await rig.clock.advance(20_000);
  expect(rig.live().modules[7]).toEqual({ presence: 'unknown' });
  expect(rig.store.getState().alerts.events).toMatchObject([{ kind: 'linkLost' }]);
});

test('many missing modules make one banner and one toast', async () => {
  const rig = await connectedRig(barWith(upTo(24)));
  rig.bar.setFaults({ silentAddresses: upTo(24) });
  await rig.clock.advance(10_000);
  expect(rig.status().title).toBe('24 modules are missing');
  expect(rig.feedback.toasts).toEqual(['24 modules are missing']);
});

test('a flickering module makes one toast and one line of history', async () => {
  const rig = await connectedRig();
  for (let flicker = 0; flicker < 20; flicker++) {
    rig.bar.setFaults({ silentAddresses: [7] });
    await rig.clock.advance(5000);
    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(2000);
  }
  expect(rig.feedback.toasts).toEqual(['Module 2 is missing']);
  expect(rig.store.getState().alerts.events).toHaveLength(1);
});

test('a gap too short for a toast does not use up the toast of a lasting one', async () => {
  const rig = await connectedRig();
  rig.hear('STAT;7;0;0');
  await rig.clock.advance(2000);
  rig.bar.setFaults({ silentAddresses: [7] });
  await rig.clock.advance(5000);
  expect(rig.feedback.toasts).toEqual(['Module 2 is missing']);
  expect(rig.store.getState().alerts.events).toHaveLength(1);
});

test('the history keeps the last 50 alerts, and never drops an open one', async () => {
  const rig = await connectedRig();
  rig.bar.setFaults({ silentAddresses: [7] });
  await rig.clock.advance(4000);
  for (let round = 0; round < 60; round++) {
    for (const nakReason of [`reason ${round}`, null]) {
      rig.bar.setFaults({ nakReason });
      await rig.act(nudgeForkHeight('tearHeightMm', 1, false));
    }
  }
  const { events } = rig.store.getState().alerts;
  expect(events).toHaveLength(50);
  expect(events[0].advice).toContain('reason 59');
  expect(events[49]).toMatchObject({ kind: 'moduleMissing', cleared: false });
});

test('STAT causes no storage write', async () => {
  const rig = await runningRig();
  const { writes } = rig.storage;
  rig.hear('STAT;7;0;0');
  await rig.clock.advance(60_000);
  expect(rig.storage.writes).toBe(writes);
});

test.each([
  ['the module goes missing', (rig) => rig.clock.advance(3000)],
  ['the link ends', (rig) => rig.act(disconnect())],
  [
    'the app leaves the screen',
    (rig) => (phoneOf(rig).screen.changes.emit(false), rig.clock.advance(500)),
  ],
])('last seen is stored when %s', async (_name, happen) => {
  const rig = await connectedRig();
  rig.bar.setFaults({ silentAddresses: [7] });
  await rig.clock.advance(100);
  rig.hear('STAT;7;1;300');
  await happen(rig);
  expect((await rig.stored()).modules[1].lastSeenAt).toBe('2027-07-14T06:40:02.100Z');
});
