import { parseFrame } from '@/link/barFrames';

test.each([
  ['ACK;17', { type: 'ack', sequence: 17 }],
  ['NAK;17;too high; try again', { type: 'nak', sequence: 17, reason: 'too high; try again' }],
  ['NAK;17', { type: 'nak', sequence: 17, reason: '' }],
  ['STAT;32;1;420', { type: 'stat', address: 32, present: true, heightMm: 420 }],
  ['STAT;3;0;0', { type: 'stat', address: 3, present: false, heightMm: 0 }],
  ['FOLD;Unfolded', { type: 'fold', state: 'unfolded' }],
  ['VOLT;13.8', { type: 'volt', volts: 13.8 }],
  ['PONG\r', { type: 'pong' }],
])('%j is understood', (line, frame) => {
  expect(parseFrame(line)).toEqual(frame);
});

test.each([
  [
    'ACK;17',
    [
      'ACK;#17',
      'ack;17',
      'ACK; 17 ',
      'ACK;017',
      'ACK;17.0',
      'ACK;17 OK',
      'ACK;17*4F',
      'ACK;17;',
      'ACK;17;OK',
      'ACK;17;0',
      'ACK 17',
      'ACK;17;SET;EN;3;0',
      'ACK;17;CMD;FOLD;',
      '\0ACK;17',
    ],
  ],
  ['NAK;17;busy', ['nak;#17;busy', 'NACK;17; busy;']],
  [
    'STAT;3;1;412',
    ['STAT;3;1;412.0', 'stat;03;1;+412', 'STAT;3;true;411,8', 'STAT;3;1;412mm', 'STAT;3;1;412;27'],
  ],
  ['PONG', ['pong', 'PONG;', 'PONG;81234']],
  ['FOLD;folded', ['fold; FOLDED;100']],
  ['VOLT;13.8', ['volt;13,8 V']],
])('other spellings of %j read the same', (clean, spellings) => {
  expect(parseFrame(clean)).not.toBeNull();
  expect(spellings.map(parseFrame)).toEqual(spellings.map(() => parseFrame(clean)));
});

test.each([
  '',
  'PING',
  '#17 SET;EN;3;0',
  'ACK;',
  'ACK;1ACK;2',
  'ACK;1;ACK;2',
  'ACK;1;OKACK;2',
  'ACK;17PONG',
  'ACK;17;STAT;3;1;400',
  'ACK;12;1;300',
  'ACK;1 7',
  'ACK;1.5',
  'STAT;3;1;41ACK;7',
  'STAT;3;1;1,200',
  'PONGACK;4',
  'ACK;x',
  'STAT;0;1;1',
  'STAT;33;1;1',
  'STAT;3;2;1',
  'STAT;3;1;',
  'FOLD;sideways',
  'VOLT;NaN',
  'OK+CONN',
])('%j is dropped', (line) => {
  expect(parseFrame(line)).toBeNull();
});
