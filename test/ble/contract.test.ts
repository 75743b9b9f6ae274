import { SIMULATED_DEVICE, SimulatedLink } from '@/dev/bar/simulatedLink';
import { createSimulatedRadio } from '@/dev/bar/simulatedRadio';
import type { BarLink } from '@/link/barLink';
import type { Radio } from '@/link/radio';

import { createFakeBluetooth } from './fakeBluetooth';
import { createRig, watch } from './rig';

const { id } = SIMULATED_DEVICE;

const BUILDERS: Record<string, (clock, bar) => { link: BarLink; radio: Radio }> = {
  'the simulated link': (clock, bar) => ({
    link: new SimulatedLink(clock, bar),
    radio: createSimulatedRadio(bar),
  }),
  'the adapter on Android': (clock, bar) => createFakeBluetooth(clock, bar),
  'the adapter on iOS': (clock, bar) => createFakeBluetooth(clock, bar, { phone: 'ios' }),
};

describe.each(Object.entries(BUILDERS))('%s', (_name, build) => {
  async function setUp() {
    const rig = createRig(build);
    expect(await rig.allow()).toBe('ready');
    return rig;
  }

  test('a scan yields the bar as it is found, once, and ends on time', async () => {
    const { scan, clock } = await setUp();
    const scanning = scan(10_000);
    await clock.advance(9999);
    expect(scanning).toMatchObject({ outcome: 'pending', found: [SIMULATED_DEVICE] });
    await clock.advance(1);
    expect(scanning.outcome).toBe('done');
    expect(clock.timerCount).toBe(0);
  });

  test('returning from a scan ends it at once and leaves the connection alone', async () => {
    const { scan, connect, clock, states } = await setUp();
    await connect();
    const scanning = scan();
    await clock.advance(100);
    await scanning.stream.return!();
    await clock.advance();
    expect(scanning.outcome).toBe('done');
    expect(states).toEqual(['connected']);
  });

  test.each(['scan', 'connect', 'disconnect'])('%s ends a scan that is under way', async (call) => {
    const { scan, link, clock } = await setUp();
    const scanning = scan();
    await clock.advance(100);
    void link[call](call === 'scan' ? 10_000 : id);
    await clock.advance();
    expect(scanning.outcome).toBe('done');
  });

  test.each([
    ['bluetoothOff', 'bluetoothOff'],
    ['permissionDenied', 'denied'],
  ])('with %s, the radio, a scan and a connect all say so', async (fault, failure) => {
    const { scan, connect, radio, bar, states } = await setUp();
    bar.setFaults({ [fault]: true });
    expect(await radio.check()).toBe(failure);
    expect(await connect()).toBe(failure);
    await expect(scan().stream.next()).rejects.toMatchObject({ failure });
    expect(states).toEqual([]);
  });

  test.each(['outOfRange', 'refuseToConnect'])(
    'with %s, a connect fails and reports no state, and a later one succeeds',
    async (fault) => {
      const { connect, bar, states } = await setUp();
      bar.setFaults({ [fault]: true });
      expect(await connect(9000)).toBe('unreachable');
      expect(states).toEqual([]);
      bar.setFaults({ [fault]: false });
      expect(await connect()).toBe('done');
    },
  );

  test('frames reach the bar in order, and its answers come back without newlines', async () => {
    const { connect, link, bar, frames, outcomeOf } = await setUp();
    await connect();
    const sent = ['#1 SET;H0;3;300', '#2 SET;H0;3;420', '#3 SET;H0;3;999'].map((f) => link.send(f));
    expect(await outcomeOf(Promise.all(sent))).toHaveLength(3);
    expect(bar.held['H0;3']).toBe('420');
    expect(frames).toEqual(['ACK;1', 'ACK;2', 'NAK;3;out of range']);
  });

  test('sending fails before a connection and after it', async () => {
    const { connect, link, outcomeOf } = await setUp();
    expect(await outcomeOf(link.send('PING'))).toBe('unreachable');
    await connect();
    void link.disconnect();
    expect(await outcomeOf(link.send('PING'))).toBe('unreachable');
  });

  test('disconnect never fails, and reports the end once', async () => {
    const { connect, link, states, outcomeOf, clock } = await setUp();
    expect(await outcomeOf(link.disconnect())).toBe('done');
    await connect();
    expect(await outcomeOf(link.disconnect())).toBe('done');
    expect(await outcomeOf(link.disconnect())).toBe('done');
    expect(states).toEqual(['connected', 'disconnected']);
    expect(clock.timerCount).toBe(0);
  });

  test.each([0, 100, 250])('disconnect cancels a connect after %i ms', async (ms) => {
    const { link, clock, states } = await setUp();
    const connecting = watch(link.connect(id));
    if (ms) await clock.advance(ms);
    void link.disconnect();
    await clock.advance();
    expect(connecting.outcome).toBe('cancelled');
    await clock.advance(1000);
    expect(states).toEqual([]);
    expect(clock.timerCount).toBe(0);
  });

  test('a connect ends the connection before it', async () => {
    const { connect, states } = await setUp();
    await connect();
    expect(await connect()).toBe('done');
    expect(states).toEqual(['connected', 'disconnected', 'connected']);
  });

  test('a listener can reconnect the moment that the link drops', async () => {
    const { connect, link, bar, clock, states } = await setUp();
    await connect();
    link.onState((state) => state === 'disconnected' && void link.connect(id));
    bar.setFaults({ outOfRange: true });
    bar.setFaults({ outOfRange: false });
    await clock.advance(1000);
    expect(states).toEqual(['connected', 'disconnected', 'connected']);
  });

  test('switching Bluetooth off ends the connection, and the radio reports each change', async () => {
    const { connect, radio, bar, clock, states } = await setUp();
    const changed = jest.fn();
    radio.onChange(changed);
    await connect();
    bar.setFaults({ bluetoothOff: true });
    bar.setFaults({ bluetoothOff: false });
    await clock.advance();
    expect(states).toEqual(['connected', 'disconnected']);
    expect(changed.mock.calls).toEqual([['bluetoothOff'], ['ready']]);
  });

  test('an unsubscribed listener hears nothing', async () => {
    const { connect, link, radio, bar, frames, outcomeOf, clock } = await setUp();
    const heard = jest.fn();
    for (const stop of [link.onFrame(heard), link.onState(heard), radio.onChange(heard)]) stop();
    await connect();
    await outcomeOf(link.send('PING'));
    bar.setFaults({ bluetoothOff: true });
    await clock.advance();
    expect(frames).toContain('PONG');
    expect(heard).not.toHaveBeenCalled();
  });
});
