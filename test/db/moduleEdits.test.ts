import * as fc from 'fast-check';

import { BAR_FUNCTIONS } from '@/domain/choices';
import { changeAssignments } from '@/domain/edits';
import { removeModule } from '@/domain/modules';
import type { BarConfig, BarModule } from '@/domain/schemas';
import { saveBarDetails, saveModule } from '@/redux/barThunks';
import { saveEdit } from '@/redux/saveThunks';

import { barWith, readStored, upTo } from '../support/rig';
import { launch, storageWith } from '../support/launch';

/** Each gives the thunk, and whether it must be accepted. */
const EDITS: Record<
  string,
  (config: BarConfig, module: BarModule, n: number) => [ReturnType<typeof saveEdit>, boolean]
> = {
  resize: ({ bar }, _, n) => [saveBarDetails('north', { ...bar, moduleCount: (n % 24) + 1 }), true],
  add: ({ modules }, _, n) => [
    saveModule('north', null, { initialHeightTireMm: n * 5, initialHeightKnifeMm: 800 - n * 5 }),
    modules.length < 24,
  ],
  move: ({ modules }, { id }, n) => [
    saveModule('north', id, { position: (n % modules.length) + 1 }),
    true,
  ],
  readdress: ({ modules }, { id }, n) => [
    saveModule('north', id, { address: n + 1 }),
    !modules.some((other) => other.id !== id && other.address === n + 1),
  ],
  remove: ({ modules }, { id }) => [saveEdit('north', removeModule(id)), modules.length > 1],
  assign: (_, { id }, n) => [
    saveEdit('north', changeAssignments({ [BAR_FUNCTIONS[n % 4]]: id })),
    true,
  ],
};

const edit = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(23), fc.nat(31));
const apartFromOrder = ({ modules, assignments }: BarConfig) => [
  Object.fromEntries(modules.map((module) => [module.id, { ...module, position: 0 }])),
  assignments,
];

test('any edits leave positions 1..n, unique addresses and a module for every function', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { maxLength: 25, size: 'max' }), async (edits) => {
      const storage = await storageWith(barWith([11, 3, 1]));
      const app = await launch(storage);
      for (const [name, index, n] of edits) {
        const before = app.bars().configs.north;
        const module = before.modules[index % before.modules.length];
        const [thunk, accepted] = EDITS[name](before, module, n);
        expect((await app.dispatch(thunk)).saved).toBe(accepted);

        const after = app.bars().configs.north;
        const ids = after.modules.map(({ id }) => id);
        expect(after.modules.map(({ position }) => position)).toEqual(upTo(after.bar.moduleCount));
        expect(new Set(after.modules.map(({ address }) => address)).size).toBe(ids.length);
        for (const each of BAR_FUNCTIONS) {
          const owner = before.assignments[each];
          if (name === 'assign') expect(ids).toContain(after.assignments[each]);
          else expect(after.assignments[each]).toBe(ids.includes(owner) ? owner : ids[0]);
        }
        if (!accepted) expect(after).toBe(before);
        if (name !== 'move') continue;
        expect(ids[n % ids.length]).toBe(module.id);
        expect(apartFromOrder(after)).toEqual(apartFromOrder(before));
      }
      expect(await readStored(storage)).toEqual([app.bars().configs.north]);
    }),
    { seed: 2027, numRuns: 40 },
  );
}, 60_000);
