import { z } from 'zod';
import { emailSchema, idSchema, instantSchema } from '../model/fieldSchemas.ts';
import { SIGN_IN_CODE_LENGTH } from './auth.ts';

const deviceSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  invoiceNumberSuffix: z.string(),
  lastActiveAt: instantSchema.describe('When its session was last renewed, which an active device does hourly.'),
  status: z
    .enum(['current', 'signedIn', 'revoked'])
    .describe('A revoked device still reserves its invoiceNumberSuffix.'),
});

export const deviceListResponseSchema = z.object({ devices: z.array(deviceSummarySchema) });

export const deletionRequestSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email`),
});

export const deletionStatusRequestSchema = z.object({ email: emailSchema, deviceId: idSchema });
export const deletionStatusResponseSchema = z.object({ wasDeleted: z.boolean() });

export type DeviceSummary = z.infer<typeof deviceSummarySchema>;
export type DeletionStatusRequest = z.infer<typeof deletionStatusRequestSchema>;
