import { disconnect } from '@/redux/connectThunks';
import { switchOn } from '@/redux/controlThunks';

import { appOnFakePhone } from './appOnFakePhone';
import type { PhoneName } from './fakeBluetooth';
import type { Pin } from './fakePairing';
import { NORDIC } from './fakePeripheral';

type Way = Omit<Pin, 'typingMs'> & { onlyWithoutResponse?: boolean };

const ON_BOTH: Way[] = [
  { askedOn: 'connect' },
  { askedOn: 'connect', askedAfterMs: 900 },
  { askedOn: 'subscribe' },
  { askedOn: 'write' },
  { askedOn: 'connect', onlyWithoutResponse: true },
  { askedOn: 'subscribe', onlyWithoutResponse: true },
];
const WAYS = [
  ...ON_BOTH.flatMap((way) => [['android31', way] as const, ['ios', way] as const]),
  ['android30', { askedOn: 'subscribe', refusesAtOnce: true }],
  ['android30', { askedOn: 'write', refusesAtOnce: true }],
] as [PhoneName, Way][];

async function wantingPin(phone: PhoneName, pin: Way & Pin) {
  const app = await appOnFakePhone(phone);
  app.manager.pairing.pin = pin;
  if (pin.onlyWithoutResponse)
    app.manager.peripheral.services[NORDIC.service][0].isWritableWithResponse = false;
  return app;
}

describe.each(WAYS)('on %s, with a PIN %j', (phone, way) => {
  test.each([20_000, 29_000])('typing for %i ms ends in a sync', async (typingMs) => {
    const { connect, manager, bar, linkReport, store } = await wantingPin(phone, {
      ...way,
      typingMs,
    });
    await connect(typingMs + 5000);
    expect(linkReport().status).toBe('connected');
    expect(Object.keys(bar.held)).toHaveLength(22);
    expect(manager.pairing.prompts).toBe(1);
    expect(store.getState().alerts.events).toEqual([]);
  });

  test.each([
    ['a wrong PIN', { typingMs: 8000, wrong: true }],
    ['an unanswered dialog', { typingMs: Infinity }],
  ])('%s is named and not asked for again, until Retry', async (_name, answer) => {
    const { connect, manager, linkReport } = await wantingPin(phone, { ...way, ...answer });
    await connect(60_000);
    expect(linkReport()).toMatchObject({ status: 'idle', failure: 'pinRefused' });
    expect(manager.pairing.prompts).toBe(1);
    expect(manager.peripheral.connected).toBe(false);

    manager.pairing.pin = { ...way, typingMs: 3000 };
    await connect(8000);
    expect(linkReport().status).toBe('connected');
  });

  test('Cancel during the dialog frees the bar at once', async () => {
    const app = await wantingPin(phone, { ...way, typingMs: 20_000 });
    await app.connect(5000);
    app.store.dispatch(disconnect());
    await app.clock.advance(100);
    expect(app.manager.peripheral.connected).toBe(false);
    await app.clock.advance(60_000);
    expect(app.linkReport()).toMatchObject({ status: 'idle', failure: null });
    expect(app.manager.pairing.prompts).toBe(1);
  });

  test('a bar that has forgotten the phone is paired again while the link is lost', async () => {
    const app = await wantingPin(phone, { ...way, typingMs: 2000 });
    await app.connect(7000);
    app.manager.pairing.pin = { ...way, typingMs: 20_000 };
    app.drop();
    await app.clock.advance(26_000);
    expect(app.linkReport().status).toBe('connected');
    expect(app.manager.pairing.prompts).toBe(2);
  });
});

test.each([
  ['android31', { askedOn: 'connect' }],
  ['android31', { askedOn: 'subscribe' }],
  ['android31', { askedOn: 'write' }],
  ['android30', { askedOn: 'subscribe', refusesAtOnce: true }],
  ['ios', { askedOn: 'subscribe', onlyWithoutResponse: true }],
] as [PhoneName, Way][])('on %s, %j pairs though the app stays active', async (phone, way) => {
  const app = await wantingPin(phone, { ...way, typingMs: 20_000, inNotification: true });
  await app.connect(25_000);
  expect(app.linkReport().status).toBe('connected');
  expect(app.manager.pairing.prompts).toBe(1);
});

test.each(['android31', 'ios'] as const)(
  'on %s, a silent device that wants no PIN is given up within 7 s, and has got only PING',
  async (phone) => {
    const { connect, bar, manager, linkReport } = await appOnFakePhone(phone);
    bar.setFaults({ hung: true });
    await connect(7000);
    expect(linkReport()).toMatchObject({ status: 'idle', failure: 'noAnswer' });
    expect(new Set(manager.peripheral.writes.map(({ text }) => text))).toEqual(new Set(['PING\n']));
  },
);

test.each([
  ['android31', ['background']],
  ['ios', ['inactive', 'background']],
] as const)(
  'on %s, a call while a bar hangs is not taken for a PIN dialog',
  async (phone, states) => {
    const { connect, act, bar, clock, manager, linkReport } = await appOnFakePhone(phone);
    await connect();
    await act(switchOn());
    bar.setFaults({ hung: true });
    while (manager.connects.length < 2) await clock.advance(100);
    await clock.advance(500);
    for (const state of states) manager.pairing.appStates.emit(state);
    const failures = new Set();
    for (let second = 0; second < 45; second++) {
      await clock.advance(1000);
      failures.add(linkReport().failure);
    }
    expect(failures).toEqual(new Set([null, 'noAnswer']));
  },
);
