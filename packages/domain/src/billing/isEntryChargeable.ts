import { deriveLedgerEntryId } from '../ids.ts';
import type { LedgerEntry } from '../model/billing.ts';
import type { Visit } from '../model/visit.ts';

/**
 * Whether `entry`, which belongs to `visit` or to its booking, must exist. Either can be deleted. Rows merge one by
 * one, so after concurrent changes the visit decides: each of its dogs is charged once, and nothing else is.
 */
export function isEntryChargeable(
  entry: Pick<LedgerEntry, 'id' | 'kind' | 'dogId' | 'deletedAt'>,
  visit: Pick<Visit, 'id' | 'bookingId' | 'type' | 'dogIds' | 'deletedAt'>,
): boolean {
  if (visit.deletedAt !== null) return entry.kind === 'cancellation' && entry.deletedAt === null;
  if (entry.kind !== visit.type) return false;
  const dogIndex = visit.dogIds.findIndex((dogId) => dogId === entry.dogId);
  if (visit.type === 'walk') return dogIndex >= 0;

  const isStayEntry = entry.id === deriveLedgerEntryId(visit.bookingId ?? visit.id, 'sit', null);
  // A further dog has an entry only if the extra-dog rate was set, so its deleted entry is not restored.
  return isStayEntry || (dogIndex > 0 && entry.deletedAt === null);
}
