import { checkSchedules } from './schedules';

const SCHEDULES = 300;

test('invariants A to I hold over random gestures and faults that reach every hard state', async () => {
  const reached = await checkSchedules(2027, SCHEDULES);
  expect(Object.entries(reached).filter(([, count]) => count < SCHEDULES / 50)).toEqual([]);
}, 300_000);
