import { isEntryChargeable } from '@dog-walker/domain/billing/isEntryChargeable.ts';
import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import type { LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import type { EntityName } from '@dog-walker/domain/model/entities.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import type { VersionedRow } from '@dog-walker/domain/sync/mergeSyncOps.ts';
import type { FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import { and, eq, isNull, or } from 'drizzle-orm';
import { compact, difference, uniq } from 'es-toolkit';
import { isOneOf } from '../../database/isOneOf.ts';
import { ledgerEntries } from '../../database/tables/billing.ts';
import { readVersionedRows } from '../sync/versionedRows.ts';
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

/** The rows of `entity` in `mergedRows`, and the stored rows of the `ids` that are not among them. */
async function readCurrentRows(
  lock: WalkerLock,
  mergedRows: readonly VersionedRow[],
  entity: EntityName,
  ids: readonly string[],
): Promise<VersionedRow[]> {
  const entityRows = mergedRows.filter((row) => row.entity === entity);
  const mergedIds = entityRows.map((row) => row.id);
  const targets = difference(ids, mergedIds).map((recordId) => ({ entity, recordId }));
  return [...entityRows, ...(await readVersionedRows(lock, targets))];
}

/** The entries of `visits`, and the cancellation charges of their bookings. */
async function listStoredEntryIds({ transaction, account }: WalkerLock, visits: readonly Visit[]): Promise<string[]> {
  const { id, walkerId, visitId, bookingId } = ledgerEntries;
  const visitIds = visits.map((visit) => visit.id);
  const bookingIds = visits.map((visit) => visit.bookingId);
  const isCancellationCharge = and(isNull(visitId), isOneOf(bookingId, bookingIds));
  const entries = await transaction
    .select({ id })
    .from(ledgerEntries)
    .where(and(eq(walkerId, account.id), or(isOneOf(visitId, visitIds), isCancellationCharge)));
  return entries.map((entry) => entry.id);
}

/** Returns `mergedRows`, with ledger entries deleted or restored to match each visit that those rows affect. */
export async function reconcileVisitCharges(lock: WalkerLock, mergedRows: VersionedRow[]): Promise<VersionedRow[]> {
  const visitIds = uniq(compact(mergedRows.map(findAffectedVisitId)));
  if (visitIds.length === 0) return mergedRows;
  const visitRows = await readCurrentRows(lock, mergedRows, 'visit', visitIds);
  const visitsById = new Map(visitRows.map(({ id, fields }) => [id, { ...fields, id } as Visit]));
  const storedEntryIds = await listStoredEntryIds(lock, [...visitsById.values()]);
  const entryRows = await readCurrentRows(lock, mergedRows, 'ledgerEntry', storedEntryIds);

  const inconsistentRows = entryRows.filter(({ id, fields }) => {
    const visit = visitsById.get(findEntryVisitId(fields) ?? '');
    return visit && isEntryChargeable({ ...fields, id } as LedgerEntry, visit) !== (fields.deletedAt === null);
  });
  // `fieldTimes` stays as it is, so that the correction does not win against an operation that is still to arrive.
  const correctedRows = inconsistentRows.map((row) => ({
    ...row,
    fields: { ...row.fields, deletedAt: row.fields.deletedAt === null ? lock.currentTime : null },
  }));
  return [...difference(mergedRows, inconsistentRows), ...correctedRows];
}
