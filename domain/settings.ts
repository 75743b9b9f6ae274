import {
  BAR_FUNCTIONS,
  type BarFunction,
  FORK_FIELDS,
  type ForkField,
  FUNCTION_LABELS,
  HEIGHT_FIELDS,
  type Mode,
  PROFILE_FIELDS,
  type ProfileField,
  TIMING_FIELDS,
  type TimingField,
} from './choices';
import {
  changeAssignments,
  changeBar,
  changeModule,
  changeProfiles,
  changeTimings,
  setInitialHeight,
} from './edits';
import { LIMITS } from './limits';
import { moduleName } from './modules';
import type { BarConfig, Edit } from './schemas';

export type BarSettingName = 'mode' | ProfileField | TimingField | BarFunction | ForkField;
export type ModuleSettingName = 'enabled' | 'initialHeight';
export type SettingValue = number | Mode;

/** One value that the bar should hold. */
export type Setting = ({ name: BarSettingName } | { name: ModuleSettingName; address: number }) & {
  key: string;
  value: SettingValue;
  /** In the operator's words. */
  label: string;
  /**
   * Puts this value back into the stored field that it came from. The key cannot tell which that
   * is: an initial height belongs to a mode, and a speed to a profile.
   */
  restore: Edit;
};

/** By key, in the order of a sync. */
export type Settings = ReadonlyMap<string, Setting>;

export const moduleSettingKey = (name: ModuleSettingName, address: number) => `${name}:${address}`;

export const moduleSettingKeys = (address: number) => [
  moduleSettingKey('enabled', address),
  moduleSettingKey('initialHeight', address),
];

function ofBar(name: BarSettingName, value: SettingValue, label: string, restore: Edit): Setting {
  return { name, key: name, value, label, restore };
}

function ofModule(
  name: ModuleSettingName,
  address: number,
  value: number,
  label: string,
  restore: Edit,
): Setting {
  return { name, address, key: moduleSettingKey(name, address), value, label, restore };
}

function profileSetting({ bar, profiles }: BarConfig, field: ProfileField): Setting {
  const level = bar.responsiveness;
  const value = profiles[level][field];
  return ofBar(field, value, LIMITS[field].label, (later) =>
    later.bar.responsiveness === level
      ? changeProfiles({ [level]: { ...later.profiles[level], [field]: value } })(later)
      : changeBar({ responsiveness: level })(later),
  );
}

function functionSettings({ modules, assignments }: BarConfig, name: BarFunction): Setting[] {
  return modules
    .filter(({ id }) => id === assignments[name])
    .map(({ id, address }) =>
      ofBar(name, address, `${FUNCTION_LABELS[name]} module`, (later) =>
        later.modules.some((module) => module.id === id)
          ? changeAssignments({ [name]: id })(later)
          : later,
      ),
    );
}

function listSettings(config: BarConfig): Setting[] {
  const { bar, modules, timings } = config;
  return [
    ofBar('mode', bar.mode, 'Mode', changeBar({ mode: bar.mode })),
    ...PROFILE_FIELDS.map((field) => profileSetting(config, field)),
    ...TIMING_FIELDS.map((field) =>
      ofBar(field, timings[field], LIMITS[field].label, changeTimings({ [field]: timings[field] })),
    ),
    ...BAR_FUNCTIONS.flatMap((name) => functionSettings(config, name)),
    ...modules.map(({ id, address, position, enabled }) => {
      const label = `${moduleName({ position })} on/off`;
      return ofModule('enabled', address, Number(enabled), label, changeModule(id, { enabled }));
    }),
    ...modules.map((module) => {
      const height = module[HEIGHT_FIELDS[bar.mode]];
      const restore = setInitialHeight(module.id, bar.mode, height);
      return ofModule(
        'initialHeight',
        module.address,
        height,
        `${moduleName(module)} height`,
        restore,
      );
    }),
    ...FORK_FIELDS.map((field) =>
      ofBar(field, bar[field], LIMITS[field].label, changeBar({ [field]: bar[field] })),
    ),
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
  ofModule('enabled', address, 0, `Unlisted address ${address} off`, (config) => config);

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
export const settingLabel = (config: BarConfig, setting: Setting): string =>
  (settingsOf(config).get(setting.key) ?? setting).label;
