import { SimulatedBar } from '@/dev/bar/simulatedBar';
import { SIMULATED_DEVICE } from '@/dev/bar/simulatedLink';
import { type BarLink, type FoundDevice, LinkError, type ScanOptions } from '@/link/barLink';
import type { Radio } from '@/link/radio';
import { FakeClock } from '@/test/support/fakeClock';

import { createFakeBluetooth, type PhoneName } from './fakeBluetooth';

/** `outcome` is 'pending', then the value (or 'done'), or the `LinkError`'s failure. */
export function watch(promise: Promise<unknown>) {
  const watched = { outcome: 'pending' as unknown };
  promise.then(
    (value) => (watched.outcome = value ?? 'done'),
    (error) => (watched.outcome = error instanceof LinkError ? error.failure : error),
  );
  return watched;
}

/** A link to a bar with no modules, so that it speaks only when spoken to, and all that it reports. */
export function createRig<Services extends { link: BarLink; radio: Radio }>(
  build: (clock: FakeClock, bar: SimulatedBar) => Services,
) {
  const clock = new FakeClock();
  const bar = new SimulatedBar(clock);
  const services = build(clock, bar);
  const { link, radio } = services;
  const frames: string[] = [];
  const states: string[] = [];
  link.onFrame((frame) => frames.push(frame));
  link.onState((state) => states.push(state));

  async function outcomeOf(promise: Promise<unknown>, withinMs = 1000) {
    const watched = watch(promise);
    await clock.advance(withinMs);
    return watched.outcome;
  }

  function scan(timeoutMs = 10_000, options?: ScanOptions) {
    const stream = link.scan(timeoutMs, options);
    const found: FoundDevice[] = [];
    const read = async () => {
      for await (const device of stream) found.push(device);
    };
    return Object.assign(watch(read()), { found, stream });
  }

  const allow = () => outcomeOf(radio.request());
  const connect = (withinMs?: number) => outcomeOf(link.connect(SIMULATED_DEVICE.id), withinMs);
  return { ...services, clock, bar, frames, states, outcomeOf, allow, scan, connect };
}

export const justLaunched = (phone: PhoneName, seed?: number) =>
  createRig((clock, bar) => createFakeBluetooth(clock, bar, { phone, seed }));

export async function allowed(phone: PhoneName, seed?: number) {
  const rig = justLaunched(phone, seed);
  expect(await rig.allow()).toBe('ready');
  return rig;
}

export async function connected(phone: PhoneName, seed?: number) {
  const rig = await allowed(phone, seed);
  expect(await rig.connect()).toBe('done');
  return rig;
}

/** Connected to a bar that has sent a line, so that no pairing can be under way. */
export async function answering(phone: PhoneName) {
  const rig = await connected(phone);
  rig.manager.peripheral.notify('PONG\n');
  return rig;
}
