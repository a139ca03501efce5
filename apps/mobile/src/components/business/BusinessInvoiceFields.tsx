import { formatInvoiceNumber, getNextSequenceNumber } from '@dog-walker/domain/billing/invoiceNumber.ts';
import { businessFormSchema, type BusinessFormValues } from '@dog-walker/domain/forms/businessForm.ts';
import type { ReactNode } from 'react';
import { getInvoiceNumbering, type InvoiceNumbering } from '../../data/invoices/getInvoiceNumbering.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import type { Form } from '../../hooks/useForm.ts';
import { Card } from '../Card.tsx';
import { FieldRow } from '../form/FieldRow.tsx';
import { TextField } from '../form/TextField.tsx';
import { SectionHeader } from '../SectionHeader.tsx';
import { Text } from '../Text.tsx';

function describeNextNumber(values: BusinessFormValues, { highestSequenceNumber, suffix }: InvoiceNumbering): string {
  const firstNumber = businessFormSchema.shape.nextInvoiceNo.safeParse(values.nextInvoiceNo).data ?? 1;
  const sequenceNumber = getNextSequenceNumber(firstNumber, highestSequenceNumber);
  const text = `Your next invoice will be ${formatInvoiceNumber(values.invoicePrefix.trim(), sequenceNumber, suffix)}.`;
  return suffix
    ? `${text} This phone adds “${suffix}” so that its numbers never clash with another of your devices.`
    : text;
}

export function BusinessInvoiceFields({ form }: { form: Form<BusinessFormValues> }): ReactNode {
  const numbering = useScreenQuery(getInvoiceNumbering).data;
  return (
    <>
      <SectionHeader title="Getting paid" />
      <Card>
        <TextField
          label="Bank details (optional)"
          kind="address"
          placeholder="Account name, sort code and number"
          {...form.bindText('bankText')}
        />
        <TextField label="Days to pay" kind="integer" {...form.bindText('termsDays')} />
        <FieldRow>
          <TextField
            label="Invoice prefix"
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.bindText('invoicePrefix')}
          />
          <TextField label="Start numbers at" kind="integer" {...form.bindText('nextInvoiceNo')} />
        </FieldRow>
        {numbering && (
          <Text variant="caption" color="textMuted">
            {describeNextNumber(form.values, numbering)}
          </Text>
        )}
      </Card>
    </>
  );
}
