import { isEntryChargeable } from '@dog-walker/domain/billing/isEntryChargeable.ts';
import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import type { VersionedRow } from '@dog-walker/domain/sync/mergeSyncOps.ts';
import type { FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import { and, eq, or } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { isOneOf } from '../../database/isOneOf.ts';
import { ledgerEntries } from '../../database/tables/billing.ts';
import { visits } from '../../database/tables/visit.ts';
import { readVersionedRows, writeVersionedRows } from '../sync/versionedRows.ts';
import type { WalkerLock } from '../sync/withWalkerLock.ts';

/** For a cancellation charge, the id that a visit of its booking has. */
function findEntryVisitId({ visitId, bookingId }: FieldValues): string | null {
  if (typeof visitId === 'string') return visitId;
  return typeof bookingId === 'string' ? deriveVisitId(bookingId) : null;
}

function findAffectedVisitId({ entity, id, fields }: VersionedRow): string | null {
  if (entity === 'visit') return id;
  return entity === 'ledgerEntry' ? findEntryVisitId(fields) : null;
}

/** The entries that exist and must not, and those that are deleted and must exist. */
async function listInconsistentEntryIds({ transaction, account }: WalkerLock, visitIds: string[]): Promise<string[]> {
  const storedVisits = await transaction
    .select({
      id: visits.id,
      bookingId: visits.bookingId,
      type: visits.type,
      dogIds: visits.dogIds,
      deletedAt: visits.deletedAt,
    })
    .from(visits)
    .where(and(eq(visits.walkerId, account.id), isOneOf(visits.id, visitIds)));
  const bookingIds = storedVisits.map((visit) => visit.bookingId);

  const { id, walkerId, visitId, bookingId, kind, dogId, deletedAt } = ledgerEntries;
  const entries = await transaction
    .select({ id, visitId, bookingId, kind, dogId, deletedAt })
    .from(ledgerEntries)
    .where(and(eq(walkerId, account.id), or(isOneOf(visitId, visitIds), isOneOf(bookingId, bookingIds))));

  const visitsById = new Map(storedVisits.map((visit) => [visit.id, visit]));
  return entries
    .filter((entry) => {
      const visit = visitsById.get(findEntryVisitId(entry) ?? '');
      return visit && isEntryChargeable(entry, visit) !== (entry.deletedAt === null);
    })
    .map((entry) => entry.id);
}

/** Deletes or restores ledger entries so that they match each visit that `writtenRows` affect. */
export async function reconcileVisitCharges(lock: WalkerLock, writtenRows: readonly VersionedRow[]): Promise<void> {
  const visitIds = compact(writtenRows.map(findAffectedVisitId));
  if (visitIds.length === 0) return;
  const entryIds = await listInconsistentEntryIds(lock, visitIds);
  if (entryIds.length === 0) return;

  const entries = await readVersionedRows(
    lock,
    entryIds.map((recordId) => ({ entity: 'ledgerEntry', recordId })),
  );
  // `fieldTimes` stays as it is, so that the correction does not win against an operation that is still to arrive.
  for (const { fields } of entries) fields.deletedAt = fields.deletedAt === null ? lock.currentTime : null;
  await writeVersionedRows(lock, entries);
}
