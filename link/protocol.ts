// Everything that the app assumes about the bar's firmware. docs/protocol.md says which parts the
// bar's maker has yet to confirm.
import type { FoldDirection, Mode } from '@/domain/choices';
import type { BarSettingName, ModuleSettingName, Setting } from '@/domain/settings';

export const BAR_BUFFER_BYTES = 64;
export const MAX_LINE_BYTES = 256;
/** A firmware may keep the number in one byte. */
export const MAX_SEQUENCE = 255;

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

export const sequenceAfter = (sequence: number): number => (sequence % MAX_SEQUENCE) + 1;

/** What sort of work one of the app's frames asks for: `H0`, `FOLD` or `PING`. */
export const kindOf = (frame: string): string => frame.split(';')[1] ?? frame;
