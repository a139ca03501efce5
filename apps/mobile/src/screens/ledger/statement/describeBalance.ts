import { formatPence } from '@dog-walker/domain/money.ts';

/** "£30.00 owed", "£10.00 credit" or "Settled". */
export function describeBalance(balancePence: number): string {
  if (balancePence === 0) return 'Settled';
  return `${formatPence(Math.abs(balancePence))} ${balancePence < 0 ? 'credit' : 'owed'}`;
}
