import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { describePayment } from '@dog-walker/domain/billing/describePayment.ts';
import type { LedgerEntry, Payment } from '@dog-walker/domain/model/billing.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, eq, isNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { invoices, ledgerEntries, payments } from '../../database/tables/billing.ts';
import { readInvoiceListItems, type InvoiceListItem } from '../invoices/invoiceSummaries.ts';
import { listUnpaidInvoices } from '../invoices/listUnpaidInvoices.ts';
import { getWalker } from '../walker/walkerQueries.ts';

interface AccountMovement {
  /** Of the ledger entry or the payment. */
  id: string;
  entity: 'ledgerEntry' | 'payment';
  kind: LedgerEntry['kind'] | Payment['method'];
  description: string;
  date: IsoDate;
  /** The effect on the balance, so a payment is negative. */
  amountPence: number;
  invoiceId: string | null;
  visitId: string | null;
}

export interface StatementLine extends AccountMovement {
  /** Undefined when `invoiceId` is null or references a void invoice. */
  invoice: InvoiceListItem | undefined;
  /** The running balance after this line. */
  balancePence: number;
}

export interface Statement {
  /** A deleted client has a statement too. */
  client: Client;
  isSubscribed: boolean;
  balancePence: number;
  uninvoicedPence: number;
  /** Newest first, like `invoices`. */
  lines: StatementLine[];
  invoices: InvoiceListItem[];
}

/** In date order. On one date, entries precede payments. */
async function listMovements(reader: Reader, clientId: string): Promise<AccountMovement[]> {
  const { id, kind, description, serviceDate, amountPence, invoiceId, visitId } = ledgerEntries;
  const entryRows = await reader
    .select({ id, kind, description, date: serviceDate, amountPence, invoiceId, visitId })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.clientId, clientId), isNull(ledgerEntries.deletedAt)))
    .orderBy(serviceDate, description);
  const paymentRows = await reader
    .select()
    .from(payments)
    .where(and(eq(payments.clientId, clientId), isNull(payments.deletedAt)))
    .orderBy(payments.createdAt);

  const entryMovements = entryRows.map((entry): AccountMovement => ({ ...entry, entity: 'ledgerEntry' }));
  const paymentMovements = paymentRows.map((payment): AccountMovement => ({
    id: payment.id,
    entity: 'payment',
    kind: payment.method,
    description: describePayment(payment),
    date: payment.paymentDate,
    amountPence: -payment.amountPence,
    invoiceId: payment.invoiceId,
    visitId: null,
  }));
  return sortBy([...entryMovements, ...paymentMovements], ['date']);
}

export async function findStatement(reader: Reader, clientId: string, currentDate: IsoDate): Promise<Statement | null> {
  const client = (await readRowsById(reader, 'client', [clientId])).get(clientId);
  if (!client) return null;
  const clientInvoices = await readInvoiceListItems(reader, {
    condition: eq(invoices.clientId, clientId),
    unpaidInvoices: await listUnpaidInvoices(reader, currentDate, clientId),
    currentDate,
  });
  const activeInvoicesById = new Map<string | null, InvoiceListItem>(
    clientInvoices.filter((invoice) => invoice.state !== 'void').map((invoice) => [invoice.id, invoice]),
  );

  let balancePence = 0;
  const lines = (await listMovements(reader, clientId)).map((movement) => {
    balancePence += movement.amountPence;
    return { ...movement, invoice: activeInvoicesById.get(movement.invoiceId), balancePence };
  });
  return {
    client,
    isSubscribed: (await getWalker(reader)).isSubscribed,
    balancePence,
    uninvoicedPence: sumAmountsPence(lines.filter((line) => line.entity === 'ledgerEntry' && !line.invoice)),
    lines: lines.reverse(),
    invoices: clientInvoices,
  };
}
