import { AUTOPILOT } from '@dog-walker/domain/api/subscription.ts';
import { maxBy } from 'es-toolkit';
import { decodeJwt, SignJWT, type CryptoKey } from 'jose';
import { z } from 'zod';
import type { StoreClient, VerifiedPurchase } from '../PurchaseVerifier.ts';
import { sendStoreRequest } from './sendStoreRequest.ts';

interface AppStoreOptions {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  privateKey: CryptoKey;
}

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

// The payloads come from Apple's server over TLS and never from a device, so their signatures need no verification.
const jwsPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const subscriptionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({ productId: z.string(), expiresDate: z.int(), appAccountToken: z.string().optional() }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({ autoRenewStatus: z.int(), gracePeriodExpiresDate: z.int().default(0) }),
  ),
});

const statusResponseSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })) });

function convertSubscription(subscription: z.infer<typeof subscriptionSchema>): VerifiedPurchase {
  const { status, signedTransactionInfo: transaction, signedRenewalInfo: renewal } = subscription;
  return {
    reference: subscription.originalTransactionId,
    buyerId: transaction.appAccountToken?.toLowerCase() ?? null,
    state: status === ACTIVE_STATUS || status === GRACE_PERIOD_STATUS ? 'active' : 'inactive',
    expiresAt: Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate),
    willRenew: renewal.autoRenewStatus === 1,
  };
}

function signApiToken({ bundleId, issuerId, keyId, privateKey }: AppStoreOptions): Promise<string> {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

/** Calls Get All Subscription Statuses of the App Store Server API. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  return {
    async findPurchase(transactionId) {
      const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
      const request = { headers: { authorization: `Bearer ${await signApiToken(options)}` } };
      // App Review buys in the sandbox, and production answers 401 until the app's first release.
      let response = await sendStoreRequest(options.productionUrl + path, request, [400, 401, 404]);
      if (!response.ok) response = await sendStoreRequest(options.sandboxUrl + path, request, [400, 404]);
      if (!response.ok) return null;

      const purchases = statusResponseSchema
        .parse(await response.json())
        .data.flatMap((group) => group.lastTransactions)
        .filter((subscription) => subscription.signedTransactionInfo.productId === AUTOPILOT)
        .map(convertSubscription);
      return maxBy(purchases, (purchase) => purchase.expiresAt ?? 0) ?? null;
    },
  };
}
