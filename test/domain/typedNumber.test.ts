import { LIMITS } from '@/domain/limits';
import { barSchema } from '@/domain/schemas';
import { typedNumber } from '@/domain/typedNumber';

const refusal = (limit, text) =>
  typedNumber(limit)
    .safeParse(text)
    .error?.issues.map((issue) => issue.message);

test.each([
  '1200',
  ' 1200 ',
  '1,200',
  '1.200',
  '1 200',
  '1200 mm',
  '1,200MM',
  '1\u202f200',
  '1’200',
  '１２００',
  '+1200',
  '01200',
])('%j means 1,200', (text) => {
  expect(typedNumber(LIMITS.cutHeightMm).parse(text)).toBe(1200);
});

test('each field takes its own unit', () => {
  expect(typedNumber(LIMITS.descentPct).parse('60 %')).toBe(60);
  expect(typedNumber(LIMITS.foldStepMs).parse('10,000 ms')).toBe(10_000);
  expect(typedNumber(LIMITS.foldStepMs).parse('0')).toBe(0);
});

test.each([
  ['', 'Tire height is empty: enter 0–800 mm'],
  ['  ', 'Tire height is empty: enter 0–800 mm'],
  ['12.5', 'Tire height must be a whole number'],
  ['12,5', 'Tire height must be a whole number'],
  ['0.500', 'Tire height must be a whole number'],
  ['1,200.000', 'Tire height must be a whole number'],
  ['-5', 'Tire height cannot be negative'],
  ['1e3', 'Tire height takes digits only, in mm'],
  ['abc', 'Tire height takes digits only, in mm'],
  ['mm', 'Tire height takes digits only, in mm'],
  ['30 cm', 'Tire height takes digits only, in mm'],
  ['803', 'Tire height must be 0–800 mm'],
  ['9'.repeat(400), 'Tire height must be 0–800 mm'],
  ['422', 'Tire height goes in steps of 5 mm'],
])('%j is refused with its cause', (text, cause) => {
  expect(refusal(LIMITS.initialHeightTireMm, text)).toEqual([cause]);
});

test('names are trimmed, and keep accents and other scripts', () => {
  expect(barSchema.shape.name.parse('  Côte Nord 北 Поле ')).toBe('Côte Nord 北 Поле');
});

test('a name has 1 to 30 characters, however many code units each takes', () => {
  const accepted = (name) => barSchema.shape.name.safeParse(name).success;
  expect(['🌽'.repeat(30), 'x'.repeat(31), '   ', '\u200b'].map(accepted)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
