import { z } from 'zod';

import type { BarConfig } from '@/domain/schemas';

import { FORMAT, type StoredRecord } from './records';

/** The records that format 2 added fields to. The others are the same in both formats. */
const FROM_FORMAT_1: Partial<Record<keyof BarConfig, z.ZodType>> = {
  bar: z.looseObject({}).transform((bar) => ({ ...bar, forksTogether: false, pattern: null })),
  // Format 1 had no planting pattern, so every module that is off was switched off by hand.
  modules: z.array(
    z.looseObject({}).transform((module) => ({ ...module, offByHand: !module.enabled })),
  ),
};

/** A record's data in today's format, not yet validated. Undefined if it cannot be converted. */
export function upgradeRecord(type: keyof BarConfig, record: StoredRecord | undefined): unknown {
  if (record?.format === FORMAT) return record.data;
  if (record?.format === 1) return (FROM_FORMAT_1[type] ?? z.unknown()).safeParse(record.data).data;
  return undefined;
}
