import { NO_FAULTS } from '@/dev/bar/faults';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { connectBar, disconnect, reconnect } from '@/redux/connectThunks';
import { scanForBars } from '@/redux/scanThunks';
import { enableModule, switchOn } from '@/redux/controlThunks';

import { connectedRig, createRig, runningRig } from '../support/rig';

const statusOf = (rig) => rig.live().link.status;

describe('the heartbeat', () => {
  test('declares Lost half a second after the third unanswered PING, tries one Power off and hangs up', async () => {
    const rig = await runningRig();
    rig.bar.setFaults({ stopPong: true });
    const lastPing = rig.link.traffic.findLast(({ frame }) => frame === 'PING')!.at;
    await rig.clock.advance(lastPing + 6499 - rig.clock.now());
    expect(statusOf(rig)).toBe('connected');

    await rig.clock.advance(1);
    expect(rig.status()).toMatchObject({
      title: 'Link lost',
      advice: 'The bar may still be running. Check it.',
    });
    await rig.act(enableModule('north-m1', false));
    expect(rig.sent()).toEqual(['SET;PWR;ALL;0']);
    expect([rig.bar.powered, rig.link.connected, rig.shown().modules[0].enabled]).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('forgives two missed PONGs', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ stopPong: true });
    await rig.clock.advance(4000);
    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(10_000);
    expect(rig.store.getState().alerts.events).toEqual([]);
  });

  test('that the app’s frozen timers stop for 9 s ends with the bar shown as switched off', async () => {
    let thawsAt = 0;
    const rig = await createRig(undefined, (clock) => ({
      now: clock.now,
      wallTime: clock.wallTime,
      after: (ms, run) => clock.after(ms, () => clock.after(thawsAt - clock.now(), run)),
    }));
    await rig.connect();
    await rig.act(switchOn());
    thawsAt = rig.clock.now() + 9000;
    const { emit } = rig.link.frames;
    rig.link.frames.emit = () => {};
    await rig.clock.advance(9000);
    rig.link.frames.emit = emit;
    expect(rig.bar.powered).toBe(false);
    await rig.clock.advance(1000);
    expect(rig.live().power).toMatchObject({ confirmed: 'off', stoppedByApp: true });
  });

  test('does not move when the phone’s clock is set', async () => {
    const rig = await connectedRig();
    rig.clock.shiftWallTime(3_600_000);
    await rig.clock.advance(10_000);
    expect(rig.store.getState().alerts.events).toEqual([]);
    rig.bar.setFaults({ stopPong: true });
    rig.clock.shiftWallTime(-7_200_000);
    await rig.clock.advance(6500);
    expect(statusOf(rig)).toBe('lost');
  });
});

describe('a dropped radio', () => {
  test('is reconnected at once, with no alert', async () => {
    const rig = await connectedRig();
    rig.link.drop();
    expect(statusOf(rig)).toBe('reconnecting');
    await rig.clock.advance(1000);
    expect([statusOf(rig), rig.feedback.toasts]).toEqual(['connected', []]);
  });

  test.each([500, 2000, 4000])(
    'that is gone for %i ms is back within one more attempt',
    async (ms) => {
      const rig = await connectedRig();
      rig.bar.setFaults({ outOfRange: true });
      await rig.clock.advance(ms);
      rig.bar.setFaults(NO_FAULTS);
      await rig.clock.advance(350);
      expect([statusOf(rig), rig.feedback.toasts]).toEqual(['connected', []]);
    },
  );

  test('is Lost when that attempt has not succeeded within 5 s', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ stopPong: true });
    rig.link.drop();
    await rig.clock.advance(4999);
    expect(statusOf(rig)).toBe('reconnecting');
    await rig.clock.advance(1);
    expect(statusOf(rig)).toBe('lost');
  });

  test('stays Lost, with one alert, through retries every 5 s that no tap overlaps', async () => {
    const rig = await connectedRig();
    const { connect } = rig.link;
    const attempts: number[] = [];
    rig.bar.setFaults({ outOfRange: true });
    await rig.clock.advance(5500);
    rig.link.connect = (id) => (attempts.push(rig.clock.now()), connect.call(rig.link, id));
    await rig.clock.advance(4600);
    await rig.act(reconnect(), 1900);
    await rig.act(reconnect(), 4000);
    expect(attempts).toEqual([12_000, 14_000, 17_000]);
    expect([statusOf(rig), rig.feedback.toasts]).toEqual(['lost', ['Link lost']]);

    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(6000);
    expect([statusOf(rig), rig.alerts()]).toEqual(['connected', []]);
  });

  test('that comes back one way only gets Power off, since the PINGs keep the bar running', async () => {
    const rig = await runningRig();
    rig.bar.setFaults({ stopPong: true });
    rig.link.drop();
    await rig.clock.advance(60_000);
    expect([statusOf(rig), rig.bar.powered]).toEqual(['lost', false]);
  });

  test('is sought again as soon as Bluetooth comes back', async () => {
    const rig = await connectedRig();
    rig.bar.setFaults({ bluetoothOff: true });
    await rig.clock.advance(1000);
    rig.bar.setFaults(NO_FAULTS);
    await rig.clock.advance(500);
    expect(statusOf(rig)).toBe('connected');
  });
});

describe('a first attempt', () => {
  test('fails, and is not repeated, with no PONG 5 s after the radio connects', async () => {
    const rig = await createRig();
    rig.bar.setFaults({ stopPong: true });
    await rig.connect(5299);
    expect(statusOf(rig)).toBe('connecting');
    await rig.clock.advance(20_000);
    expect(rig.live().link).toMatchObject({ status: 'idle', failure: 'noAnswer' });
    expect([rig.link.connected, rig.sent(), (await rig.stored()).bar.deviceId]).toEqual([
      false,
      [],
      null,
    ]);
  });

  test.each([null, 0, 100, 310])('can be cancelled after %s ms', async (ms) => {
    const rig = await createRig();
    const attempt = new AbortController();
    void rig.dispatch(connectBar(rig.barId, SIMULATED_DEVICE, attempt.signal));
    if (ms !== null) await rig.clock.advance(ms);
    attempt.abort();
    await rig.clock.advance(10_000);
    expect([statusOf(rig), rig.link.connected, rig.clock.timerCount]).toEqual(['idle', false, 0]);
  });
});

test('cancelling a scan leaves a connection alone', async () => {
  const rig = await connectedRig();
  const scan = new AbortController();
  await rig.act(scanForBars(scan.signal), 1000);
  expect(rig.store.getState().radio.scan).toMatchObject({
    phase: 'running',
    devices: [SIMULATED_DEVICE],
  });
  scan.abort();
  await rig.clock.advance(10_000);
  expect([rig.store.getState().radio.scan.phase, statusOf(rig), rig.sent()]).toEqual([
    'idle',
    'connected',
    [],
  ]);
});

test('disconnecting leaves no timer running and nothing shown as current', async () => {
  const rig = await runningRig();
  await rig.act(disconnect(), 10_000);
  expect(rig.clock.timerCount).toBe(0);
  expect(rig.live()).toMatchObject({
    power: { confirmed: 'unknown' },
    fold: { state: 'unknown' },
    modules: { 7: { presence: 'unknown' } },
    volts: null,
  });
});
