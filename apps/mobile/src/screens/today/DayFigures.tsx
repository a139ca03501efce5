import { spacing } from '@dog-walker/design/tokens.ts';
import { formatMiles } from '@dog-walker/domain/distance.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import { isActiveBooking } from '@dog-walker/domain/schedule/groupBookings.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Figure } from '../../components/Figure.tsx';
import type { DayOverview } from '../../data/schedule/getDayOverview.ts';
import { layout } from '../../theme/layout.ts';

export function DayFigures({ day, date }: { day: DayOverview; date: IsoDate }): ReactNode {
  // A sit counts on the day that it ends, when it can be completed.
  const dueBookings = day.bookings.filter(
    (booking) => isActiveBooking(booking) && (booking.type === 'walk' || getLondonDate(booking.end) === date),
  );
  const completedCount = dueBookings.filter((booking) => booking.status === 'completed').length;
  const unbookedCount = day.unbookedVisits.length;
  return (
    <View style={[layout.columns, styles.figures]}>
      <Figure
        value={`${completedCount + unbookedCount} of ${dueBookings.length + unbookedCount}`}
        caption="visits done"
      />
      <Figure value={formatPence(day.earnedPence)} caption="earned" />
      <Figure value={formatMiles(day.distanceM)} caption="walked" />
    </View>
  );
}

const styles = StyleSheet.create({ figures: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs } });
