import { parseFrame } from '@/link/protocol';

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
  '',
  'PING',
  '#17 SET;EN;3;0',
  'ACK;',
  'ACK;1;2',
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
