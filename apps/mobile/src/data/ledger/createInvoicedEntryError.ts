import { CommandError } from '../CommandError.ts';

export function createInvoicedEntryError(invoiceNumber: string): CommandError {
  return new CommandError(`This is on invoice ${invoiceNumber}. Void that invoice first.`);
}
