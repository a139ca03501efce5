import { randomUUID } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type {
  CardPayment,
  CardRefund,
  PayLinkRequest,
  PaymentProvider,
  ProviderAccount,
  ProviderEvent,
} from '@dog-walker/server/adapters/PaymentProvider.ts';
import { PAYMENT_CALLBACK_PATH } from '@dog-walker/server/features/billing/cardPayments/registerPaymentCallbackRoute.ts';
import type { Server } from '@dog-walker/server/http/Server.ts';
import type { ServerDependencies } from '@dog-walker/server/ServerDependencies.ts';
import { registerFakePaymentPages } from './registerFakePaymentPages.ts';

const SIGNATURE_HEADER = 'fake-signature';

/** Completes an onboarding, a payment or a refund on demand, and calls the server back. */
export class FakePaymentProvider implements PaymentProvider {
  readonly checkouts = new Map<string, PayLinkRequest>();
  /** The accounts that have not finished onboarding. Any other id accepts payments, so a restart disconnects nobody. */
  readonly incompleteAccountIds = new Set<string>();
  /** Makes `createPayLink` and `listCompletedPayments` fail, as in an outage. */
  isFailing = false;
  readonly #signature = randomUUID();
  readonly #accounts: ProviderAccount[] = [];
  readonly #payments = new Map<string, CardPayment>();
  readonly #refunds = new Map<string, CardRefund>();
  #host: { server: Server; dependencies: ServerDependencies } | null = null;

  registerRoutes(server: Server, dependencies: ServerDependencies): void {
    this.#host = { server, dependencies };
    registerFakePaymentPages(server, dependencies, this);
  }

  async createAccount(walker: Pick<Walker, 'id'>): Promise<string> {
    const providerAccountId = randomUUID();
    this.#accounts.push({ providerAccountId, walkerId: walker.id });
    this.incompleteAccountIds.add(providerAccountId);
    return providerAccountId;
  }

  async createOnboardingLink(providerAccountId: string): Promise<string> {
    return `${this.#getHost().dependencies.publicUrl}/dev/onboarding/${providerAccountId}`;
  }

  async canAcceptPayments(providerAccountId: string): Promise<boolean> {
    return !this.incompleteAccountIds.has(providerAccountId);
  }

  async createPayLink(request: PayLinkRequest): Promise<string> {
    this.#throwIfFailing();
    const checkoutId = randomUUID();
    this.checkouts.set(checkoutId, request);
    return `${this.#getHost().dependencies.publicUrl}/dev/checkout/${checkoutId}`;
  }

  parseCallback(body: Buffer, headers: IncomingHttpHeaders): ProviderEvent {
    if (headers[SIGNATURE_HEADER] !== this.#signature) throw new Error(`${SIGNATURE_HEADER} does not match`);
    return JSON.parse(body.toString()) as ProviderEvent;
  }

  async listAccounts(): Promise<ProviderAccount[]> {
    return this.#accounts;
  }

  async listCompletedPayments(providerAccountId: string, since: EpochMs): Promise<CardPayment[]> {
    this.#throwIfFailing();
    return [...this.#payments.values()].filter(
      ({ providerPaymentId, paidAt }) =>
        paidAt >= since && this.#getCheckout(providerPaymentId).providerAccountId === providerAccountId,
    );
  }

  async findRefund(_providerAccountId: string, providerRefundId: string): Promise<CardRefund | null> {
    return this.#refunds.get(providerRefundId) ?? null;
  }

  async listRefunds(providerAccountId: string): Promise<CardRefund[]> {
    return [...this.#refunds.values()].filter(
      ({ payment }) => this.#getCheckout(payment.providerPaymentId).providerAccountId === providerAccountId,
    );
  }

  async completeOnboarding(providerAccountId: string): Promise<void> {
    this.incompleteAccountIds.delete(providerAccountId);
    await this.#sendCallback({ type: 'accountUpdated', providerAccountId });
  }

  /** A second call with the same `checkoutId` repeats the callback, as a provider does. */
  async completePayment(checkoutId: string): Promise<void> {
    const { invoice, providerAccountId } = this.#getCheckout(checkoutId);
    const payment = this.#payments.get(checkoutId) ?? {
      providerPaymentId: checkoutId,
      invoiceId: invoice.id,
      clientId: invoice.clientId,
      amountPence: invoice.amountDuePence,
      paidAt: this.#getHost().dependencies.clock.getTime(),
    };
    this.#payments.set(checkoutId, payment);
    await this.#sendCallback({ type: 'paymentCompleted', providerAccountId, payment });
  }

  async refundPayment(checkoutId: string, amountPence: number): Promise<CardRefund> {
    const payment = this.#payments.get(checkoutId);
    if (!payment) throw new Error(`Checkout ${checkoutId} has no payment`);
    const refundedAt = this.#getHost().dependencies.clock.getTime();
    const refund = { providerRefundId: randomUUID(), payment, amountPence, refundedAt, hasFailed: false };
    await this.updateRefund(refund);
    return refund;
  }

  /** With an unchanged `refund`, it repeats the callback. */
  async updateRefund(refund: CardRefund): Promise<void> {
    const { providerRefundId, payment } = refund;
    const { providerAccountId } = this.#getCheckout(payment.providerPaymentId);
    this.#refunds.set(providerRefundId, refund);
    await this.#sendCallback({ type: 'refundUpdated', providerAccountId, providerRefundId });
  }

  #getCheckout(checkoutId: string): PayLinkRequest {
    const checkout = this.checkouts.get(checkoutId);
    if (!checkout) throw new Error(`Checkout ${checkoutId} does not exist`);
    return checkout;
  }

  async #sendCallback(event: ProviderEvent): Promise<void> {
    const { statusCode } = await this.#getHost().server.inject({
      method: 'POST',
      url: PAYMENT_CALLBACK_PATH,
      headers: { [SIGNATURE_HEADER]: this.#signature },
      payload: event,
    });
    if (statusCode !== 200) throw new Error(`${PAYMENT_CALLBACK_PATH} responded with status ${statusCode}`);
  }

  #throwIfFailing(): void {
    if (this.isFailing) throw new Error('FakePaymentProvider.isFailing is true');
  }

  #getHost(): { server: Server; dependencies: ServerDependencies } {
    if (!this.#host) throw new Error('registerRoutes has not been called');
    return this.#host;
  }
}
