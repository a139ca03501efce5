import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { clients } from '../../database/tables/client.ts';
import { listUnpaidInvoices, type UnpaidInvoice } from '../invoices/listUnpaidInvoices.ts';
import { getBalancesPence } from './balances.ts';
import { listUninvoicedEntries } from './uninvoicedEntries.ts';

interface LedgerOverview {
  /** The sum of the positive balances: one client's credit does not reduce another's debt. */
  owedPence: number;
  uninvoicedTotals: { clientId: string; clientName: string; amountPence: number }[];
  invoices: (UnpaidInvoice & { clientName: string })[];
}

export async function getLedgerOverview(reader: Reader, currentDate: IsoDate): Promise<LedgerOverview> {
  const clientRows = await reader.select({ id: clients.id, name: clients.name }).from(clients).orderBy(clients.name);
  const clientNames = new Map(clientRows.map((client) => [client.id, client.name]));
  const entriesByClientId = groupBy(await listUninvoicedEntries(reader), (entry) => entry.clientId);
  const invoices = sortBy(await listUnpaidInvoices(reader, currentDate), ['dueDate', 'number']);
  return {
    owedPence: sumBy([...(await getBalancesPence(reader)).values()], (balancePence) => Math.max(0, balancePence)),
    uninvoicedTotals: clientRows
      .map(({ id, name }) => ({
        clientId: id,
        clientName: name,
        amountPence: sumAmountsPence(entriesByClientId[id] ?? []),
      }))
      .filter((total) => total.amountPence > 0),
    invoices: invoices.map((invoice) => ({ ...invoice, clientName: clientNames.get(invoice.clientId) ?? '' })),
  };
}
