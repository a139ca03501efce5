import type { LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import { getDurationMin } from '@dog-walker/domain/time/londonTime.ts';
import { eq, sql } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { bookings } from '../../database/tables/schedule.ts';
import { visits } from '../../database/tables/visit.ts';

/** What an invoice keeps of a visit. */
export interface VisitSnapshot {
  /** The booked length, which is what the client pays for. Without a booking, the logged length. */
  durationMin: number;
  dogNames: string[];
}

/** The snapshots of the visits that `entries` charge for, by visit id. */
export async function readVisitSnapshots(
  reader: Reader,
  entries: readonly LedgerEntry[],
): Promise<Map<string | null, VisitSnapshot>> {
  const rows = await reader
    .select({
      id: visits.id,
      dogIds: visits.dogIds,
      start: sql<number>`coalesce(${bookings.start}, ${visits.start})`,
      end: sql<number>`coalesce(${bookings.end}, ${visits.end})`,
    })
    .from(visits)
    .leftJoin(bookings, eq(bookings.id, visits.bookingId))
    .where(isOneOf(visits.id, compact(entries.map((entry) => entry.visitId))));
  const dogsById = await readRowsById(reader, 'dog', uniq(rows.flatMap((row) => row.dogIds)));

  return new Map(
    rows.map((row) => [
      row.id,
      { durationMin: getDurationMin(row), dogNames: compact(row.dogIds.map((dogId) => dogsById.get(dogId)?.name)) },
    ]),
  );
}
