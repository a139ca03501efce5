import { formatCount } from '@dog-walker/domain/text.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { Text } from '../../components/Text.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { listUnloggedBookings } from '../../data/bookings/bookingQueries.ts';
import { getInvoicingWarnings } from '../../data/invoices/getInvoicingWarnings.ts';
import { listInconsistentInvoices } from '../../data/invoices/listInconsistentInvoices.ts';
import {
  DEFAULT_INVOICE_SELECTION,
  getLedgerOverview,
  type InvoiceFilter,
} from '../../data/ledger/getLedgerOverview.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useMarkInvoicePaid } from '../../hooks/useMarkInvoicePaid.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { ClientAmountRow } from './ClientAmountRow.tsx';
import { InconsistentInvoicesSection } from './InconsistentInvoicesSection.tsx';
import { InvoiceFilters } from './InvoiceFilters.tsx';
import { InvoiceRow } from './InvoiceRow.tsx';
import { OwedCard } from './OwedCard.tsx';
import { UninvoicedSection } from './UninvoicedSection.tsx';

const emptyListMessages: Record<InvoiceFilter, string> = {
  unpaid: 'No unpaid invoices. Nothing to chase.',
  draft: 'No drafts waiting.',
  sent: 'No sent invoices waiting to be paid.',
  overdue: 'Nothing is overdue.',
  paid: 'No paid invoices yet.',
  void: 'No voided invoices.',
};

export function LedgerScreen(): ReactNode {
  const navigation = useStackNavigation();
  const currentTime = useCurrentTime();
  const currentDate = getLondonDate(currentTime);
  const [selection, setSelection] = useState(DEFAULT_INVOICE_SELECTION);
  const query = useScreenQuery(getLedgerOverview, currentDate, selection);
  const unloggedQuery = useScreenQuery(listUnloggedBookings, currentTime);
  const warningsQuery = useScreenQuery(getInvoicingWarnings);
  // This checks every invoice ever issued and is nearly always empty, so the screen renders without waiting for it.
  const inconsistentQuery = useScreenQuery(listInconsistentInvoices);
  const payment = useMarkInvoicePaid();
  const overview = query.data;
  if (!overview) return <QueryFallbackScreen query={query} />;
  if (!unloggedQuery.data) return <QueryFallbackScreen query={unloggedQuery} />;
  if (!warningsQuery.data) return <QueryFallbackScreen query={warningsQuery} />;
  if (inconsistentQuery.isError) return <QueryFallbackScreen query={inconsistentQuery} />;

  const { invoices, uninvoicedTotals, unsentInvoiceIds, creditBalances, hasAnyInvoice } = overview;
  const header = (
    <>
      <OwedCard totals={overview}>
        {unsentInvoiceIds.length > 0 && (
          <Button
            label={`Send all · ${formatCount(unsentInvoiceIds.length, 'invoice')}`}
            icon={Send}
            variant="accent"
            onPress={() => navigation.navigate('SendAll', { invoiceIds: unsentInvoiceIds })}
          />
        )}
      </OwedCard>
      <InconsistentInvoicesSection invoices={inconsistentQuery.data ?? []} />
      <UninvoicedSection
        totals={uninvoicedTotals}
        unloggedCount={unloggedQuery.data.length}
        warnings={warningsQuery.data}
      />
      {hasAnyInvoice && (
        <InvoiceFilters value={selection.filter} onChange={(filter) => setSelection({ filter, pageCount: 1 })} />
      )}
      {hasAnyInvoice && invoices.length === 0 && (
        <Card>
          <Text color="textMuted" style={layout.centeredText}>
            {emptyListMessages[selection.filter]}
          </Text>
        </Card>
      )}
      {!hasAnyInvoice && uninvoicedTotals.length === 0 && (
        <EmptyState
          title="Nothing to invoice"
          message="Each visit you log lands here at the right rate, ready to invoice."
        >
          <Button
            label="See today’s visits"
            variant="tonal"
            onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
          />
        </EmptyState>
      )}
    </>
  );
  const footer = (
    <>
      {overview.hasOlderInvoices && (
        <TextButton
          label="Show older invoices"
          onPress={() => setSelection({ ...selection, pageCount: selection.pageCount + 1 })}
        />
      )}
      {creditBalances.length > 0 && (
        <>
          <SectionHeader title="In credit" />
          <RowGroup>
            {creditBalances.map((balance) => (
              <ClientAmountRow key={balance.clientId} item={balance} />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
  return (
    <Screen
      header={
        <TabHeader title="Ledger">
          <IconButton icon={ChartColumn} label="Income" onPress={() => navigation.navigate('Income')} />
        </TabHeader>
      }
      isScrollable={false}
    >
      <RowList
        header={header}
        footer={footer}
        items={invoices}
        getKey={(invoice) => invoice.id}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} currentDate={currentDate} onMarkPaid={payment.run} />}
      />
    </Screen>
  );
}
