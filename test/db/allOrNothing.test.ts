import * as fc from 'fast-check';

import { BarDatabase } from '@/db/barDatabase';
import { changeTimings } from '@/domain/edits';
import type { BarConfig } from '@/domain/schemas';

import { MemoryStorage } from '../support/memoryStorage';
import { barWith, readStored } from '../support/rig';

type Change = { save: BarConfig[] } | { remove: string };
type Bars = Record<string, unknown>;

/** `landed`: the write takes effect and still reports a failure. */
const MISHAPS = ['killed', 'failed', 'landed'] as const;
type Mishap = { kind: (typeof MISHAPS)[number]; atWrite: number };

const barId = fc.constantFrom('north', 'south');
const config = fc
  .tuple(barId, fc.constantFrom([5], [5, 2], [9, 2]), fc.constantFrom('A', 'B'), fc.nat(1))
  .map(([id, addresses, name, ms]) =>
    changeTimings({ foldStepMs: ms })(barWith(addresses, id, name)),
  );
const change: fc.Arbitrary<Change> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      save: fc.uniqueArray(config, { selector: ({ bar }) => bar.id, minLength: 1, maxLength: 2 }),
    }),
  },
  fc.record({ remove: barId }),
);

const byId = (entries): Bars =>
  Object.fromEntries(entries.map((entry) => [entry.bar?.id ?? entry.id, entry]));

function applied(bars: Bars, next: Change): Bars {
  if ('save' in next) return { ...bars, ...byId(next.save) };
  return Object.fromEntries(Object.entries(bars).filter(([id]) => id !== next.remove));
}

/** Makes the changes, checks what a fresh launch reads after each, and returns the number of writes. */
async function play(changes: Change[], mishaps: Mishap[]) {
  const disk = new MemoryStorage();
  let writes = 0;
  let struck: Mishap['kind'] | undefined;
  const write = async (takeEffect: () => Promise<void>) => {
    writes += 1;
    struck = mishaps.find(({ atWrite }) => atWrite === writes)?.kind;
    if (!struck || struck === 'landed') await takeEffect();
    if (struck === 'killed') await new Promise(kill);
    if (struck) throw new Error(struck);
  };
  const open = async () => {
    const opened = new BarDatabase({
      getAllKeys: () => disk.getAllKeys(),
      multiGet: (keys) => disk.multiGet(keys),
      setItem: (key, value) => write(() => disk.setItem(key, value)),
      removeItem: (key) => write(() => disk.removeItem(key)),
    });
    await opened.loadAll();
    return opened;
  };

  let kill = () => {};
  let database = await open();
  let shown: Bars = {};
  let allowed = [shown];
  for (const next of changes) {
    const done = await new Promise((resolve) => {
      kill = () => resolve(false);
      const changing = 'save' in next ? database.save(next.save) : database.remove(next.remove);
      changing.then(() => resolve(true), kill);
    });
    if (done) allowed = [(shown = applied(shown, next))];
    else if (struck === 'landed') allowed.push(applied(shown, next));
    if (writes < (mishaps[0]?.atWrite ?? 0)) continue;

    const found = byId(await readStored(disk));
    expect(allowed).toContainEqual(found);
    if (!done && struck === 'killed') [database, shown] = [await open(), found];
    if (done && 'remove' in next) expect([...disk.values].join()).not.toContain(next.remove);
  }
  return writes;
}

test('invariant J: a kill or a failure at any write, and again in the recovery, leaves old or new data', async () => {
  const laterMishap = fc.record({
    kind: fc.constantFrom(...MISHAPS),
    after: fc.integer({ min: 1, max: 8 }),
  });
  const changes = fc.array(change, { minLength: 3, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(changes, fc.array(laterMishap, { maxLength: 2 }), async (sequence, later) => {
      const writes = await play(sequence, []);
      for (let atWrite = 1; atWrite <= writes; atWrite++) {
        const again = later.map(({ kind, after }) => ({ kind, atWrite: atWrite + after }));
        for (const kind of MISHAPS) await play(sequence, [{ kind, atWrite }, ...again]);
      }
    }),
    { seed: 2027, numRuns: 30 },
  );
}, 60_000);
