// The firmware's own reading of the protocol. It shares nothing with the app's, so that a wrong
// frame is refused here instead of agreed on.

export type Order =
  | { kind: 'set'; setting: string; value: string }
  | { kind: 'move'; direction: 'fold' | 'unfold' }
  | { kind: 'refuse'; reason: string }
  | { kind: 'nothing' };

const between = (min: number, max: number) => (value: string) =>
  /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max;

const ACCEPTED: [RegExp, (value: string) => boolean][] = [
  [/^(PWR;ALL|EN;\d+)$/, between(0, 1)],
  [/^MODE;ALL$/, (value) => value === 'T' || value === 'K'],
  [/^H0;\d+$/, between(0, 800)],
  [/^RS;[DA]$/, between(10, 100)],
  [/^(RS;R|TM;[CTDAF])$/, between(0, 10_000)],
  [/^FN;[FUPH]$/, between(1, 32)],
  [/^FH;[CT]$/, between(600, 2200)],
];

/** Null for a line with no number, which cannot be answered. */
export function splitNumber(line: string): { sequence: number; command: string } | null {
  const [, digits, command = ''] = /^#(\d+) ?(.*)$/.exec(line) ?? [];
  return digits ? { sequence: Number(digits), command } : null;
}

export function parseStrictly(command: string): Order {
  if (command === 'CMD;FOLD') return { kind: 'move', direction: 'fold' };
  if (command === 'CMD;UNFOLD') return { kind: 'move', direction: 'unfold' };

  const [, setting = '', value = ''] = /^SET;(\w+;\w+);(\w+)$/.exec(command) ?? [];
  const accepts = ACCEPTED.find(([pattern]) => pattern.test(setting))?.[1];
  if (!accepts) return { kind: 'refuse', reason: 'unknown command' };
  if (!accepts(value)) return { kind: 'refuse', reason: 'out of range' };
  return { kind: 'set', setting, value };
}

/** Reads a value as C's `atoi` does: its leading digits, or 0 if it has none. */
export function parseLeniently(command: string): Order {
  const [movement] = /^CMD;(UN)?FOLD/.exec(command) ?? [];
  if (movement) return parseStrictly(movement);

  const [, setting, value] = /^SET;(\w+;\w+);([TK]|\d*)/.exec(command) ?? [];
  return setting ? { kind: 'set', setting, value: value || '0' } : { kind: 'nothing' };
}
