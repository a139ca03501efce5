import { clientFormSchema, emptyClientFormValues, type ClientFormValues } from '@dog-walker/domain/forms/clientForm.ts';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { FieldRow } from '../../../components/form/FieldRow.tsx';
import { FormScreen } from '../../../components/form/FormScreen.tsx';
import { TextField } from '../../../components/form/TextField.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../../components/SectionHeader.tsx';
import { SegmentedControl } from '../../../components/SegmentedControl.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import { createClient } from '../../../data/clients/clientCommands.ts';
import { encryptEntryInstructions } from '../../../data/clients/entryInstructions.ts';
import { useOverlays, useRuntime, useServices } from '../../../hooks/AppContext.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useForm, type Form } from '../../../hooks/useForm.ts';
import { usePermissionToast } from '../../../hooks/usePermissionToast.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { ClientRateFields } from './ClientRateFields.tsx';
import { EmergencyFields } from './EmergencyFields.tsx';
import { EntryInstructionsField } from './EntryInstructionsField.tsx';
import { OwnerFields } from './OwnerFields.tsx';

const balanceOptions = [
  { value: false, label: 'They owe me' },
  { value: true, label: 'They’re in credit' },
];

function DogFields({ form }: { form: Form<ClientFormValues> }): ReactNode {
  const { dogs } = form.values;
  return (
    <>
      <SectionHeader
        title="Dogs"
        trailing={
          <TextButton
            label="Add another dog"
            onPress={() => form.setFields({ dogs: [...dogs, { name: '', breed: '' }] })}
          />
        }
      />
      <Card>
        {dogs.map((_dog, index) => (
          <FieldRow key={index}>
            <TextField
              label={index === 0 ? 'Dog’s name' : `Dog ${index + 1}’s name`}
              kind="name"
              {...form.bindText(`dogs.${index}.name`)}
            />
            <TextField label="Breed" kind="name" {...form.bindText(`dogs.${index}.breed`)} />
          </FieldRow>
        ))}
      </Card>
    </>
  );
}

export function NewClientScreen(): ReactNode {
  const navigation = useStackNavigation();
  const runtime = useRuntime();
  const { contactPicker } = useServices();
  const { showToast } = useOverlays();
  const showPermissionToast = usePermissionToast();

  const form = useForm({
    schema: clientFormSchema,
    initialValues: emptyClientFormValues,
    onSubmit: async ({ entryInstructions, openingBalancePence, isOpeningBalanceCredit, ...details }) => {
      const { clientId } = await runtime.runCommand(createClient, {
        ...details,
        entryInstructions: encryptEntryInstructions(runtime, entryInstructions),
        openingBalancePence: (openingBalancePence ?? 0) * (isOpeningBalanceCredit ? -1 : 1),
      });
      navigation.goBack();
      showToast({
        message: `${details.name} added`,
        action: { label: 'Open', run: () => navigation.navigate('ClientDetail', { clientId }) },
      });
    },
  });

  const contactImport = useAction(async () => {
    const contact = await contactPicker.pickContact();
    if (contact === 'denied') showPermissionToast('Allow contacts in your phone’s settings, or type the details in.');
    else if (contact !== 'cancelled') form.setFields(contact);
  });

  return (
    <FormScreen form={form} header={<StackHeader title="New client" isEditor />} submitLabel="Save client">
      <Button label="Choose from contacts" variant="tonal" icon={BookUser} onPress={contactImport.run} />
      <OwnerFields form={form} />
      <DogFields form={form} />
      <SectionHeader title="Getting in" />
      <Card>
        <EntryInstructionsField {...form.bindText('entryInstructions')} />
      </Card>
      <ClientRateFields form={form} />
      <SectionHeader title="Brought forward" />
      <Card>
        <TextField
          label="Opening balance"
          kind="pounds"
          hint="Anything outstanding from your old books."
          {...form.bindText('openingBalancePence')}
        />
        {form.values.openingBalancePence !== '' && (
          <SegmentedControl
            label="Owed or in credit"
            options={balanceOptions}
            value={form.values.isOpeningBalanceCredit}
            onChange={(isOpeningBalanceCredit) => form.setFields({ isOpeningBalanceCredit })}
          />
        )}
      </Card>
      <EmergencyFields form={form} />
    </FormScreen>
  );
}
