import type { ReactNode } from 'react';
import { Amount } from '../../components/Amount.tsx';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import type { ClientAmount } from '../../data/ledger/clientAmounts.ts';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

/** Opens the client's statement. */
export function ClientAmountRow({ item }: { item: ClientAmount }): ReactNode {
  const navigation = useStackNavigation();
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      title={item.clientName}
      subtitle={item.isDeleted ? 'Deleted client' : undefined}
      leading={!hasLargeText && <DogAvatar dog={item.avatarDog} size={34} />}
      trailing={<Amount amountPence={item.amountPence} />}
      onPress={() => navigation.navigate('Statement', { clientId: item.clientId })}
    />
  );
}
