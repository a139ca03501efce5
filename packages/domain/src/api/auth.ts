import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from '../model/fieldSchemas.ts';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MIN = 10;

const tokenSchema = z.string().min(1).max(200);

export const emptyResponseSchema = z.object({});

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string().regex(/^\d+$/).length(SIGN_IN_CODE_LENGTH),
  deviceId: idSchema.describe('Chosen by the device. Signing in again with the same id keeps its invoiceNumberSuffix.'),
  deviceName: nameSchema,
  previousSuffix: z
    .string()
    .regex(/^[A-Z]{0,3}$/)
    .optional()
    .describe('The invoiceNumberSuffix of a device that a restore has lost. It is granted again if it is free.'),
});

export const verifyResponseSchema = z.object({
  authSubject: idSchema.describe('The account id, which is also the id of the Walker row.'),
  sessionToken: tokenSchema,
  refreshToken: tokenSchema,
  dataKey: z.hex().length(64).describe('The AES-256-GCM key for entry instructions.'),
  invoiceNumberSuffix: z.string(),
});

export const refreshRequestSchema = z.object({ refreshToken: tokenSchema });
export const refreshResponseSchema = z.object({ sessionToken: tokenSchema });

export const signOutRequestSchema = z.object({
  refreshToken: tokenSchema,
  isQueueEmpty: z.boolean().describe('True frees the invoiceNumberSuffix: the server has every invoice of the device.'),
});

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
export type SignOutRequest = z.infer<typeof signOutRequestSchema>;
