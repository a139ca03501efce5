import { formatPence } from '@dog-walker/domain/money.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import Ban from 'lucide-react-native/icons/ban';
import Eraser from 'lucide-react-native/icons/eraser';
import Link from 'lucide-react-native/icons/link';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import type { InvoiceActions } from './useInvoiceActions.ts';

interface Props {
  detail: InvoiceDetail;
  actions: InvoiceActions;
  onSendAgain: () => void;
  onOpenStatement: () => void;
  onAddEntry: () => void;
  onDismiss: () => void;
}

export function InvoiceMenu({
  detail,
  actions,
  onSendAgain,
  onOpenStatement,
  onAddEntry,
  onDismiss,
}: Props): ReactNode {
  const { invoice, client, isVoidable } = detail;
  const { number, state, sentAt, payLinkUrl, amountDuePence } = invoice;
  const isSent = sentAt !== null && state !== 'void';
  const canSendAgain = isSent && detail.inconsistency !== 'entryMismatch';
  return (
    <ActionSheet
      title={number}
      onDismiss={onDismiss}
      actions={[
        canSendAgain && { title: 'Send again', icon: Send, onPress: onSendAgain },
        payLinkUrl !== null && { title: 'Copy link', icon: Link, onPress: () => actions.copyPayLink(payLinkUrl) },
        { title: `${getFirstName(client.name)}’s statement`, icon: ScrollText, onPress: onOpenStatement },
        isSent && { title: 'Mark as not sent', icon: Undo2, tone: 'neutral', onPress: actions.markUnsent },
        amountDuePence > 0 && {
          title: `Write off ${formatPence(amountDuePence)}`,
          subtitle: 'Settles it without counting as income',
          icon: Eraser,
          tone: 'neutral',
          onPress: actions.writeOffAmountDue,
        },
        isVoidable && {
          title: 'Void invoice',
          subtitle: 'To correct it and invoice again',
          icon: Ban,
          tone: 'error',
          onPress: actions.confirmVoid,
        },
        !isVoidable &&
          state !== 'void' && {
            title: 'Correct it',
            subtitle: 'With a charge or discount on their next invoice',
            icon: PencilLine,
            tone: 'neutral',
            onPress: onAddEntry,
          },
      ]}
    />
  );
}
