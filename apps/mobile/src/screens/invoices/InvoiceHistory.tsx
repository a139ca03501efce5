import { describePayment } from '@dog-walker/domain/billing/describePayment.ts';
import type { Invoice, Payment } from '@dog-walker/domain/model/billing.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatPastInstant, formatShortDate } from '@dog-walker/domain/time/formatDate.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { sortBy, upperFirst } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { LedgerIcon } from '../../components/billing/LedgerIcon.tsx';
import { preventLineBreaks } from '../../components/billing/preventLineBreaks.ts';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';

interface Props {
  detail: InvoiceDetail;
  onUndoPayment: (paymentId: string) => void;
}

interface StatusChange {
  title: string;
  icon: LucideIcon;
  time: EpochMs;
}

const sentTitles = { email: 'Sent by email', whatsapp: 'Sent by WhatsApp' };

function listStatusChanges({ createdAt, sentAt, sentVia, lastReminderAt, voidedAt }: Invoice): StatusChange[] {
  return [
    { title: 'Drafted', icon: FilePlus, time: createdAt },
    { title: sentVia ? sentTitles[sentVia] : 'Marked as sent', icon: Send, time: sentAt },
    { title: 'Reminder emailed', icon: BellRing, time: lastReminderAt },
    { title: 'Voided', icon: Ban, time: voidedAt },
  ].filter((change): change is StatusChange => change.time !== null);
}

function StatusRow({ title, icon, time }: StatusChange): ReactNode {
  const currentDate = useCurrentDate();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      title={title}
      subtitle={upperFirst(formatPastInstant(time, currentDate))}
      leading={!isNarrow && <IconTile icon={icon} tone="neutral" />}
    />
  );
}

function PaymentRow({ payment, onUndo }: { payment: Payment; onUndo: () => void }): ReactNode {
  const currentDate = useCurrentDate();
  const isNarrow = useIsNarrow();
  const amountText = formatPence(Math.abs(payment.amountPence));
  const undoButton = <TextButton label="Undo" accessibleLabel={`Undo payment of ${amountText}`} onPress={onUndo} />;
  return (
    <ListRow
      title={describePayment(payment)}
      subtitle={`${amountText} · ${preventLineBreaks(formatShortDate(payment.paymentDate, currentDate))}`}
      leading={!isNarrow && <LedgerIcon kind={payment.method} />}
      action={payment.method !== 'card' && undoButton}
    />
  );
}

export function InvoiceHistory({ detail: { invoice, payments }, onUndoPayment }: Props): ReactNode {
  const statusEvents = listStatusChanges(invoice).map((change) => ({
    time: change.time,
    row: <StatusRow key={change.title} {...change} />,
  }));
  const paymentEvents = payments.map((payment) => ({
    time: payment.createdAt,
    row: <PaymentRow key={payment.id} payment={payment} onUndo={() => onUndoPayment(payment.id)} />,
  }));
  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>{sortBy([...statusEvents, ...paymentEvents], ['time']).map((event) => event.row)}</RowGroup>
    </>
  );
}
