// What the user chooses to take from a backup, and what they are offered to begin with.
import { nameChooser, sameName } from '../names';

type Named = { name: string };
type Damaged = { id: string; name: string | null; cause: 'unreadable' | 'newerFormat' };

export type ImportChoice = {
  /** For each bar of the file, whether it is added. */
  included: boolean[];
  /** The ids of the damaged bars that are deleted in the same change. */
  replacing: string[];
};

const isCopyOf = (bar: Named, damaged: Damaged) =>
  damaged.name !== null && sameName(bar.name, damaged.name);

/** The damaged bars that the file may stand in for. The user came to mend `mendingId`, if any. */
export const replaceableBars = <Bar extends Damaged>(
  bars: Named[],
  damagedBars: Bar[],
  mendingId: string | null,
): Bar[] =>
  damagedBars.filter(
    (damaged) =>
      damaged.id === mendingId ||
      damaged.name === null ||
      bars.some((bar) => isCopyOf(bar, damaged)),
  );

export function firstChoice(
  bars: Named[],
  soundNames: string[],
  damagedBars: Damaged[],
  mendingId: string | null,
): ImportChoice {
  const mending = damagedBars.find(({ id }) => id === mendingId);
  if (mending) {
    const copies = bars.map((bar) => isCopyOf(bar, mending));
    const included = copies.includes(true)
      ? copies
      : bars.map((bar) => !soundNames.some((name) => sameName(name, bar.name)));
    return { included, replacing: [mending.id] };
  }
  // A bar that a newer version saved is whole again after an update, so it is kept by default.
  const replaced = damagedBars.filter(
    (damaged) => damaged.cause === 'unreadable' && bars.some((bar) => isCopyOf(bar, damaged)),
  );
  return { included: bars.map(() => true), replacing: replaced.map(({ id }) => id) };
}

/** A free name for each of `names`, in their order. */
export function freeNames(names: string[], takenNames: string[]): string[] {
  const choose = nameChooser(takenNames);
  const chosen = [...names];
  // The longest choose first, so that a renamed "South" leaves the file's "South (2)" its name.
  for (const [index, name] of [...names.entries()].sort(([, a], [, b]) => b.length - a.length)) {
    chosen[index] = choose(name);
  }
  return chosen;
}
