import { formatPence } from '@dog-walker/domain/money.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge.tsx';
import { describeInvoiceState, formatDueDate } from '../../components/billing/describeInvoice.ts';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { Text } from '../../components/Text.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { layout } from '../../theme/layout.ts';

export function InvoiceHeading({ detail: { invoice, client, avatarDog } }: { detail: InvoiceDetail }): ReactNode {
  const currentDate = useCurrentDate();
  const dateText =
    invoice.amountDuePence > 0
      ? formatDueDate(invoice.dueDate, currentDate)
      : formatDate(invoice.issueDate, 'dayMonthYear');
  const isWrittenOff = invoice.state === 'paid' && invoice.writtenOffPence > 0 && invoice.receivedPence === 0;
  return (
    <View accessible style={[layout.centered, layout.tightStack]}>
      <DogAvatar dog={avatarDog} size={56} />
      <Text variant="figureLarge" color={invoice.state === 'void' ? 'textMuted' : 'text'}>
        {formatPence(invoice.amountDuePence || invoice.totalPence)}
      </Text>
      <Text color="textMuted" style={layout.centeredText}>
        {client.name} · {dateText}
      </Text>
      {isWrittenOff ? <Badge label="Written off" /> : <Badge {...describeInvoiceState(invoice, currentDate)} />}
    </View>
  );
}
