import type { MessagePurpose } from '@dog-walker/domain/billing/buildInvoiceMessage.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  invoice: InvoiceDetail['invoice'];
  isSending: boolean;
  onSend: (purpose: MessagePurpose) => void;
  onMarkPaid: () => void;
}

/** The next steps for an invoice that is unsent, unpaid or both. */
export function InvoiceButtons({ invoice, isSending, onSend, onMarkPaid }: Props): ReactNode {
  const isSent = invoice.sentAt !== null;
  return (
    <View style={layout.wrappingRow}>
      {isSent && (
        <Button
          label="Remind"
          icon={BellRing}
          variant="tonal"
          isPending={isSending}
          onPress={() => onSend('reminder')}
          style={styles.button}
        />
      )}
      {invoice.amountDuePence > 0 && (
        <Button
          label="Mark paid"
          icon={Check}
          variant={isSent ? 'primary' : 'tonal'}
          onPress={onMarkPaid}
          style={styles.button}
        />
      )}
      {!isSent && (
        <Button
          label="Send"
          icon={Send}
          isPending={isSending}
          onPress={() => onSend('invoice')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
