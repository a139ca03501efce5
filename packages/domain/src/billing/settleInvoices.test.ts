import { expect, test } from 'vitest';
import { settleInvoices } from './settleInvoices.ts';

function buildInvoice(sequenceNumber, totalPence, fields = {}) {
  const defaults = { issueDate: '2027-01-13', sentAt: 1, voidedAt: null, paidPence: 0 };
  return { ...defaults, number: `INV-${sequenceNumber}`, sequenceNumber, totalPence, ...fields };
}

function getAmountsDue({ invoices }) {
  return Object.fromEntries(invoices.map((invoice) => [invoice.number, invoice.amountDuePence]));
}

test('a payment settles its own invoice before an older one', () => {
  const account = settleInvoices([buildInvoice(1, 3000), buildInvoice(2, 6000, { paidPence: 6000 })], 6000);

  expect(getAmountsDue(account)).toEqual({ 'INV-1': 3000, 'INV-2': 0 });
});

test('credit settles the oldest sent invoice first', () => {
  const account = settleInvoices([buildInvoice(2, 6000), buildInvoice(1, 3000)], 7500);

  expect(getAmountsDue(account)).toEqual({ 'INV-1': 0, 'INV-2': 1500 });
});

test('credit settles a sent invoice before an older draft', () => {
  const account = settleInvoices([buildInvoice(1, 3000, { sentAt: null }), buildInvoice(2, 6000)], 7000);

  expect(getAmountsDue(account)).toEqual({ 'INV-1': 2000, 'INV-2': 0 });
});

test('an overpayment is credit', () => {
  expect(settleInvoices([buildInvoice(1, 3000, { paidPence: 3500 })], 3500).creditPence).toBe(500);
});

test('the payment of a void invoice is credit', () => {
  expect(settleInvoices([buildInvoice(1, 3000, { paidPence: 3000, voidedAt: 1 })], 3000).creditPence).toBe(3000);
});

test('a refund in excess of the credit does not reopen a paid invoice', () => {
  const account = settleInvoices([buildInvoice(1, 5000, { paidPence: 5000 })], 3500);

  expect(account).toMatchObject({ invoices: [{ amountDuePence: 0 }], creditPence: -1500 });
});

test('a refund in excess of the credit is added to the last unpaid invoice', () => {
  const invoices = [buildInvoice(1, 5000, { paidPence: 5000 }), buildInvoice(2, 2000), buildInvoice(3, 4500)];

  expect(getAmountsDue(settleInvoices(invoices, 3500))).toEqual({ 'INV-1': 0, 'INV-2': 2000, 'INV-3': 6000 });
});
