import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import { BarDatabase } from '@/db/barDatabase';
import { WRITE_DEADLINE_MS } from '@/db/deadlineWriter';
import { TIDY_AFTER_MS } from '@/db/journaledStore';
import { changeTimings } from '@/domain/edits';
import type { BarConfig } from '@/domain/schemas';
import { settingsOf } from '@/domain/settings';

import { FakeClock } from '../support/fakeClock';
import { MemoryStorage } from '../support/memoryStorage';
import { barWith } from '../support/sampleConfigs';

type Step = ({ save: BarConfig[] } | { remove: string }) & { thenWaitMs: number };
type Bars = Record<string, BarConfig>;

/** `landed`: the write takes effect, reports a failure and cannot be read back. `late`: it hangs. */
const MISHAPS = ['killed', 'failed', 'landed', 'late', 'never'] as const;
type Mishap = { kind: (typeof MISHAPS)[number]; atWrite: number };

const WRITE_MS = 10;
const LATE_MS = WRITE_DEADLINE_MS + 3 * TIDY_AFTER_MS;

const barId = fc.constantFrom('north', 'south');
const config = fc
  .tuple(barId, fc.constantFrom([5], [5, 2], [9, 2]), fc.constantFrom('A', 'B'), fc.nat(1))
  .map(([id, addresses, name, ms]) =>
    changeTimings({ foldStepMs: ms })(barWith(addresses, id, name)),
  );
// The next step comes before the tidying, in the middle of it or after it.
const thenWaitMs = fc.oneof(
  fc.constant(0),
  fc.nat(6 * WRITE_MS).map((ms) => TIDY_AFTER_MS + ms),
);
const save = fc.uniqueArray(config, { selector: ({ bar }) => bar.id, minLength: 1, maxLength: 2 });
const step: fc.Arbitrary<Step> = fc.oneof(
  { weight: 4, arbitrary: fc.record({ save, thenWaitMs }) },
  fc.record({ remove: barId, thenWaitMs }),
);

const byId = (entries): Bars =>
  Object.fromEntries(entries.map((entry) => [entry.bar?.id ?? entry.id, entry]));

const alreadyRead = new Map<string, Bars>();

async function barsIn(values: Map<string, string>): Promise<Bars> {
  const contents = [...values].join();
  if (!alreadyRead.has(contents)) {
    alreadyRead.set(contents, byId(await new BarDatabase(new MemoryStorage(values)).loadAll()));
  }
  return alreadyRead.get(contents)!;
}

function applied(bars: Bars, next: Step): Bars {
  if ('save' in next) return { ...bars, ...byId(next.save) };
  return Object.fromEntries(Object.entries(bars).filter(([id]) => id !== next.remove));
}

/** A deletion with no journal passes through this: the bar is whole, with everything pending. */
function unflagged(bars: Bars, next: Step): Bars {
  const doomed = 'remove' in next && bars[next.remove];
  if (!doomed) return bars;
  return { ...bars, [doomed.bar.id]: { ...doomed, pending: [...settingsOf(doomed).keys()] } };
}

/** Takes the steps, and checks what a fresh launch would read after every write. Counts the writes. */
async function play(steps: Step[], mishaps: Mishap[]) {
  const clock = new FakeClock();
  const disk = new MemoryStorage();
  const seen: [Map<string, string>, Bars[]][] = [];
  let allowed: Bars[] = [{}];
  let writes = 0;
  let app = { alive: false, database: new BarDatabase(disk), shown: {} as Bars };

  async function launch() {
    disk.failReads = false;
    const write = async (takeEffect: () => Promise<void>) => {
      writes += 1;
      const mishap = mishaps.find(({ atWrite }) => atWrite === writes)?.kind;
      if (mishap === 'killed') launched.alive = false;
      await new Promise<void>((resolve) => {
        if (mishap !== 'never') timers.after(mishap === 'late' ? LATE_MS : WRITE_MS, resolve);
      });
      if (mishap !== 'failed') await takeEffect();
      if (writes >= (mishaps[0]?.atWrite ?? 0)) seen.push([new Map(disk.values), [...allowed]]);
      disk.failReads = mishap === 'landed';
      if (mishap === 'failed' || mishap === 'landed') throw new Error(mishap);
    };
    const timers = { after: (ms, run) => clock.after(ms, () => launched.alive && run()) };
    const storage = {
      getAllKeys: () => disk.getAllKeys(),
      multiGet: (keys) => disk.multiGet(keys),
      setItem: (key, value) => write(() => disk.setItem(key, value)),
      removeItem: (key) => write(() => disk.removeItem(key)),
    };
    const database = new BarDatabase(storage, timers);
    const launched = { alive: true, database, shown: byId(await database.loadAll()) };
    allowed = [launched.shown];
    return launched;
  }

  for (const next of steps) {
    if (!app.alive) app = await launch();
    const { database, shown } = app;
    allowed.push(applied(shown, next));
    if (mishaps.length > 0) allowed.push(...allowed.map((bars) => unflagged(bars, next)));
    let hasEnded = false;
    void ('save' in next ? database.save(next.save) : database.remove(next.remove))
      .then(() => {
        allowed = [applied(shown, next)];
        seen.push([new Map(disk.values), [...allowed]]);
      })
      .catch(() => {})
      .then(() => (hasEnded = true));
    while (!hasEnded && app.alive) await clock.advance(5 * WRITE_MS);

    app.shown = byId(['north', 'south'].map((id) => database.read(id)).filter((b) => 'bar' in b));
    if (app.alive && allowed.length > 1) {
      expect([shown, unflagged(shown, next)]).toContainEqual(app.shown);
    }
    await clock.advance(next.thenWaitMs);
  }
  await clock.advance(4 * LATE_MS);

  for (const [values, allowedThen] of seen) {
    const found = await barsIn(values);
    // The plain comparison is much the quicker, and `expect` explains a difference.
    if (!allowedThen.some((bars) => isDeepStrictEqual(bars, found))) {
      expect(allowedThen).toContainEqual(found);
    }
  }
  if (mishaps.every(({ kind }) => kind === 'late')) {
    expect(disk.values.size).toBe(6 * Object.keys(app.shown).length);
  }
  return writes;
}

test('invariant J: a kill, a failure or a hang at any write, and again in the recovery, leaves old or new data', async () => {
  const laterMishap = fc.record({
    kind: fc.constantFrom(...MISHAPS),
    after: fc.integer({ min: 1, max: 5 }),
  });
  const steps = fc.array(step, { minLength: 4, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(steps, fc.array(laterMishap, { maxLength: 3 }), async (sequence, later) => {
      const writes = await play(sequence, []);
      for (let atWrite = 1; atWrite <= writes; atWrite++) {
        const again = later.map(({ kind, after }) => ({ kind, atWrite: atWrite + after }));
        for (const kind of MISHAPS) await play(sequence, [{ kind, atWrite }, ...again]);
      }
    }),
    { seed: 2027, numRuns: 3, endOnFailure: true },
  );
}, 120_000);
