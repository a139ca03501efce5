import { partition } from 'es-toolkit';
import type { Channel } from '../../../data/invoices/composeInvoiceMessage.ts';
import type { SendListItem } from '../../../data/invoices/sendList.ts';

interface SendStep {
  invoice: SendListItem;
  channel: Channel;
}

export interface SendPlan {
  /** The invoices that the server emails together. */
  serverItems: SendListItem[];
  /** The messages that the walker sends from the phone, one at a time. */
  steps: SendStep[];
}

export function planSending(
  items: readonly SendListItem[],
  { canUseServer, skippedIds }: { canUseServer: boolean; skippedIds: readonly string[] },
): SendPlan {
  const pendingItems = items.filter(({ sendStatus }) => sendStatus === 'unsent' || sendStatus === 'failed');
  const [serverItems, phoneItems] = partition(pendingItems, ({ client }) => canUseServer && client.email !== null);
  const steps = phoneItems
    .filter(({ id, client }) => !skippedIds.includes(id) && (client.email ?? client.phone) !== null)
    .map((invoice): SendStep => ({ invoice, channel: invoice.client.email ? 'email' : 'whatsapp' }));
  return { serverItems, steps };
}
