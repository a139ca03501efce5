import { describePayment } from '@dog-walker/domain/billing/describePayment.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatPastInstant, formatShortDate } from '@dog-walker/domain/time/formatDate.ts';
import { sortBy, upperFirst } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import BellRing from 'lucide-react-native/icons/bell-ring';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { LedgerIcon } from '../../components/billing/LedgerIcon.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';

interface Props {
  detail: InvoiceDetail;
  onUndoPayment: (paymentId: string) => void;
}

const sentTitles = { email: 'Sent by email', whatsapp: 'Sent by WhatsApp' };

export function InvoiceHistory({ detail: { invoice, payments }, onUndoPayment }: Props): ReactNode {
  const currentDate = useCurrentDate();
  const statusEvents = [
    { title: 'Drafted', icon: FilePlus, time: invoice.createdAt },
    { title: invoice.sentVia ? sentTitles[invoice.sentVia] : 'Marked as sent', icon: Send, time: invoice.sentAt },
    { title: 'Reminder emailed', icon: BellRing, time: invoice.lastReminderAt },
    { title: 'Voided', icon: Ban, time: invoice.voidedAt },
  ].flatMap(({ title, icon, time }) => {
    if (time === null) return [];
    const leading = <IconTile icon={icon} tone="neutral" />;
    return {
      time,
      row: (
        <ListRow
          key={title}
          title={title}
          subtitle={upperFirst(formatPastInstant(time, currentDate))}
          leading={leading}
        />
      ),
    };
  });

  const paymentEvents = payments.map((payment) => {
    const amountText = formatPence(payment.amountPence);
    const undoButton = (
      <TextButton
        label="Undo"
        accessibleLabel={`Undo payment of ${amountText}`}
        onPress={() => onUndoPayment(payment.id)}
      />
    );
    return {
      time: payment.createdAt,
      row: (
        <ListRow
          key={payment.id}
          title={describePayment(payment)}
          subtitle={`${amountText} · ${formatShortDate(payment.paymentDate, currentDate)}`}
          leading={<LedgerIcon kind={payment.method} />}
          action={payment.method !== 'card' && undoButton}
        />
      ),
    };
  });

  return (
    <>
      <SectionHeader title="History" />
      <RowGroup>{sortBy([...statusEvents, ...paymentEvents], ['time']).map((event) => event.row)}</RowGroup>
    </>
  );
}
