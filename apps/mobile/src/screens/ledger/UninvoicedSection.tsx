import { spacing } from '@dog-walker/design/tokens.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import type { InvoicingWarnings } from '../../data/invoices/getInvoicingWarnings.ts';
import type { ClientAmount } from '../../data/ledger/clientAmounts.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { ClientAmountRow } from './ClientAmountRow.tsx';
import { InvoiceAllButton } from './InvoiceAllButton.tsx';
import { InvoicingNotices } from './InvoicingNotices.tsx';

interface Props {
  totals: readonly ClientAmount[];
  unloggedCount: number;
  warnings: InvoicingWarnings;
}

const SHORT_WINDOW_HEIGHT = 640;

/** "Ready to invoice", with the unlogged bookings that an invoice run would miss. */
export function UninvoicedSection({ totals, unloggedCount, warnings }: Props): ReactNode {
  const navigation = useStackNavigation();
  // On a short window a second row would push "Invoice all" out of view.
  const { height, fontScale } = useWindowDimensions();
  const previewRowCount = height / fontScale < SHORT_WINDOW_HEIGHT ? 1 : 2;
  const unloggedNotice = unloggedCount > 0 && (
    <Notice
      tone="warning"
      icon={NotebookPen}
      message={`${formatCount(unloggedCount, 'visit')} not logged yet`}
      onPress={() => navigation.navigate('UnloggedBookings')}
    />
  );
  if (totals.length === 0) return unloggedNotice;

  return (
    <>
      <SectionHeader
        title="Ready to invoice"
        trailing={
          totals.length > previewRowCount && (
            <TextButton
              label={`See all ${totals.length} clients`}
              onPress={() => navigation.navigate('UninvoicedClients')}
            />
          )
        }
      />
      <RowGroup>
        {totals.slice(0, previewRowCount).map((total) => (
          <ClientAmountRow key={total.clientId} item={total} />
        ))}
        <View style={styles.actions}>
          {unloggedNotice}
          <InvoicingNotices {...warnings} />
          <InvoiceAllButton totals={totals} />
        </View>
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
