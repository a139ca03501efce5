import { expect, test } from 'vitest';
import { calculateOwedTotals } from './calculateOwedTotals.ts';

test('splits a balance into overdue, sent and unsent amounts', () => {
  const totals = calculateOwedTotals(new Map([['client-1', 10_000]]), [
    { clientId: 'client-1', state: 'overdue', amountDuePence: 1000 },
    { clientId: 'client-1', state: 'sent', amountDuePence: 2000 },
    { clientId: 'client-1', state: 'draft', amountDuePence: 3000 },
  ]);

  expect(totals).toEqual({ owedPence: 10_000, overduePence: 1000, sentPence: 2000, unsentPence: 7000 });
});

test('one client’s credit does not reduce another’s debt', () => {
  const balancesPence = new Map(Object.entries({ 'client-1': 3000, 'client-2': -2000 }));

  expect(calculateOwedTotals(balancesPence, []).owedPence).toBe(3000);
});

test('no part is negative when a balance is below the amount due', () => {
  const totals = calculateOwedTotals(new Map([['client-1', 4000]]), [
    { clientId: 'client-1', state: 'sent', amountDuePence: 5000 },
  ]);

  expect(totals).toEqual({ owedPence: 4000, overduePence: 0, sentPence: 4000, unsentPence: 0 });
});
