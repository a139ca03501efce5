import type { ClientFormValues } from '@dog-walker/domain/forms/clientForm.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { FieldRow } from '../../../components/form/FieldRow.tsx';
import { TextField } from '../../../components/form/TextField.tsx';
import { SectionHeader } from '../../../components/SectionHeader.tsx';
import { TextButton } from '../../../components/TextButton.tsx';
import { useRuntime } from '../../../hooks/AppContext.ts';
import type { Form } from '../../../hooks/useForm.ts';

export function EmergencyFields({ form }: { form: Form<ClientFormValues> }): ReactNode {
  const { createId } = useRuntime();
  const contacts = form.values.emergencyContacts;
  const addContact = (): void =>
    form.setFields({ emergencyContacts: [...contacts, { id: createId(), name: '', phone: '', relation: '' }] });
  const removeContact = (contactId: string): void =>
    form.setFields({ emergencyContacts: contacts.filter(({ id }) => id !== contactId) });

  return (
    <>
      <SectionHeader title="In an emergency" />
      <Card>
        <TextField label="Vet" kind="name" {...form.bindText('vetName')} />
        <TextField label="Vet’s phone" kind="phone" {...form.bindText('vetPhone')} />
      </Card>
      {contacts.map((contact, index) => (
        <Card key={contact.id}>
          <TextField label="Contact’s name" kind="name" {...form.bindText(`emergencyContacts.${index}.name`)} />
          <FieldRow>
            <TextField label="Contact’s phone" kind="phone" {...form.bindText(`emergencyContacts.${index}.phone`)} />
            <TextField
              label="Relation"
              placeholder="Neighbour"
              {...form.bindText(`emergencyContacts.${index}.relation`)}
            />
          </FieldRow>
          <TextButton label="Remove this contact" color="error" onPress={() => removeContact(contact.id)} />
        </Card>
      ))}
      <Button label="Add emergency contact" variant="tonal" icon={Plus} onPress={addContact} />
    </>
  );
}
