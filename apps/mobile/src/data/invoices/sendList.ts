import type { Client } from '@dog-walker/domain/model/client.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { and, isNull } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { invoices } from '../../database/tables/billing.ts';
import { getAvatarDogs, type ClientAvatarDog } from '../ledger/getAvatarDogs.ts';
import { readInvoiceListItems, type InvoiceListItem } from './invoiceSummaries.ts';
import { listMismatchedInvoices } from './listInconsistentInvoices.ts';
import { listUnpaidInvoices } from './listUnpaidInvoices.ts';

export type SendStatus = 'unsent' | 'queued' | 'failed' | 'sent' | 'mismatched';

export interface SendListItem extends InvoiceListItem {
  client: Client;
  avatarDog: ClientAvatarDog | undefined;
  sendStatus: SendStatus;
}

/** Includes the invoices that are already paid, whether by credit or directly. */
export async function listUnsentInvoiceIds(reader: Reader): Promise<string[]> {
  const rows = await reader
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(isNull(invoices.sentAt), isNull(invoices.voidedAt)));
  return rows.map((row) => row.id);
}

function getSendStatus({ sentAt, emailStatus }: InvoiceListItem, isMismatched: boolean): SendStatus {
  if (sentAt !== null) return 'sent';
  return isMismatched ? 'mismatched' : (emailStatus ?? 'unsent');
}

/** The invoices of `invoiceIds` that are not void, in number order. */
export async function getSendList(
  reader: Reader,
  invoiceIds: readonly string[],
  currentDate: IsoDate,
): Promise<SendListItem[]> {
  const items = await readInvoiceListItems(reader, {
    condition: isOneOf(invoices.id, invoiceIds),
    unpaidInvoices: await listUnpaidInvoices(reader, currentDate),
    currentDate,
  });
  const clientIds = items.map((item) => item.clientId);
  const clientsById = await readRowsById(reader, 'client', clientIds);
  const avatarDogs = await getAvatarDogs(reader, clientIds);
  const mismatchedIds = new Set((await listMismatchedInvoices(reader)).map((invoice) => invoice.id));

  return sortBy(items, ['sequenceNumber', 'number']).flatMap((item) => {
    const client = clientsById.get(item.clientId);
    if (!client || item.state === 'void') return [];
    const sendStatus = getSendStatus(item, mismatchedIds.has(item.id));
    return [{ ...item, client, avatarDog: avatarDogs.get(client.id), sendStatus }];
  });
}
