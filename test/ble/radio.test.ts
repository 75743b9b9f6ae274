import { allowed, justLaunched, watch } from './rig';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

describe.each([
  ['android30', [[LOCATION]]],
  ['android31', [[SCAN, CONNECT]]],
  ['ios', []],
] as const)('on %s', (phone, prompts) => {
  test('launching and subscribing touch nothing native', () => {
    const { radio, system } = justLaunched(phone);
    radio.onChange(() => {});
    expect(system).toMatchObject({ managersBuilt: 0, prompts: [] });
  });

  test('request asks for what this version needs, once', async () => {
    const { allow, system } = await allowed(phone);
    expect(await allow()).toBe('ready');
    expect(system).toMatchObject({ managersBuilt: 1, prompts });
  });

  test('a refusal is reported before Bluetooth being off, and stops a connect', async () => {
    const { allow, connect, bar, manager } = justLaunched(phone);
    bar.setFaults({ permissionDenied: true, bluetoothOff: true });
    expect(await allow()).toBe('denied');
    expect(await connect()).toBe('denied');
    expect(manager.connects).toEqual([]);
  });

  test('a phone without Bluetooth LE says so, whatever its permissions', async () => {
    const { radio, manager, bar } = await allowed(phone);
    bar.setFaults({ permissionDenied: true });
    manager.forceState('Unsupported');
    expect(await radio.check()).toBe('unsupported');
  });
});

test('after "never ask again", check sees what settings granted and asks nothing', async () => {
  const { allow, radio, bar, system } = justLaunched('android31');
  bar.setFaults({ permissionDenied: true });
  await allow();
  bar.setFaults({ permissionDenied: false });
  system.granted.add(SCAN);
  expect(await radio.check()).toBe('denied');
  system.granted.add(CONNECT);
  expect(await radio.check()).toBe('ready');
  expect(system.prompts).toHaveLength(1);
});

test('on iOS, a check before the first request raises no prompt', async () => {
  const { radio, system, outcomeOf } = justLaunched('ios');
  expect(await outcomeOf(radio.check())).toBe('ready');
  expect(system.managersBuilt).toBe(0);
});

test('a radio that is resetting is waited for, and is no change of its own', async () => {
  const { radio, manager, clock } = await allowed('android31');
  const changed = jest.fn();
  radio.onChange(changed);
  manager.forceState('Resetting');
  const checking = watch(radio.check());
  await clock.advance(2000);
  expect(checking.outcome).toBe('pending');
  manager.forceState(null);
  await clock.advance();
  expect(checking.outcome).toBe('ready');
  expect(changed.mock.calls).toEqual([['ready']]);
});

test('a radio that never settles counts as off', async () => {
  const { radio, manager, outcomeOf } = await allowed('ios');
  const listeners = manager.listenerCount;
  manager.forceState('Unknown');
  expect(await outcomeOf(radio.request(), 30_000)).toBe('bluetoothOff');
  expect(manager.listenerCount).toBe(listeners);
});

test.each([
  ['android31', 'permissions', 'app settings'],
  ['android31', 'bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ['android30', 'location', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['ios', 'permissions', 'app settings'],
  ['ios', 'bluetooth', 'app settings'],
] as const)('on %s, the setting for %s is in %s', async (phone, setting, page) => {
  const { radio, system } = justLaunched(phone);
  await radio.openSettings(setting);
  expect(system.opened).toEqual([page]);
});
