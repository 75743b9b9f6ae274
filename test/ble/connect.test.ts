import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';

import { NORDIC } from './fakePeripheral';
import { allowed, answering, connected, justLaunched, watch } from './rig';

const { id } = SIMULATED_DEVICE;
const { service, write, notify } = NORDIC;

describe.each(['android31', 'ios'] as const)('on %s', (phone) => {
  test.each([
    [0, 'unreachable'],
    [2, 'unreachable'],
    [3, 'unreachable'],
    [5, 'forgotten'],
    [100, 'unsupported'],
    [101, 'denied'],
    [102, 'bluetoothOff'],
    [200, 'unreachable'],
    [201, 'unreachable'],
    [203, 'unreachable'],
    [204, 'forgotten'],
    [205, 'unreachable'],
    [302, 'incompatible'],
    [404, 'incompatible'],
    [600, 'scanThrottled'],
    [601, 'locationOff'],
  ])('error %i means %s', async (code, failure) => {
    const { connect, manager } = await allowed(phone);
    manager.connectErrors = [code, code];
    expect(await connect()).toBe(failure);
  });

  test('after five reconnects, each frame and each disconnect is reported once', async () => {
    const { connect, drop, inject, clock, manager, frames, states } = await connected(phone);
    const load = () => [manager.listenerCount, clock.timerCount];
    const atFirst = load();
    for (let count = 0; count < 5; count++) {
      drop();
      await connect();
    }
    expect(load()).toEqual(atFirst);
    inject('PONG\n');
    await clock.advance(100);
    drop();
    expect(frames).toEqual(['PONG']);
    expect(states).toEqual(Array(6).fill(['connected', 'disconnected']).flat());
  });

  test.each([0, 100, 250])(
    'when Reconnect and the retry timer collide %i ms apart, the later one connects',
    async (ms) => {
      const { link, connect, clock, states, manager } = await allowed(phone);
      const first = watch(link.connect(id));
      await clock.advance(ms);
      expect(await connect()).toBe('done');
      expect(first.outcome).toBe('cancelled');
      expect(states).toEqual(['connected']);
      expect(manager.peripheral.connected).toBe(true);
    },
  );

  test('a listener that reconnects while a connect replaces the link makes no second one', async () => {
    const { link, connect, states } = await connected(phone);
    link.onState((state) => state === 'disconnected' && watch(link.connect(id)));
    expect(await connect()).toBe('done');
    expect(states).toEqual(['connected', 'disconnected', 'connected']);
  });

  test('a cancelled connect that succeeds after all is closed', async () => {
    const { link, connect, manager, states, outcomeOf } = await allowed(phone);
    manager.cancelMissesConnect = true;
    await connect(100);
    expect(await outcomeOf(link.disconnect())).toBe('done');
    expect(manager.peripheral.connected).toBe(false);
    expect(states).toEqual([]);
  });

  test.each([1, 2])('a connect waits out %i earlier ones that a cancel missed', async (earlier) => {
    const { connect, manager, states } = await allowed(phone);
    manager.cancelMissesConnect = true;
    for (let count = 0; count < earlier; count++) await connect(50);
    expect(await connect()).toBe('done');
    expect(states).toEqual(['connected']);
  });

  test('the scan is stopped first, and the connect has a timeout and asks for no MTU', async () => {
    const { scan, connect, clock, manager } = await allowed(phone);
    scan();
    await clock.advance(500);
    await connect();
    expect(manager.connects).toEqual([{ options: { timeout: 8000 }, whileScanning: false }]);
  });

  test('a link that drops during discovery fails the connect at once', async () => {
    const { link, drop, clock, states } = await allowed(phone);
    const connecting = watch(link.connect(id));
    await clock.advance(250);
    drop();
    await clock.advance();
    expect(connecting.outcome).toBe('unreachable');
    expect(states).toEqual([]);
  });

  test('a discovery that hangs fails the connect and frees the bar', async () => {
    const { connect, manager } = await allowed(phone);
    manager.peripheral.stalled = true;
    expect(await connect(36_000)).toBe('unreachable');
    expect(manager.peripheral.connected).toBe(false);
  });

  test.each([
    ['the service', {}],
    ['a way to write', { [service]: [{ uuid: write }, { uuid: notify, isNotifiable: true }] }],
    ['notifications', { [service]: [{ uuid: write, isWritableWithResponse: true }] }],
  ])('a device without %s is incompatible, and is let go', async (_lack, services) => {
    const { connect, manager, states } = await allowed(phone);
    manager.peripheral.services = services;
    expect(await connect(3000)).toBe('incompatible');
    expect(manager.peripheral.connected).toBe(false);
    expect(states).toEqual([]);
  });

  test('when notifications fail, the connection ends', async () => {
    const { manager, clock, states } = await answering(phone);
    manager.peripheral.failMonitors(403);
    await clock.advance(100);
    expect(states).toEqual(['connected', 'disconnected']);
    expect(manager.peripheral.connected).toBe(false);
  });
});

test('a connect straight after launch waits for a radio that is still Unknown', async () => {
  expect(await justLaunched('ios').connect()).toBe('done');
});

test('a device that iOS has forgotten is to be paired again', async () => {
  const { link, outcomeOf } = await allowed('ios');
  expect(await outcomeOf(link.connect('5D1C0B52-0000-4000-8000-000000000000'))).toBe('forgotten');
});

test("Android's GATT error 133 gets a second try", async () => {
  const { connect, manager, states } = await allowed('android31');
  manager.connectErrors = [201];
  expect(await connect()).toBe('done');
  expect(states).toEqual(['connected']);
});

test('only Android is asked for high priority, and its refusal is harmless', async () => {
  expect((await connected('ios')).manager.priorities).toEqual([]);
  const { manager, connect } = await connected('android31');
  expect(manager.priorities).toEqual([1]);
  manager.priorityFails = true;
  expect(await connect()).toBe('done');
});
