import { AUTOPILOT } from '@dog-walker/domain/api/subscription.ts';
import { SignJWT, type CryptoKey } from 'jose';
import { z } from 'zod';
import type { StoreClient, VerifiedPurchase } from '../PurchaseVerifier.ts';
import { sendStoreRequest } from './sendStoreRequest.ts';

interface GooglePlayOptions {
  apiUrl: string;
  tokenUrl: string;
  packageName: string;
  clientEmail: string;
  privateKey: CryptoKey;
}

/** Every other `subscriptionState` is inactive. */
const purchaseStates: Record<string, VerifiedPurchase['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

const tokenResponseSchema = z.object({ access_token: z.string() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

async function fetchAccessToken({ tokenUrl, clientEmail, privateKey }: GooglePlayOptions): Promise<string> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const response = await sendStoreRequest(tokenUrl, { method: 'POST', body });
  return tokenResponseSchema.parse(await response.json()).access_token;
}

/** Calls `purchases.subscriptionsv2.get` of the Google Play Developer API, and acknowledges a new purchase. */
export function createGooglePlayClient(options: GooglePlayOptions): StoreClient {
  const purchasesUrl = `${options.apiUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;
  return {
    async findPurchase(purchaseToken) {
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const headers = { authorization: `Bearer ${await fetchAccessToken(options)}` };
      const response = await sendStoreRequest(
        `${purchasesUrl}/subscriptionsv2/${tokenPath}`,
        { headers },
        [400, 404, 410],
      );
      if (!response.ok) return null;

      const subscription = subscriptionSchema.parse(await response.json());
      const lineItem = subscription.lineItems.find((item) => item.productId === AUTOPILOT);
      if (!lineItem) return null;

      const state = purchaseStates[subscription.subscriptionState] ?? 'inactive';
      // Google refunds a purchase that is unacknowledged after three days, and the app may stay closed for that long.
      if (state === 'active' && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
        const request = { method: 'POST', headers: { ...headers, 'content-type': 'application/json' }, body: '{}' };
        // Status 409 means that a concurrent request is acknowledging it. Should that one fail, the daily check repeats it.
        await sendStoreRequest(`${purchasesUrl}/subscriptions/${AUTOPILOT}/${tokenPath}:acknowledge`, request, [409]);
      }
      return {
        reference: purchaseToken,
        buyerId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        state,
        expiresAt: lineItem.expiryTime ?? null,
        willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      };
    },
  };
}
