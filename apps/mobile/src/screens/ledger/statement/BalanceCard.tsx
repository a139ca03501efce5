import { getFirstName } from '@dog-walker/domain/text.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { HeroAmount } from '../../../components/billing/HeroAmount.tsx';
import { Button } from '../../../components/Button.tsx';
import { ButtonRow } from '../../../components/ButtonRow.tsx';
import { Card } from '../../../components/Card.tsx';
import type { Statement } from '../../../data/ledger/findStatement.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';

export function BalanceCard({ statement: { client, balancePence } }: { statement: Statement }): ReactNode {
  const navigation = useStackNavigation();
  const clientId = client.id;
  return (
    <Card isHero>
      <HeroAmount
        label={`${getFirstName(client.name)} ${balancePence < 0 ? 'is in credit by' : 'owes you'}`}
        amountPence={Math.abs(balancePence)}
      />
      <ButtonRow>
        <Button
          label="Payment"
          icon={Plus}
          variant="accent"
          onPress={() => navigation.navigate('PaymentEditor', { clientId })}
        />
        <Button
          label="Charge"
          icon={Plus}
          variant="hero"
          onPress={() => navigation.navigate('ManualEntryEditor', { clientId })}
        />
      </ButtonRow>
    </Card>
  );
}
