// The fields of each editor, given what is stored now.
import { z } from 'zod';

import {
  BAR_FUNCTIONS,
  FOLDING_LABELS,
  FOLDING_TYPES,
  FUNCTION_LABELS,
  HEIGHT_FIELDS,
  type Level,
  LEVEL_LABELS,
  LEVELS,
  type Mode,
  PROFILE_FIELDS,
  type ProfileField,
  TIMING_FIELDS,
} from './choices';
import type { BarDetails } from './defaults';
import {
  choiceField,
  type FormField,
  numberField,
  type NumberFormField,
  textField,
} from './formFields';
import { type Limit, LIMITS } from './limits';
import { labelledModuleName } from './modules';
import { isBlankName, sameName } from './names';
import {
  type Bar,
  type BarConfig,
  type BarModule,
  barSchema,
  moduleSchema,
  type Profiles,
  type Timings,
} from './schemas';
import { moduleSettingKey } from './settings';

const byName = <Name extends string, Value>(
  names: readonly Name[],
  valueOf: (name: Name) => Value,
) => Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<Name, Value>;

const emptyIfBlank = z.string().transform((text) => (isBlankName(text) ? '' : text));
const nameRule = emptyIfBlank.pipe(barSchema.shape.name);
const labelRule = emptyIfBlank.pipe(moduleSchema.shape.label);

const FOLDING_OPTIONS = FOLDING_TYPES.map((value) => ({ value, label: FOLDING_LABELS[value] }));

/** Pair fills it in. Empty text stands for null. */
const pairingField = (stored: string | null): FormField<string | null> => ({
  ...textField('Paired device', stored ?? '', emptyIfBlank),
  stored,
  read: (text) => ({ value: text || null }),
});

export const barFields = (bar: BarDetails, otherNames: string[]) => ({
  name: textField(
    'Name',
    bar.name,
    nameRule.superRefine((name, context) => {
      const twin = otherNames.find((other) => sameName(name, other));
      if (twin) context.addIssue(`Another bar is already named ${twin}`);
    }),
  ),
  moduleCount: numberField(LIMITS.moduleCount, bar.moduleCount),
  foldingType: choiceField('Folding type', bar.foldingType, FOLDING_OPTIONS),
  deviceId: pairingField(bar.deviceId),
  deviceName: pairingField(bar.deviceName),
});

/** The bar holds only the height of the mode that it is in. */
export const heightField = (bar: Bar, module: BarModule, mode: Mode) =>
  numberField(
    LIMITS[HEIGHT_FIELDS[mode]],
    module[HEIGHT_FIELDS[mode]],
    mode === bar.mode ? moduleSettingKey('initialHeight', module.address) : undefined,
  );

/** `module` may be one that the bar does not have yet. */
export function moduleFields({ bar, modules }: BarConfig, module: BarModule) {
  const others = modules.filter(({ id }) => id !== module.id);
  const positions: Limit = { label: 'Position', min: 1, max: others.length + 1, unit: '' };
  return {
    label: textField('Label', module.label, labelRule),
    position: numberField(positions, module.position),
    address: numberField(LIMITS.address, module.address),
    initialHeightTireMm: heightField(bar, module, 'tire'),
    initialHeightKnifeMm: heightField(bar, module, 'knife'),
  };
}

export function assignmentFields({ modules, assignments }: BarConfig) {
  const options = modules.map((module) => ({
    value: module.id,
    label: labelledModuleName(module),
  }));
  return byName(BAR_FUNCTIONS, (name) =>
    choiceField(FUNCTION_LABELS[name], assignments[name], options, name),
  );
}

export const timingFields = (timings: Timings) =>
  byName(TIMING_FIELDS, (name) => numberField(LIMITS[name], timings[name], name));

type ProfileFieldName = `${Level}_${ProfileField}`;

/** The bar holds only the profile that is selected. */
export const profileFields = (profiles: Profiles, selected: Level) =>
  Object.fromEntries(
    LEVELS.flatMap((level) =>
      PROFILE_FIELDS.map((name) => [
        `${level}_${name}`,
        {
          ...numberField(
            LIMITS[name],
            profiles[level][name],
            level === selected ? name : undefined,
          ),
          label: `${LEVEL_LABELS[level]} ${LIMITS[name].label.toLowerCase()}`,
        },
      ]),
    ),
  ) as Record<ProfileFieldName, NumberFormField>;

export const profilesFrom = (values: Record<ProfileFieldName, number>): Profiles =>
  byName(LEVELS, (level) => byName(PROFILE_FIELDS, (name) => values[`${level}_${name}`]));
