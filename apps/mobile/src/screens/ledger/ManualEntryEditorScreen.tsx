import { manualEntryFormSchema } from '@dog-walker/domain/forms/billingForms.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card.tsx';
import { DateButton } from '../../components/form/DateButton.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { PickerRow } from '../../components/form/PickerRow.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { createManualEntry } from '../../data/ledger/manualEntryCommands.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

const kindOptions = [
  { value: 'charge', label: 'Charge' },
  { value: 'discount', label: 'Discount' },
] as const;

const textsByKind = {
  charge: { placeholder: 'Dog food', hint: 'Added to their next invoice' },
  discount: { placeholder: 'Referral thank-you, short walk', hint: 'Taken off their next invoice' },
};

export function ManualEntryEditorScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const form = useForm({
    schema: manualEntryFormSchema,
    initialValues: { kind: 'charge', description: '', amountPence: '', serviceDate: useCurrentDate() },
    onSubmit: async (details) => {
      await runCommand(createManualEntry, route.params.clientId, details);
      navigation.goBack();
    },
  });
  const { kind, serviceDate } = form.values;

  return (
    <FormScreen form={form} header={<StackHeader title="Charge or discount" isEditor />} submitLabel={`Add ${kind}`}>
      <SegmentedControl
        label="Type"
        options={kindOptions}
        value={kind}
        onChange={(value) => form.setFields({ kind: value })}
      />
      <Card>
        <TextField
          label="What it’s for"
          placeholder={textsByKind[kind].placeholder}
          {...form.bindText('description')}
        />
        <TextField label="Amount" kind="pounds" hint={textsByKind[kind].hint} {...form.bindText('amountPence')} />
        <PickerRow label="Date" error={form.getError('serviceDate')}>
          <DateButton label="Date" date={serviceDate} onChange={(date) => form.setFields({ serviceDate: date })} />
        </PickerRow>
      </Card>
    </FormScreen>
  );
}
