import { businessSetupFormSchema, getBusinessFormValues } from '@dog-walker/domain/forms/businessForm.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { ReactNode } from 'react';
import { BusinessIdentityFields } from '../../components/business/BusinessIdentityFields.tsx';
import { BusinessInvoiceFields } from '../../components/business/BusinessInvoiceFields.tsx';
import { BusinessRateFields } from '../../components/business/BusinessRateFields.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { completeBusinessSetup } from '../../data/walker/walkerCommands.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { SignOutButton } from './SignOutButton.tsx';

function BusinessSetupForm({ walker }: { walker: Walker }): ReactNode {
  const { runCommand } = useRuntime();
  const form = useForm({
    schema: businessSetupFormSchema,
    initialValues: { ...getBusinessFormValues(walker), halfHourRatePence: '' },
    onSubmit: (setup) => runCommand(completeBusinessSetup, setup),
  });
  return (
    <FormScreen form={form} header={<TabHeader title="Your business" />} submitLabel="Start walking">
      <Text color="textMuted">
        A minute now and your invoices are ready to go. You can change any of this in Settings.
      </Text>
      <BusinessIdentityFields form={form} />
      <BusinessRateFields form={form}>
        <TextField label="Half-hour walk (optional)" kind="pounds" {...form.bindText('halfHourRatePence')} />
      </BusinessRateFields>
      <BusinessInvoiceFields form={form} />
      <SignOutButton />
    </FormScreen>
  );
}

export function BusinessSetupScreen(): ReactNode {
  const query = useScreenQuery(getWalker);
  return query.data ? <BusinessSetupForm walker={query.data} /> : <QueryFallbackScreen query={query} />;
}
