import type { IncomingHttpHeaders } from 'node:http';
import { idSchema, penceSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { DAY_MS, SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type Stripe from 'stripe';
import { z } from 'zod';
import type {
  CardPayment,
  CardRefund,
  OnboardingUrls,
  PayLinkRequest,
  PaymentProvider,
  ProviderAccount,
  ProviderEvent,
} from '../PaymentProvider.ts';

const CHECKOUT_LIFETIME_MS = DAY_MS;
const PAGE_SIZE = 100;

// A walker can use their Stripe account for other sales too. Those sessions do not match.
const paidSessionSchema = z.object({
  id: z.string(),
  payment_status: z.literal('paid'),
  currency: z.literal('gbp'),
  amount_total: penceSchema,
  metadata: z.object({ invoiceId: idSchema, clientId: idSchema }),
});

function parsePayment(session: Stripe.Checkout.Session, paidAtSeconds: number): CardPayment | null {
  const { data } = paidSessionSchema.safeParse(session);
  if (!data) return null;
  return {
    ...data.metadata,
    providerPaymentId: data.id,
    amountPence: data.amount_total,
    paidAt: paidAtSeconds * SECOND_MS,
  };
}

function buildListParameters(createdSince: EpochMs): { created: { gte: number }; limit: number } {
  return { created: { gte: Math.floor(createdSince / SECOND_MS) }, limit: PAGE_SIZE };
}

/** Stripe Checkout with Connect direct charges: the money goes to the walker's own account, which pays the fees. */
export class StripePaymentProvider implements PaymentProvider {
  readonly #stripe: Stripe;
  readonly #webhookSecret: string;
  readonly #isLiveMode: boolean;

  constructor(stripe: Stripe, { webhookSecret, isLiveMode }: { webhookSecret: string; isLiveMode: boolean }) {
    this.#stripe = stripe;
    this.#webhookSecret = webhookSecret;
    this.#isLiveMode = isLiveMode;
  }

  async createAccount(walker: Pick<Walker, 'id' | 'email' | 'businessName'>): Promise<string> {
    const account = await this.#stripe.accounts.create({
      country: 'GB',
      email: walker.email,
      business_profile: { name: walker.businessName, product_description: 'Dog walking and pet sitting' },
      controller: { fees: { payer: 'account' }, losses: { payments: 'stripe' }, stripe_dashboard: { type: 'full' } },
      metadata: { walkerId: walker.id },
    });
    return account.id;
  }

  async createOnboardingLink(providerAccountId: string, urls: OnboardingUrls): Promise<string> {
    const link = await this.#stripe.accountLinks.create({
      account: providerAccountId,
      type: 'account_onboarding',
      return_url: urls.returnUrl,
      refresh_url: urls.expiredUrl,
    });
    return link.url;
  }

  async canAcceptPayments(providerAccountId: string): Promise<boolean> {
    return (await this.#stripe.accounts.retrieve(providerAccountId)).charges_enabled;
  }

  async createPayLink({ invoice, providerAccountId, successUrl, cancelUrl }: PayLinkRequest): Promise<string> {
    const name = `Invoice ${invoice.number}`;
    const session = await this.#stripe.checkout.sessions.create(
      {
        mode: 'payment',
        // Unlike a bank debit, a card is charged by the time that the session completes.
        allowed_payment_method_types: ['card'],
        adaptive_pricing: { enabled: false },
        line_items: [
          { quantity: 1, price_data: { currency: 'gbp', unit_amount: invoice.amountDuePence, product_data: { name } } },
        ],
        payment_intent_data: { description: name },
        metadata: { invoiceId: invoice.id, clientId: invoice.clientId },
        success_url: successUrl,
        cancel_url: cancelUrl,
      },
      { stripeAccount: providerAccountId },
    );
    if (!session.url) throw new Error(`Checkout Session ${session.id} has no url`);
    return session.url;
  }

  parseCallback(body: Buffer, headers: IncomingHttpHeaders): ProviderEvent | null {
    const event = this.#stripe.webhooks.constructEvent(body, headers['stripe-signature'] ?? '', this.#webhookSecret);
    const providerAccountId = event.account;
    // A live Connect endpoint also receives the test-mode events of its connected accounts.
    if (!providerAccountId || event.livemode !== this.#isLiveMode) return null;
    if (event.type === 'account.updated') return { type: 'accountUpdated', providerAccountId };
    if (event.type === 'account.application.deauthorized') return { type: 'accountDisconnected', providerAccountId };
    if (event.type === 'refund.created' || event.type === 'refund.updated' || event.type === 'refund.failed') {
      return { type: 'refundUpdated', providerAccountId, providerRefundId: event.data.object.id };
    }
    if (event.type !== 'checkout.session.completed') return null;
    const payment = parsePayment(event.data.object, event.created);
    return payment && { type: 'paymentCompleted', providerAccountId, payment };
  }

  async listAccounts(since: EpochMs): Promise<ProviderAccount[]> {
    const providerAccounts: ProviderAccount[] = [];
    for await (const account of this.#stripe.accounts.list(buildListParameters(since))) {
      const walkerId = idSchema.safeParse(account.metadata?.walkerId).data;
      if (walkerId) providerAccounts.push({ providerAccountId: account.id, walkerId });
    }
    return providerAccounts;
  }

  async listCompletedPayments(providerAccountId: string, since: EpochMs): Promise<CardPayment[]> {
    const sessions = this.#stripe.checkout.sessions.list(
      { ...buildListParameters(since - CHECKOUT_LIFETIME_MS), status: 'complete' },
      { stripeAccount: providerAccountId },
    );
    const payments: CardPayment[] = [];
    for await (const session of sessions) {
      // A session does not record when it was completed.
      const payment = parsePayment(session, session.created);
      if (payment) payments.push(payment);
    }
    return payments;
  }

  async findRefund(providerAccountId: string, providerRefundId: string): Promise<CardRefund | null> {
    const refund = await this.#stripe.refunds.retrieve(providerRefundId, {}, { stripeAccount: providerAccountId });
    return this.#resolveRefund(providerAccountId, refund);
  }

  async listRefunds(providerAccountId: string): Promise<CardRefund[]> {
    const cardRefunds: CardRefund[] = [];
    for await (const refund of this.#stripe.refunds.list({ limit: PAGE_SIZE }, { stripeAccount: providerAccountId })) {
      const cardRefund = await this.#resolveRefund(providerAccountId, refund);
      if (cardRefund) cardRefunds.push(cardRefund);
    }
    return cardRefunds;
  }

  /** A refund references a PaymentIntent, whose Checkout Session has the invoice id. */
  async #resolveRefund(providerAccountId: string, refund: Stripe.Refund): Promise<CardRefund | null> {
    if (typeof refund.payment_intent !== 'string') return null;
    const sessions = await this.#stripe.checkout.sessions.list(
      { payment_intent: refund.payment_intent },
      { stripeAccount: providerAccountId },
    );
    const [session] = sessions.data;
    const payment = session && parsePayment(session, session.created);
    if (!payment) return null;
    return {
      providerRefundId: refund.id,
      payment,
      amountPence: refund.amount,
      refundedAt: refund.created * SECOND_MS,
      hasFailed: refund.status === 'failed' || refund.status === 'canceled',
    };
  }
}
