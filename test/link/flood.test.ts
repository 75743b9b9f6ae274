import * as fc from 'fast-check';

import { switchOff } from '@/redux/controlThunks';

import { anyLine, flood } from '../soak/noise';
import { runningRig } from '../support/rig';

test('any lines at 1,000 a second leave the state small, the timers few and Power off working', async () => {
  const rig = await runningRig();
  const lines = fc.sample(anyLine, { seed: 7, numRuns: 10_000 });
  const { writes } = rig.storage;
  for (let second = 0; second < 30; second++) {
    await flood(rig, lines, 1);
    // Each of the 32 addresses that are heard has a report and a deadline.
    expect(JSON.stringify(rig.store.getState()).length).toBeLessThan(15_000);
    expect(rig.clock.timerCount).toBeLessThan(32 + 20);
  }
  expect([rig.live().link.status, rig.storage.writes]).toEqual(['connected', writes]);
  expect(rig.sent().filter((command) => !/^SET;EN;\d+;0$/.test(command))).toEqual([]);
  expect(rig.feedback.toasts.length).toBeLessThan(10);
  expect([await rig.act(switchOff()), rig.bar.powered]).toEqual([true, false]);
}, 30_000);
