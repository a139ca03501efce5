import { businessFormSchema, getBusinessFormValues } from '@dog-walker/domain/forms/businessForm.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import type { ReactNode } from 'react';
import { BusinessIdentityFields } from '../../components/business/BusinessIdentityFields.tsx';
import { BusinessInvoiceFields } from '../../components/business/BusinessInvoiceFields.tsx';
import { BusinessRateFields } from '../../components/business/BusinessRateFields.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { updateBusinessDetails } from '../../data/walker/walkerCommands.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

function BusinessDetailsForm({ walker }: { walker: Walker }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const form = useForm({
    schema: businessFormSchema,
    initialValues: getBusinessFormValues(walker),
    onSubmit: async (_details, changes) => {
      await runCommand(updateBusinessDetails, changes);
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} header={<StackHeader title="Business details" isEditor />} submitLabel="Save details">
      <BusinessIdentityFields form={form} />
      <BusinessRateFields form={form} />
      <BusinessInvoiceFields form={form} />
    </FormScreen>
  );
}

export function BusinessDetailsScreen(): ReactNode {
  const query = useScreenQuery(getWalker);
  return query.data ? <BusinessDetailsForm walker={query.data} /> : <QueryFallbackScreen query={query} />;
}
