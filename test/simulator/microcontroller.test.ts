import { SimulatedBar } from '@/dev/bar/simulatedBar';

import { FakeClock } from '../support/fakeClock';
import { upTo } from '../support/sampleConfigs';

/** A bar with these traits, and each line that it sends with the time in front. */
function barWith(traits, addresses: number[] = []) {
  const clock = new FakeClock();
  const bar = new SimulatedBar(clock, addresses, { sendsExtras: false, ...traits });
  const said: string[] = [];
  bar.output.add((line) => said.push(`${clock.now()} ${line}`));
  bar.phoneConnected();
  const send = (...frames) => frames.forEach((frame) => bar.receive(frame));
  return { clock, bar, said, send };
}

test('by default it answers at once, wherever the bytes are cut', () => {
  const { bar, said } = barWith({});
  ['#300 SET;H', '0;3;420\nPI', 'NG\n#2 SET;H0;3;900\n'].forEach((part) => bar.receiveBytes(part));
  expect(said).toEqual(['0 ACK;300', '0 PONG', '0 NAK;2;out of range']);
  expect(bar.held['H0;3']).toBe('420');
});

test('each module still reports about once a second on timers that a busy app makes late', async () => {
  const clock = new FakeClock();
  const late = { ...clock, after: (ms, run) => clock.after(ms + 125, run) };
  const bar = new SimulatedBar(late, upTo(24));
  const reports: string[] = [];
  bar.output.add((line) => reports.push(line.split(';', 2).join()));
  bar.phoneConnected();
  await clock.advance(3050);
  expect(reports).toEqual([1, 2, 3].flatMap(() => upTo(24).map((address) => `STAT,${address}`)));
});

test('a PING waits behind the commands in the buffer', async () => {
  const { clock, said, send } = barWith({ commandMs: 600, pingMs: 5 });
  send('#1 SET;EN;1;0', '#2 SET;EN;2;0', 'PING');
  await clock.advance(2000);
  expect(said).toEqual(['600 ACK;1', '1200 ACK;2', '1205 PONG']);
});

test.each([
  [true, '1000 ACK;31', '100'],
  [false, '1000 NAK;31;unknown command', undefined],
])('an overflow runs two lines together (lenient: %s)', async (lenientParser, answer, held) => {
  const { clock, bar, said, send } = barWith({ commandMs: 500, bufferBytes: 34, lenientParser });
  send('#30 SET;FH;T;1100', '#31 SET;FH;C;1000');
  await clock.advance(500);
  send('#30 SET;FH;T;1100');
  await clock.advance(500);
  expect(said).toEqual(['500 ACK;30', answer]);
  expect(bar.held['FH;C']).toBe(held);
  expect(bar.buffer).toMatchObject({ overflows: 1, mangledLines: 1, peakBytes: 34 });
});

test('a busy bar refuses the commands that arrive during its work, and keeps the PING', async () => {
  const { clock, bar, said, send } = barWith({ commandMs: 30, busyReason: 'busy' });
  send('#1 SET;EN;1;0', 'PING', '#2 SET;EN;2;0');
  await clock.advance(100);
  expect(said).toEqual(['0 NAK;2;busy', '30 ACK;1', '30 PONG']);
  expect(bar.held['EN;2']).toBeUndefined();
});

test('a reboot stops the bar and loses its settings, its buffer and what arrives', async () => {
  const { clock, bar, said, send } = barWith({ commandMs: 10, bootText: 'boot v2' }, [5]);
  send('#1 SET;H0;5;420', '#2 SET;PWR;ALL;1', '#3 CMD;UNFOLD', '#4 SET;EN;5;0');
  await clock.advance(35);
  bar.reboot(1000);
  send('PING');
  await clock.advance(2000);
  expect(said.slice(2)).toEqual(['30 ACK;3', '1035 boot v2', '2035 STAT;5;1;300']);
  expect([bar.held, bar.foldState]).toEqual([{ 'PWR;ALL': '0' }, 'unknown']);
});

test('a command that finishes late overwrites its successor', async () => {
  const { clock, bar, said, send } = barWith({ finishLateMs: [900, 0], lateCommands: 'EN' });
  send('#1 SET;H0;5;420', '#2 SET;EN;5;1');
  await clock.advance(400);
  send('#3 SET;EN;5;0');
  await clock.advance(500);
  expect([said, bar.held['EN;5']]).toEqual([['0 ACK;1', '400 ACK;3', '900 ACK;2'], '1']);
});

test('it can ignore keys, keep one byte of a number, and forget heights with the mode', () => {
  const traits = { ignoredKeys: ['RS'], oneByteSequence: true, modeForgetsHeights: true };
  const { bar, said, send } = barWith(traits);
  send('#254 SET;RS;D;60', '#255 SET;H0;1;300', '#256 SET;MODE;ALL;K');
  expect(said).toEqual(['0 ACK;255', '0 ACK;0']);
  expect(bar.held).toEqual({ 'PWR;ALL': '0', 'MODE;ALL': 'K' });
});

test.each([
  [{}, ['500 STAT;1', '1000 STAT;2']],
  [{ ownAddresses: [9] }, ['1000 STAT;9']],
  [{ statEveryMs: 2400 }, ['1200 STAT;1']],
  [{ statsInBurst: true }, ['1000 STAT;1', '1000 STAT;2']],
  [{ repeatsFoldReport: true }, ['500 STAT;1', '1000 STAT;2', '1000 FOLD;folded']],
  [{ reportsWaitFor: 'command' }, ['700 STAT;1', '1400 STAT;2']],
  [{ reportsWaitFor: 'emptyBuffer' }, ['1400 STAT;1', '1400 STAT;2']],
])('with %j, its reports during two commands are %j', async (traits, reports) => {
  const { clock, said, send } = barWith({ commandMs: 700, ...traits }, [1, 2]);
  send('#1 SET;EN;1;1', '#2 SET;EN;2;1');
  await clock.advance(1450);
  const reported = said.filter((line) => !line.includes('ACK'));
  expect(reported.map((line) => line.replace(';1;300', ''))).toEqual(reports);
});

test.each([
  [{ spellings: ['hashInAnswers', 'leadingZeros'] }, 'ACK;#017\nPONG\nSTAT;03;1;300\n'],
  [{ spellings: ['extraField', 'decimalHeights'] }, 'ACK;17;0\nPONG;0\nSTAT;3;1;300.0;0\n'],
  [{ spellings: ['lowerCase', 'spaces'] }, 'ack; 17\npong\nstat; 3; 1; 300\n'],
  [{ spellings: ['closingSemicolon'], lineEnding: '\r' }, 'ACK;17;\rPONG;\rSTAT;3;1;300;\r'],
  [{ echoes: true }, '#17 SET;EN;3;1\nACK;17\nPING\nPONG\nSTAT;3;1;300\n'],
])('with %j it sends the bytes %j', async (traits, expected) => {
  const { clock, bar, send } = barWith(traits, [3]);
  let sent = '';
  bar.bytesOut.add((bytes) => (sent += Buffer.from(bytes).toString()));
  send('#17 SET;EN;3;1', 'PING');
  await clock.advance(1000);
  expect(sent).toBe(expected);
});
