import { deriveFullPaymentId } from '@dog-walker/domain/ids.ts';
import { and, desc, eq, gt, inArray, isNull } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { findRow } from '../../database/readRows.ts';
import { payments } from '../../database/tables/billing.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getActiveInvoiceDetail } from '../invoices/invoiceDetail.ts';

export type ManualMethod = 'bankTransfer' | 'cash';

async function getLastManualMethod(reader: Reader, clientId: string): Promise<ManualMethod> {
  const isManualReceipt = and(inArray(payments.method, ['bankTransfer', 'cash']), gt(payments.amountPence, 0));
  const [lastPayment] = await reader
    .select({ method: payments.method })
    .from(payments)
    .where(and(eq(payments.clientId, clientId), isNull(payments.deletedAt), isManualReceipt))
    .orderBy(desc(payments.createdAt))
    .limit(1);
  return lastPayment?.method === 'cash' ? 'cash' : 'bankTransfer';
}

/** After an earlier payment has been undone, the id for `paymentCount` can belong to a payment that must be kept. */
async function findFreePaymentId(reader: Reader, invoiceId: string, paymentCount: number): Promise<string> {
  let paymentIndex = paymentCount;
  while (await findRow(reader, 'payment', deriveFullPaymentId(invoiceId, paymentIndex))) paymentIndex++;
  return deriveFullPaymentId(invoiceId, paymentIndex);
}

/** Records a payment of the amount due. Without `method`, it uses that of the client's last manual payment. */
export async function markInvoicePaid(
  context: CommandContext,
  invoiceId: string,
  method?: ManualMethod,
): Promise<void> {
  const { transaction, currentDate } = context;
  const detail = await getActiveInvoiceDetail(transaction, invoiceId, currentDate);
  const { number, clientId, amountDuePence } = detail.invoice;
  if (amountDuePence === 0) throw new CommandError(`${number} is already paid.`);

  context.describeChange(`${number} marked paid`);
  await context.writer.createRows('payment', [
    {
      id: await findFreePaymentId(transaction, invoiceId, detail.payments.length),
      clientId,
      invoiceId,
      amountPence: amountDuePence,
      paymentDate: currentDate,
      method: method ?? (await getLastManualMethod(transaction, clientId)),
      createdAt: context.currentTime,
    },
  ]);
}
