import {
  invoiceEmailsResponseSchema,
  MAX_DAILY_INVOICE_EMAIL_COUNT,
  type InvoiceEmailsResponse,
} from '@dog-walker/domain/api/billing.ts';
import { CommandError } from '../CommandError.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

/** Has the server email `invoiceIds`. Their `emailStatus` and `sentAt` then arrive by sync. */
export async function requestInvoiceEmails(
  { syncEngine, apiClient }: AppRuntime,
  invoiceIds: readonly string[],
): Promise<InvoiceEmailsResponse> {
  // The server needs the invoices, and every payment and address change that affects their emails.
  if (!(await syncEngine.runSync())) throw new CommandError('Nothing was emailed. Check your signal and try again.');
  const response = await apiClient.sendRequest({
    method: 'POST',
    path: '/invoice-emails',
    body: { invoiceIds: invoiceIds.slice(0, MAX_DAILY_INVOICE_EMAIL_COUNT) },
    responseSchema: invoiceEmailsResponseSchema,
  });
  await syncEngine.runSync();
  return response;
}
