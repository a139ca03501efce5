import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Reader } from '../../database/Database.ts';
import { listUninvoicedEntries } from '../ledger/uninvoicedEntries.ts';

/** Whether `invoiceId` is void, and a new invoice for `clientId` would include an entry that it released. */
export async function canReissueInvoice(reader: Reader, invoiceId: string, clientId: string): Promise<boolean> {
  const entries = await listUninvoicedEntries(reader, clientId);
  return entries.some((entry) => entry.invoiceId === invoiceId) && sumAmountsPence(entries) > 0;
}
