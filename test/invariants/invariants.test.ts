import { checkSchedules, describeFailures } from './check';

const SCHEDULES = 300;

test('the invariants hold over random firmware, gestures and faults that reach every hard state', async () => {
  const { reached, failing } = await checkSchedules(2027, SCHEDULES);
  expect((await describeFailures(failing)).join('\n\n')).toBe('');
  expect(Object.entries(reached).filter(([, count]) => count < SCHEDULES / 50)).toEqual([]);
}, 300_000);
