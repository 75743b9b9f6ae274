import * as fc from 'fast-check';

import { ALL_SPELLINGS } from '@/dev/bar/spellings';

import { oneOf } from './action';

const yes = fc.constant(true);

/** Each trait's chance in ten, and its values. */
const TRAITS = {
  commandMs: [7, oneOf([5, 5, 30, 30, 80, 200, 500, 800, 1400])],
  pingMs: [3, oneOf([5, 30])],
  bufferBytes: [8, oneOf([64, 128])],
  lenientParser: [5, yes],
  busyReason: [2, oneOf(['busy', ''])],
  oneByteSequence: [5, yes],
  ignoredKeys: [1, fc.subarray(['RS', 'TM', 'FN', 'FH'], { minLength: 1 })],
  finishLateMs: [
    1,
    oneOf([
      [900, 0],
      [0, 450, 60, 1100, 0],
    ]),
  ],
  lateCommands: [7, oneOf(['EN', 'H0', 'FH', 'PWR'])],
  modeForgetsHeights: [3, yes],
  statEveryMs: [2, oneOf([500, 1500, 2500])],
  statsInBurst: [3, yes],
  reportsWaitFor: [3, oneOf(['command', 'emptyBuffer'])],
  repeatsFoldReport: [2, yes],
  sendsExtras: [3, fc.constant(false)],
  spellings: [3, fc.subarray(ALL_SPELLINGS, { minLength: 1 })],
  lineEnding: [3, oneOf(['\r', '\r\n'])],
  echoes: [1, yes],
  bootText: [3, oneOf(['Detasseler v2.3 ready', 'rst:0x1 boot:0x13'])],
};

const someTraits = fc
  .tuple(
    ...Object.entries(TRAITS).map(([name, [chance, values]]) =>
      fc.oneof(
        { weight: 10 - chance, arbitrary: fc.constant({}) },
        { weight: chance, arbitrary: values.map((value) => ({ [name]: value })) },
      ),
    ),
  )
  .map((parts) => Object.assign({}, ...parts));

/** The spec asks for an answer within 1.5 s, and for each module's STAT within 3 s. */
function meetsSpec({ commandMs = 0, finishLateMs = [0], statEveryMs = 1000, reportsWaitFor }) {
  const statsHeldMs = reportsWaitFor ? commandMs : 0;
  return commandMs + Math.max(...finishLateMs) <= 1400 && statEveryMs + statsHeldMs <= 2800;
}

export const anyFirmware = someTraits.filter(meetsSpec);
