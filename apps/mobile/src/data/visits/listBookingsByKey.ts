import { compact, differenceBy, uniq } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { addBookingDetails, type BookingDetails, type BookingKey } from '../bookings/bookingDetails.ts';
import { listBookings } from '../bookings/bookingQueries.ts';

/** The bookings among `keys` that still exist, in that order. For one group, the number of queries is constant. */
export async function listBookingsByKey(reader: Reader, keys: readonly BookingKey[]): Promise<BookingDetails[]> {
  const rowsById = await readRowsById(
    reader,
    'booking',
    keys.map((key) => key.id),
  );
  const rows = [...rowsById.values()].filter((row) => row.deletedAt === null);
  const candidates = await addBookingDetails(reader, rows);
  const occurrenceKeys = differenceBy(keys, rows, ({ id }) => id);
  for (const date of uniq(compact(occurrenceKeys.map((key) => key.occurrenceDate)))) {
    candidates.push(...(await listBookings(reader, { startDate: date, endDate: date })));
  }
  return compact(keys.map((key) => candidates.find((booking) => booking.id === key.id)));
}
