import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { isPayableByCard } from '@dog-walker/domain/billing/isPayableByCard.ts';
import { calculatePaymentTotals, type SettledInvoice } from '@dog-walker/domain/billing/settledInvoice.ts';
import { settleInvoices } from '@dog-walker/domain/billing/settleInvoices.ts';
import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/openDatabase.ts';
import { invoices, ledgerEntries, payments } from '../../database/tables/billing.ts';
import { clients } from '../../database/tables/client.ts';
import { walkers } from '../../database/tables/walker.ts';

type Reader = Database | Transaction;

interface InvoiceSettlement {
  invoice: SettledInvoice;
  /** Whether the entries that reference `invoice` differ from its lines in count or in total. */
  isMismatched: boolean;
  /** The same for any invoice of the client. It suspends the client's reminders and card buttons. */
  hasMismatchedInvoice: boolean;
}

export interface InvoiceContext extends InvoiceSettlement {
  walker: Pick<Walker, 'id' | 'email' | 'acceptsCardPayments'>;
  /** The client's current address. */
  clientEmail: Client['email'];
  isPayableByCard: boolean;
}

export function matchInvoice(walkerId: string, invoiceId: string): SQL | undefined {
  return and(eq(invoices.walkerId, walkerId), eq(invoices.id, invoiceId));
}

async function readSettlement(reader: Reader, walkerId: string, invoice: Invoice): Promise<InvoiceSettlement> {
  const { id, number, sequenceNumber, issueDate, totalPence, sentAt, voidedAt } = invoices;
  const lineCount = sql`jsonb_array_length(${invoices.lines})`;
  const entryComparison = reader
    .select({ isMismatched: sql`count(*) <> ${lineCount} or sum(${ledgerEntries.amountPence}) <> ${totalPence}` })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.walkerId, walkerId), eq(ledgerEntries.invoiceId, id), isNull(ledgerEntries.deletedAt)));
  const isMismatched = sql<boolean>`${entryComparison}`;
  const clientInvoices = await reader
    .select({ id, number, sequenceNumber, issueDate, totalPence, sentAt, voidedAt, isMismatched })
    .from(invoices)
    .where(and(eq(invoices.walkerId, walkerId), eq(invoices.clientId, invoice.clientId), isNull(voidedAt)));
  const clientPayments = await reader
    .select({ invoiceId: payments.invoiceId, amountPence: payments.amountPence, method: payments.method })
    .from(payments)
    .where(and(eq(payments.walkerId, walkerId), eq(payments.clientId, invoice.clientId), isNull(payments.deletedAt)));

  const paymentsByInvoiceId = Map.groupBy(clientPayments, (payment) => payment.invoiceId);
  const settledAccount = settleInvoices(
    clientInvoices.map((row) => ({ ...row, paidPence: sumAmountsPence(paymentsByInvoiceId.get(row.id) ?? []) })),
    sumAmountsPence(clientPayments),
  );
  // Undefined for a void invoice.
  const settlement = settledAccount.invoices.find((row) => row.id === invoice.id);
  return {
    invoice: {
      ...invoice,
      ...calculatePaymentTotals(paymentsByInvoiceId.get(invoice.id) ?? []),
      creditAppliedPence: settlement?.creditAppliedPence ?? 0,
      amountDuePence: settlement?.amountDuePence ?? 0,
    },
    isMismatched: settlement?.isMismatched ?? false,
    hasMismatchedInvoice: clientInvoices.some((row) => row.isMismatched),
  };
}

/** The invoice that matches `condition`, with everything that a page or an email about it depends on. */
export async function findInvoiceContext(reader: Reader, condition: SQL | undefined): Promise<InvoiceContext | null> {
  const [row] = await reader
    .select({
      invoice: invoices,
      walker: { id: walkers.id, email: walkers.email, acceptsCardPayments: walkers.acceptsCardPayments },
      clientEmail: clients.email,
    })
    .from(invoices)
    .innerJoin(walkers, eq(walkers.walkerId, invoices.walkerId))
    .leftJoin(clients, and(eq(clients.walkerId, invoices.walkerId), eq(clients.id, invoices.clientId)))
    .where(condition);
  if (!row) return null;

  const settlement = await readSettlement(reader, row.walker.id, row.invoice);
  const cardConditions = {
    amountDuePence: settlement.invoice.amountDuePence,
    acceptsCardPayments: row.walker.acceptsCardPayments,
    hasMismatchedInvoice: settlement.hasMismatchedInvoice,
  };
  return { ...row, ...settlement, isPayableByCard: isPayableByCard(cardConditions) };
}
