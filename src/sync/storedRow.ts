import { z } from 'zod';

const STORAGE_FORMAT_VERSION = 1;

const rowSchema = z.object({ version: z.literal(STORAGE_FORMAT_VERSION), data: z.unknown() });

export function serializeRow(data: unknown): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, data });
}

/** Returns null when `text` is not JSON, has another version or does not match `schema`. */
export function parseRow<Data>(text: string, schema: z.ZodType<Data>): { data: Data } | null {
  try {
    return { data: schema.parse(rowSchema.parse(JSON.parse(text)).data) };
  } catch {
    return null;
  }
}
