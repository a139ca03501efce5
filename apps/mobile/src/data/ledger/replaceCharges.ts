import type { Charge } from '@dog-walker/domain/billing/calculateCharges.ts';
import { deriveLedgerEntryId } from '@dog-walker/domain/ids.ts';
import type { LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import type { ServiceType } from '@dog-walker/domain/model/fieldSchemas.ts';
import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import { compact, differenceBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import { invoices, ledgerEntries } from '../../database/tables/billing.ts';
import type { NewRow } from '../../sync/SyncedWriter.ts';
import type { CommandContext } from '../executeCommand.ts';
import { createInvoicedEntryError } from './createInvoicedEntryError.ts';

/** The charges of a booking, or of a visit without one. `visitId` is null for a cancellation. */
export type ChargeSet = Pick<LedgerEntry, 'clientId' | 'serviceDate'> & {
  serviceType: ServiceType;
  charges: readonly Charge[];
} & ({ bookingId: string; visitId: string | null } | { bookingId: null; visitId: string });

function buildEntries({ serviceType, charges, ...source }: ChargeSet): NewRow<'ledgerEntry'>[] {
  const sourceId = source.bookingId === null ? source.visitId : source.bookingId;
  const kind = source.visitId === null ? 'cancellation' : serviceType;
  return charges.map((charge, index) => ({
    ...source,
    ...charge,
    id: deriveLedgerEntryId(sourceId, kind, serviceType === 'sit' && index === 0 ? null : charge.dogId),
    kind,
    invoiceId: null,
  }));
}

function matchEntries(chargeSets: readonly ChargeSet[]): SQL | undefined {
  const bookingIds = compact(chargeSets.map((chargeSet) => chargeSet.bookingId));
  const visitIds = compact(chargeSets.map((chargeSet) => chargeSet.visitId));
  return or(isOneOf(ledgerEntries.bookingId, bookingIds), isOneOf(ledgerEntries.visitId, visitIds));
}

/**
 * Makes each of `chargeSets` the only ledger entries of its booking or visit. Throws a CommandError that names the
 * invoice if an existing entry is invoiced.
 */
export async function replaceCharges(context: CommandContext, chargeSets: readonly ChargeSet[]): Promise<void> {
  const storedEntries = await context.transaction
    .select({ id: ledgerEntries.id, invoiceNumber: invoices.number })
    .from(ledgerEntries)
    .leftJoin(invoices, and(eq(invoices.id, ledgerEntries.invoiceId), isNull(invoices.voidedAt)))
    .where(and(matchEntries(chargeSets), isNull(ledgerEntries.deletedAt)));

  const invoiceNumber = storedEntries.find((entry) => entry.invoiceNumber)?.invoiceNumber;
  if (invoiceNumber) throw createInvoicedEntryError(invoiceNumber);

  const entries = chargeSets.flatMap(buildEntries);
  await context.writer.deleteRows(
    'ledgerEntry',
    differenceBy(storedEntries, entries, (entry) => entry.id),
  );
  await context.writer.createRows('ledgerEntry', entries);
}
