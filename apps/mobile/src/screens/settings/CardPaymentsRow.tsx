import type { Walker } from '@dog-walker/domain/model/walker.ts';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';

export function CardPaymentsRow({ walker }: { walker: Walker }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <ListRow
      title="Take card payments"
      subtitle={walker.acceptsCardPayments ? 'On · a button on each invoice' : 'A button on each invoice'}
      leading={<IconTile icon={CreditCard} />}
      onPress={() => navigation.navigate('CardPayments')}
    />
  );
}
