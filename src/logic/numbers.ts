import { z } from 'zod';

/** Absorbs binary floating-point error when a quotient is compared with an exact boundary. */
export const FLOAT_TOLERANCE = 1e-9;

/** Rounds half up. Unlike `toFixed`, it rounds 1.005 to 1.01. */
export function roundHalfUp(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.floor(value * scale + 0.5 + FLOAT_TOLERANCE) / scale;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Parses typed text such as "42,5" or " 42.5 ". Returns NaN unless it is a plain decimal number. */
export function parseDecimal(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** Returns a schema for a text field whose parsed number must satisfy `valueSchema`. */
export function createNumberFieldSchema(
  valueSchema: z.ZodType<number>,
  errorMessage: string,
): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseDecimal)
    .refine((value) => valueSchema.safeParse(value).success, errorMessage);
}
