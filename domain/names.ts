// The rules for a name that is typed or imported. Stored names are not held to them, so that every
// stored bar still opens.
import { NAME_MAX_LENGTH } from './limits';

// U+2800 is the blank Braille pattern, which Unicode counts as a symbol.
const BLANKS = /[\s\p{Cc}\u2800]+/gu;
const INVISIBLES = /\p{Default_Ignorable_Code_Point}/gu;
const COPY_NUMBER = / \(\d+\)$/;

/** What is left of a name without the differences that a reader would miss. */
const asRead = (name: string): string =>
  name.replace(INVISIBLES, '').normalize('NFKC').replace(BLANKS, ' ').trim().toLowerCase();

export const isBlankName = (name: string): boolean => asRead(name) === '';

export const sameName = (one: string, other: string): boolean => asRead(one) === asRead(other);

function numbered(name: string, number: number): string {
  const suffix = ` (${number})`;
  const stem = [...name.replace(COPY_NUMBER, '')].slice(0, NAME_MAX_LENGTH - suffix.length);
  return stem.join('').trimEnd() + suffix;
}

/** For naming many bars in a row: each name that it hands out is taken from then on. */
export function nameChooser(takenNames: readonly string[]): (name: string) => string {
  const taken = new Set(takenNames.map(asRead));
  return (name) => {
    const wanted = isBlankName(name) ? 'Unnamed bar' : name;
    let free = wanted;
    for (let number = 2; taken.has(asRead(free)); number += 1) free = numbered(wanted, number);
    taken.add(asRead(free));
    return free;
  };
}

/** The name itself if it is free, else "South (2)", "South (3)" and so on, shortened to fit. */
export const freeName = (name: string, takenNames: readonly string[]): string =>
  nameChooser(takenNames)(name);
