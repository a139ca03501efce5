import { z } from 'zod';
import { instantSchema } from '../model/fieldSchemas.ts';

/** The entitlement, which is also the product id in both stores. */
export const AUTOPILOT = 'autopilot';

export const purchaseKeySchema = z.object({
  store: z.enum(['apple', 'google']),
  /** An App Store transaction id or a Google Play purchase token. It is a secret, and is never logged. */
  reference: z.string().regex(/^\w[!-~]{0,1999}$/, 'Expected up to 2,000 printable ASCII characters'),
});

export const purchaseConfirmationSchema = z.object({
  result: z.enum(['subscribed', 'pending', 'inactive', 'otherAccount', 'storeNotConfigured', 'storeUnavailable']),
});

export const subscriptionStatusSchema = z.object({
  entitlement: z.literal(AUTOPILOT).nullable(),
  expiresAt: instantSchema.nullable(),
  willRenew: z.boolean(),
});

export type PurchaseKey = z.infer<typeof purchaseKeySchema>;
export type ConfirmationResult = z.infer<typeof purchaseConfirmationSchema>['result'];
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
