import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import {
  purchaseConfirmationSchema,
  purchaseKeySchema,
  subscriptionStatusSchema,
} from '@dog-walker/domain/api/subscription.ts';
import { HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { createRateLimiter } from '../../http/rateLimits.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { confirmPurchase } from './confirmPurchase.ts';
import { getSubscriptionStatus } from './entitlement.ts';

const routeSchemas = {
  status: {
    summary: 'Read the status of the subscription',
    response: { 200: subscriptionStatusSchema, default: errorResponseSchema },
  },
  confirm: {
    summary: 'Verify a purchase with its store and bind it to the walker. Repeating the call is harmless.',
    body: purchaseKeySchema,
    response: { 200: purchaseConfirmationSchema, default: errorResponseSchema },
  },
};

export function registerSubscriptionRoutes(server: Server, dependencies: ServerDependencies): void {
  const confirmations = createRateLimiter(dependencies, {
    name: 'purchasesPerWalker',
    maxCount: 60,
    windowMs: HOUR_MS,
  });

  server.get('/subscription', { schema: routeSchemas.status }, (request) =>
    getSubscriptionStatus(dependencies.database, request.device.walkerId),
  );

  server.post('/subscription/purchases', { schema: routeSchemas.confirm }, async (request) => {
    const { walkerId } = request.device;
    await confirmations.countRequest(walkerId);
    return { result: await confirmPurchase(dependencies, walkerId, request.body) };
  });
}
