import { formatPence } from '@dog-walker/domain/money.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../../components/ActionSheet.tsx';
import { Button } from '../../../components/Button.tsx';
import { EmptyState } from '../../../components/EmptyState.tsx';
import { RowList } from '../../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../../components/screen/Screen.tsx';
import { StackHeader } from '../../../components/screen/StackHeader.tsx';
import { SegmentedControl } from '../../../components/SegmentedControl.tsx';
import type { InvoiceListItem } from '../../../data/invoices/invoiceSummaries.ts';
import { findStatement, type StatementLine } from '../../../data/ledger/findStatement.ts';
import { useCurrentDate } from '../../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useInvoiceClient } from '../../../hooks/useInvoiceClient.ts';
import { useMarkInvoicePaid } from '../../../hooks/useMarkInvoicePaid.ts';
import { InvoiceRow } from '../InvoiceRow.tsx';
import { BalanceCard } from './BalanceCard.tsx';
import { ReminderSwitch } from './ReminderSwitch.tsx';
import { StatementLineRow } from './StatementLineRow.tsx';
import { useStatementLineActions } from './useStatementLineActions.ts';

const listOptions = [
  { value: 'lines', label: 'Statement' },
  { value: 'invoices', label: 'Invoices' },
] as const;

const emptyStates = {
  lines: { title: 'Nothing here yet', message: 'Visits, charges and payments appear here, with a running balance.' },
  invoices: { title: 'No invoices yet', message: 'Log a visit or add a charge, then invoice it from here.' },
};

export function StatementScreen({ route }: StaticScreenProps<{ clientId: string }>): ReactNode {
  const { clientId } = route.params;
  const currentDate = useCurrentDate();
  const query = useScreenQuery(findStatement, clientId, currentDate);
  const invoicing = useInvoiceClient(clientId);
  const payment = useMarkInvoicePaid();
  const listLineActions = useStatementLineActions();
  const [listName, setListName] = useState<'lines' | 'invoices'>('lines');
  const [selectedLine, setSelectedLine] = useState<StatementLine | null>(null);
  const statement = query.data;
  if (!statement) return <QueryFallbackScreen query={query} recordName="client" />;

  function renderRow(item: StatementLine | InvoiceListItem): ReactNode {
    if ('number' in item) {
      return <InvoiceRow invoice={item} currentDate={currentDate} isClientHidden onMarkPaid={payment.run} />;
    }
    const actions = listLineActions(item);
    // A single destination opens directly. A removal is always chosen from the menu.
    const hasMenu = actions.length > 1 || actions[0]?.tone === 'error';
    const onPress = hasMenu ? () => setSelectedLine(item) : actions[0]?.onPress;
    return <StatementLineRow line={item} currentDate={currentDate} onPress={onPress} />;
  }

  const { client, uninvoicedPence } = statement;
  const header = (
    <>
      <BalanceCard statement={statement} />
      <SegmentedControl label="List to show" options={listOptions} value={listName} onChange={setListName} />
      {listName === 'invoices' && statement.isSubscribed && client.deletedAt === null && (
        <ReminderSwitch client={client} />
      )}
      {statement[listName].length === 0 && <EmptyState icon={ScrollText} {...emptyStates[listName]} />}
    </>
  );
  return (
    <Screen
      header={<StackHeader title={client.name} />}
      footer={
        uninvoicedPence > 0 && <Button label={`Invoice ${formatPence(uninvoicedPence)}`} onPress={invoicing.run} />
      }
      isScrollable={false}
    >
      <RowList<StatementLine | InvoiceListItem>
        header={header}
        items={statement[listName]}
        getKey={(item) => item.id}
        renderRow={renderRow}
      />
      {selectedLine && (
        <ActionSheet
          title={selectedLine.description}
          actions={listLineActions(selectedLine)}
          onDismiss={() => setSelectedLine(null)}
        />
      )}
    </Screen>
  );
}
