import type { DogFormValues } from '@dog-walker/domain/forms/dogForm.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { TextButton } from '../../components/TextButton.tsx';
import { deleteDog, hasDogVisits } from '../../data/dogs/deleteDog.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import type { Form } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

/** Renders nothing for a dog with visits, which can only be archived. */
export function DogDeleteButton({ dog, form }: { dog: Dog; form: Form<DogFormValues> }): ReactNode {
  const { id, clientId, name } = dog;
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { requestConfirmation, showToast } = useOverlays();
  const { data: hasVisits = true } = useScreenQuery(hasDogVisits, { id, clientId });
  const deletion = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message: `This is for a dog added by mistake. ${name} comes off future bookings, and can’t be brought back.`,
      confirmLabel: `Delete ${name}`,
    });
    if (!isConfirmed) return;
    await form.runSave(async () => {
      await runCommand(deleteDog, id);
      navigation.goBack();
    });
    showToast({ message: `${name} deleted` });
  });

  if (hasVisits) return null;
  return <TextButton label="Added by mistake? Delete" icon={Trash2} color="error" onPress={deletion.run} />;
}
