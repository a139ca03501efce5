import { formatPence } from '@dog-walker/domain/money.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Text } from '../../components/Text.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';

/** Explains why an invoice is unpaid again after a card refund. */
export function RefundCard({ detail, onWriteOff }: { detail: InvoiceDetail; onWriteOff: () => void }): ReactNode {
  const { refundedPence, amountDuePence } = detail.invoice;
  if (refundedPence === 0 || amountDuePence === 0 || detail.inconsistency !== null) return null;
  return (
    <Card>
      <Notice tone="warning" icon={Undo2} message={`You refunded ${formatPence(refundedPence)} in Stripe`} />
      <Text color="textMuted">
        That leaves this invoice unpaid, with no automatic reminders. If {getFirstName(detail.client.name)} doesn’t need
        to pay it, write it off.
      </Text>
      <Button label={`Write off ${formatPence(amountDuePence)}`} variant="tonal" onPress={onWriteOff} />
    </Card>
  );
}
