import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatShortDate } from '@dog-walker/domain/time/formatDate.ts';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LedgerIcon } from '../../../components/billing/LedgerIcon.tsx';
import { preventLineBreaks } from '../../../components/billing/preventLineBreaks.ts';
import { SignedAmount } from '../../../components/billing/SignedAmount.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Text } from '../../../components/Text.tsx';
import type { StatementLine } from '../../../data/ledger/findStatement.ts';
import { useHasLargeText } from '../../../hooks/useHasLargeText.ts';
import { useIsNarrow } from '../../../hooks/useIsNarrow.ts';
import { layout } from '../../../theme/layout.ts';
import { describeBalance } from './describeBalance.ts';

interface Props {
  line: StatementLine;
  currentDate: IsoDate;
  onPress: (() => void) | undefined;
}

export function StatementLineRow({ line, currentDate, onPress }: Props): ReactNode {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const invoiceText = line.invoice?.number ?? (line.entity === 'ledgerEntry' && 'Not invoiced');
  return (
    <ListRow
      title={line.description}
      subtitle={compact([formatShortDate(line.date, currentDate), invoiceText])
        .map(preventLineBreaks)
        .join(' · ')}
      leading={!isNarrow && <LedgerIcon kind={line.kind} />}
      trailing={
        <View style={!hasLargeText && layout.trailingStack}>
          <SignedAmount amountPence={line.amountPence} />
          <Text variant="caption" color="textMuted" isTabular>
            {describeBalance(line.balancePence)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
