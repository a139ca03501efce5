import type { Charge } from '@dog-walker/domain/billing/calculateCharges.ts';
import { deriveLedgerEntryId } from '@dog-walker/domain/ids.ts';
import type { LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import type { ServiceType } from '@dog-walker/domain/model/fieldSchemas.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { differenceBy } from 'es-toolkit';
import { invoices, ledgerEntries } from '../../database/tables/billing.ts';
import type { CommandContext } from '../executeCommand.ts';
import { createInvoicedEntryError } from './createInvoicedEntryError.ts';

/** `visitId` is null for a cancellation. */
type ChargeSource = Pick<LedgerEntry, 'clientId' | 'serviceDate'> & { serviceType: ServiceType } & (
    { bookingId: string; visitId: string | null } | { bookingId: null; visitId: string }
  );

/**
 * Makes `charges` the only ledger entries of a booking, or of a visit without one. Throws a CommandError that names
 * the invoice if an existing entry is invoiced.
 */
export async function replaceCharges(
  context: CommandContext,
  source: ChargeSource,
  charges: readonly Charge[],
): Promise<void> {
  const sourceId = source.bookingId === null ? source.visitId : source.bookingId;
  const sourceColumn = source.bookingId === null ? ledgerEntries.visitId : ledgerEntries.bookingId;
  const storedEntries = await context.transaction
    .select({ id: ledgerEntries.id, invoiceNumber: invoices.number })
    .from(ledgerEntries)
    .leftJoin(invoices, and(eq(invoices.id, ledgerEntries.invoiceId), isNull(invoices.voidedAt)))
    .where(and(eq(sourceColumn, sourceId), isNull(ledgerEntries.deletedAt)));

  const invoiceNumber = storedEntries.find((entry) => entry.invoiceNumber)?.invoiceNumber;
  if (invoiceNumber) throw createInvoicedEntryError(invoiceNumber);

  const { serviceType, ...sourceFields } = source;
  const kind: LedgerEntry['kind'] = source.visitId === null ? 'cancellation' : serviceType;
  const entries = charges.map((charge, index) => ({
    ...sourceFields,
    ...charge,
    id: deriveLedgerEntryId(sourceId, kind, serviceType === 'sit' && index === 0 ? null : charge.dogId),
    kind,
    invoiceId: null,
  }));
  await context.writer.deleteRows(
    'ledgerEntry',
    differenceBy(storedEntries, entries, (entry) => entry.id),
  );
  await context.writer.createRows('ledgerEntry', entries);
}
