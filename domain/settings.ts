import {
  BAR_FUNCTIONS,
  type BarFunction,
  FORK_FIELDS,
  type ForkField,
  FUNCTION_LABELS,
  HEIGHT_FIELDS,
  type Level,
  type Mode,
  PROFILE_FIELDS,
  type ProfileField,
  TIMING_FIELDS,
  type TimingField,
} from './choices';
import { LIMITS } from './limits';
import { moduleName } from './modules';
import type { BarConfig } from './schemas';

export type BarSettingName = 'mode' | ProfileField | TimingField | BarFunction | ForkField;
export type ModuleSettingName = 'enabled' | 'initialHeight';
export type SettingValue = number | Mode;

/**
 * Where a setting's value is stored. The key cannot tell: an initial height belongs to a mode, and
 * a speed to a profile.
 */
type Source =
  | { in: 'bar' | 'timings' | 'nowhere' }
  | { in: 'profile'; level: Level }
  | { in: 'assignments'; moduleId: string }
  | { in: 'moduleSwitch'; moduleId: string; offByHand: boolean }
  | { in: 'moduleHeight'; moduleId: string; mode: Mode };

export type SettingName = { name: BarSettingName } | { name: ModuleSettingName; address: number };

/** One value that the bar should hold. */
export type Setting = SettingName & { key: string; value: SettingValue; source: Source };

/** By key, in the order of a sync. */
export type Settings = ReadonlyMap<string, Setting>;

export const moduleSettingKey = (name: ModuleSettingName, address: number) => `${name}:${address}`;

export const moduleSettingKeys = (address: number) => [
  moduleSettingKey('enabled', address),
  moduleSettingKey('initialHeight', address),
];

const ofBar = (name: BarSettingName, value: SettingValue, source: Source): Setting => ({
  name,
  key: name,
  value,
  source,
});

function ofModule(
  name: ModuleSettingName,
  address: number,
  value: number,
  source: Source,
): Setting {
  return { name, address, key: moduleSettingKey(name, address), value, source };
}

function listSettings({ bar, modules, profiles, timings, assignments }: BarConfig): Setting[] {
  const { mode, responsiveness: level } = bar;
  return [
    ofBar('mode', mode, { in: 'bar' }),
    ...PROFILE_FIELDS.map((field) =>
      ofBar(field, profiles[level][field], { in: 'profile', level }),
    ),
    ...TIMING_FIELDS.map((field) => ofBar(field, timings[field], { in: 'timings' })),
    ...BAR_FUNCTIONS.flatMap((name) =>
      modules
        .filter(({ id }) => id === assignments[name])
        .map(({ id, address }) => ofBar(name, address, { in: 'assignments', moduleId: id })),
    ),
    ...modules.map(({ id, address, enabled, offByHand }) =>
      ofModule('enabled', address, Number(enabled), {
        in: 'moduleSwitch',
        moduleId: id,
        offByHand,
      }),
    ),
    ...modules.map(({ id, address, [HEIGHT_FIELDS[mode]]: heightMm }) =>
      ofModule('initialHeight', address, heightMm, { in: 'moduleHeight', moduleId: id, mode }),
    ),
    ...FORK_FIELDS.map((field) => ofBar(field, bar[field], { in: 'bar' })),
  ];
}

const listed = new WeakMap<BarConfig, Settings>();

/** What a bar with this configuration should hold. Everything that is sent derives from it. */
export function settingsOf(config: BarConfig): Settings {
  let settings = listed.get(config);
  if (!settings) {
    settings = new Map(listSettings(config).map((setting) => [setting.key, setting]));
    listed.set(config, settings);
  }
  return settings;
}

/** Switches off an address that belongs to none of the bar's modules. */
export const unlistedModuleOff = (address: number): Setting =>
  ofModule('enabled', address, 0, { in: 'nowhere' });

export const changedSettings = (before: Settings, after: Settings): Setting[] =>
  [...after.values()].filter(({ key, value }) => before.get(key)?.value !== value);

/** What the bar has acknowledged on this connection, by key. A key is absent while in doubt. */
export type Confirmed = Readonly<Record<string, SettingValue>>;

/** Keeps only the keys of settings that the bar has. */
export function withPending(config: BarConfig, keys: string[]): BarConfig {
  const settings = settingsOf(config);
  const flagged = { ...config, pending: keys.filter((key) => settings.has(key)) };
  listed.set(flagged, settings);
  return flagged;
}

/** Flags what an edit changed as pending, and drops the flags of what is confirmed or gone. */
export function flagPending(
  before: BarConfig,
  after: BarConfig,
  isConfirmed: (key: string) => boolean,
): BarConfig {
  const changed = changedSettings(settingsOf(before), settingsOf(after)).map(({ key }) => key);
  const keys = [...new Set([...after.pending, ...changed])];
  return withPending(
    after,
    keys.filter((key) => !isConfirmed(key)),
  );
}

/** In the operator's words. */
export function settingLabel({ modules }: BarConfig, setting: SettingName): string {
  if ('address' in setting) {
    const module = modules.find(({ address }) => address === setting.address);
    if (!module) return `Unlisted address ${setting.address} off`;
    return `${moduleName(module)} ${setting.name === 'enabled' ? 'on/off' : 'height'}`;
  }
  const { name } = setting;
  if (name === 'mode') return 'Mode';
  return isFunction(name) ? `${FUNCTION_LABELS[name]} module` : LIMITS[name].label;
}

const isFunction = (name: string): name is BarFunction => name in FUNCTION_LABELS;
