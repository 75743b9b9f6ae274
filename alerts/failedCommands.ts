// A failed command leaves no trace in the link's state, so it is remembered here until it succeeds.
import type { FoldDirection, FoldState } from '@/domain/choices';
import type { BarConfig } from '@/domain/schemas';
import { isMaleRow } from '@/domain/pattern';
import {
  type Confirmed,
  type Setting,
  settingLabel,
  settingsOf,
  type SettingValue,
} from '@/domain/settings';
import { moduleName } from '@/domain/modules';
import { type Failure, isPowerSurely, type PowerReport, type Request } from '@/link/events';

import { ALERT_MS } from './timings';

export type AskedSetting = {
  key: string;
  /** In the driver's words: "Module 2 off". */
  label: string;
  asked: SettingValue;
  /** What the screen went back to. */
  kept: SettingValue | undefined;
  moduleId: string | undefined;
  /** Null unless it switches a row. `male` is what the pattern made of that row at the time. */
  row: { male: boolean } | null;
};

export type FailedCommand = {
  kind: Request['kind'];
  /** Settings that were on their way together, and failed alike. Empty for other kinds. */
  settings: AskedSetting[];
  /** The bar's reason for refusing, or null if it did not answer. */
  refusal: string | null;
  /** The phone could not store it, so it was never sent. */
  unsaved: boolean;
  /** When it first failed, which tells it from an earlier failure of the same command. */
  attempt: number;
  /** The keys that were still on their way at its latest failure, and when that was. */
  underWay: { keys: string[]; at: number };
};

export type FailureReport = {
  command: Request;
  failure: Failure | { type: 'unsaved' };
  /** After the revert. */
  config: BarConfig;
  at: number;
};

export const moduleOf = (config: BarConfig, setting: Setting) =>
  config.modules.find(({ address }) => 'address' in setting && address === setting.address);

export function isMaleRowOff(config: BarConfig, setting: Setting): boolean {
  const module = setting.name === 'enabled' && setting.value === 0 && moduleOf(config, setting);
  return module ? isMaleRow(config.bar.pattern, module.position) : false;
}

function describe(config: BarConfig, setting: Setting): AskedSetting {
  const { key, name, value } = setting;
  const module = moduleOf(config, setting);
  const asked = {
    key,
    asked: value,
    kept: settingsOf(config).get(key)?.value,
    moduleId: module?.id,
  };
  if (name !== 'enabled' || !module)
    return { ...asked, label: settingLabel(config, setting), row: null };
  return {
    ...asked,
    label: `${moduleName(module)} ${value ? 'on' : 'off'}`,
    row: { male: isMaleRow(config.bar.pattern, module.position) },
  };
}

function withoutSettings(commands: FailedCommand[], goes: (setting: AskedSetting) => boolean) {
  if (!commands.some(({ settings }) => settings.some(goes))) return commands;
  return commands
    .map((command) => ({ ...command, settings: command.settings.filter((each) => !goes(each)) }))
    .filter(({ kind, settings }) => kind !== 'setting' || settings.length > 0);
}

const withoutKind = (commands: FailedCommand[], kind: Request['kind']) =>
  commands.some((command) => command.kind === kind)
    ? commands.filter((command) => command.kind !== kind)
    : commands;

/** Settings that are put back together are reported one after the other, well within this time. */
const SAME_MOMENT_MS = 20;

function belongsWith(batch: FailedCommand, failed: FailedCommand, key: string): boolean {
  if (
    batch.kind !== 'setting' ||
    batch.refusal !== failed.refusal ||
    batch.unsaved !== failed.unsaved
  )
    return false;
  const within = batch.underWay.keys.includes(key) ? ALERT_MS.gather : SAME_MOMENT_MS;
  return failed.underWay.at - batch.underWay.at <= within;
}

/** Newest first. The failure replaces an earlier one of the same command. */
export function withFailure(
  commands: FailedCommand[],
  { command, failure, config, at }: FailureReport,
): FailedCommand[] {
  const failed: FailedCommand = {
    kind: command.kind,
    settings: [],
    refusal: failure.type === 'refused' ? failure.reason : null,
    unsaved: failure.type === 'unsaved',
    attempt: at,
    underWay: { keys: config.pending, at },
  };
  if (command.kind !== 'setting') return [failed, ...withoutKind(commands, command.kind)];

  const setting = describe(config, command.setting);
  const others = withoutSettings(commands, ({ key }) => key === setting.key);
  const earlier = commands.find(({ settings }) => settings.some(({ key }) => key === setting.key));
  const batch = others.find(
    (other) => other.attempt !== earlier?.attempt && belongsWith(other, failed, setting.key),
  );
  if (!batch) return [{ ...failed, settings: [setting] }, ...others];
  const grown = { ...batch, settings: [...batch.settings, setting], underWay: failed.underWay };
  return others.map((each) => (each === batch ? grown : each));
}

// Each of these drops the failures that a change has made good or pointless, and returns the same list if none.

/** The bar took the value that was asked for, or another new value for the same setting. */
export const afterSettings = (commands: FailedCommand[], before: Confirmed, now: Confirmed) =>
  withoutSettings(commands, ({ key, asked, kept }) => {
    const value = now[key];
    if (value === undefined || value === before[key]) return false;
    return value === asked || (kept !== asked && value !== kept);
  });

/** The module has been removed, or a later pass has put it over another kind of row. */
export const afterEdits = (commands: FailedCommand[], config: BarConfig) =>
  withoutSettings(commands, ({ key, moduleId, row }) => {
    const module = config.modules.find(({ id }) => id === moduleId);
    if (row && module && row.male !== isMaleRow(config.bar.pattern, module.position)) return true;
    return !settingsOf(config).has(key);
  });

export function afterPower(commands: FailedCommand[], before: PowerReport, now: PowerReport) {
  const became = (state: 'on' | 'off') =>
    isPowerSurely(now, state) && !isPowerSurely(before, state);
  if (became('off')) return withoutKind(commands, 'powerOff');
  // A driver who asks for Power off no longer wants Power on.
  const withdrawn = now.requested === 'off' && before.requested !== 'off';
  return became('on') || withdrawn ? withoutKind(commands, 'powerOn') : commands;
}

const MOVEMENTS: Partial<Record<FoldState, FoldDirection>> = {
  folding: 'fold',
  folded: 'fold',
  unfolding: 'unfold',
  unfolded: 'unfold',
};

export function afterFolding(commands: FailedCommand[], before: FoldState, now: FoldState) {
  const movement = now !== before && MOVEMENTS[now];
  return movement ? withoutKind(commands, movement) : commands;
}
