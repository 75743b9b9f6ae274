import { freeName, isBlankName, nameChooser, sameName } from '@/domain/names';

test.each(['south bar', ' SOUTH  BAR ', 'South\u00a0bar', 'So\u200euth bar', 'Ｓouth bar'])(
  '%j reads as South bar',
  (name) => expect(sameName(name, 'South bar')).toBe(true),
);

test('names that a reader can tell apart differ', () => {
  expect(sameName('Côte', 'Cote')).toBe(false);
  expect(sameName('South bar', 'Southbar')).toBe(false);
  expect(sameName('Co\u0302te', 'Côte')).toBe(true);
});

test.each(['', ' ', '\u200e', '\u2060\u00ad \ufeff', '\u3164', '\u2800', '\u0007'])(
  '%j shows nothing',
  (name) => expect(isBlankName(name)).toBe(true),
);

test('a free name stays, a taken one is numbered, and a blank one is replaced', () => {
  expect(freeName('South', ['North'])).toBe('South');
  expect(freeName('South', ['south', 'South (2)'])).toBe('South (3)');
  expect(freeName('South (2)', ['South', 'South (2)'])).toBe('South (3)');
  expect(freeName('\u200e', ['Unnamed bar'])).toBe('Unnamed bar (2)');
});

test('numbered names fit 30 characters, cut no character in half, and all differ', () => {
  const long = '🌽'.repeat(30);
  const choose = nameChooser([long]);
  const names = Array.from({ length: 120 }, () => choose(long));
  expect(new Set(names).size).toBe(120);
  expect(names[0]).toBe(`${'🌽'.repeat(26)} (2)`);
  expect(names.at(-1)).toBe(`${'🌽'.repeat(24)} (121)`);
});
