import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Figure } from '../../components/Figure.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import type { ClientDetail } from '../../data/clients/findClientDetail.ts';
import { useInvoiceClient } from '../../hooks/useInvoiceClient.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

export function ClientAccountSection({ detail }: { detail: ClientDetail }): ReactNode {
  const { client, balancePence, uninvoicedPence } = detail;
  const navigation = useStackNavigation();
  const invoicing = useInvoiceClient(client.id);
  const openStatement = (): void => navigation.navigate('Statement', { clientId: client.id });

  const balanceText = balancePence < 0 ? 'in credit' : 'owed';
  return (
    <>
      <SectionHeader
        title="Account"
        trailing={<TextButton label="See all" accessibleLabel="See all charges and payments" onPress={openStatement} />}
      />
      <Card>
        <View style={layout.row}>
          <Figure
            value={formatPence(Math.abs(balancePence))}
            valueColor={balancePence < 0 ? 'primary' : 'text'}
            caption={
              uninvoicedPence > 0 ? `${balanceText} · ${formatPence(uninvoicedPence)} not invoiced` : balanceText
            }
          />
          {uninvoicedPence > 0 && <Button label="Invoice" variant="tonal" onPress={invoicing.run} />}
          {uninvoicedPence <= 0 && balancePence > 0 && (
            <Button
              label="Add payment"
              variant="tonal"
              onPress={() => navigation.navigate('PaymentEditor', { clientId: client.id })}
            />
          )}
        </View>
      </Card>
    </>
  );
}
