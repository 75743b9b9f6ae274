// Everything that the app assumes about the bar's firmware. docs/protocol.md says which parts the
// bar's maker has yet to confirm.
import { FOLD_STATES, type FoldDirection, type FoldState, type Mode } from '@/domain/choices';
import { LIMITS } from '@/domain/limits';
import type { BarSettingName, ModuleSettingName, Setting } from '@/domain/settings';

/** The Nordic UART Service. `write` and `notify` may be the same characteristic. */
export const BAR_UUIDS = {
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};

export const BAR_BUFFER_BYTES = 64;
export const MAX_LINE_BYTES = 256;
export const MAX_SEQUENCE = 999;

// Keys are short so that every frame fits the 20 bytes of the smallest Bluetooth payload.
const BAR_TARGETS: Record<BarSettingName, string> = {
  mode: 'MODE;ALL',
  descentPct: 'RS;D',
  ascentPct: 'RS;A',
  reactionDelayMs: 'RS;R',
  forkCloseMs: 'TM;C',
  tearPulseMs: 'TM;T',
  descentDelayMs: 'TM;D',
  ascentDelayMs: 'TM;A',
  foldStepMs: 'TM;F',
  fold: 'FN;F',
  unfold: 'FN;U',
  powerMaster: 'FN;P',
  heightRef: 'FN;H',
  cutHeightMm: 'FH;C',
  tearHeightMm: 'FH;T',
};
const MODULE_KEYS: Record<ModuleSettingName, string> = { enabled: 'EN', initialHeight: 'H0' };
const MODE_CODES: Record<Mode, string> = { tire: 'T', knife: 'K' };

export const PING = 'PING';
export const POWER_OFF = 'SET;PWR;ALL;0';
export const POWER_ON = 'SET;PWR;ALL;1';
export const FOLD_COMMANDS: Record<FoldDirection, string> = {
  fold: 'CMD;FOLD',
  unfold: 'CMD;UNFOLD',
};

export function settingCommand(setting: Setting): string {
  const { value } = setting;
  const target =
    'address' in setting
      ? `${MODULE_KEYS[setting.name]};${setting.address}`
      : BAR_TARGETS[setting.name];
  return `SET;${target};${typeof value === 'number' ? value : MODE_CODES[value]}`;
}

export const numbered = (sequence: number, command: string): string => `#${sequence} ${command}`;

/** The app's frames are ASCII, and each ends in a newline. */
export const bytesOnWire = (frame: string): number => frame.length + 1;

export type Answer =
  { type: 'ack'; sequence: number } | { type: 'nak'; sequence: number; reason: string };
export type ModuleReport = { type: 'stat'; address: number; present: boolean; heightMm: number };
export type BarFrame =
  | Answer
  | ModuleReport
  | { type: 'fold'; state: FoldState }
  | { type: 'volt'; volts: number }
  | { type: 'pong' };

/** Null for a line that is blank, unknown, malformed or an echo of our own. */
export function parseFrame(line: string): BarFrame | null {
  const text = line.trim();
  if (text === 'PONG') return { type: 'pong' };

  const stat = /^STAT;(\d{1,2});([01]);(-?\d{1,4})$/.exec(text);
  if (stat) {
    const address = Number(stat[1]);
    if (address < LIMITS.address.min || address > LIMITS.address.max) return null;
    return { type: 'stat', address, present: stat[2] === '1', heightMm: Number(stat[3]) };
  }

  const ack = /^ACK;(\d{1,3})$/.exec(text);
  if (ack) return { type: 'ack', sequence: Number(ack[1]) };

  const nak = /^NAK;(\d{1,3})(?:;([^]*))?$/.exec(text);
  if (nak) return { type: 'nak', sequence: Number(nak[1]), reason: nak[2]?.trim() ?? '' };

  const volt = /^VOLT;(\d{1,3}(?:\.\d+)?)$/.exec(text);
  if (volt) return { type: 'volt', volts: Number(volt[1]) };

  const state = FOLD_STATES.find((word) => text.toLowerCase() === `fold;${word}`);
  return state ? { type: 'fold', state } : null;
}
