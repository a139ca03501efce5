import { expect, test } from 'vitest';
import { findFreeInvoiceNumberSuffix, formatInvoiceNumber, getNextSequenceNumber } from './invoiceNumber.ts';

test.each([
  [43, '', 'INV-0043'],
  [43, 'B', 'INV-0043B'],
  [12_345, '', 'INV-12345'],
])('formats %i with the suffix %j as %s', (sequenceNumber, suffix, expected) => {
  expect(formatInvoiceNumber('INV-', sequenceNumber, suffix)).toBe(expected);
});

test.each([
  [1, null, 1],
  [200, 7, 200],
  [1, 7, 8],
])('with nextInvoiceNo %i and highest number %j the next is %i', (nextInvoiceNo, highest, expected) => {
  expect(getNextSequenceNumber(nextInvoiceNo, highest)).toBe(expected);
});

test.each([
  [[], ''],
  [[''], 'B'],
  [['B'], ''],
  [['', 'B', 'D'], 'C'],
  [['', ...'BCDEFGHIJKLMNOPQRSTUVWXYZ'], 'AA'],
])('the first suffix outside %j is %j', (reservedSuffixes, expected) => {
  expect(findFreeInvoiceNumberSuffix(reservedSuffixes)).toBe(expected);
});
