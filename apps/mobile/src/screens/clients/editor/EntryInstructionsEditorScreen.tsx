import { entryInstructionsFormSchema } from '@dog-walker/domain/forms/clientForm.ts';
import type { Client } from '@dog-walker/domain/model/client.ts';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { EmptyState } from '../../../components/EmptyState.tsx';
import { FormScreen } from '../../../components/form/FormScreen.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { updateClient } from '../../../data/clients/clientCommands.ts';
import { findClientProfile } from '../../../data/clients/clientQueries.ts';
import { decryptEntryInstructions, encryptEntryInstructions } from '../../../data/clients/entryInstructions.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useAppBlurListener } from '../../../hooks/useAppBlurListener.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useDeviceUnlock } from '../../../hooks/useDeviceUnlock.ts';
import { useForm } from '../../../hooks/useForm.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { EntryInstructionsField } from './EntryInstructionsField.tsx';

function EntryInstructionsForm({ client }: { client: Client }): ReactNode {
  const navigation = useStackNavigation();
  const runtime = useRuntime();
  const requestUnlock = useDeviceUnlock();
  const [isMasked, setIsMasked] = useState(false);
  const form = useForm({
    schema: entryInstructionsFormSchema,
    initialValues: {
      entryInstructions:
        (client.entryInstructions && decryptEntryInstructions(runtime, client.entryInstructions)) ?? '',
    },
    onSubmit: async ({ entryInstructions }) => {
      await runtime.runCommand(updateClient, client.id, {
        entryInstructions: encryptEntryInstructions(runtime, entryInstructions),
      });
      navigation.goBack();
    },
  });

  // A client's first instructions need no unlock, so a phone without a screen lock could not unmask them.
  const needsUnlock = client.entryInstructions !== null;
  useAppBlurListener(() => needsUnlock && setIsMasked(true));
  if (!useIsFocused() && needsUnlock && !isMasked) setIsMasked(true);
  const unlock = useAction(async () => setIsMasked(!(await requestUnlock(`Edit how to get in for ${client.name}`))));

  return (
    <FormScreen form={form} header={<StackHeader title="Getting in" isEditor />} submitLabel="Save instructions">
      {isMasked ? (
        <EmptyState
          icon={Lock}
          tone="warning"
          title="Hidden while you were away"
          message="What you typed is still here."
        >
          <Button label="Unlock to carry on" variant="tonal" onPress={unlock.run} />
        </EmptyState>
      ) : (
        <Card>
          <EntryInstructionsField autoFocus {...form.bindText('entryInstructions')} />
        </Card>
      )}
    </FormScreen>
  );
}

/** Starts unmasked: open it only after the device unlock, or for a client without instructions. */
export function EntryInstructionsEditorScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const query = useScreenQuery(findClientProfile, route.params.clientId);
  return query.data ? (
    <EntryInstructionsForm client={query.data} />
  ) : (
    <QueryFallbackScreen query={query} recordName="client" />
  );
}
