import { spacing } from '@dog-walker/design/tokens.ts';
import { calculateAxisMaximumPence } from '@dog-walker/domain/income/calculateAxisMaximumPence.ts';
import type { PeriodIncome } from '@dog-walker/domain/income/summarizeIncome.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { isDateInRange, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.tsx';
import { createThemedStyles } from '../../theme/createThemedStyles.ts';
import { layout } from '../../theme/layout.ts';

interface Props {
  months: readonly PeriodIncome[];
  currentDate: IsoDate;
}

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_HEIGHT = 16;
const GRID_LINE_FRACTIONS = [1, 0.5, 0];

/** The labels keep their size, because the list by month has the same figures as text. */
export function MonthlyIncomeChart({ months, currentDate }: Props): ReactNode {
  const styles = useStyles();
  const axisMaximumPence = calculateAxisMaximumPence(months.map((month) => month.amountPence));
  return (
    <View
      accessible
      role="img"
      aria-label="Bar chart of income by month. The figures are listed below."
      style={styles.chart}
    >
      <View style={styles.axis}>
        {GRID_LINE_FRACTIONS.map((fraction) => (
          <Text key={fraction} variant="badge" color="onHeroMuted" isTabular maxFontSizeMultiplier={1}>
            {formatPence(axisMaximumPence * fraction).replace('.00', '')}
          </Text>
        ))}
      </View>
      <View style={styles.plot}>
        <View style={[StyleSheet.absoluteFill, styles.grid]}>
          {GRID_LINE_FRACTIONS.map((fraction) => (
            <View key={fraction} style={styles.gridLine} />
          ))}
        </View>
        {months.map((month) => {
          const isCurrent = isDateInRange(currentDate, month);
          const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * month.amountPence) / axisMaximumPence);
          return (
            <View key={month.startDate} style={[layout.fill, layout.tightStack]}>
              <View style={styles.barTrack}>
                <View
                  style={[
                    styles.bar,
                    month.amountPence <= 0 && styles.emptyBar,
                    isCurrent && styles.currentBar,
                    { height },
                  ]}
                />
              </View>
              <Text
                variant="badge"
                color={isCurrent ? 'accent' : 'onHeroMuted'}
                maxFontSizeMultiplier={1}
                style={layout.centeredText}
              >
                {formatDate(month.startDate, 'month').charAt(0)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  axis: { height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, marginTop: AXIS_LABEL_HEIGHT / 2, flexDirection: 'row', gap: 5 },
  grid: { height: PLOT_HEIGHT, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.heroContainer },
  barTrack: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderTopLeftRadius: 5, borderTopRightRadius: 5, backgroundColor: colors.onHeroMuted },
  emptyBar: { backgroundColor: colors.heroContainer },
  currentBar: { backgroundColor: colors.accent },
}));
