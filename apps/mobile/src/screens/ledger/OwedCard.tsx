import { radii, spacing } from '@dog-walker/design/tokens.ts';
import type { OwedTotals } from '@dog-walker/domain/billing/calculateOwedTotals.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroAmount } from '../../components/billing/HeroAmount.tsx';
import { Card } from '../../components/Card.tsx';
import { Text } from '../../components/Text.tsx';
import { useHasLargeText } from '../../hooks/useHasLargeText.ts';
import { layout } from '../../theme/layout.ts';
import { useColors } from '../../theme/useColors.ts';

const segments = [
  { field: 'unsentPence', label: 'Not sent', color: 'onHeroMuted' },
  { field: 'sentPence', label: 'Sent', color: 'accent' },
  { field: 'overduePence', label: 'Overdue', color: 'onHeroError' },
] as const;

export function OwedCard({ totals, children }: { totals: OwedTotals; children: ReactNode }): ReactNode {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  return (
    <Card isHero>
      <HeroAmount label="Owed to you" amountPence={totals.owedPence} />
      {totals.owedPence > 0 && (
        <>
          <View aria-hidden style={styles.bar}>
            {segments
              .filter(({ field }) => totals[field] > 0)
              .map(({ field, color }) => (
                <View
                  key={field}
                  style={[styles.segment, { flexGrow: totals[field], backgroundColor: colors[color] }]}
                />
              ))}
          </View>
          <View style={layout.wrappingRow}>
            {segments.map(({ field, label, color }) => (
              <View key={field} accessible style={hasLargeText ? styles.legendRow : styles.legendItem}>
                <Text variant="rowTitle" color="onHero" isTabular>
                  {formatPence(totals[field])}
                </Text>
                <View style={styles.legendLabel}>
                  <View style={[styles.dot, hasLargeText && styles.largeDot, { backgroundColor: colors[color] }]} />
                  <Text variant="caption" color="onHeroMuted">
                    {label}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        </>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 10, minWidth: 10, flexBasis: 0, borderRadius: radii.pill },
  legendItem: { flexGrow: 1, minWidth: '27%' },
  legendRow: { width: '100%', flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'space-between' },
  legendLabel: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  largeDot: { width: 12, height: 12, marginRight: spacing.xs },
});
