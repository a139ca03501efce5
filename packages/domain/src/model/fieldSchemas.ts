import { z } from 'zod';
import { MAX_AMOUNT_PENCE, MAX_BOOKING_DOG_COUNT, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../limits.ts';
import { formatPence } from '../money.ts';
import { cleanText, formatCount } from '../text.ts';

// Forms show the messages of these schemas, so they are in a walker's words.

const LATEST_INSTANT = Date.parse('9999-12-31T00:00:00Z');
const AMOUNT_LIMIT_MESSAGE = `Amounts can’t be more than ${formatPence(MAX_AMOUNT_PENCE)}`;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .max(maxLength, `Use ${formatCount(maxLength, 'character')} or fewer`);
}

export const idSchema = z.string().regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lowercase UUID');
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1, 'Enter a name');
export const textSchema = createTextSchema(MAX_TEXT_LENGTH);
export const emailSchema = shortTextSchema
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an email address like name@example.com');
export const phoneSchema = z.string().regex(/^\+[1-9]\d{4,19}$/, 'Expected an E.164 phone number');
export const signedPenceSchema = z
  .int(AMOUNT_LIMIT_MESSAGE)
  .min(-MAX_AMOUNT_PENCE, AMOUNT_LIMIT_MESSAGE)
  .max(MAX_AMOUNT_PENCE, AMOUNT_LIMIT_MESSAGE);
export const penceSchema = signedPenceSchema.nonnegative();
export const instantSchema = z.int().min(0).max(LATEST_INSTANT);
export const dateSchema = z.iso.date('Choose a date').refine((date) => date >= '1970-01-01', 'Choose a later date');
export const timeOfDaySchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'Choose a time');
export const weekdaySchema = z.int().min(1).max(7);
export const dogIdsSchema = z.array(idSchema).max(MAX_BOOKING_DOG_COUNT, `Choose up to ${MAX_BOOKING_DOG_COUNT} dogs`);
export const serviceTypeSchema = z.enum(['walk', 'sit']);

/** The fields that every synced row has. */
export const syncedRowSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export type ServiceType = z.infer<typeof serviceTypeSchema>;
