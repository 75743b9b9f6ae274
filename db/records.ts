import { z } from 'zod';

export const KEY_PREFIX = 'tasselhand:';
export const FORMAT = 1;

const recordSchema = z.object({ format: z.int(), data: z.unknown().optional() });

export const encodeRecord = (data: unknown): string => JSON.stringify({ format: FORMAT, data });

/** Undefined for a record that is absent or unreadable. */
export function decodeRecord(
  text: string | null | undefined,
): z.infer<typeof recordSchema> | undefined {
  try {
    return text ? recordSchema.parse(JSON.parse(text)) : undefined;
  } catch {
    return undefined;
  }
}
