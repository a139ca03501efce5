import type { MessagePurpose } from '@dog-walker/domain/billing/buildInvoiceMessage.ts';
import type { Invoice } from '@dog-walker/domain/model/billing.ts';
import { composeInvoiceMessage, type Channel } from '../../data/invoices/composeInvoiceMessage.ts';
import { markInvoiceSent } from '../../data/invoices/invoiceCommands.ts';
import { useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useAction, type Action } from '../../hooks/useAction.ts';
import { useEnablePush } from '../../hooks/useEnablePush.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';

export interface SendRequest {
  invoice: Pick<Invoice, 'id' | 'number'>;
  /** Null when the walker has delivered the invoice outside the app. */
  channel: Channel | null;
  purpose: MessagePurpose;
}

/** Opens the message and marks the invoice sent. It offers Undo, because most apps cannot report a cancellation. */
export function useSendInvoice(): Action<[SendRequest]> {
  const runtime = useRuntime();
  const services = useServices();
  const runUndoableCommand = useUndoableCommand();
  const enablePush = useEnablePush();
  return useAction(async ({ invoice, channel, purpose }: SendRequest) => {
    const wasSent =
      channel === null || (await composeInvoiceMessage(runtime, services, { invoiceId: invoice.id, channel, purpose }));
    if (!wasSent || purpose === 'reminder') return;
    await runUndoableCommand(`${invoice.number} marked as sent`, markInvoiceSent, invoice.id, channel);
    void enablePush();
  });
}
