import { z } from 'zod';
import { penceSchema, phoneSchema } from '../model/fieldSchemas.ts';
import { parsePence } from '../money.ts';
import { normalizePhoneNumber } from '../phoneNumber.ts';
import { cleanText } from '../text.ts';

// Each schema converts the text of a form field to the stored value, then applies the stored field's own schema.

export const poundsInputSchema: z.ZodType<number, string> = z
  .string()
  .transform(parsePence)
  .pipe(z.number('Enter an amount like 15 or 12.50'))
  .pipe(penceSchema);

export const phoneInputSchema: z.ZodType<string, string> = z
  .string()
  .transform(normalizePhoneNumber)
  .pipe(z.string('Enter a phone number like 07700 900123'))
  .pipe(phoneSchema);

export function createIntegerInputSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const message = `Enter a whole number from ${minimum} to ${maximum.toLocaleString('en-GB')}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number(message).min(minimum, message).max(maximum, message));
}

/** An empty field is null; any other text must satisfy `schema`. */
export function allowEmptyInput<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => cleanText(text) || null)
    .pipe(schema.nullable());
}
