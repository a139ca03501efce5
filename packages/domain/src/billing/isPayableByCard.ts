/** Stripe refuses a smaller charge in pounds. */
const MIN_CARD_AMOUNT_PENCE = 30;

interface CardConditions {
  amountDuePence: number;
  acceptsCardPayments: boolean;
  /** Whether any of the client's invoices differs from the entries that reference it. */
  hasMismatchedInvoice: boolean;
}

export function isPayableByCard({
  amountDuePence,
  acceptsCardPayments,
  hasMismatchedInvoice,
}: CardConditions): boolean {
  return acceptsCardPayments && !hasMismatchedInvoice && amountDuePence >= MIN_CARD_AMOUNT_PENCE;
}
