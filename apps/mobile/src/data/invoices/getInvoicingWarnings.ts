import { desc } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { invoices } from '../../database/tables/billing.ts';
import { getSyncState } from '../../sync/syncState.ts';
import { getWalker } from '../walker/walkerQueries.ts';

/** What the walker should know before drafting, because an invoice's snapshot and number never change. */
export interface InvoicingWarnings {
  /** Reported before the first invoice only, because a walker can choose to take cash alone. */
  isBankTextMissing: boolean;
  /** This device's `invoiceNumberSuffix`, unless it is empty or the latest invoice already has it. */
  newSuffix: string | null;
}

export async function getInvoicingWarnings(reader: Reader): Promise<InvoicingWarnings> {
  const { bankText } = await getWalker(reader);
  const { invoiceNumberSuffix: suffix } = await getSyncState(reader);
  const [latestInvoice] = await reader
    .select({ number: invoices.number })
    .from(invoices)
    .orderBy(desc(invoices.sequenceNumber))
    .limit(1);
  return {
    isBankTextMissing: !latestInvoice && bankText === '',
    newSuffix: suffix === '' || latestInvoice?.number.endsWith(suffix) ? null : suffix,
  };
}
