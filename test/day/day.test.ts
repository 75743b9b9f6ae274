import { createAppSender } from '../bench/wire/appSender';
import { createBaselineSender } from '../bench/wire/baselineSender';
import { DIRECT_WIRE } from '../bench/wire/wire';
import { driveThroughDay } from './day';
import { VARIATIONS } from './variations';

const DAYS = VARIATIONS.map(([firmware, rest]) => [
  JSON.stringify({ ...firmware, ...rest }).replace(/["{}[\]]/g, '') || 'a quick bar',
  { ...DIRECT_WIRE, modules: 8, ...rest, firmware },
]);

describe('a driver’s day works wherever it does for a one-command-at-a-time controller', () => {
  test.each(DAYS)(
    '%s',
    async (_name, { modules, ...wire }) => {
      const baseline = await driveThroughDay(createBaselineSender, wire, modules);
      expect({ baseline: baseline.problems }).toEqual({ baseline: [] });

      const app = await driveThroughDay(createAppSender, wire, modules);
      expect(app.problems).toEqual([]);
      if (baseline.alerts.length === 0) expect(app.alerts).toEqual([]);
      else expect(app.alerts).not.toEqual([]);
      expect(app.syncMs).toBeLessThanOrEqual(1.1 * baseline.syncMs);
    },
    30_000,
  );
});
