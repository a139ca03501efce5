import { spacing } from '@dog-walker/design/tokens.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Text } from '../../components/Text.tsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { layout } from '../../theme/layout.ts';
import type { BreakdownItem } from './listBreakdownItems.ts';

/** The bar is full at `largestAmountPence`, which must be positive. */
export function BreakdownRow({
  item,
  largestAmountPence,
}: {
  item: BreakdownItem;
  largestAmountPence: number;
}): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={styles.row}>
      <View style={!hasLargeText && layout.row}>
        <Text variant="rowTitle" numberOfLines={4} style={!hasLargeText && layout.fill}>
          {item.title}
        </Text>
        <Text variant="rowTitle" color={item.amountPence === 0 ? 'textMuted' : 'text'} isTabular>
          {formatPence(item.amountPence)}
        </Text>
      </View>
      <View aria-hidden>
        <ProgressBar label={item.title} fraction={item.amountPence / largestAmountPence} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg, gap: spacing.sm },
});
