import { z } from 'zod';
import { MAX_DOG_AGE_YEARS, MAX_TEXT_LENGTH } from '../limits.ts';
import {
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  penceSchema,
  phoneSchema,
  shortTextSchema,
  syncedRowSchema,
  textSchema,
} from './fieldSchemas.ts';

// Hexadecimal AES-GCM output: a 12-byte nonce, up to 4 bytes for each character, and a 16-byte tag.
const ciphertextSchema = z
  .hex()
  .min(2 * (12 + 16))
  .max(2 * (12 + 4 * MAX_TEXT_LENGTH + 16));

export const clientSchema = syncedRowSchema.extend({
  name: nameSchema,
  email: emailSchema.nullable(),
  phone: phoneSchema.nullable(),
  addressText: textSchema,
  entryInstructions: ciphertextSchema.nullable(),
  vetName: shortTextSchema.nullable(),
  vetPhone: phoneSchema.nullable(),
  walkRatePence: penceSchema.nullable(),
  sitRatePence: penceSchema.nullable(),
  areRemindersEnabled: z.boolean(),
  createdAt: instantSchema,
  erasedAt: instantSchema.nullable(),
});

export const emergencyContactSchema = syncedRowSchema.extend({
  clientId: idSchema,
  name: nameSchema,
  phone: phoneSchema.nullable(),
  relation: shortTextSchema,
});

export const dogSchema = syncedRowSchema.extend({
  clientId: idSchema,
  name: nameSchema,
  birthDate: dateSchema.nullable(),
  /** The age on `ageRecordedDate`, for a dog whose `birthDate` is unknown. */
  ageYears: z.number().min(0).max(MAX_DOG_AGE_YEARS).nullable(),
  ageRecordedDate: dateSchema.nullable(),
  breed: shortTextSchema,
  temperament: textSchema,
  diet: textSchema,
  medicalNotes: textSchema,
  /** `photo:` followed by a Photo id. A file path would be valid on one device only. */
  photoUri: z
    .string()
    .regex(/^photo:[0-9a-f-]{36}$/)
    .nullable(),
  archivedAt: instantSchema.nullable(),
});

export type Client = z.infer<typeof clientSchema>;
export type EmergencyContact = z.infer<typeof emergencyContactSchema>;
export type Dog = z.infer<typeof dogSchema>;
