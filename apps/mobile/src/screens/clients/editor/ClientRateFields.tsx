import type { ClientFormValues } from '@dog-walker/domain/forms/clientForm.ts';
import { formatPoundsInput } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card.tsx';
import { FieldRow } from '../../../components/form/FieldRow.tsx';
import { TextField } from '../../../components/form/TextField.tsx';
import { SectionHeader } from '../../../components/SectionHeader.tsx';
import { Text } from '../../../components/Text.tsx';
import { getWalker } from '../../../data/walker/walkerQueries.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import type { Form } from '../../../hooks/useForm.ts';

export function ClientRateFields({ form }: { form: Form<ClientFormValues> }): ReactNode {
  const walker = useScreenQuery(getWalker).data;
  return (
    <>
      <SectionHeader title="Rates" />
      <Card>
        <FieldRow>
          <TextField
            label="Walk, per dog"
            kind="pounds"
            placeholder={formatPoundsInput(walker?.defaultWalkRatePence ?? null)}
            {...form.bindText('walkRatePence')}
          />
          <TextField
            label="Sit, per night"
            kind="pounds"
            placeholder={formatPoundsInput(walker?.defaultSitRatePerNightPence ?? null)}
            {...form.bindText('sitRatePence')}
          />
        </FieldRow>
        <Text variant="caption" color="textMuted">
          Leave these empty to use your usual rates.
        </Text>
      </Card>
    </>
  );
}
