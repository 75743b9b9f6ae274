// What the editors accept: the stored schemas, with each number read from typed text.
import { z } from 'zod';

import { LEVELS, type Mode, HEIGHT_FIELDS } from './choices';
import { type Limit, LIMITS } from './limits';
import { labelledModuleName } from './modules';
import {
  barConfigSchema,
  type BarModule,
  barSchema,
  moduleSchema,
  profileSchemaOf,
  timingsSchemaOf,
} from './schemas';
import { typedNumber } from './typedNumber';

const { name, foldingType, deviceId, deviceName } = barSchema.shape;

export const barForm = z.object({
  name,
  moduleCount: typedNumber(LIMITS.moduleCount),
  foldingType,
  deviceId,
  deviceName,
});

export const positionLimit = (others: BarModule[]): Limit => ({
  label: 'Position',
  min: 1,
  max: others.length + 1,
  unit: '',
});

export const moduleForm = (others: BarModule[]) =>
  z.object({
    label: moduleSchema.shape.label,
    position: typedNumber(positionLimit(others)),
    address: typedNumber(LIMITS.address).superRefine((address, context) => {
      const holder = others.find((module) => module.address === address);
      if (holder) context.addIssue(`${labelledModuleName(holder)} already has address ${address}`);
    }),
    initialHeightTireMm: typedNumber(LIMITS.initialHeightTireMm),
    initialHeightKnifeMm: typedNumber(LIMITS.initialHeightKnifeMm),
  });

export const heightForm = (mode: Mode) =>
  z.object({ heightMm: typedNumber(LIMITS[HEIGHT_FIELDS[mode]]) });

export const assignmentsForm = barConfigSchema.shape.assignments;
export const timingsForm = timingsSchemaOf(typedNumber);
export const profilesForm = z.record(z.enum(LEVELS), profileSchemaOf(typedNumber));

/** Stored numbers as the text that their fields start with. */
export const asTyped = <Name extends string>(numbers: Record<Name, number>) =>
  Object.fromEntries(Object.entries(numbers).map(([key, value]) => [key, `${value}`])) as Record<
    Name,
    string
  >;
