import { findNextGroup } from '@dog-walker/domain/schedule/dayOrder.ts';
import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingRequestNotice } from '../../components/bookings/BookingRequestNotice.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { SyncBadge } from '../../components/sync/SyncBadge.tsx';
import { Text } from '../../components/Text.tsx';
import { getDayOverview } from '../../data/schedule/getDayOverview.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { DayFigures } from './DayFigures.tsx';
import { DaySchedule } from './DaySchedule.tsx';
import { EmptyDay } from './EmptyDay.tsx';
import { NextVisitCard } from './NextVisitCard.tsx';
import { SelectionActions } from './SelectionActions.tsx';

function TodayHeader({ dateText }: { dateText: string }): ReactNode {
  const navigation = useStackNavigation();
  const overline = (
    <View style={[layout.tightRow, styles.overline]}>
      <Text color="textMuted" numberOfLines={1} style={layout.fill}>
        {dateText}
      </Text>
      <SyncBadge />
    </View>
  );
  return (
    <TabHeader title="Today" overline={overline}>
      <IconButton icon={Plus} label="New booking" isPrimary onPress={() => navigation.navigate('NewBooking', {})} />
    </TabHeader>
  );
}

export function TodayScreen(): ReactNode {
  const navigation = useStackNavigation();
  const currentTime = useCurrentTime();
  const currentDate = getLondonDate(currentTime);
  const query = useScreenQuery(getDayOverview, currentDate);
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const day = query.data;
  if (!day) return <QueryFallbackScreen query={query} />;

  const scheduledBookings = day.bookings.filter((booking) => booking.status === 'scheduled');
  const selectedBookings = scheduledBookings.filter((booking) => selectedIds?.includes(booking.id));
  const nextGroup = findNextGroup(groupBookings(scheduledBookings), currentTime);
  return (
    <Screen
      header={<TodayHeader dateText={formatDate(currentDate, 'longWeekdayDayMonth')} />}
      footer={
        selectedBookings.length > 0 && (
          <SelectionActions bookings={selectedBookings} onDone={() => setSelectedIds(null)} />
        )
      }
    >
      {(day.bookings.length > 0 || day.earnedPence > 0) && <DayFigures day={day} date={currentDate} />}
      {day.timeOffEndDate !== null && (
        <Notice
          tone="primary"
          icon={TreePalm}
          message={`You’re off until ${formatDate(day.timeOffEndDate, 'weekdayDayMonth')}`}
          onPress={() => navigation.navigate('TimeOffList')}
        />
      )}
      {nextGroup && !selectedIds && <NextVisitCard group={nextGroup} currentTime={currentTime} />}
      <BookingRequestNotice />
      {day.unloggedCount > 0 && (
        <Notice
          tone="warning"
          icon={NotebookPen}
          message={`${formatCount(day.unloggedCount, 'visit')} not logged yet`}
          onPress={() => navigation.navigate('UnloggedBookings')}
        />
      )}
      {day.bookings.length === 0 ? (
        <EmptyDay nextDayBookings={day.nextDayBookings} />
      ) : (
        <DaySchedule
          bookings={day.bookings}
          nextGroupKey={nextGroup?.key}
          currentTime={currentTime}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ overline: { minHeight: 24 } });
