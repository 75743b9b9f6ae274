import { z } from 'zod';

export const KEY_PREFIX = 'tasselhand:';
export const FORMAT = 2;

const recordSchema = z.object({ format: z.int(), data: z.unknown().optional() });

export type StoredRecord = z.infer<typeof recordSchema>;

export const encodeRecord = (data: unknown): string => JSON.stringify({ format: FORMAT, data });

/** Undefined for a record that is absent or unreadable. */
export function decodeRecord(text: string | null | undefined): StoredRecord | undefined {
  try {
    return text ? recordSchema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}
