import type { IncomingHttpHeaders } from 'node:http';
import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';

export interface PayLinkRequest {
  invoice: Pick<Invoice, 'id' | 'clientId' | 'number'> & { amountDuePence: number };
  /** The walker's account, which receives the money. */
  providerAccountId: string;
  successUrl: string;
  cancelUrl: string;
}

export interface CardPayment {
  /** The same in every callback and listing of one payment. */
  providerPaymentId: string;
  invoiceId: string;
  clientId: string;
  amountPence: number;
  paidAt: EpochMs;
}

/** A full or partial refund that the walker made on the provider's own site. */
export interface CardRefund {
  providerRefundId: string;
  payment: CardPayment;
  /** Positive. */
  amountPence: number;
  refundedAt: EpochMs;
  /** Final once true. A refund can fail weeks after it has succeeded. */
  hasFailed: boolean;
}

export type ProviderEvent =
  | { type: 'paymentCompleted'; providerAccountId: string; payment: CardPayment }
  | { type: 'refundUpdated'; providerAccountId: string; providerRefundId: string }
  | { type: 'accountUpdated' | 'accountDisconnected'; providerAccountId: string };

export interface ProviderAccount {
  providerAccountId: string;
  walkerId: string;
}

export interface OnboardingUrls {
  returnUrl: string;
  /** Opened instead when the onboarding link has expired or been used. */
  expiredUrl: string;
}

export interface PaymentProvider {
  /** Returns the `providerAccountId`. */
  createAccount(walker: Pick<Walker, 'id' | 'email' | 'businessName'>): Promise<string>;
  /** Returns the URL of the provider's page where the walker gives their details. */
  createOnboardingLink(providerAccountId: string, urls: OnboardingUrls): Promise<string>;
  canAcceptPayments(providerAccountId: string): Promise<boolean>;
  /** Returns the URL of a checkout, which expires within a day. */
  createPayLink(request: PayLinkRequest): Promise<string>;
  /** Throws unless the provider signed `body`. Returns null for an event that needs no action. */
  parseCallback(body: Buffer, headers: IncomingHttpHeaders): ProviderEvent | null;
  /** The accounts that `createAccount` has created since `since`. */
  listAccounts(since: EpochMs): Promise<ProviderAccount[]>;
  /** Includes every payment that was completed since `since`, and can include earlier ones. */
  listCompletedPayments(providerAccountId: string, since: EpochMs): Promise<CardPayment[]>;
  /** The current state of a refund. Null unless it refunds a payment of `createPayLink`. */
  findRefund(providerAccountId: string, providerRefundId: string): Promise<CardRefund | null>;
  /** Every refund of a payment of `createPayLink`, failed ones included. */
  listRefunds(providerAccountId: string): Promise<CardRefund[]>;
}
