import { renderInvoiceDocument } from '@dog-walker/design/invoice/renderInvoiceDocument.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import { preventLineBreaks } from '../../components/billing/preventLineBreaks.ts';
import { markInvoiceUnsent, voidInvoice } from '../../data/invoices/invoiceCommands.ts';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { deletePayment, detachExcessPayments } from '../../data/payments/paymentCommands.ts';
import { writeOffDebt } from '../../data/payments/writeOffDebt.ts';
import { useOverlays, useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCopyLink } from '../../hooks/useCopyLink.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';

export interface InvoiceActions {
  previewPdf: () => void;
  copyPayLink: (payLinkUrl: string) => void;
  markUnsent: () => void;
  writeOffAmountDue: () => void;
  undoPayment: (paymentId: string) => void;
  keepCredit: () => void;
  confirmVoid: () => void;
}

export function useInvoiceActions({ invoice, client, isPayableByCard }: InvoiceDetail): InvoiceActions {
  const { id, number, clientId, amountDuePence } = invoice;
  const { runCommand } = useRuntime();
  const { printer } = useServices();
  const { requestConfirmation } = useOverlays();
  const runUndoableCommand = useUndoableCommand();

  function writeOffAmountDue(): Promise<void> {
    const writeOff = { clientId, invoiceId: id, amountPence: amountDuePence };
    return runUndoableCommand(`${formatPence(amountDuePence)} written off`, writeOffDebt, writeOff);
  }

  async function confirmVoid(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Void ${preventLineBreaks(number)}?`,
      message: `Everything on it goes back to Ready to invoice, and ${getFirstName(client.name)}’s link will say it’s cancelled. This can’t be undone.`,
      confirmLabel: 'Void invoice',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) await runCommand(voidInvoice, id);
  }

  return {
    previewPdf: useAction(() => printer.previewPdf(renderInvoiceDocument(invoice, isPayableByCard))).run,
    copyPayLink: useCopyLink(),
    markUnsent: useAction(() => runUndoableCommand(`${number} marked as not sent`, markInvoiceUnsent, id)).run,
    writeOffAmountDue: useAction(writeOffAmountDue).run,
    undoPayment: useAction((paymentId: string) => runUndoableCommand('Payment removed', deletePayment, paymentId)).run,
    keepCredit: useAction(() => runUndoableCommand('Kept as credit', detachExcessPayments, id)).run,
    confirmVoid: useAction(confirmVoid).run,
  };
}
