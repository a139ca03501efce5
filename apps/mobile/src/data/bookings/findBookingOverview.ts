import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { Recurrence } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { and, eq, isNull } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { ledgerEntries } from '../../database/tables/billing.ts';
import { getWalker } from '../walker/walkerQueries.ts';
import type { BookingDetails, BookingKey } from './bookingDetails.ts';
import { findBooking } from './bookingQueries.ts';
import { listLaterDetachedOccurrences } from './bookingRows.ts';
import { findRecurrence } from './seriesSegments.ts';

export interface BookingOverview {
  booking: BookingDetails;
  walker: Walker;
  recurrence: Recurrence | null;
  laterDetachedCount: number;
  /** The total of the booking's ledger entries. */
  chargedPence: number;
}

export async function findBookingOverview(reader: Reader, key: BookingKey): Promise<BookingOverview | null> {
  const booking = await findBooking(reader, key);
  if (!booking) return null;
  const entries = await reader
    .select()
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.bookingId, key.id), isNull(ledgerEntries.deletedAt)));
  return {
    booking,
    walker: await getWalker(reader),
    recurrence: await findRecurrence(reader, booking),
    laterDetachedCount: (await listLaterDetachedOccurrences(reader, booking)).length,
    chargedPence: sumAmountsPence(entries),
  };
}
