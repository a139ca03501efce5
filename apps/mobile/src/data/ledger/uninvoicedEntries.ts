import type { LedgerEntry } from '@dog-walker/domain/model/billing.ts';
import { and, inArray, isNotNull, isNull, or, sql, type SQL } from 'drizzle-orm';
import { matchesIfSet } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { invoices, ledgerEntries } from '../../database/tables/billing.ts';

function matchUninvoicedEntries(reader: Reader): SQL | undefined {
  const voidInvoiceIds = reader.select({ id: invoices.id }).from(invoices).where(isNotNull(invoices.voidedAt));
  const isUninvoiced = or(isNull(ledgerEntries.invoiceId), inArray(ledgerEntries.invoiceId, voidInvoiceIds));
  return and(isUninvoiced, isNull(ledgerEntries.deletedAt));
}

/** The entries without an invoice or with a void one, in date order, for all clients or for `clientId`. */
export function listUninvoicedEntries(reader: Reader, clientId?: string): Promise<LedgerEntry[]> {
  return reader
    .select()
    .from(ledgerEntries)
    .where(and(matchUninvoicedEntries(reader), matchesIfSet(ledgerEntries.clientId, clientId)))
    .orderBy(ledgerEntries.serviceDate, ledgerEntries.description);
}

/** The total of those entries by client id. */
export async function getUninvoicedTotalsPence(reader: Reader): Promise<Map<string, number>> {
  const rows = await reader
    .select({ clientId: ledgerEntries.clientId, totalPence: sql<number>`sum(${ledgerEntries.amountPence})` })
    .from(ledgerEntries)
    .where(matchUninvoicedEntries(reader))
    .groupBy(ledgerEntries.clientId);
  return new Map(rows.map((row) => [row.clientId, row.totalPence]));
}
