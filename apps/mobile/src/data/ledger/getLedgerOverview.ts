import { calculateOwedTotals, type OwedTotals } from '@dog-walker/domain/billing/calculateOwedTotals.ts';
import type { InvoiceState } from '@dog-walker/domain/billing/getInvoiceState.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, desc, isNotNull, not, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { invoices } from '../../database/tables/billing.ts';
import { readInvoiceListItems, type InvoiceListItem } from '../invoices/invoiceSummaries.ts';
import { listUnpaidInvoices, type UnpaidInvoice } from '../invoices/listUnpaidInvoices.ts';
import { listUnsentInvoiceIds } from '../invoices/sendList.ts';
import { getBalancesPence } from './balances.ts';
import { listUninvoicedTotals, readClientAmounts, type ClientAmount } from './clientAmounts.ts';

export type InvoiceFilter = InvoiceState | 'unpaid';

export interface InvoiceSelection {
  filter: InvoiceFilter;
  /** Applies to paid and void invoices, whose lists grow without limit. */
  pageCount: number;
}

interface InvoiceList {
  invoices: InvoiceListItem[];
  hasOlderInvoices: boolean;
}

export interface LedgerOverview extends OwedTotals, InvoiceList {
  uninvoicedTotals: ClientAmount[];
  creditBalances: ClientAmount[];
  unsentInvoiceIds: string[];
  hasAnyInvoice: boolean;
}

export const DEFAULT_INVOICE_SELECTION: InvoiceSelection = { filter: 'unpaid', pageCount: 1 };

const PAGE_SIZE = 100;

function matchInvoices(rows: readonly { id: string }[]): SQL {
  const ids = rows.map((row) => row.id);
  return isOneOf(invoices.id, ids);
}

/** Unpaid invoices are in order of urgency. Paid and void invoices are newest first. */
async function getInvoiceList(
  reader: Reader,
  { filter, pageCount }: InvoiceSelection,
  listOptions: { unpaidInvoices: UnpaidInvoice[]; currentDate: IsoDate },
): Promise<InvoiceList> {
  const { unpaidInvoices } = listOptions;

  if (filter === 'paid' || filter === 'void') {
    const maxCount = pageCount * PAGE_SIZE;
    // With `likely`, SQLite reads in number order and stops at the limit, instead of sorting every paid invoice.
    const isPaid = and(sql`likely(${invoices.voidedAt} is null)`, not(matchInvoices(unpaidInvoices)));
    const rows = await reader
      .select({ id: invoices.id })
      .from(invoices)
      .where(filter === 'paid' ? isPaid : isNotNull(invoices.voidedAt))
      .orderBy(desc(invoices.sequenceNumber))
      .limit(maxCount + 1);
    const items = await readInvoiceListItems(reader, {
      ...listOptions,
      condition: matchInvoices(rows.slice(0, maxCount)),
    });
    return { invoices: items, hasOlderInvoices: rows.length > maxCount };
  }

  const condition = matchInvoices(unpaidInvoices.filter(({ state }) => filter === 'unpaid' || state === filter));
  const items = await readInvoiceListItems(reader, { ...listOptions, condition });
  return { invoices: sortBy(items, ['dueDate', 'sequenceNumber', 'number']), hasOlderInvoices: false };
}

export async function getLedgerOverview(
  reader: Reader,
  currentDate: IsoDate,
  selection: InvoiceSelection = DEFAULT_INVOICE_SELECTION,
): Promise<LedgerOverview> {
  const balancesPence = await getBalancesPence(reader);
  const unpaidInvoices = await listUnpaidInvoices(reader, currentDate);
  const negativeBalancesPence = [...balancesPence].filter(([, balancePence]) => balancePence < 0);
  return {
    ...calculateOwedTotals(balancesPence, unpaidInvoices),
    ...(await getInvoiceList(reader, selection, { unpaidInvoices, currentDate })),
    uninvoicedTotals: await listUninvoicedTotals(reader),
    creditBalances: await readClientAmounts(reader, negativeBalancesPence),
    unsentInvoiceIds: await listUnsentInvoiceIds(reader),
    hasAnyInvoice: (await reader.select({ id: invoices.id }).from(invoices).limit(1)).length > 0,
  };
}
