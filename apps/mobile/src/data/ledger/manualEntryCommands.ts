import type { ManualEntryDetails } from '@dog-walker/domain/forms/billingForms.ts';
import { findRow } from '../../database/readRows.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { createInvoicedEntryError } from './createInvoicedEntryError.ts';

/** Adds a charge or a discount to the client's next invoice. Returns the entry id. */
export async function createManualEntry(
  context: CommandContext,
  clientId: string,
  details: ManualEntryDetails,
): Promise<string> {
  const id = context.createId();
  const amountPence = details.kind === 'discount' ? -details.amountPence : details.amountPence;
  context.describeChange(`New ${details.kind}: ${details.description}`);
  await context.writer.createRows('ledgerEntry', [
    {
      ...details,
      id,
      clientId,
      amountPence,
      quantity: 1,
      visitId: null,
      bookingId: null,
      dogId: null,
      invoiceId: null,
    },
  ]);
  return id;
}

/** Deletes an entry that has no visit. Throws a CommandError that names the invoice if the entry is invoiced. */
export async function deleteManualEntry(context: CommandContext, entryId: string): Promise<void> {
  const entry = await getRow(context.transaction, 'ledgerEntry', entryId);
  const invoice = await findRow(context.transaction, 'invoice', entry.invoiceId);
  if (invoice?.voidedAt === null) throw createInvoicedEntryError(invoice.number);
  context.describeChange(`${entry.description} removed from the ledger`);
  await context.writer.deleteRows('ledgerEntry', [entry]);
}
