import { listSubtotalRows, type SettledInvoice, type SubtotalRow } from '@dog-walker/domain/billing/settledInvoice.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { layout } from '../../theme/layout.ts';

function TotalRow({ label, amountPence, variant }: SubtotalRow & { variant: 'body' | 'rowTitle' }): ReactNode {
  return (
    <View accessible style={layout.row}>
      <Text variant={variant} color={variant === 'body' ? 'textMuted' : 'text'} style={layout.fill}>
        {label}
      </Text>
      <Text variant={variant} isTabular>
        {formatPence(amountPence)}
      </Text>
    </View>
  );
}

/** How payments and credit lead from the total to the amount due. Nothing when there are none. */
export function InvoiceTotals({ invoice }: { invoice: SettledInvoice }): ReactNode {
  const rows = listSubtotalRows(invoice);
  if (rows.length === 0) return null;
  return (
    <Card style={layout.tightStack}>
      {rows.map((row) => (
        <TotalRow key={row.label} variant="body" {...row} />
      ))}
      <TotalRow label="Left to pay" amountPence={invoice.amountDuePence} variant="rowTitle" />
    </Card>
  );
}
