import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { getInvoiceState, type InvoiceState } from '@dog-walker/domain/billing/getInvoiceState.ts';
import { isPayableByCard } from '@dog-walker/domain/billing/isPayableByCard.ts';
import { calculatePaymentTotals, type SettledInvoice } from '@dog-walker/domain/billing/settledInvoice.ts';
import type { Payment } from '@dog-walker/domain/model/billing.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { findRow, readRowsById } from '../../database/readRows.ts';
import { payments } from '../../database/tables/billing.ts';
import { CommandError } from '../CommandError.ts';
import { createMissingRowError } from '../getRow.ts';
import { getAvatarDogs, type ClientAvatarDog } from '../ledger/getAvatarDogs.ts';
import { getWalker } from '../walker/walkerQueries.ts';
import { listInconsistentInvoices, type Inconsistency } from './listInconsistentInvoices.ts';
import { listUnpaidInvoices } from './listUnpaidInvoices.ts';

export interface InvoiceDetail {
  invoice: SettledInvoice & { state: InvoiceState };
  /** The current row, which may be deleted. */
  client: Client;
  avatarDog: ClientAvatarDog | undefined;
  /** The payments that reference the invoice, in the order in which they were recorded. */
  payments: Payment[];
  inconsistency: Inconsistency | null;
  isPayableByCard: boolean;
  /** A payment prevents voiding, unless it has been refunded in full or the invoice is mismatched. */
  isVoidable: boolean;
}

export async function findInvoiceDetail(
  reader: Reader,
  invoiceId: string,
  currentDate: IsoDate,
): Promise<InvoiceDetail | null> {
  const invoice = await findRow(reader, 'invoice', invoiceId);
  if (!invoice) return null;
  const client = (await readRowsById(reader, 'client', [invoice.clientId])).get(invoice.clientId);
  if (!client) return null;

  const invoicePayments = await reader
    .select()
    .from(payments)
    .where(and(eq(payments.invoiceId, invoiceId), isNull(payments.deletedAt)))
    .orderBy(payments.createdAt, desc(payments.amountPence));
  const unpaidInvoices = await listUnpaidInvoices(reader, currentDate, client.id);
  const amountDuePence = unpaidInvoices.find(({ id }) => id === invoiceId)?.amountDuePence ?? 0;
  const paymentTotals = calculatePaymentTotals(invoicePayments);
  const unpaidPence = Math.max(0, invoice.totalPence - paymentTotals.receivedPence - paymentTotals.writtenOffPence);
  const creditAppliedPence = invoice.voidedAt === null ? unpaidPence - amountDuePence : 0;
  const state = getInvoiceState(invoice, amountDuePence, currentDate);

  const inconsistentInvoices = await listInconsistentInvoices(reader, client.id);
  const inconsistency = inconsistentInvoices.find(({ id }) => id === invoiceId)?.inconsistency ?? null;
  const hasMismatchedInvoice = inconsistentInvoices.some((other) => other.inconsistency === 'entryMismatch');
  const { acceptsCardPayments } = await getWalker(reader);

  return {
    invoice: { ...invoice, ...paymentTotals, creditAppliedPence, amountDuePence, state },
    client,
    avatarDog: (await getAvatarDogs(reader, [client.id])).get(client.id),
    payments: invoicePayments,
    inconsistency,
    isPayableByCard: isPayableByCard({ amountDuePence, acceptsCardPayments, hasMismatchedInvoice }),
    isVoidable: state !== 'void' && (sumAmountsPence(invoicePayments) === 0 || inconsistency === 'entryMismatch'),
  };
}

/** The invoice that a command acts on. Throws a CommandError if it is missing or void. */
export async function getActiveInvoiceDetail(
  reader: Reader,
  invoiceId: string,
  currentDate: IsoDate,
): Promise<InvoiceDetail> {
  const detail = await findInvoiceDetail(reader, invoiceId, currentDate);
  if (!detail) throw createMissingRowError('invoice');
  if (detail.invoice.state === 'void') throw new CommandError(`${detail.invoice.number} has been voided.`);
  return detail;
}
