import { scanForBars } from '@/redux/scanThunks';

import { appOnFakePhone } from './appOnFakePhone';

async function scanningWithLocationOff(options = {}) {
  const app = await appOnFakePhone('android30');
  const visit = new AbortController();
  app.bar.setFaults({ locationOff: true });
  await app.act(scanForBars(visit.signal, options));
  return { ...app, visit, scan: () => app.store.getState().radio.scan };
}

test.each([false, true])('the scan goes on within 1.5 s of Location (all: %s)', async (all) => {
  const { bar, clock, scan } = await scanningWithLocationOff({ all });
  const notice = scan();
  expect(notice.failure).toBe('locationOff');
  await clock.advance(60_000);
  expect(scan()).toBe(notice);

  bar.setFaults({ locationOff: false });
  await clock.advance(1500);
  expect(scan()).toMatchObject({ phase: 'running', failure: null, all, devices: [{ rssi: -52 }] });
});

test('with no bar in reach either, the scan still goes on', async () => {
  const { bar, clock, scan } = await scanningWithLocationOff();
  bar.setFaults({ locationOff: false, outOfRange: true });
  await clock.advance(12_000);
  expect(scan()).toMatchObject({ phase: 'ended', failure: null, devices: [] });
});

test('leaving the screen ends the wait for Location', async () => {
  const { bar, clock, visit, manager, scan } = await scanningWithLocationOff();
  visit.abort();
  bar.setFaults({ locationOff: false });
  await clock.advance(5000);
  expect(manager.scans).toEqual([]);
  expect(scan().phase).toBe('idle');
});
