import { BRIDGES } from '@/ble/bridges';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';

import { allowed, justLaunched } from './rig';

test("a scan asks for the bridges' services at low latency, and stops the radio at its end", async () => {
  const { scan, clock, manager } = await allowed('android31');
  scan(10_000);
  await clock.advance(10_000);
  expect(manager.scans).toMatchObject([
    { uuids: BRIDGES.map(({ service }) => service), options: { scanMode: 2 } },
  ]);
  expect(manager.scanning).toBe(false);
});

test('a scan straight after launch waits for a radio that is still Unknown', async () => {
  const { scan, clock } = justLaunched('ios');
  const scanning = scan();
  await clock.advance(1000);
  expect(scanning).toMatchObject({ outcome: 'pending', found: [SIMULATED_DEVICE] });
});

test('a scan that is cancelled while it waits for the radio never starts', async () => {
  const { scan, link, clock, manager } = justLaunched('ios');
  scan();
  await link.disconnect();
  await clock.advance(1000);
  expect(manager.scans).toEqual([]);
  expect(clock.timerCount).toBe(0);
});

test('a device is yielded again only for a new name or signal, and loses neither', async () => {
  const { scan, clock, manager } = await allowed('ios');
  const { found } = scan();
  await clock.advance();
  manager.advertise({ id: 'a' });
  manager.advertise({ id: 'a', name: 'Cached', rssi: -70 });
  manager.advertise({ id: 'a', name: 'Cached', localName: 'BAR-A', rssi: -70 });
  manager.advertise({ id: 'a', name: 'Cached', rssi: 127 });
  manager.advertise({ id: 'a', rssi: -60 });
  await clock.advance();
  expect(found).toEqual([
    { id: 'a', name: null, rssi: null },
    { id: 'a', name: 'Cached', rssi: -70 },
    { id: 'a', name: 'BAR-A', rssi: -70 },
    { id: 'a', name: 'BAR-A', rssi: -60 },
  ]);
});

test('a scan that replaces another finds the bar and leaves no listener behind', async () => {
  const { scan, clock, manager } = await allowed('android31');
  const listeners = manager.listenerCount;
  scan();
  await clock.advance(100);
  const second = scan();
  await clock.advance(10_000);
  expect(second.found).toEqual([SIMULATED_DEVICE]);
  expect(manager.listenerCount).toBe(listeners);
});

test('with permission granted and Location off, Android 11 is told so', async () => {
  const { scan, clock, bar } = await allowed('android30');
  bar.setFaults({ locationOff: true });
  const scanning = scan();
  await clock.advance();
  expect(scanning.outcome).toBe('locationOff');
});

test("Android's refusal of a sixth scan in 30 s is told apart", async () => {
  const { scan, clock } = await allowed('android31');
  const outcomes: unknown[] = [];
  for (let count = 0; count < 6; count++) {
    const scanning = scan(1000);
    await clock.advance(1000);
    outcomes.push(scanning.outcome);
  }
  expect(outcomes).toEqual([...Array(5).fill('done'), 'scanThrottled']);
});

test('switching Bluetooth off ends a scan with that reason', async () => {
  const { scan, clock, bar } = await allowed('ios');
  const scanning = scan();
  await clock.advance(1000);
  bar.setFaults({ bluetoothOff: true });
  await clock.advance();
  expect(scanning.outcome).toBe('bluetoothOff');
  expect(clock.timerCount).toBe(0);
});
