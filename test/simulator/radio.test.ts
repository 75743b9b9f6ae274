import { SimulatedBar } from '@/dev/bar/simulatedBar';
import { OTHER_DEVICES, SIMULATED_DEVICE, SimulatedLink } from '@/dev/bar/simulatedLink';

import { FakeClock } from '../support/fakeClock';

function standIn() {
  const clock = new FakeClock();
  const link = new SimulatedLink(clock, new SimulatedBar(clock));
  /** What the call resolves with, or the failure that it rejects with. */
  async function outcomeOf(call) {
    const outcome = call.catch(({ failure }) => failure);
    await clock.advance(1000);
    return outcome;
  }
  async function collect(options) {
    const found = [];
    for await (const device of link.scan(1000, options)) found.push(device);
    return found;
  }
  return {
    link,
    scan: (options?) => outcomeOf(collect(options)),
    connect: ({ id }) => outcomeOf(link.connect(id).then(() => 'connected')),
  };
}

test('other devices show once put in reach, and the unadvertised one only in a scan for all', async () => {
  const { link, scan, connect } = standIn();
  const { twin, unadvertised } = OTHER_DEVICES;
  expect(await scan({ all: true })).toEqual([SIMULATED_DEVICE]);
  expect(await connect(twin)).toBe('unreachable');

  link.putInReach(['twin', 'unadvertised']);
  expect(await scan()).toEqual([SIMULATED_DEVICE, twin]);
  link.bar.setFaults({ outOfRange: true });
  expect(await scan({ all: true })).toEqual([twin, unadvertised]);
  expect(await connect(unadvertised)).toBe('connected');
});

test.each([
  [{ noBluetooth: true }, 'unsupported', 'unsupported'],
  [{ scanThrottled: true }, 'scanThrottled', 'connected'],
  [{ connectFailure: 'incompatible' }, [SIMULATED_DEVICE], 'incompatible'],
])('with %j, a scan gives %j and a connect %j', async (faults, scanned, connected) => {
  const { link, scan, connect } = standIn();
  link.bar.setFaults(faults);
  expect([await scan(), await connect(SIMULATED_DEVICE)]).toEqual([scanned, connected]);
});
