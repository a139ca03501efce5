import type { Charge } from './calculateCharges.ts';

export type CancellationFee = 'none' | 'half' | 'full';

/** `bookedCharges` is what the booking would have cost. Half of an odd amount rounds in the client's favour. */
export function calculateCancellationCharges(bookedCharges: readonly Charge[], fee: CancellationFee): Charge[] {
  if (fee === 'none') return [];
  return bookedCharges.map(({ dogId, description, amountPence }) => ({
    dogId,
    description: `${description} (cancelled, ${fee} charge)`,
    quantity: 1,
    amountPence: fee === 'half' ? Math.floor(amountPence / 2) : amountPence,
  }));
}
