import { expect, test } from 'vitest';
import { getLondonDate } from '../time/londonTime.ts';
import { getInvoiceState } from './getInvoiceState.ts';

const sentInvoice = { voidedAt: null, sentAt: 1, dueDate: '2027-06-30' };

test.each([
  ['2027-06-30T22:59:00Z', 'sent'],
  ['2027-06-30T23:00:00Z', 'overdue'],
])('an invoice due on 30 June is, at %s, %s', (time, expectedState) => {
  expect(getInvoiceState(sentInvoice, 5000, getLondonDate(Date.parse(time)))).toBe(expectedState);
});

test.each([
  ['void', 'paid', { voidedAt: 1 }, 0],
  ['paid', 'draft', { sentAt: null }, 0],
  ['draft', 'overdue', { sentAt: null }, 5000],
])('%s takes precedence over %s', (expectedState, _otherState, fields, amountDuePence) => {
  expect(getInvoiceState({ ...sentInvoice, ...fields }, amountDuePence, '2027-07-10')).toBe(expectedState);
});
