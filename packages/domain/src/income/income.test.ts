import { expect, test } from 'vitest';
import { calculateAxisMaximumPence } from './calculateAxisMaximumPence.ts';
import { summarizeIncome } from './summarizeIncome.ts';
import { getTaxYear } from './taxYear.ts';

function buildPayments(...paymentDates) {
  return paymentDates.map((paymentDate) => ({ paymentDate, amountPence: 100 }));
}

test.each([
  ['2027-01-13', 2026],
  ['2027-04-05', 2026],
  ['2027-04-06', 2027],
])('%s is in the tax year that starts in %i', (date, expectedTaxYear) => {
  expect(getTaxYear(date)).toBe(expectedTaxYear);
});

test('accumulates each quarter from 6 April to the 5th of its last month', () => {
  const payments = buildPayments('2026-07-05', '2026-07-06', '2026-10-05', '2027-01-05', '2027-01-06');

  const { cumulativeQuarters } = summarizeIncome(payments, 2026);

  expect(cumulativeQuarters).toEqual([
    { startDate: '2026-04-06', endDate: '2026-07-05', amountPence: 100 },
    { startDate: '2026-04-06', endDate: '2026-10-05', amountPence: 300 },
    { startDate: '2026-04-06', endDate: '2027-01-05', amountPence: 400 },
    { startDate: '2026-04-06', endDate: '2027-04-05', amountPence: 500 },
  ]);
});

test('keeps the two Aprils of a tax year apart', () => {
  const { months } = summarizeIncome(buildPayments('2026-04-30', '2027-04-01', '2027-04-05'), 2026);

  expect(months.map((month) => month.amountPence)).toEqual([100, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 200]);
});

test.each([
  [[-500, 0], 1000],
  [[165_000, 9000], 180_000],
  [[200_000], 200_000],
])('ends the axis for %j at %i pence', (amountsPence, expectedPence) => {
  expect(calculateAxisMaximumPence(amountsPence)).toBe(expectedPence);
});
