import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import type { PurchaseVerifier, StoreClient, VerifiedPurchase } from '@dog-walker/server/adapters/PurchaseVerifier.ts';
import { purchases } from '@dog-walker/server/database/tables/autopilot.ts';
import { registerPrivateRoutes } from '@dog-walker/server/features/auth/registerPrivateRoutes.ts';
import { checkPurchase } from '@dog-walker/server/features/subscriptions/checkDuePurchases.ts';
import type { Server } from '@dog-walker/server/http/Server.ts';
import type { ServerDependencies } from '@dog-walker/server/ServerDependencies.ts';

const BILLING_PERIOD_MS = 30 * DAY_MS;

/** Both stores. A purchase of FakeSubscriptionService renews for ever, also across restarts, unless it is overridden. */
export class FakePurchaseVerifier implements PurchaseVerifier, StoreClient {
  readonly apple: StoreClient = this;
  readonly google: StoreClient = this;
  /** Changes to the store's answer, by reference. */
  readonly overrides = new Map<string, Partial<VerifiedPurchase>>();
  isAvailable = true;
  readonly #clock: Clock;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  async findPurchase(reference: string): Promise<VerifiedPurchase | null> {
    if (!this.isAvailable) throw new Error('The fake store is unavailable');
    const [prefix, buyerId = null] = reference.split(':');
    if (prefix !== 'fake') return null;
    const expiresAt = this.#clock.getTime() + BILLING_PERIOD_MS;
    return { reference, buyerId, state: 'active', expiresAt, willRenew: true, ...this.overrides.get(reference) };
  }

  /** `DELETE /dev/subscription` expires the caller's purchases now. */
  registerRoutes(server: Server, dependencies: ServerDependencies): void {
    const registerExpiryRoute = (scope: Server): void => {
      scope.delete('/dev/subscription', { schema: { hide: true } }, async ({ device }) => {
        const rows = await dependencies.database.select().from(purchases);
        for (const row of rows.filter(({ walkerId }) => walkerId === device.walkerId)) {
          this.overrides.set(row.reference, { state: 'inactive', expiresAt: this.#clock.getTime(), willRenew: false });
          await checkPurchase(dependencies, row);
        }
        return {};
      });
    };
    registerPrivateRoutes(server, dependencies, [registerExpiryRoute]);
  }
}
