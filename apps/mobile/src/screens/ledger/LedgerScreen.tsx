import { spacing } from '@dog-walker/design/tokens.ts';
import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/Amount.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { createInvoices } from '../../data/invoices/createInvoices.ts';
import { getLedgerOverview } from '../../data/ledger/getLedgerOverview.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { layout } from '../../theme/layout.ts';

export function LedgerScreen(): ReactNode {
  const { runCommand } = useRuntime();
  const { showToast } = useOverlays();
  const query = useScreenQuery(getLedgerOverview, useCurrentDate());
  const invoicing = useAction(async () => {
    const newInvoices = await runCommand(createInvoices);
    showToast({ message: `${formatCount(newInvoices.length, 'invoice')} drafted` });
  });
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const { owedPence, uninvoicedTotals, invoices } = query.data;
  const header = (
    <>
      <Card isHero accessible style={layout.tightStack}>
        <Text color="onHeroMuted">Owed to you</Text>
        <Text variant="figureLarge" color="onHero" isTabular>
          {formatPence(owedPence)}
        </Text>
      </Card>
      {uninvoicedTotals.length > 0 && (
        <>
          <SectionHeader title="Ready to invoice" />
          <RowGroup>
            {uninvoicedTotals.map(({ clientId, clientName, amountPence }) => (
              <ListRow key={clientId} title={clientName} trailing={<Amount amountPence={amountPence} />} />
            ))}
            <Button
              label={`Invoice all · ${formatPence(sumAmountsPence(uninvoicedTotals))}`}
              onPress={invoicing.run}
              style={styles.invoiceButton}
            />
          </RowGroup>
        </>
      )}
      {invoices.length > 0 && <SectionHeader title="Unpaid invoices" />}
      {invoices.length + uninvoicedTotals.length === 0 && (
        <EmptyState title="Nothing to invoice" message="Each visit you log lands here at the right rate." />
      )}
    </>
  );
  return (
    <Screen header={<TabHeader title="Ledger" />} isScrollable={false}>
      <RowList
        header={header}
        items={invoices}
        getKey={(invoice) => invoice.id}
        renderRow={(invoice) => (
          <ListRow
            title={invoice.clientName}
            subtitle={`${invoice.number} · due ${formatDate(invoice.dueDate, 'dayMonth')}`}
            trailing={
              <View style={layout.trailingStack}>
                <Amount amountPence={invoice.amountDuePence} />
                <Badge label={capitalize(invoice.state)} tone={invoice.state === 'overdue' ? 'error' : 'neutral'} />
              </View>
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ invoiceButton: { margin: spacing.lg } });
