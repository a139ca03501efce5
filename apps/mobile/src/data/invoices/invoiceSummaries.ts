import { getInvoiceState, type InvoiceState } from '@dog-walker/domain/billing/getInvoiceState.ts';
import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { invoices, payments } from '../../database/tables/billing.ts';
import { clients } from '../../database/tables/client.ts';

const { id, clientId, number, sequenceNumber, issueDate, dueDate, totalPence, sentAt, voidedAt, emailStatus } =
  invoices;

/** Every column that a list needs, without the snapshots. */
export const summaryColumns = {
  id,
  clientId,
  number,
  sequenceNumber,
  issueDate,
  dueDate,
  totalPence,
  sentAt,
  voidedAt,
  emailStatus,
};

export interface InvoiceSummary extends Pick<Invoice, keyof typeof summaryColumns> {
  amountDuePence: number;
  state: InvoiceState;
}

export interface InvoiceListItem extends InvoiceSummary {
  clientName: string;
  writtenOffPence: number;
}

interface ListOptions {
  condition: SQL | undefined;
  /** The result of `listUnpaidInvoices`. Every other invoice has no amount due. */
  unpaidInvoices: readonly InvoiceSummary[];
  currentDate: IsoDate;
}

/** The invoices that match `condition`, newest first. */
export async function readInvoiceListItems(
  reader: Reader,
  { condition, unpaidInvoices, currentDate }: ListOptions,
): Promise<InvoiceListItem[]> {
  const amountsDuePence = new Map(unpaidInvoices.map((invoice) => [invoice.id, invoice.amountDuePence]));
  // An invoice can be downloaded before its client.
  const clientName = sql<string>`coalesce(${clients.name}, ${invoices.recipient} ->> 'name')`;
  const writeOffTotal = reader
    .select({ totalPence: sql`coalesce(sum(${payments.amountPence}), 0)` })
    .from(payments)
    .where(and(eq(payments.invoiceId, id), eq(payments.method, 'writeOff'), isNull(payments.deletedAt)));
  const rows = await reader
    .select({ ...summaryColumns, clientName, writtenOffPence: sql<number>`${writeOffTotal}` })
    .from(invoices)
    .leftJoin(clients, eq(clients.id, clientId))
    .where(condition);
  return orderBy(rows, ['sequenceNumber', 'number'], ['desc', 'desc']).map((row) => {
    const amountDuePence = amountsDuePence.get(row.id) ?? 0;
    return { ...row, amountDuePence, state: getInvoiceState(row, amountDuePence, currentDate) };
  });
}
