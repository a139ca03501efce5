import type { MessagePurpose } from '@dog-walker/domain/billing/buildInvoiceMessage.ts';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { ButtonRow } from '../../components/ButtonRow.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';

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
    <ButtonRow>
      {isSent && (
        <Button
          label="Remind"
          icon={BellRing}
          variant="tonal"
          isPending={isSending}
          onPress={() => onSend('reminder')}
        />
      )}
      {invoice.amountDuePence > 0 && (
        <Button label="Mark paid" icon={Check} variant={isSent ? 'primary' : 'tonal'} onPress={onMarkPaid} />
      )}
      {!isSent && <Button label="Send" icon={Send} isPending={isSending} onPress={() => onSend('invoice')} />}
    </ButtonRow>
  );
}
