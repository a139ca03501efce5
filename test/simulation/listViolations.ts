import { isDeepStrictEqual } from 'node:util';
import { entityNames, entitySchemas } from '@dog-walker/domain/model/entities.ts';
import { listInconsistentInvoices } from '@dog-walker/mobile/data/invoices/listInconsistentInvoices.ts';
import { syncedTables as deviceTables } from '@dog-walker/mobile/database/syncedTables.ts';
import { syncedTables as serverTables } from '@dog-walker/server/database/syncedTables.ts';
import { eq } from 'drizzle-orm';
import { groupBy, keyBy, mapValues, pick, union, uniqBy } from 'es-toolkit';

const ERROR_LOG_LEVEL = 50;

/** Every synced row by entity, deleted rows included. */
async function readSnapshot(selectRows) {
  const snapshot = {};
  for (const entity of entityNames) {
    snapshot[entity] = (await selectRows(entity)).map((row) => pick(row, Object.keys(entitySchemas[entity].shape)));
  }
  return snapshot;
}

function listRepeatedGroups(items, getKey) {
  return Object.entries(groupBy(items, getKey)).filter(([, group]) => group.length > 1);
}

async function listDeviceViolations(device, serverSnapshot) {
  const snapshot = await readSnapshot((entity) =>
    device.runQuery((reader) => reader.select().from(deviceTables[entity])),
  );
  const differences = entityNames.flatMap((entity) => {
    const [deviceRows, serverRows] = [snapshot, serverSnapshot].map((rows) => keyBy(rows[entity], ({ id }) => id));
    return union(Object.keys(deviceRows), Object.keys(serverRows))
      .filter((id) => !isDeepStrictEqual(deviceRows[id], serverRows[id]))
      .map((id) => `Divergence: ${entity} ${id} differs between device ${device.name} and the server`);
  });
  const queuedOps = (await device.listSyncOps()).map(
    ({ entity, rejection }) => `Queue: device ${device.name} holds a ${entity} op (${rejection?.message ?? 'pending'})`,
  );
  return [...differences, ...queuedOps];
}

function listLostRows(rows, history) {
  return history
    .listRequiredRows()
    .filter(({ entity, id }) => !rows[entity].some((row) => row.id === id))
    .map(({ entity, id }) => `Lost row: ${entity} ${id} was saved and does not exist`);
}

function listRepeatedCharges(rows) {
  const bookedEntries = rows.ledgerEntry.filter(({ bookingId }) => bookingId);
  return listRepeatedGroups(bookedEntries, ({ bookingId, dogId }) => `booking ${bookingId}, dog ${dogId}`).map(
    ([key, entries]) => `Repeated charge: ${key} has ${entries.length} entries`,
  );
}

/** A walk has exactly one entry for each dog. A sit has one in total, because the walker has no extra-dog sit rate. */
function listMischargedVisits(rows) {
  return rows.visit.flatMap(({ id, bookingId, type, dogIds }) => {
    const entries = rows.ledgerEntry.filter((entry) =>
      bookingId ? entry.bookingId === bookingId : entry.visitId === id,
    );
    const chargedDogIds = entries.map(({ dogId }) => dogId);
    const isChargedOnce =
      type === 'sit' ? entries.length === 1 : isDeepStrictEqual(chargedDogIds.toSorted(), dogIds.toSorted());
    const kinds = entries.map(({ kind }) => kind);
    if (isChargedOnce && kinds.every((kind) => kind === type)) return [];
    return [`Mischarged visit: ${type} ${id} has ${dogIds.length} dogs and the entries [${kinds}]`];
  });
}

function listOrphanedCharges(rows) {
  return rows.ledgerEntry
    .filter(({ visitId }) => visitId && !rows.visit.some(({ id }) => id === visitId))
    .map(({ id, visitId }) => `Orphaned charge: entry ${id} belongs to the deleted visit ${visitId}`);
}

/** Devices that mark an invoice paid while they know the same payments must record one payment between them. */
function listRepeatedFullPayments(rows, fullPayments) {
  const storedPayments = uniqBy(fullPayments, ({ paymentId }) => paymentId).filter(({ paymentId }) =>
    rows.payment.some(({ id }) => id === paymentId),
  );
  return listRepeatedGroups(storedPayments, ({ invoiceId, knownPaymentIds }) => `${invoiceId}/${knownPaymentIds}`).map(
    ([, [{ invoiceId }]]) => `Repeated payment: invoice ${invoiceId} was marked paid more than once`,
  );
}

function listRepeatedInvoiceNumbers(rows) {
  return listRepeatedGroups(rows.invoice, ({ number }) => number).map(
    ([number]) => `Repeated invoice number: ${number}`,
  );
}

/** Of the invoices that list one entry, all but one must be inconsistent. */
function listUnreportedDoubleInvoicing(rows, inconsistentInvoices) {
  const unreportedLines = rows.invoice
    .filter(({ id, voidedAt }) => voidedAt === null && !inconsistentInvoices.some((invoice) => invoice.id === id))
    .flatMap(({ number, lines }) => lines.map(({ ledgerEntryId }) => ({ number, ledgerEntryId })));
  return listRepeatedGroups(unreportedLines, ({ ledgerEntryId }) => ledgerEntryId).map(
    ([entryId, lines]) => `Unreported double invoicing: entry ${entryId} is on ${lines.map(({ number }) => number)}`,
  );
}

/** Returns one message for each violated invariant. Call it after every device has synced without faults. */
export async function listViolations({ server, devices, history, fullPayments, unexpectedErrors }) {
  const [walker] = await devices[0].listRows('walker');
  const snapshot = await readSnapshot((entity) => {
    const table = serverTables[entity];
    return server.dependencies.database.select().from(table).where(eq(table.walkerId, walker.id));
  });
  const rows = mapValues(snapshot, (entityRows) => entityRows.filter(({ deletedAt }) => deletedAt === null));
  return [
    ...unexpectedErrors.map((error) => `Unexpected error: ${error.stack}`),
    ...server.logLines
      .filter((line) => JSON.parse(line).level >= ERROR_LOG_LEVEL)
      .map((line) => `Server error: ${line}`),
    ...(await Promise.all(devices.map((device) => listDeviceViolations(device, snapshot)))).flat(),
    ...listLostRows(rows, history),
    ...listRepeatedCharges(rows),
    ...listMischargedVisits(rows),
    ...listOrphanedCharges(rows),
    ...listRepeatedFullPayments(rows, fullPayments),
    ...listRepeatedInvoiceNumbers(rows),
    ...listUnreportedDoubleInvoicing(rows, await devices[0].runQuery(listInconsistentInvoices)),
  ];
}
