import type { Dog } from '@dog-walker/domain/model/client.ts';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { TextButton } from '../../components/TextButton.tsx';
import { archiveDog, unarchiveDog } from '../../data/dogs/archiveDog.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

export function DogArchiveButton({ dog }: { dog: Dog }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { requestConfirmation } = useOverlays();
  const unarchiving = useAction(() => runCommand(unarchiveDog, dog.id));
  const archiving = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Say goodbye to ${dog.name}?`,
      message: `We’re sorry if it’s sad news. ${dog.name} will come off future bookings, and every walk, note and photo stays.`,
      confirmLabel: `Archive ${dog.name}`,
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    await runCommand(archiveDog, dog.id);
    navigation.goBack();
  });

  if (dog.archivedAt !== null) {
    return <TextButton label="Move out of the archive" icon={ArchiveRestore} onPress={unarchiving.run} />;
  }
  return (
    <TextButton label={`No longer walking ${dog.name}?`} icon={Archive} color="textMuted" onPress={archiving.run} />
  );
}
