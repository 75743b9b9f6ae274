import { ALL_SPELLINGS } from '@/dev/bar/spellings';
import type { Traits } from '@/dev/bar/traits';

import type { Wire } from '../bench/wire/wire';

type Variation = [firmware: Partial<Traits>, rest?: Partial<Wire & { modules: number }>];

const BRIDGED = { bridged: true };
const BARE = { sendsExtras: false, statsInBurst: true };

/** Firmware that meets the spec, with 8 modules on the direct 30 ms wire unless it says otherwise. */
export const VARIATIONS: Variation[] = [
  [{}],
  [{}, BRIDGED],
  [{}, { withResponse: true }],
  [{}, { intervalMs: 100 }],
  [BARE, BRIDGED],

  ...[20, 45, 60, 150, 300, 600, 800, 1100, 1400].map((commandMs): Variation => [
    { commandMs, lenientParser: true },
  ]),
  [{ commandMs: 500, bufferBytes: 128, lenientParser: true }],
  [{ commandMs: 1400, bufferBytes: 128 }, BRIDGED],
  [{ commandMs: 400, pingMs: 400 }],
  [{ commandMs: 200, bufferBytes: 32, lenientParser: true }],

  ...[5, 30, 200, 900].map((commandMs): Variation => [{ commandMs, busyReason: 'busy' }]),
  [{ commandMs: 30, busyReason: 'E7' }, BRIDGED],

  [{ ignoredKeys: ['RS', 'TM', 'FN', 'FH'] }],
  [{ ignoredKeys: ['TM'], commandMs: 300 }],
  [{ ignoredKeys: ['FN'], ...BARE }, BRIDGED],

  [{ finishLateMs: [900, 0], lateCommands: 'EN' }],
  [{ finishLateMs: [700], lateCommands: 'H0' }],
  [{ finishLateMs: [1200], lateCommands: 'PWR' }],
  [{ finishLateMs: [0, 450, 60, 1100, 0] }],
  [{ modeForgetsHeights: true, finishLateMs: [1000], lateCommands: 'MODE' }],

  [{ statEveryMs: 250 }],
  [{ statEveryMs: 2500 }],
  [{ statEveryMs: 2500, ...BARE }],
  [{ commandMs: 600, reportsWaitFor: 'command' }],
  [{ commandMs: 1400, reportsWaitFor: 'command', ...BARE }],
  [{ commandMs: 40, reportsWaitFor: 'emptyBuffer' }, { modules: 24 }],
  [{ repeatsFoldReport: true }],
  [{ repeatsFoldReport: true, commandMs: 1200 }],
  [{ ownAddresses: [32, 17, 9, 10, 4, 28, 1, 21] }],
  [{ watchdogMs: 3000 }],
  [{ watchdogMs: 4000, commandMs: 1400 }],

  ...ALL_SPELLINGS.map((spelling): Variation => [{ spellings: [spelling] }]),
  [{ spellings: ALL_SPELLINGS, lineEnding: '\r' }],
  [{ lineEnding: '\r\n' }],
  [{ lineEnding: '\r' }],
  [{ echoes: true }],
  [{ oneByteSequence: true }],
];
