import { expect, test } from 'vitest';
import { formatInvoiceState } from './formatInvoiceState.ts';

test.each([
  ['paid', 0, 'Paid'],
  ['paid', 2000, 'Part written off'],
  ['paid', 5000, 'Written off'],
  ['sent', 2000, 'Sent'],
])('a %s £50 invoice with %i pence written off is labelled "%s"', (state, writtenOffPence, expectedLabel) => {
  expect(formatInvoiceState(state, { totalPence: 5000, writtenOffPence })).toBe(expectedLabel);
});
