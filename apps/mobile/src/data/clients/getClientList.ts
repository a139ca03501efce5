import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { Reader } from '../../database/Database.ts';
import { listUnpaidInvoices } from '../invoices/listUnpaidInvoices.ts';
import { getBalancesPence } from '../ledger/balances.ts';
import { getClientCap, listClients, listDeletedClients, type ClientCap, type ClientWithDogs } from './clientQueries.ts';

export interface ClientListItem extends ClientWithDogs {
  balancePence: number;
  hasOverdueInvoice: boolean;
}

interface ClientList {
  clients: ClientListItem[];
  cap: ClientCap;
  deletedClientCount: number;
}

export async function getClientList(reader: Reader, currentDate: IsoDate): Promise<ClientList> {
  const balancesPence = await getBalancesPence(reader);
  const overdueInvoices = (await listUnpaidInvoices(reader, currentDate)).filter(
    (invoice) => invoice.state === 'overdue',
  );
  const overdueClientIds = new Set(overdueInvoices.map((invoice) => invoice.clientId));
  const clients = (await listClients(reader)).map((client) => ({
    ...client,
    balancePence: balancesPence.get(client.id) ?? 0,
    hasOverdueInvoice: overdueClientIds.has(client.id),
  }));
  return { clients, cap: await getClientCap(reader), deletedClientCount: (await listDeletedClients(reader)).length };
}
