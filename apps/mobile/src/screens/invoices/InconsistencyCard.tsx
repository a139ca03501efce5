import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Text } from '../../components/Text.tsx';
import type { InvoiceDetail } from '../../data/invoices/invoiceDetail.ts';
import type { InvoiceActions } from './useInvoiceActions.ts';

/** Explains why the invoice is under "Needs attention", and offers the ways to resolve it. */
export function InconsistencyCard({ detail, actions }: { detail: InvoiceDetail; actions: InvoiceActions }): ReactNode {
  const { inconsistency, client, invoice, payments } = detail;
  const firstName = getFirstName(client.name);

  if (inconsistency === 'entryMismatch') {
    return (
      <Card>
        <Notice tone="error" message="This no longer matches your visits" />
        <Text color="textMuted">
          Something on it was changed or invoiced on another device. Void it, then invoice whatever is left. Until then,{' '}
          {firstName} gets no automatic reminders and can’t pay by card.
        </Text>
      </Card>
    );
  }

  const manualPayment = payments.findLast((payment) => payment.method !== 'card');
  if (inconsistency === null || !manualPayment) return null;

  // A write-off is not money, so it must not be kept as credit.
  const writeOff = payments.findLast((payment) => payment.method === 'writeOff');
  if (writeOff) {
    return (
      <Card>
        <Notice tone="warning" message="This was paid after all" />
        <Text color="textMuted">
          You wrote off {formatPence(writeOff.amountPence)}, but {firstName} paid by card. Undo the write-off, or it
          comes off their next invoice.
        </Text>
        <Button label="Undo the write-off" variant="tonal" onPress={() => actions.undoPayment(writeOff.id)} />
      </Card>
    );
  }

  return (
    <Card>
      <Notice tone="warning" message="This may have been paid twice" />
      <Text color="textMuted">
        {firstName} paid by card, and you recorded {formatPence(manualPayment.amountPence)} too. If both really arrived,
        keep the extra {formatPence(sumAmountsPence(payments) - invoice.totalPence)} for their next invoice.
      </Text>
      <Button label="Undo the one I recorded" variant="tonal" onPress={() => actions.undoPayment(manualPayment.id)} />
      <Button label="Keep the credit" variant="neutral" onPress={actions.keepCredit} />
    </Card>
  );
}
