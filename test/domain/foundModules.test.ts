import * as fc from 'fast-check';

import { changeAssignments, changeModule, inTurn } from '@/domain/edits';
import { adoptFoundModules } from '@/domain/foundModules';
import { placeModule, removeModule } from '@/domain/modules';
import { choosePattern } from '@/domain/pattern';
import { barConfigSchema } from '@/domain/schemas';

import { barWith, upTo } from '../support/sampleConfigs';

const SEEN = '2027-07-02T08:00:00.000Z';

/** Each module's Tire height is 10 times its position, which tells where its settings went. */
function tuned(addresses, lastSeenAt = null) {
  const config = barWith(addresses);
  return inTurn(
    ...config.modules.map(({ id, position }) =>
      changeModule(id, { initialHeightTireMm: position * 10, lastSeenAt }),
    ),
  )(config);
}

function adopt(config, found) {
  let made = 0;
  return adoptFoundModules(found, () => `new-${(made += 1)}`)(config);
}

const listOf = ({ modules }) =>
  modules.map((m) => `${m.address}:${m.initialHeightTireMm}`).join(' ');

test.each([
  ['all other addresses', [1, 2, 3], null, [11, 12, 13], '11:10 12:20 13:30'],
  ['a guess that is off by one', [1, 2, 3], null, [2, 3, 4], '2:20 3:30 4:300'],
  ['one more in the middle', [1, 2, 4], SEEN, [1, 2, 3, 4], '1:10 2:20 3:300 4:30'],
  ['one fewer', [1, 2, 3], SEEN, [1, 3], '1:10 3:30'],
  ['a replaced module', [1, 2, 3], SEEN, [1, 3, 21], '1:10 21:20 3:30'],
  ['an order set by hand', [9, 4, 7], null, [4, 5, 6, 9], '9:10 4:20 5:30 6:300'],
])('%s', (_name, listed, lastSeenAt, found, expected) => {
  expect(listOf(adopt(tuned(listed, lastSeenAt), found))).toBe(expected);
});

test('a function stays with a module that stays, and otherwise falls back to the first', () => {
  const config = changeAssignments({ fold: 'north-m2', unfold: 'north-m3' })(tuned([1, 2, 3]));
  expect(adopt(config, [1, 3]).assignments).toMatchObject({ fold: 'north-m1', unfold: 'north-m3' });
});

test('any list becomes exactly the addresses found, and those that match keep every setting', () => {
  const addresses = fc.shuffledSubarray(upTo(32), { minLength: 1, maxLength: 24 });
  fc.assert(
    fc.property(addresses, addresses, fc.constantFrom(null, SEEN), (listed, found, seen) => {
      const before = tuned(listed, seen);
      const after = barConfigSchema.parse(adopt(before, found));
      expect(new Set(after.modules.map(({ address }) => address))).toEqual(new Set(found));
      for (const module of before.modules.filter(({ address }) => found.includes(address)))
        expect(after.modules).toContainEqual({ ...module, position: expect.any(Number) });
    }),
    { seed: 2027, numRuns: 100 },
  );
});

test('whichever module comes to stand over a male row is switched off', () => {
  const config = choosePattern([2, 1])(barWith(upTo(5)));
  const offAt = ({ modules }) =>
    modules.flatMap(({ enabled, position }) => (enabled ? [] : position));
  expect(offAt(removeModule('north-m1')(config))).toEqual([3]);
  expect(offAt(placeModule({ ...config.modules[4], position: 3 })(config))).toEqual([3]);
  expect(offAt(adopt(config, upTo(6)))).toEqual([3, 6]);
});
