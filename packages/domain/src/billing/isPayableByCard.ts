/** Stripe refuses a smaller charge in pounds. */
const MIN_CARD_AMOUNT_PENCE = 30;

interface CardConditions {
  amountDuePence: number;
  acceptsCardPayments: boolean;
  /** Whether the total of any of the client's invoices differs from the sum of its entries. */
  hasMismatchedInvoice: boolean;
}

export function isPayableByCard({
  amountDuePence,
  acceptsCardPayments,
  hasMismatchedInvoice,
}: CardConditions): boolean {
  return acceptsCardPayments && !hasMismatchedInvoice && amountDuePence >= MIN_CARD_AMOUNT_PENCE;
}
