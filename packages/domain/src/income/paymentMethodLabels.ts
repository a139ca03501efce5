import type { Payment } from '../model/billing.ts';

export const paymentMethodLabels: Record<Payment['method'], string> = {
  bankTransfer: 'Bank transfer',
  cash: 'Cash',
  card: 'Card',
  writeOff: 'Written off',
};
