import {
  cardPaymentsRequestSchema,
  cardPaymentsResponseSchema,
  onboardingLinkResponseSchema,
} from '@dog-walker/domain/api/billing.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { eq } from 'drizzle-orm';
import { paymentAccounts } from '../../../database/tables/billing.ts';
import { createRateLimiter } from '../../../http/rateLimits.ts';
import type { Server } from '../../../http/Server.ts';
import type { ServerDependencies } from '../../../ServerDependencies.ts';
import { ensurePaymentAccount, getPaymentProvider, refreshCardPaymentsStatus } from './paymentAccounts.ts';
import { getOnboardingUrls } from './registerOnboardingPages.ts';

const statusResponse = { 200: cardPaymentsResponseSchema, default: errorResponseSchema };

const routeSchemas = {
  read: { summary: 'Read from the payment provider whether the walker takes card payments', response: statusResponse },
  update: { summary: 'Switch card payments on or off', body: cardPaymentsRequestSchema, response: statusResponse },
  onboarding: {
    summary: 'Create a link to the payment provider’s onboarding',
    response: { 200: onboardingLinkResponseSchema, default: errorResponseSchema },
  },
};

export function registerPaymentAccountRoutes(server: Server, dependencies: ServerDependencies): void {
  // Each route calls the provider, whose own rate limit all walkers share.
  const limiter = createRateLimiter(dependencies, { name: 'paymentAccountRequests', maxCount: 120, windowMs: HOUR_MS });

  server.get('/card-payments', { schema: routeSchemas.read }, async ({ device: { walkerId } }) => {
    await limiter.countRequest(walkerId);
    return { status: await refreshCardPaymentsStatus(dependencies, walkerId) };
  });

  server.put('/card-payments', { schema: routeSchemas.update }, async ({ device: { walkerId }, body }) => {
    await limiter.countRequest(walkerId);
    await dependencies.database.update(paymentAccounts).set(body).where(eq(paymentAccounts.walkerId, walkerId));
    return { status: await refreshCardPaymentsStatus(dependencies, walkerId) };
  });

  server.post('/card-payments/onboarding', { schema: routeSchemas.onboarding }, async ({ device: { walkerId } }) => {
    await limiter.countRequest(walkerId);
    const providerAccountId = await ensurePaymentAccount(dependencies, walkerId);
    const urls = getOnboardingUrls(dependencies.publicUrl);
    return { url: await getPaymentProvider(dependencies).createOnboardingLink(providerAccountId, urls) };
  });
}
