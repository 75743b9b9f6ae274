import { Buffer } from 'node:buffer';
import { serialize } from 'node:v8';

import * as fc from 'fast-check';

import { LineSplitter } from '@/link/lineSplitter';
import { parseFrame } from '@/link/barFrames';

function split(...pieces: (string | Uint8Array)[]) {
  const splitter = new LineSplitter();
  return pieces.flatMap((piece) => splitter.push(Buffer.from(piece)));
}

test('lines may be split and merged anywhere, and an unfinished one waits', () => {
  expect(split('AC', 'K;1\nPONG\nST', 'AT;1;1;300', '\nAC')).toEqual([
    'ACK;1',
    'PONG',
    'STAT;1;1;300',
  ]);
});

test('a line may end in CR, LF or both', () => {
  expect(split('PONG\r', '\nACK;1\r2\n')).toEqual(['PONG', 'ACK;1', '2']);
});

test('blank lines are dropped', () => {
  expect(split('\n\r\n \t\nPONG\n\n')).toEqual(['PONG']);
});

test('a character may arrive a byte at a time', () => {
  const bytes = [...Buffer.from('NAK;1;é€🌽\n')].map((byte) => Uint8Array.of(byte));
  expect(split(...bytes)).toEqual(['NAK;1;é€🌽']);
});

test('a broken character does not spoil the next line', () => {
  expect(split(Uint8Array.of(0xe2, 0x82), '\nPONG\n')).toEqual(['\ufffd', 'PONG']);
});

test.each(['\n', '\r\n'])('256 bytes and %j are a line, and 257 are not', (end) => {
  const longest = 'é'.repeat(128);
  expect(split(longest, end, longest, 'x', end, 'PONG', end)).toEqual([
    longest,
    `(too long) ${longest}`,
    'PONG',
  ]);
});

test('no part of an overlong line is taken for a frame', () => {
  expect(split('ACK;3;', 'x'.repeat(250), 'ACK;1\n').map(parseFrame)).toEqual([null]);
});

describe('any bytes, cut anywhere', () => {
  const SEEDED = { seed: 20270714, numRuns: 300 };
  const stream = fc
    .array(
      fc.oneof(
        fc.uint8Array({ maxLength: 400, size: 'max' }),
        fc.string({ unit: 'binary' }),
        fc.constantFrom('\n', '\r\n', '\r', 'PONG\n'),
        fc.integer({ min: 254, max: 259 }).map((length) => `\n${'x'.repeat(length)}`),
      ),
      { maxLength: 20 },
    )
    .map((parts) => Buffer.concat(parts.map((part) => Buffer.from(part))));
  const cutStream = fc.tuple(stream, fc.array(fc.nat(), { size: 'medium' })).map(([bytes, at]) => {
    const cuts = [0, ...at.map((cut) => cut % (bytes.length + 1))].sort((a, b) => a - b);
    return cuts.map((cut, index) => bytes.subarray(cut, cuts[index + 1]));
  });

  test('give the lines of the whole stream', () => {
    const linesOf = (bytes: Buffer) =>
      bytes
        .toString('latin1')
        .split(/[\r\n]/)
        .slice(0, -1)
        .map(
          (line) =>
            (line.length > 256 ? '(too long) ' : '') +
            new TextDecoder().decode(Buffer.from(line.slice(0, 256), 'latin1')),
        )
        .filter((line) => line.trim());
    fc.assert(
      fc.property(cutStream, (pieces) => {
        expect(split(...pieces)).toEqual(linesOf(Buffer.concat(pieces)));
      }),
      SEEDED,
    );
  });

  test("never grow the splitter's memory", () => {
    const splitter = new LineSplitter();
    // The slack is for a counter, which takes more bytes to write down as it grows.
    const limit = serialize(splitter).length + 8;
    fc.assert(
      fc.property(cutStream, (pieces) =>
        pieces.every((piece) => {
          splitter.push(piece);
          return serialize(splitter).length <= limit;
        }),
      ),
      SEEDED,
    );
  });
});
