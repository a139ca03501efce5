import { getNextSequenceNumber } from '@dog-walker/domain/billing/invoiceNumber.ts';
import { max } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { invoices } from '../../database/tables/billing.ts';
import { getSyncState } from '../../sync/syncState.ts';
import { getWalker } from '../walker/walkerQueries.ts';

export interface InvoiceNumbering {
  /** Null when no invoice exists. */
  highestSequenceNumber: number | null;
  nextSequenceNumber: number;
  /** This device's `invoiceNumberSuffix`. */
  suffix: string;
}

export async function getInvoiceNumbering(reader: Reader): Promise<InvoiceNumbering> {
  const [highest] = await reader.select({ sequenceNumber: max(invoices.sequenceNumber) }).from(invoices);
  const highestSequenceNumber = highest?.sequenceNumber ?? null;
  return {
    highestSequenceNumber,
    nextSequenceNumber: getNextSequenceNumber((await getWalker(reader)).nextInvoiceNo, highestSequenceNumber),
    suffix: (await getSyncState(reader)).invoiceNumberSuffix,
  };
}
