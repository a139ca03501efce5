import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { listUninvoicedTotals } from '../../data/ledger/clientAmounts.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ClientAmountRow } from './ClientAmountRow.tsx';
import { InvoiceAllButton } from './InvoiceAllButton.tsx';

export function UninvoicedClientsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = useScreenQuery(listUninvoicedTotals);
  const totals = query.data;
  if (!totals) return <QueryFallbackScreen query={query} />;

  const header = <StackHeader title="Ready to invoice" />;
  if (totals.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState title="All invoiced" message="Every visit you’ve logged is on an invoice." />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={<InvoiceAllButton totals={totals} onInvoiced={() => navigation.goBack()} />}
      isScrollable={false}
    >
      <RowList
        header={<Text color="textMuted">Tap a client to check their visits, add a charge or invoice just them.</Text>}
        items={totals}
        getKey={(total) => total.clientId}
        renderRow={(total) => <ClientAmountRow item={total} />}
      />
    </Screen>
  );
}
