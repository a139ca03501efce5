import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Figure } from '../../components/Figure.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import type { ClientDetail } from '../../data/clients/findClientDetail.ts';
import { createInvoices } from '../../data/invoices/createInvoices.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { layout } from '../../theme/layout.ts';

export function ClientAccountSection({ detail }: { detail: ClientDetail }): ReactNode {
  const { client, balancePence, uninvoicedPence } = detail;
  const { runCommand } = useRuntime();
  const { showToast } = useOverlays();
  const invoicing = useAction(async () => {
    const [invoice] = await runCommand(createInvoices, client.id);
    if (invoice) showToast({ message: `${invoice.number} drafted` });
  });

  const balanceText = balancePence < 0 ? 'in credit' : 'owed';
  return (
    <>
      <SectionHeader title="Account" />
      <Card>
        <View style={layout.row}>
          <Figure
            value={formatPence(Math.abs(balancePence))}
            caption={
              uninvoicedPence > 0 ? `${balanceText} · ${formatPence(uninvoicedPence)} not invoiced` : balanceText
            }
          />
          {uninvoicedPence > 0 && <Button label="Invoice" variant="tonal" onPress={invoicing.run} />}
        </View>
      </Card>
    </>
  );
}
