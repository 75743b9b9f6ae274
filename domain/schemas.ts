import { z } from 'zod';

import { BAR_FUNCTIONS, FOLDING_TYPES, LEVELS, MODES } from './choices';
import {
  FORK_GAP_MM,
  formatAmount,
  formatRange,
  type Limit,
  LIMITS,
  NAME_MAX_LENGTH,
} from './limits';

export function numberWithin(limit: Limit) {
  const outside = { error: `${limit.label} must be ${formatRange(limit)}`, abort: true };
  const step = limit.step ?? 1;
  return z
    .number(outside)
    .min(limit.min, outside)
    .max(limit.max, outside)
    .multipleOf(step, `${limit.label} goes in steps of ${formatAmount(step, limit.unit)}`);
}

const shortText = (label: string) =>
  z
    .string()
    // Pasted text can carry zero-width spaces, which trimming leaves.
    .overwrite((text) => text.replace(/\u200b/g, ''))
    .trim()
    .normalize()
    .refine(
      (text) => [...text].length <= NAME_MAX_LENGTH,
      `${label} can have ${NAME_MAX_LENGTH} characters at most`,
    );

const id = z.string().min(1);
const moment = z.iso.datetime();

export const PATTERN_MAX_BLOCKS = 12;

/** How the field is planted, counted in modules. */
export const patternSchema = z.object({
  /** The width of each block: female, male, female, male and so on. They repeat without end. */
  blocks: z
    .array(numberWithin({ ...LIMITS.moduleCount, label: 'Each block of a pattern' }))
    .max(PATTERN_MAX_BLOCKS, `A pattern can have ${PATTERN_MAX_BLOCKS} blocks at most`)
    .refine(
      (blocks) => blocks.length > 0 && blocks.length % 2 === 0,
      'A pattern needs a male block after each female block, as in 4:1',
    ),
  shift: z.int(),
  mirrored: z.boolean(),
});

export const barSchema = z
  .object({
    id,
    name: shortText('Name').min(1, 'Give the bar a name'),
    moduleCount: numberWithin(LIMITS.moduleCount),
    foldingType: z.enum(FOLDING_TYPES),
    deviceId: id.nullable(),
    deviceName: z.string().nullable(),
    mode: z.enum(MODES),
    responsiveness: z.enum(LEVELS),
    cutHeightMm: numberWithin(LIMITS.cutHeightMm),
    tearHeightMm: numberWithin(LIMITS.tearHeightMm),
    /** "Both" on Control: the cutting and tearing heights move together. */
    forksTogether: z.boolean(),
    pattern: patternSchema.nullable(),
    lastUsedAt: moment.nullable(),
    createdAt: moment,
  })
  .refine((bar) => bar.tearHeightMm >= bar.cutHeightMm + FORK_GAP_MM, {
    error: `Tearing height must be at least ${FORK_GAP_MM} mm above cutting height`,
    path: ['tearHeightMm'],
  });

export const moduleSchema = z.object({
  id,
  position: z.int(),
  label: shortText('Label'),
  address: numberWithin(LIMITS.address),
  enabled: z.boolean(),
  /** The driver switched it off, so a planting pattern does not switch it on. */
  offByHand: z.boolean(),
  initialHeightTireMm: numberWithin(LIMITS.initialHeightTireMm),
  initialHeightKnifeMm: numberWithin(LIMITS.initialHeightKnifeMm),
  lastSeenAt: moment.nullable(),
});

export const profileSchemaOf = <Field extends z.ZodType<number>>(number: (limit: Limit) => Field) =>
  z.object({
    descentPct: number(LIMITS.descentPct),
    ascentPct: number(LIMITS.ascentPct),
    reactionDelayMs: number(LIMITS.reactionDelayMs),
  });

export const timingsSchemaOf = <Field extends z.ZodType<number>>(number: (limit: Limit) => Field) =>
  z.object({
    forkCloseMs: number(LIMITS.forkCloseMs),
    tearPulseMs: number(LIMITS.tearPulseMs),
    descentDelayMs: number(LIMITS.descentDelayMs),
    ascentDelayMs: number(LIMITS.ascentDelayMs),
    foldStepMs: number(LIMITS.foldStepMs),
  });

const ONE_PER_POSITION = 'Each position must have one module';

const recordsSchema = z.object({
  bar: barSchema,
  modules: z.array(moduleSchema),
  profiles: z.record(z.enum(LEVELS), profileSchemaOf(numberWithin)),
  timings: timingsSchemaOf(numberWithin),
  /** The id of the module that performs each function. */
  assignments: z.record(z.enum(BAR_FUNCTIONS), id),
  /** The keys of the settings that were edited, and that the bar has not confirmed since. */
  pending: z.array(z.string()),
});

export const RECORD_TYPES = recordsSchema.keyof().options;

function checkRecordsAgree({ bar, modules, assignments }: BarConfig, context: z.RefinementCtx) {
  const refuse = (message: string, ...path: (string | number)[]) =>
    context.addIssue({ code: 'custom', message, path });

  if (modules.length !== bar.moduleCount) refuse(ONE_PER_POSITION, 'bar', 'moduleCount');
  const [ids, addresses] = [new Set<string>(), new Set<number>()];
  modules.forEach((module, index) => {
    if (module.position !== index + 1 || ids.has(module.id)) {
      refuse(ONE_PER_POSITION, 'modules', index, 'position');
    }
    if (addresses.has(module.address)) {
      refuse('Two modules cannot share an address', 'modules', index, 'address');
    }
    ids.add(module.id);
    addresses.add(module.address);
  });
  for (const name of BAR_FUNCTIONS) {
    if (!ids.has(assignments[name])) refuse('Each function needs a module', 'assignments', name);
  }
}

/** Everything that is stored about one bar. Each property is one stored record. */
export const barConfigSchema = recordsSchema.superRefine(checkRecordsAgree);
const agreementSchema = z.custom<BarConfig>().superRefine(checkRecordsAgree);

/** Judges as `barConfigSchema` does, but skips each record that a sound configuration already had. */
export function problemOfEdit(sound: BarConfig | undefined, edited: BarConfig): string | undefined {
  for (const type of RECORD_TYPES.filter((each) => edited[each] !== sound?.[each])) {
    const { error } = recordsSchema.shape[type].safeParse(edited[type]);
    if (error) return firstProblem(error);
  }
  const { error } = agreementSchema.safeParse(edited);
  return error && firstProblem(error);
}

export type BarConfig = z.infer<typeof recordsSchema>;
export type Bar = BarConfig['bar'];
export type BarModule = z.infer<typeof moduleSchema>;
export type Pattern = z.infer<typeof patternSchema>;
export type Profiles = BarConfig['profiles'];
export type Timings = BarConfig['timings'];
export type Assignments = BarConfig['assignments'];

export type Edit = (config: BarConfig) => BarConfig;

export const firstProblem = (error: z.ZodError): string =>
  error.issues[0]?.message ?? error.message;
