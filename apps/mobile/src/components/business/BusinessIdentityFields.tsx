import type { BusinessFormValues } from '@dog-walker/domain/forms/businessForm.ts';
import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm.ts';
import { Card } from '../Card.tsx';
import { TextField } from '../form/TextField.tsx';
import { SectionHeader } from '../SectionHeader.tsx';

export function BusinessIdentityFields({ form }: { form: Form<BusinessFormValues> }): ReactNode {
  return (
    <>
      <SectionHeader title="Shown on your invoices" />
      <Card>
        <TextField label="Business name" kind="name" autoComplete="organization" {...form.bindText('businessName')} />
        <TextField label="Your name" kind="name" autoComplete="name" {...form.bindText('name')} />
        <TextField label="Your phone" kind="phone" autoComplete="tel" {...form.bindText('phone')} />
        <TextField
          label="Trading address"
          kind="address"
          autoComplete="street-address"
          {...form.bindText('addressText')}
        />
      </Card>
    </>
  );
}
