import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';

import { appOnFakePhone } from './appOnFakePhone';
import { NORDIC, type ServiceTable, WRITABLE } from './fakePeripheral';
import { allowed, answering } from './rig';

const long = (short: string) => `0000${short}-0000-1000-8000-00805f9b34fb`;
const writes = (uuid: string) => ({ uuid, ...WRITABLE });
const notifies = (uuid: string) => ({ uuid, isNotifiable: true });
const both = (uuid: string) => ({ ...writes(uuid), ...notifies(uuid) });

const [FFE0, FFE1, FFE2] = ['ffe0', 'ffe1', 'ffe2'].map(long);
const [FFF0, FFF1, FFF2] = ['fff0', 'fff1', 'fff2'].map(long);
const MICROCHIP = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const MICROCHIP_IN = '49535343-8841-43f4-a8d4-ecbe34729bb3';
const MICROCHIP_OUT = '49535343-1e4d-4bd9-ba61-23c647249616';
const [OWN, OWN_IN, OWN_OUT, OTHER] = [1, 2, 3, 4].map(
  (n) => `a7c1000${n}-55e2-4b0d-9c33-0f1e2d3c4b5a`,
);

const OWN_SERVICE = { [OWN]: [notifies(OWN_OUT), writes(OWN_IN)] };
const OTHER_SERVICE = { [OTHER]: [both(OTHER)] };
const NOT_SERIAL = {
  [long('1801')]: [{ uuid: long('2a05'), isIndicatable: true }, writes(long('2b29'))],
  [long('fe59')]: [both('8ec90003-f315-4f60-9fb8-838830daea50')],
  [long('abcd')]: [writes(long('abce'))],
};

describe.each(['android31', 'ios'] as const)('on %s', (phone) => {
  test.each([NORDIC.service, FFE0, FFF0, MICROCHIP])('a scan finds %s', async (service) => {
    const { scan, clock, manager } = await allowed(phone);
    manager.peripheral.advertised = [service];
    const { found } = scan();
    await clock.advance(1000);
    expect(found).toEqual([SIMULATED_DEVICE]);
  });

  test('a bridge that advertises no service is found only among all devices', async () => {
    const { scan, clock, manager } = await allowed(phone);
    manager.peripheral.advertised = [];
    const bars = scan();
    await clock.advance(10_000);
    const all = scan(10_000, { all: true });
    await clock.advance(1000);
    expect([bars.found, all.found]).toEqual([[], [SIMULATED_DEVICE]]);
  });

  test.each<[string, ServiceTable, string, string, string | null]>([
    ['an HM-10', { [FFE0]: [both(FFE1)] }, FFE1, FFE1, 'HM-10'],
    ['a clone with a setup port', { [FFE0]: [writes(FFE2), both(FFE1)] }, FFE1, FFE1, 'HM-10'],
    ['a clone with two ports', { [FFE0]: [notifies(FFE1), writes(FFE2)] }, FFE2, FFE1, 'HM-10'],
    ['a Feasycom', { [FFF0]: [both(FFF1), writes(FFF2)] }, FFF2, FFF1, 'Feasycom'],
    ['a swapped clone', { [FFF0]: [writes(FFF1), notifies(FFF2)] }, FFF1, FFF2, 'Feasycom'],
    [
      'a Microchip',
      { [MICROCHIP]: [both(MICROCHIP_OUT), writes(MICROCHIP_IN)] },
      MICROCHIP_IN,
      MICROCHIP_OUT,
      'Microchip',
    ],
    ['a bridge with extras', { ...OTHER_SERVICE, [FFE0]: [both(FFE1)] }, FFE1, FFE1, 'HM-10'],
    ['one custom service', { ...NOT_SERIAL, ...OWN_SERVICE }, OWN_IN, OWN_OUT, null],
    ['one custom characteristic', OTHER_SERVICE, OTHER, OTHER, null],
  ])('the bar answers behind %s', async (_name, services, writtenTo, heardOn, bridge) => {
    const { link, manager, connect, outcomeOf, frames } = await allowed(phone);
    manager.peripheral.services = services;
    await connect();
    await outcomeOf(link.send('PING'));
    expect(frames).toContain('PONG');
    expect(manager.peripheral.writes).toMatchObject([{ uuid: writtenTo }]);
    expect(manager.peripheral.subscriptions).toEqual([heardOn]);
    expect(link.services()).toMatchObject({ offered: Object.keys(services), used: { bridge } });
  });

  test.each([
    ['two custom services', { ...OWN_SERVICE, ...OTHER_SERVICE }],
    ['only standard and firmware services', NOT_SERIAL],
  ])('a device with %s is not guessed at', async (_name, services) => {
    const { link, manager, connect } = await allowed(phone);
    manager.peripheral.services = services;
    expect(await connect(3000)).toBe('incompatible');
    expect(manager.peripheral).toMatchObject({ writes: [], subscriptions: [], connected: false });
    expect(manager.connects).toHaveLength(phone === 'ios' ? 1 : 2);
    expect(link.services()).toEqual({ offered: Object.keys(services), used: null });
  });

  test('the signal is read without a write, and is unknown with no connection', async () => {
    const { link, manager, drop } = await answering(phone);
    manager.rssi = -77;
    expect(await link.readSignal()).toBe(-77);
    expect(manager.peripheral.writes).toEqual([]);
    drop();
    expect(await link.readSignal()).toBeNull();
  });
});

describe('a stale service table on Android', () => {
  async function stale() {
    const rig = await allowed('android31');
    rig.manager.peripheral.cachedServices = NOT_SERIAL;
    return rig;
  }

  test('is refreshed once, unseen by the caller', async () => {
    const { connect, manager, states } = await stale();
    expect(await connect(3000)).toBe('done');
    expect(states).toEqual(['connected']);
    await connect();
    const refreshes = manager.connects.map(({ options }) => 'refreshGatt' in options);
    expect(refreshes).toEqual([false, true, false]);
  });

  test('is still refreshed when GATT error 133 meets the second connect', async () => {
    const { connect, manager, clock, states } = await stale();
    await connect(400);
    manager.connectErrors = [201];
    await clock.advance(3000);
    expect(states).toEqual(['connected']);
  });

  test('leaves no connection when the refresh is cancelled', async () => {
    const { connect, link, manager, clock, states } = await stale();
    await connect(700);
    void link.disconnect();
    await clock.advance(3000);
    expect([states, manager.peripheral.connected, clock.timerCount]).toEqual([[], false, 0]);
  });
});

describe('when iOS stalls a write without response', () => {
  test.each(['from the start', 'after a while'])('%s, the app reconnects once', async (when) => {
    const { connect, clock, bar, manager, linkReport } = await appOnFakePhone('ios');
    manager.peripheral.stallsWithoutResponse = when === 'from the start';
    await connect();
    manager.peripheral.stallsWithoutResponse = true;
    await clock.advance(60_000);
    expect(linkReport().status).toBe('connected');
    expect(Object.keys(bar.held)).toHaveLength(22);
    expect(manager.connects).toHaveLength(2);
    expect(manager.peripheral.writes.at(-1)).toMatchObject({ withResponse: true });
  });

  test('a write that is merely cut off by a drop changes nothing', async () => {
    const { link, manager, drop, connect, outcomeOf } = await answering('ios');
    manager.peripheral.stallsWithoutResponse = true;
    await outcomeOf(link.send('PING'));
    drop();
    await connect();
    expect(link.services()?.used?.writesWithResponse).toBe(false);
  });
});
