import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { TextButton } from '../../../components/TextButton.tsx';
import { formatDogNames } from '../../../data/bookings/describeBooking.ts';
import type { Household } from '../../../data/visits/households.ts';
import { useOverlays } from '../../../hooks/AppContext.ts';
import { useAction } from '../../../hooks/useAction.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';

interface Props {
  noun: 'walk' | 'visit';
  households: readonly Household[];
  onDiscard: () => Promise<void>;
}

/** After a confirmation, discards an unsaved visit and closes the Visit log. */
export function DiscardButton({ noun, households, onDiscard }: Props): ReactNode {
  const navigation = useStackNavigation();
  const { requestConfirmation } = useOverlays();
  const discard = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Discard the ${noun} with ${formatDogNames(households.flatMap(({ dogs }) => dogs))}?`,
      message: 'Everything recorded for it will be lost, and nothing will be charged.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep it',
    });
    if (!isConfirmed) return;
    await onDiscard();
    navigation.goBack();
  });
  return <TextButton label={`Discard this ${noun}`} icon={Trash2} color="error" onPress={discard.run} />;
}
