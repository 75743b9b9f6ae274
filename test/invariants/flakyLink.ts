import type { SimulatedLink } from '@/dev/bar/simulatedLink';
import type { BarLink, BarLinkState } from '@/link/barLink';
import type { Clock } from '@/link/clock';
import { Listeners } from '@/link/listeners';

import type { Phone } from './phone';

export const CLEAR_AIR = { loss: 0, duplicates: 0, delayMs: 0, writeMs: 0 };

export type Air = typeof CLEAR_AIR & { random(): number };
export type Tap = {
  wrote(frame: string): void;
  heard(frame: string): void;
  radioChanged(connected: boolean): void;
};

/** Delays what it carries, and keeps its order as a radio does. */
function lane(clock: Clock) {
  let freeAt = 0;
  let carrying = 0;
  return (ms: number, arrive: () => void) => {
    if (ms === 0 && carrying === 0) return arrive();
    carrying += 1;
    freeAt = Math.max(freeAt, clock.now() + ms);
    clock.after(freeAt - clock.now(), () => {
      carrying -= 1;
      arrive();
    });
  };
}

/** The simulated link as one launch of the app sees it, with loss, delay, duplicates and slow writes. */
export function flakyLink(
  link: SimulatedLink,
  clock: Clock,
  phone: Phone,
  air: Air,
  tap: Tap,
): BarLink {
  const newLanes = () => ({ write: lane(clock), up: lane(clock), down: lane(clock) });
  let lanes = newLanes();
  link.onState(() => (lanes = newLanes()));

  function carry(direction: 'up' | 'down', arrive: () => void) {
    const own = lanes;
    if (air.random() < air.loss) return;
    const copies = air.random() < air.duplicates ? 2 : 1;
    own[direction](Math.round(air.random() * air.delayMs), () => {
      for (let copy = 0; copy < copies && own === lanes; copy++) arrive();
    });
  }

  const native = (call: () => Promise<void>) =>
    new Promise<void>((resolve, reject) => {
      if (!phone.alive) return;
      call().then(
        () => phone.wake('events', resolve),
        (error) => phone.wake('events', () => reject(error)),
      );
    });

  const write = (frame: string) =>
    new Promise<void>((resolve, reject) => {
      const own = lanes;
      tap.wrote(frame);
      own.write(air.writeMs, () => {
        if (own !== lanes || !link.connected) return reject(new Error('not connected'));
        carry('up', () => void link.send(frame));
        resolve();
      });
    });

  const frames = new Listeners<string>();
  const states = new Listeners<BarLinkState>();
  frames.add((frame) => tap.heard(frame));
  states.add((state) => tap.radioChanged(state === 'connected'));
  link.onFrame(
    (frame) => phone.alive && carry('down', () => phone.wake('events', () => frames.emit(frame))),
  );
  link.onState((state) => phone.wake('events', () => states.emit(state)));

  return {
    scan: (timeoutMs) => link.scan(timeoutMs),
    connect: (deviceId) => native(() => link.connect(deviceId)),
    disconnect: () => native(() => link.disconnect()),
    send: (frame) => native(() => write(frame)),
    onFrame: (callback) => frames.add(callback),
    onState: (callback) => states.add(callback),
  };
}
