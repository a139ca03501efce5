import { spacing } from '@dog-walker/design/tokens.ts';
import { formatMiles } from '@dog-walker/domain/distance.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure.tsx';
import type { DayOverview } from '../../data/schedule/getDayOverview.ts';
import { layout } from '../../theme/layout.ts';
import type { VisitCounts } from './countDayVisits.ts';

export function DayFigures({ day, visitCounts }: { day: DayOverview; visitCounts: VisitCounts }): ReactNode {
  return (
    <View style={[layout.columns, styles.figures]}>
      <Figure value={`${visitCounts.completedCount} of ${visitCounts.totalCount}`} caption="visits done" />
      <Figure value={formatPence(day.earnedPence)} caption="earned" />
      <Figure value={formatMiles(day.distanceM)} caption="walked" />
    </View>
  );
}

const styles = StyleSheet.create({ figures: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs } });
