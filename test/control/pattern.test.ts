import * as fc from 'fast-check';

import {
  choosePattern,
  isMaleRow,
  nextPass,
  shiftPattern,
  type Side,
  typedBlocks,
} from '@/domain/pattern';
import { barConfigSchema, firstProblem } from '@/domain/schemas';

import { barWith, upTo } from '../support/sampleConfigs';

const picture = ({ bar, modules }) =>
  modules.map(({ position }) => (isMaleRow(bar.pattern, position) ? 'M' : 'F')).join('');

test.each([
  [[4, 1], 'FFFFMFFFFMFFFF'],
  [[6, 2], 'FFFFFFMMFFFFFF'],
  [[4, 2], 'FFFFMMFFFFMMFF'],
  [[4, 1, 6, 1], 'FFFFMFFFFFFMFF'],
  [null, 'FFFFFFFFFFFFFF'],
])('%j starts with a female block at position 1', (blocks, expected) => {
  expect(picture(choosePattern(blocks)(barWith(upTo(14))))).toBe(expected);
});

test('over any run of turns and shifts, a module is on only above a female row of the field', () => {
  const blockPairs = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 3 })),
    {
      minLength: 1,
      maxLength: 3,
    },
  );
  const moves = fc.array(
    fc.tuple(fc.constantFrom('turn', 'shift'), fc.constantFrom<Side>('left', 'right')),
    {
      maxLength: 20,
    },
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 24 }), blockPairs, moves, (count, pairs, drive) => {
      const planted = pairs.map(([female, male]) => 'F'.repeat(female) + 'M'.repeat(male)).join('');
      const field = planted.repeat(1000);
      // The numbers of the field's rows under the modules, and which way the driver's right points.
      let rows = upTo(count).map((position) => 500 * planted.length + position - 1);
      let rightwards = 1;
      let config = choosePattern(pairs.flat())(barWith(upTo(count)));

      for (const [move, side] of drive) {
        const towards = side === 'right' ? rightwards : -rightwards;
        if (move === 'turn') {
          rows = rows.map((row) => row + towards * count).reverse();
          rightwards = -rightwards;
          config = nextPass(side)(config);
        } else {
          rows = rows.map((row) => row - towards);
          config = shiftPattern(side)(config);
        }
        expect(config.modules.map(({ enabled }) => (enabled ? 'F' : 'M'))).toEqual(
          rows.map((row) => field[row]),
        );
      }
      expect(barConfigSchema.parse(config)).toEqual(config);
    }),
    { seed: 11, numRuns: 300 },
  );
});

test.each(['left', 'right'] as const)('a second turn to the %s undoes the first', (side) => {
  const before = shiftPattern('right')(choosePattern([4, 1, 6, 2])(barWith(upTo(18))));
  expect(picture(nextPass(side)(before))).not.toBe(picture(before));
  expect(nextPass(side)(nextPass(side)(before))).toEqual(before);
});

test.each(['8:2', ' 8 : 2 ', '8-2', '8/2', '8x2', '8 X 2', '8,2', '8.2', '8 2', '８：２'])(
  '"%s" reads as 8:2',
  (typed) => expect(typedBlocks.parse(typed)).toEqual([8, 2]),
);

test.each([
  ['', 'as in 4:1'],
  ['four:one', 'as in 4:1'],
  ['-4:1', 'as in 4:1'],
  ['4', 'a male block after each female block'],
  ['4:1:6', 'a male block after each female block'],
  ['4:0', 'must be 1–24'],
  ['25:1', 'must be 1–24'],
  ['1:1:'.repeat(6) + '1:1', '12 blocks at most'],
])('"%s" is refused with its cause', (typed, cause) => {
  expect(firstProblem(typedBlocks.safeParse(typed).error!)).toContain(cause);
});
