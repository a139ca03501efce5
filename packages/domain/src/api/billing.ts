import { z } from 'zod';
import { idSchema } from '../model/fieldSchemas.ts';

export const MAX_DAILY_INVOICE_EMAIL_COUNT = 200;

export const invoiceEmailsRequestSchema = z.object({
  invoiceIds: z
    .array(idSchema)
    .max(MAX_DAILY_INVOICE_EMAIL_COUNT, `A request is limited to ${MAX_DAILY_INVOICE_EMAIL_COUNT} invoices`)
    .describe('An invoice is skipped if it is sent, queued, void or inconsistent, or if its client has no email.'),
});

export const invoiceEmailsResponseSchema = z.object({
  queuedCount: z.int(),
  isLimitReached: z.boolean().describe('Whether the walker has used the limit for the last 24 hours.'),
});

export const cardPaymentsRequestSchema = z.object({ isEnabled: z.boolean() });

export const cardPaymentsResponseSchema = z.object({
  status: z
    .enum(['unavailable', 'notConnected', 'incomplete', 'enabled', 'disabled'])
    .describe('unavailable: the server has no payment provider. incomplete: the provider does not allow charges yet.'),
});

export const onboardingLinkResponseSchema = z.object({ url: z.url() });

export type InvoiceEmailsResponse = z.infer<typeof invoiceEmailsResponseSchema>;
export type CardPaymentsStatus = z.infer<typeof cardPaymentsResponseSchema>['status'];
