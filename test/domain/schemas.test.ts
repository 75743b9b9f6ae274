import * as fc from 'fast-check';

import {
  changeAssignments,
  changeBar,
  changeModule,
  changeProfiles,
  changeTimings,
  inTurn,
} from '@/domain/edits';
import { barConfigSchema, firstProblem, problemOfEdit } from '@/domain/schemas';

import { barWith } from '../support/sampleConfigs';

const sound = barWith([11, 7, 23]);
const numbers = fc.constantFrom(-5, 0, 2, 3, 7, 50, 402, 500, 1095, 20_000, NaN);
const moduleIds = fc.constantFrom('north-m1', 'north-m3', 'gone');
const oneOf = (...fields) =>
  fc.tuple(fc.constantFrom(...fields), numbers).map(([field, value]) => ({ [field]: value }));
const edits = fc.oneof(
  oneOf('cutHeightMm', 'tearHeightMm', 'moduleCount').map(changeBar),
  fc
    .tuple(moduleIds, oneOf('address', 'position', 'initialHeightTireMm'))
    .map(([id, change]) => changeModule(id, change)),
  oneOf('ascentPct').map((change) =>
    changeProfiles({ fast: { ...sound.profiles.fast, ...change } }),
  ),
  oneOf('foldStepMs').map(changeTimings),
  moduleIds.map((fold) => changeAssignments({ fold })),
);

test('an edit is judged as the whole configuration would be', () => {
  const problems = new Set();
  fc.assert(
    fc.property(fc.array(edits, { maxLength: 3 }), (steps) => {
      const edited = inTurn(...steps)(sound);
      const { error } = barConfigSchema.safeParse(edited);
      const problem = error && firstProblem(error);
      problems.add(problem);
      expect([problemOfEdit(sound, edited), problemOfEdit(undefined, edited)]).toEqual([
        problem,
        problem,
      ]);
    }),
    { seed: 11, numRuns: 1000 },
  );
  expect([...problems]).toEqual(
    expect.arrayContaining([
      undefined,
      'Each position must have one module',
      'Each function needs a module',
      'Two modules cannot share an address',
    ]),
  );
});
