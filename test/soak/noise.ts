import * as fc from 'fast-check';

import { FOLD_STATES } from '@/domain/choices';

const field = fc.oneof(
  fc.integer({ min: -2, max: 40 }),
  fc.double(),
  fc.constantFrom('', '__proto__', 'constructor', '9'.repeat(200)),
  fc.string({ unit: 'binary' }),
);
const frame = (...fields: fc.Arbitrary<unknown>[]) =>
  fc.tuple(...fields).map((values) => values.join(';'));
const word = (...words: string[]) => fc.constantFrom(...words);

/** Well-formed frames that nobody asked for, near misses, and rubbish. */
export const anyLine = fc.oneof(
  { weight: 3, arbitrary: frame(word('STAT'), fc.nat(33), fc.nat(1), fc.nat(9999)) },
  frame(word('ACK'), fc.nat(999)),
  frame(word('NAK'), fc.nat(999), field),
  frame(word('FOLD'), word(...FOLD_STATES)),
  frame(
    word('VOLT'),
    fc.nat(9999).map((tenths) => tenths / 10),
  ),
  word('PONG'),
  frame(
    word('STAT', 'ACK', 'NAK', 'FOLD', 'VOLT', '#1 SET'),
    fc.array(field, { maxLength: 4 }).map((fields) => fields.join(';')),
  ),
  fc.string({ unit: 'binary' }),
);

/** Plays the lines to the app in a loop, at 1,000 a second. */
export async function flood(rig, lines: string[], seconds: number) {
  for (let tick = 0; tick < seconds * 100; tick++) {
    const first = rig.clock.now();
    for (let line = first; line < first + 10; line++) rig.hear(lines[line % lines.length]);
    rig.status();
    await rig.clock.advance(10);
  }
}
