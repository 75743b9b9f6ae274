import { LIMITS } from '@/domain/limits';
import { barSchema } from '@/domain/schemas';
import { stepTyped, typedNumber } from '@/domain/typedNumber';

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
  '١٢٠٠',
  '۱٬۲۰۰',
  '१२००',
  '๑๒๐๐ mm',
  '𝟣𝟤𝟢𝟢',
  '\u200f1200\u200e',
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
  ['10²', 'Tire height takes digits only, in mm'],
  ['①⓪', 'Tire height takes digits only, in mm'],
  ['1₀', 'Tire height takes digits only, in mm'],
  ['١٫٢٠٠', 'Tire height must be a whole number'],
  ['abc', 'Tire height takes digits only, in mm'],
  ['mm', 'Tire height takes digits only, in mm'],
  ['30 cm', 'Tire height takes digits only, in mm'],
  ['803', 'Tire height must be 0–800 mm'],
  ['9'.repeat(400), 'Tire height must be 0–800 mm'],
  ['422', 'Tire height goes in steps of 5 mm'],
])('%j is refused with its cause', (text, cause) => {
  expect(refusal(LIMITS.initialHeightTireMm, text)).toEqual([cause]);
});

test('every script’s digits are read as the number that they write', () => {
  const written = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => (9507).toLocaleString('en', { numberingSystem, useGrouping: false }))
    .filter((text) => /^\p{Nd}+$/u.test(text));
  expect(written.length).toBeGreaterThan(50);
  for (const text of written) expect(typedNumber(LIMITS.foldStepMs).parse(text)).toBe(9507);
});

test.each([
  ['initialHeightTireMm', '623', '620', '625'],
  ['initialHeightTireMm', '620 mm', '615', '625'],
  ['initialHeightTireMm', '622,5', '620', '625'],
  ['initialHeightTireMm', '800', '795', '800'],
  ['initialHeightTireMm', '-20', '0', '0'],
  ['initialHeightTireMm', 'abc', '15', '25'],
  ['moduleCount', '30', '24', '24'],
  ['moduleCount', '0', '1', '1'],
  ['moduleCount', '', '19', '21'],
])('in %s, with 20 stored, %j steps down to %s and up to %s', (name, text, down, up) => {
  expect([-1, 1].map((way) => stepTyped(text, way, LIMITS[name], 20))).toEqual([down, up]);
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
