import { createPaymentFormSchema, type PaymentKind } from '@dog-walker/domain/forms/billingForms.ts';
import { paymentMethodLabels } from '@dog-walker/domain/income/paymentMethodLabels.ts';
import { formatPence, formatPoundsInput, parsePence } from '@dog-walker/domain/money.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { Amount } from '../../components/Amount.tsx';
import { preventLineBreaks } from '../../components/billing/preventLineBreaks.ts';
import { Card } from '../../components/Card.tsx';
import { DateButton } from '../../components/form/DateButton.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { PickerRow } from '../../components/form/PickerRow.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import type { InvoiceListItem } from '../../data/invoices/invoiceSummaries.ts';
import { findStatement, type Statement } from '../../data/ledger/findStatement.ts';
import { recordPayment } from '../../data/payments/paymentCommands.ts';
import { writeOffDebt } from '../../data/payments/writeOffDebt.ts';
import { useServices } from '../../hooks/AppContext.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';

const kindOptions = [
  { value: 'payment', label: 'Payment' },
  { value: 'refund', label: 'Refund' },
  { value: 'writeOff', label: 'Write-off' },
] as const;

const methodOptions = [
  { value: 'bankTransfer', label: paymentMethodLabels.bankTransfer },
  { value: 'cash', label: paymentMethodLabels.cash },
] as const;

const textsByKind: Record<PaymentKind, { noun: string; hint: string }> = {
  payment: { noun: 'payment', hint: 'Settles their oldest invoices first. Anything over is kept as credit.' },
  refund: {
    noun: 'refund',
    hint: 'Comes out of their credit. Any more than that is owed again, unless you add a discount to match.',
  },
  writeOff: { noun: 'write-off', hint: 'Reduces what they owe without counting as income.' },
};

/** What remains of `amountDuePence` after a payment of the typed `amountText`. */
function describeRemainder(amountDuePence: number, amountText: string): string {
  const remainderPence = amountDuePence - (parsePence(amountText) ?? 0);
  if (remainderPence === 0) return 'This pays the invoice in full.';
  return remainderPence > 0
    ? `That leaves ${formatPence(remainderPence)} to pay.`
    : `The extra ${formatPence(-remainderPence)} is kept as credit.`;
}

function PaymentForm({
  statement,
  invoice,
}: {
  statement: Statement;
  invoice: InvoiceListItem | undefined;
}): ReactNode {
  const { client, balancePence } = statement;
  const navigation = useStackNavigation();
  const currentDate = useCurrentDate();
  const { haptics } = useServices();
  const runUndoableCommand = useUndoableCommand();
  const form = useForm({
    schema: createPaymentFormSchema(currentDate),
    initialValues: {
      kind: 'payment',
      amountPence: formatPoundsInput(invoice?.amountDuePence ?? null),
      method: 'bankTransfer',
      paymentDate: currentDate,
    },
    onSubmit: async ({ kind, amountPence, method, paymentDate }) => {
      const message = `${formatPence(amountPence)} ${textsByKind[kind].noun} recorded`;
      const signedPence = kind === 'refund' ? -amountPence : amountPence;
      const details = { clientId: client.id, invoiceId: invoice?.id, amountPence: signedPence, paymentDate };
      if (kind === 'writeOff') await runUndoableCommand(message, writeOffDebt, details);
      else await runUndoableCommand(message, recordPayment, { ...details, method });
      if (kind === 'payment') haptics.playSuccess();
      navigation.goBack();
    },
  });
  const { values } = form;
  const { noun, hint } = textsByKind[values.kind];
  const hasCardPayment = statement.lines.some((line) => line.kind === 'card');

  return (
    <FormScreen form={form} header={<StackHeader title={`Record a ${noun}`} isEditor />} submitLabel={`Record ${noun}`}>
      <RowGroup>
        <ListRow
          title={client.name}
          subtitle={invoice ? `Left to pay on ${preventLineBreaks(invoice.number)}` : 'Balance now'}
          trailing={<Amount amountPence={invoice?.amountDuePence ?? balancePence} />}
        />
      </RowGroup>
      {!invoice && (
        <SegmentedControl
          label="Type"
          options={kindOptions}
          value={values.kind}
          onChange={(kind) => form.setFields({ kind })}
        />
      )}
      {values.kind === 'refund' && hasCardPayment && (
        <Notice tone="neutral" icon={CreditCard} message="Refund a card payment in Stripe. It’s recorded for you." />
      )}
      <Card>
        <TextField
          label="Amount"
          kind="pounds"
          hint={invoice ? describeRemainder(invoice.amountDuePence, values.amountPence) : hint}
          autoFocus={invoice !== undefined}
          selectTextOnFocus
          {...form.bindText('amountPence')}
        />
        {values.kind !== 'writeOff' && (
          <SegmentedControl
            label="Method"
            options={methodOptions}
            value={values.method}
            onChange={(method) => form.setFields({ method })}
          />
        )}
        <PickerRow label="Date" error={form.getError('paymentDate')}>
          <DateButton
            label="Date"
            date={values.paymentDate}
            onChange={(paymentDate) => form.setFields({ paymentDate })}
          />
        </PickerRow>
      </Card>
    </FormScreen>
  );
}

/** With `invoiceId`, a payment of that invoice. Without it, a prepayment, a refund or a write-off on the account. */
export function PaymentEditorScreen({ route }: StaticScreenProps<{ clientId: string; invoiceId?: string }>): ReactNode {
  const { clientId, invoiceId } = route.params;
  const query = useScreenQuery(findStatement, clientId, useCurrentDate());
  if (!query.data) return <QueryFallbackScreen query={query} recordName="client" />;
  return <PaymentForm statement={query.data} invoice={query.data.invoices.find(({ id }) => id === invoiceId)} />;
}
