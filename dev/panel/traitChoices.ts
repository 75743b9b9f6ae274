import type { Spelling } from '../bar/spellings';
import type { Traits } from '../bar/traits';

/** A chip's label, and the value that it gives a trait. Switched off, it restores the spec's. */
type Choice = { [Name in keyof Traits]: [label: string, Name, Traits[Name]] }[keyof Traits];

export const TRAIT_CHOICES: Record<string, Choice[]> = {
  'Pace and buffer': [
    ['30 ms a command', 'commandMs', 30],
    ['200 ms a command', 'commandMs', 200],
    ['600 ms a command', 'commandMs', 600],
    ['1,400 ms a command', 'commandMs', 1400],
    ['400 ms a PING', 'pingMs', 400],
    ['64-byte buffer', 'bufferBytes', 64],
    ['128-byte buffer', 'bufferBytes', 128],
  ],
  'Habits of the firmware': [
    ['Lenient parser', 'lenientParser', true],
    ['Refuse while busy', 'busyReason', 'busy'],
    ['One-byte numbers', 'oneByteSequence', true],
    ['Ignore RS, TM, FN, FH', 'ignoredKeys', ['RS', 'TM', 'FN', 'FH']],
    ['Finish out of order', 'finishLateMs', [900, 0]],
    ['Forget H0 on MODE', 'modeForgetsHeights', true],
    ['3 s watchdog', 'watchdogMs', 3000],
    ['Print boot text', 'bootText', 'Detasseler v2.3 ready'],
  ],
  'What it reports': [
    ['STAT every 0.25 s', 'statEveryMs', 250],
    ['STAT every 2.5 s', 'statEveryMs', 2500],
    ['STATs in a burst', 'statsInBurst', true],
    ['STATs wait for a command', 'reportsWaitFor', 'command'],
    ['STATs wait until idle', 'reportsWaitFor', 'emptyBuffer'],
    ['FOLD with each round', 'repeatsFoldReport', true],
    ['Nothing optional', 'sendsExtras', false],
  ],
  'Its lines': [
    ['End in CR LF', 'lineEnding', '\r\n'],
    ['End in CR alone', 'lineEnding', '\r'],
    ['Echo', 'echoes', true],
  ],
};

export const SPELLING_SAMPLES: Record<Spelling, string> = {
  leadingZeros: 'ACK;017',
  hashInAnswers: 'ACK;#17',
  decimalHeights: 'STAT;3;1;412.0',
  extraField: 'ACK;17;0',
  closingSemicolon: 'ACK;17;',
  spaces: 'ACK; 17',
  lowerCase: 'pong',
};
