import type { BusinessFormValues } from '@dog-walker/domain/forms/businessForm.ts';
import type { ReactNode } from 'react';
import type { Form } from '../../hooks/useForm.ts';
import { Card } from '../Card.tsx';
import { FieldRow } from '../form/FieldRow.tsx';
import { TextField } from '../form/TextField.tsx';
import { SectionHeader } from '../SectionHeader.tsx';

export function BusinessRateFields({
  form,
  children,
}: {
  form: Form<BusinessFormValues>;
  children?: ReactNode;
}): ReactNode {
  return (
    <>
      <SectionHeader title="Your usual rates" />
      <Card>
        <FieldRow>
          <TextField label="Walk, per dog" kind="pounds" {...form.bindText('defaultWalkRatePence')} />
          <TextField
            label="Sit, per night"
            kind="pounds"
            hint="0 if you don’t do sits"
            {...form.bindText('defaultSitRatePerNightPence')}
          />
        </FieldRow>
        {children}
      </Card>
    </>
  );
}
