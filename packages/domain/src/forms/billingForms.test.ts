import { expect, test } from 'vitest';
import { createPaymentFormSchema } from './billingForms.ts';

test.each([
  [{ amountPence: '0' }, 'Enter more than £0.00'],
  [{ amountPence: '-5' }, 'Enter an amount like 15 or 12.50'],
  [{ amountPence: '100000.01' }, 'Amounts can’t be more than £100,000.00'],
  [{ paymentDate: '2027-01-14' }, 'Choose today or an earlier date'],
])('the payment form refuses %o', (fields, expectedMessage) => {
  const values = { kind: 'payment', amountPence: '20', method: 'cash', paymentDate: '2027-01-13', ...fields };

  const { error } = createPaymentFormSchema('2027-01-13').safeParse(values);

  expect(error.issues[0].message).toBe(expectedMessage);
});
