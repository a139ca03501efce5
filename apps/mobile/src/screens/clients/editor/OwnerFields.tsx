import type { ClientFormValues } from '@dog-walker/domain/forms/clientForm.ts';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card.tsx';
import { TextField } from '../../../components/form/TextField.tsx';
import type { Form } from '../../../hooks/useForm.ts';

// Autofill is off, because it would suggest the walker's own details.
export function OwnerFields({ form }: { form: Form<ClientFormValues> }): ReactNode {
  return (
    <Card>
      <TextField label="Owner’s name" kind="name" autoComplete="off" {...form.bindText('name')} />
      <TextField label="Phone" kind="phone" autoComplete="off" {...form.bindText('phone')} />
      <TextField label="Email" kind="email" autoComplete="off" {...form.bindText('email')} />
      <TextField label="Address" kind="address" autoComplete="off" {...form.bindText('addressText')} />
    </Card>
  );
}
