import { UNKNOWN_WORDS } from '@/alerts/connectFailures';
import { OTHER_DEVICES, SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { connectBar, disconnect } from '@/redux/connectThunks';
import { enableModule } from '@/redux/controlThunks';
import { scanForBars } from '@/redux/scanThunks';

import { appOnFakePhone } from '../ble/appOnFakePhone';
import { barWith, connectedRig, createRig, upTo } from '../support/rig';
import { readLinkCheck } from './reading';

const unaborted = () => new AbortController().signal;

test('before any attempt, it says how to begin and claims nothing', async () => {
  const check = readLinkCheck(await createRig());
  expect(check).toMatchObject({ title: 'Not connected', results: [] });
  expect(check.facts).toEqual({});
});

test('a sound link passes every step, and after Disconnect only its figures remain', async () => {
  const rig = await connectedRig();
  const facts = {
    Device: 'BAR-7F21',
    'Answer time': '30 ms',
    Retries: '0 in 22 commands',
    Expected: '7, 11, 23',
    Heard: '7, 11, 23',
  };
  expect(readLinkCheck(rig)).toMatchObject({
    title: 'The link works',
    results: ['OK', 'OK', 'OK', 'OK', '21 of 21 confirmed', '3 of 3 reporting'],
    facts,
  });
  await rig.act(disconnect());
  expect(readLinkCheck(rig)).toMatchObject({ title: 'Not connected', results: [], facts });
});

test.each([
  [{ bluetoothOff: true }, 'Bluetooth is off', 'Phone’s Bluetooth'],
  [{ permissionDenied: true }, 'Allow Bluetooth', 'Phone’s Bluetooth'],
  [{ outOfRange: true }, 'The phone cannot reach the bar', 'Radio link'],
  [{ connectFailure: 'pinRefused' }, 'The bar wants a PIN', 'Radio link'],
  [{ connectFailure: 'incompatible' }, 'The device has no service for a bar', 'Serial service'],
  [{ hung: true }, 'The bar does not answer', 'Bar’s answer'],
  [{ unknownWords: true }, UNKNOWN_WORDS, 'Bar’s answer'],
] as const)('%j is named, also after Connect has been left', async (faults, title, step) => {
  const rig = await createRig();
  rig.bar.setFaults(faults);
  const visit = new AbortController();
  await rig.act(connectBar(rig.barId, SIMULATED_DEVICE, visit.signal), 7000);
  visit.abort();
  expect(readLinkCheck(rig)).toMatchObject({ tone: 'alarm', title, failedAt: [step] });
});

test.each([
  ['reports but never answers', 'STAT;7;1;300', 'does not seem to hear the app'],
  ['only echoes', 'PING', 'only repeats what the app sends'],
])('a device that %s is told from a silent one', async (_name, line, cause) => {
  const rig = await createRig();
  rig.bar.setFaults({ hung: true });
  await rig.connect(1000);
  expect(readLinkCheck(rig).results.slice(0, 4)).toEqual(['OK', 'OK', 'OK', 'Waiting']);
  rig.hear(line);
  await rig.clock.advance(6000);
  expect(readLinkCheck(rig).text).toContain(cause);
  await rig.connect(7000);
  expect(readLinkCheck(rig).text).toContain('nothing answers as a bar');
});

test('other addresses are set beside the expected, and outrank the sync that they spoil', async () => {
  const rig = await createRig(barWith(upTo(6)));
  rig.bar.setTraits({ ownAddresses: [5, 6, 11, 12, 13, 20] });
  await rig.connect(8000);
  expect(readLinkCheck(rig)).toMatchObject({
    title: 'The bar reports other addresses',
    facts: {
      Expected: '1–6',
      Heard: '5, 6, 11–13, 20',
      'Not heard': '1–4',
      'Not expected': '11–13, 20',
    },
  });
});

test('a bar with no reports is not blamed on cables, and one lost module is', async () => {
  const rig = await createRig();
  rig.bar.setFaults({ silentAddresses: [11, 7, 23] });
  await rig.connect(6000);
  expect(readLinkCheck(rig)).toMatchObject({
    title: 'No module has reported yet',
    text: expect.not.stringContaining('cable'),
    failedAt: ['Modules'],
    facts: { Heard: 'None' },
  });
  rig.bar.setFaults({ silentAddresses: [7] });
  await rig.clock.advance(4000);
  expect(readLinkCheck(rig)).toMatchObject({
    title: 'Module 2 is missing',
    text: expect.stringContaining('cable'),
  });
  await rig.act(enableModule('north-m2', false));
  expect(readLinkCheck(rig)).toMatchObject({ title: 'The link works', failedAt: [] });
});

test('settings that the bar ignores are named', async () => {
  const rig = await createRig();
  rig.bar.setTraits({ ignoredKeys: ['TM'] });
  await rig.connect(40_000);
  expect(readLinkCheck(rig)).toMatchObject({
    title: 'Sync incomplete',
    text: expect.stringContaining('operating times'),
    failedAt: ['Settings'],
  });
});

test.each(['outOfRange', 'hung'])('with %s, it never says that the link works', async (fault) => {
  const rig = await connectedRig();
  rig.bar.setFaults({ [fault]: true });
  await rig.clock.advance(3500);
  for (let elapsed = 0; elapsed < 20_000; elapsed += 250) {
    expect(readLinkCheck(rig).tone).not.toBe('go');
    await rig.clock.advance(250);
  }
  rig.bar.setFaults({ [fault]: false });
  await rig.clock.advance(12_000);
  expect(readLinkCheck(rig).title).toBe('The link works');
});

test('an empty scan replaces the failure before it', async () => {
  const rig = await createRig();
  rig.bar.setFaults({ outOfRange: true });
  await rig.connect();
  await rig.act(scanForBars(unaborted()), 10_000);
  expect(readLinkCheck(rig)).toMatchObject({ title: 'No bar found', failedAt: ['Radio link'] });
});

test("one device's figures are never shown for another", async () => {
  const rig = await connectedRig();
  await rig.act(disconnect());
  rig.bar.setFaults({ bluetoothOff: true });
  await rig.act(connectBar(rig.barId, OTHER_DEVICES.unadvertised, unaborted()));
  expect(readLinkCheck(rig).facts).toMatchObject({
    Device: 'BT05',
    Service: 'Not known',
    Signal: 'Not known',
    'Answer time': 'Not known',
    Heard: 'None',
  });
});

describe('through the real adapter', () => {
  test('the service and a weak signal are shown', async () => {
    const app = await appOnFakePhone('android31');
    app.manager.rssi = -91;
    await app.connect();
    expect(readLinkCheck(app)).toMatchObject({
      title: 'The link is poor',
      facts: { Service: 'Nordic UART', Signal: 'Weak · −91 dBm' },
    });
  });

  test("an incompatible device's services are listed", async () => {
    const app = await appOnFakePhone('ios');
    app.manager.peripheral.services = { '0000181d-0000-1000-8000-00805f9b34fb': [] };
    await app.connect();
    expect(readLinkCheck(app)).toMatchObject({
      facts: { Service: 'None that fits' },
      notes: { Service: ['The device offers 1 service', '181D'] },
    });
  });
});
