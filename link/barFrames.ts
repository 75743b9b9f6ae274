// Reads the bar's lines. A spelling with one possible meaning reads as the clean one.
import { FOLD_STATES, type FoldState } from '@/domain/choices';
import { LIMITS } from '@/domain/limits';

export type Answer =
  { type: 'ack'; sequence: number } | { type: 'nak'; sequence: number; reason: string };
export type ModuleReport = { type: 'stat'; address: number; present: boolean; heightMm: number };
export type BarFrame =
  | Answer
  | ModuleReport
  | { type: 'fold'; state: FoldState }
  | { type: 'volt'; volts: number }
  | { type: 'pong' };

const FRAME = /^(?:#\d+ +)?(ACK|NAC?K|STAT|FOLD|VOLT|PONG)(?:(?:\s*[;:,=]|\s|(?=#))([^]*))?$/i;
/** A frame's word further on means that a line ending was lost, and perhaps digits with it. */
const SECOND_FRAME = /(?:ACK|NAC?K|STAT|VOLT)\s*;|PONG|(?<!CMD;|CMD;UN)FOLD\s*;/i;
const PRESENT = /^(0*1(\.0+)?|true)$/i;
const ABSENT = /^(0+(\.0+)?|false)$/i;

const wholeNumber = (field = '') =>
  Number(/^[#+]?\s*0*(\d{1,3})(?:\.0+)?(?: +[a-z]+)?$/i.exec(field)?.[1]);

/** A comma before three digits could mark thousands as well as decimals, and is not read. */
function amount(field: string | undefined, unit: string): number {
  const digits = new RegExp(`^([+-]?0*\\d{1,4}(?:\\.\\d*|,\\d{1,2})?)\\s*(?:${unit})?$`, 'i');
  return Number(digits.exec(field ?? '')?.[1]?.replace(',', '.'));
}

function readAck([number, ...added]: string[]): BarFrame | null {
  const sequence = wholeNumber(number);
  // An ACK that ran into the end of a STAT has taken the address's digits into its number.
  const endsLikeStat = /^[01];[-\d.]+(;|$)/.test(added.join(';'));
  return Number.isNaN(sequence) || endsLikeStat ? null : { type: 'ack', sequence };
}

function readStat([addressField, presence = '', height]: string[]): BarFrame | null {
  const address = wholeNumber(addressField);
  const heightMm = Math.round(amount(height, 'mm'));
  if (!(address >= LIMITS.address.min && address <= LIMITS.address.max)) return null;
  // An absent module has no height to tell.
  if (ABSENT.test(presence) && height !== undefined)
    return { type: 'stat', address, present: false, heightMm: 0 };
  if (!PRESENT.test(presence) || Number.isNaN(heightMm)) return null;
  return { type: 'stat', address, present: true, heightMm: heightMm || 0 };
}

/** Null for a line that is unknown, malformed, two frames run together or an echo of our own. */
export function parseFrame(line: string): BarFrame | null {
  // Some firmware sends the NUL that ends its strings, or adds a checksum.
  const [, word, rest = ''] =
    FRAME.exec(
      line
        .replaceAll('\0', '')
        .trim()
        .replace(/\*[\da-f]{2}$/i, ''),
    ) ?? [];
  const fields = rest.split(';').map((field) => field.trim());
  const type = word?.toUpperCase();
  if (type === 'NAK' || type === 'NACK') {
    const sequence = wholeNumber(fields[0]);
    const reason = rest.replace(/^[^;]*;?|;$/g, '').trim();
    return Number.isNaN(sequence) ? null : { type: 'nak', sequence, reason };
  }
  if (SECOND_FRAME.test(rest)) return null;
  switch (type) {
    case 'PONG':
      return { type: 'pong' };
    case 'ACK':
      return readAck(fields);
    case 'STAT':
      return readStat(fields);
    case 'VOLT': {
      const volts = amount(fields[0], 'V');
      return volts >= 0 && volts < 1000 ? { type: 'volt', volts } : null;
    }
    case 'FOLD': {
      const state = FOLD_STATES.find((each) => each === fields[0]?.toLowerCase());
      return state ? { type: 'fold', state } : null;
    }
    default:
      return null;
  }
}

/** Some serial bridges repeat what they are sent. */
export const isEcho = (line: string): boolean => /^(PING$|#\d+ (SET|CMD);)/i.test(line.trim());
