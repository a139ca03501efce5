import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge.tsx';
import { describeInvoiceState, formatInvoiceDate } from '../../components/billing/describeInvoice.ts';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { Text } from '../../components/Text.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { layout } from '../../theme/layout.ts';

export function InvoiceHeading({ detail: { invoice, client, avatarDog } }: { detail: InvoiceDetail }): ReactNode {
  const currentDate = useCurrentDate();
  const separator = useHasLargeText() ? '\n' : ' · ';
  return (
    <View accessible style={[layout.centered, layout.tightStack]}>
      <DogAvatar dog={avatarDog} size={56} />
      <Text variant="figureLarge" color={invoice.state === 'void' ? 'textMuted' : 'text'}>
        {formatPence(invoice.amountDuePence || invoice.totalPence)}
      </Text>
      <Text color="textMuted" style={layout.centeredText}>
        {client.name + separator + formatInvoiceDate(invoice, currentDate)}
      </Text>
      <Badge {...describeInvoiceState(invoice, currentDate)} />
    </View>
  );
}
