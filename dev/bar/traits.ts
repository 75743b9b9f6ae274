import type { Spelling } from './spellings';

/** How one firmware differs from another. Unlike a fault, a trait lasts, and the app must cope. */
export type Traits = {
  /** A command takes effect, and is answered, after this much work. */
  commandMs: number;
  /** A PING waits its turn in the same buffer, and then takes this long. */
  pingMs: number;
  /** Bytes that do not fit are lost. A line keeps its room until its work is done. */
  bufferBytes: number;
  /** Reads the leading digits of a mangled line, checks no range and acknowledges anything. */
  lenientParser: boolean;
  /** Refuses, with this reason, each command that arrives while it works on another. */
  busyReason: string | null;
  /** Answers with the command's number modulo 256. */
  oneByteSequence: boolean;
  /** Keys, such as `RS`, that it neither carries out nor answers. */
  ignoredKeys: string[];
  /** Commands finish this much later, while it goes on with the next. The delays are used in turn. */
  finishLateMs: number[];
  /** Limits `finishLateMs` to the commands that contain this text. */
  lateCommands: string;
  modeForgetsHeights: boolean;
  /** With no PING for this long, it switches itself off. */
  watchdogMs: number;

  /** The modules that it has, whatever `plugIn` was given. */
  ownAddresses: number[] | null;
  /** The time from one STAT of a module to its next. */
  statEveryMs: number;
  /** Reports all modules at once, and not spread over the round. */
  statsInBurst: boolean;
  /** What a report that falls due during work waits for. */
  reportsWaitFor: 'nothing' | 'command' | 'emptyBuffer';
  /** Sends a FOLD report with each round of STATs. */
  repeatsFoldReport: boolean;
  /** Sends what the spec leaves optional: VOLT, and a FOLD report after the first PONG. */
  sendsExtras: boolean;

  spellings: Spelling[];
  lineEnding: '\n' | '\r\n' | '\r';
  /** Sends back each line that it receives. */
  echoes: boolean;
  /** The line that it prints after a reboot, if any. */
  bootText: string;
};

/** The spec's stand-in: instant, tidy, and never full. */
export const SPEC_TRAITS: Traits = {
  commandMs: 0,
  pingMs: 0,
  bufferBytes: Infinity,
  lenientParser: false,
  busyReason: null,
  oneByteSequence: false,
  ignoredKeys: [],
  finishLateMs: [],
  lateCommands: '',
  modeForgetsHeights: false,
  watchdogMs: 8000,
  ownAddresses: null,
  statEveryMs: 1000,
  statsInBurst: false,
  reportsWaitFor: 'nothing',
  repeatsFoldReport: false,
  sendsExtras: true,
  spellings: [],
  lineEnding: '\n',
  echoes: false,
  bootText: '',
};
