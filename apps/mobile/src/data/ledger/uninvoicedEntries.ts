import type { LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import { and, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { invoices, ledgerEntries } from '../../database/tables/billing.ts';

/** The entries without an invoice or with a void one, in date order, for all clients or for `clientId`. */
export function listUninvoicedEntries(reader: Reader, clientId?: string): Promise<LedgerEntry[]> {
  const voidInvoiceIds = reader.select({ id: invoices.id }).from(invoices).where(isNotNull(invoices.voidedAt));
  const isUninvoiced = or(isNull(ledgerEntries.invoiceId), inArray(ledgerEntries.invoiceId, voidInvoiceIds));
  return reader
    .select()
    .from(ledgerEntries)
    .where(and(isUninvoiced, isNull(ledgerEntries.deletedAt), matchesIfSet(ledgerEntries.clientId, clientId)))
    .orderBy(ledgerEntries.serviceDate, ledgerEntries.description);
}
