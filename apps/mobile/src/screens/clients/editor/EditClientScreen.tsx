import { clientFormSchema, getClientFormValues } from '@dog-walker/domain/forms/clientForm.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { omit } from 'es-toolkit';
import type { ReactNode } from 'react';
import { FormScreen } from '../../../components/form/FormScreen.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { updateClient } from '../../../data/clients/clientCommands.ts';
import { findClientProfile, type ClientProfile } from '../../../data/clients/clientQueries.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../../hooks/useForm.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { ClientRateFields } from './ClientRateFields.tsx';
import { EmergencyFields } from './EmergencyFields.tsx';
import { OwnerFields } from './OwnerFields.tsx';

function EditClientForm({ client }: { client: ClientProfile }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const form = useForm({
    schema: clientFormSchema,
    initialValues: getClientFormValues(client, client.emergencyContacts),
    onSubmit: async (_details, changes) => {
      await runCommand(updateClient, client.id, omit(changes, ['entryInstructions']));
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} header={<StackHeader title="Edit client" isEditor />} submitLabel="Save client">
      <OwnerFields form={form} />
      <ClientRateFields form={form} />
      <EmergencyFields form={form} />
    </FormScreen>
  );
}

export function EditClientScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const query = useScreenQuery(findClientProfile, route.params.clientId);
  return query.data ? (
    <EditClientForm client={query.data} />
  ) : (
    <QueryFallbackScreen query={query} recordName="client" />
  );
}
