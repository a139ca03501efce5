import Stripe from 'stripe';
import type { Configuration } from '../../readConfiguration.ts';
import type { PaymentProvider } from '../PaymentProvider.ts';
import { StripePaymentProvider } from './StripePaymentProvider.ts';

const REQUEST_TIMEOUT_MS = 10_000;

/** Null when Stripe is not configured. */
export function createPaymentProvider(
  configuration: Pick<Configuration, 'STRIPE_SECRET_KEY' | 'STRIPE_WEBHOOK_SECRET'>,
): PaymentProvider | null {
  const { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: webhookSecret } = configuration;
  if (!secretKey && !webhookSecret) return null;
  if (!secretKey || !webhookSecret) {
    throw new Error('Invalid configuration: STRIPE_SECRET_KEY and STRIPE_WEBHOOK_SECRET must be set together');
  }
  const stripe = new Stripe(secretKey, { timeout: REQUEST_TIMEOUT_MS, maxNetworkRetries: 1, telemetry: false });
  return new StripePaymentProvider(stripe, { webhookSecret, isLiveMode: secretKey.includes('_live_') });
}
