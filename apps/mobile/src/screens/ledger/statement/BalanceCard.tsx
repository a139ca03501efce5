import { getFirstName } from '@dog-walker/domain/text.ts';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import type { Statement } from '../../../data/ledger/findStatement.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { layout } from '../../../theme/layout.ts';
import { HeroAmount } from '../HeroAmount.tsx';

export function BalanceCard({ statement: { client, balancePence } }: { statement: Statement }): ReactNode {
  const navigation = useStackNavigation();
  const clientId = client.id;
  return (
    <Card isHero>
      <HeroAmount
        label={`${getFirstName(client.name)} ${balancePence < 0 ? 'is in credit by' : 'owes you'}`}
        amountPence={Math.abs(balancePence)}
      />
      <View style={layout.wrappingRow}>
        <Button
          label="Payment"
          icon={Plus}
          variant="accent"
          onPress={() => navigation.navigate('PaymentEditor', { clientId })}
          style={styles.button}
        />
        <Button
          label="Charge"
          icon={Plus}
          variant="hero"
          onPress={() => navigation.navigate('ManualEntryEditor', { clientId })}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
