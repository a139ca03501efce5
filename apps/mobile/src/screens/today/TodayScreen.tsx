import { spacing } from '@dog-walker/design/tokens.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { useIsFocused } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { TabHeader } from '../../components/screen/TabHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { SyncBadge } from '../../components/sync/SyncBadge.tsx';
import { Text } from '../../components/Text.tsx';
import { getDayOverview } from '../../data/schedule/getDayOverview.ts';
import { findSetupProgress } from '../../data/session/findSetupProgress.ts';
import { isBookingPending } from '../../data/walks/liveWalkQueries.ts';
import { useBackHandler } from '../../hooks/useBackHandler.ts';
import { useCurrentTime } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';
import { countDayVisits } from './countDayVisits.ts';
import { DayFigures } from './DayFigures.tsx';
import { DaySchedule } from './DaySchedule.tsx';
import { EmptyDay } from './EmptyDay.tsx';
import { findNextVisit } from './findNextVisit.ts';
import { NextVisitCard } from './NextVisitCard.tsx';
import { SelectionActions } from './SelectionActions.tsx';
import { SetupChecklist } from './SetupChecklist.tsx';
import { TodayNotices } from './TodayNotices.tsx';

/** From this many visits, the figures move below the list to leave it more room. */
const BUSY_DAY_VISIT_COUNT = 10;

function TodayHeader({ dateText, hasLogButton }: { dateText: string; hasLogButton: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const overline = (
    <View style={[layout.tightRow, styles.overline]}>
      <Text color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.4} style={layout.fill}>
        {dateText}
      </Text>
      <SyncBadge />
    </View>
  );
  return (
    <TabHeader title="Today" overline={overline}>
      {hasLogButton && (
        <IconButton icon={NotebookPen} label="Log a visit" onPress={() => navigation.navigate('NewVisit')} />
      )}
      <IconButton icon={Plus} label="New booking" isPrimary onPress={() => navigation.navigate('NewBooking', {})} />
    </TabHeader>
  );
}

export function TodayScreen(): ReactNode {
  const navigation = useStackNavigation();
  const currentTime = useCurrentTime();
  const currentDate = getLondonDate(currentTime);
  const query = useScreenQuery(getDayOverview, currentDate);
  const setupQuery = useScreenQuery(findSetupProgress, currentDate);
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  useBackHandler(() => setSelectedIds(null), useIsFocused() && selectedIds !== null);
  const day = query.data;
  if (!day) return <QueryFallbackScreen query={query} />;

  const pendingBookings = day.bookings.filter((booking) => isBookingPending(booking, day.liveWalk));
  const selectedBookings = pendingBookings.filter((booking) => selectedIds?.includes(booking.id));
  const isEmpty = day.bookings.length === 0 && day.unbookedVisits.length === 0;
  const nextGroup = findNextVisit(pendingBookings, currentTime);
  const checklist = setupQuery.data && <SetupChecklist progress={setupQuery.data} />;
  const isChecklistFirst = setupQuery.data?.hasBooking === false;
  const visitCounts = countDayVisits(day, currentDate);
  const figures = visitCounts.totalCount > 0 && <DayFigures day={day} visitCounts={visitCounts} />;
  const isBusyDay = visitCounts.totalCount >= BUSY_DAY_VISIT_COUNT;
  return (
    <Screen
      header={<TodayHeader dateText={formatDate(currentDate, 'longWeekdayDayMonth')} hasLogButton={!isEmpty} />}
      footer={
        selectedBookings.length > 0 && (
          <SelectionActions bookings={selectedBookings} onDone={() => setSelectedIds(null)} />
        )
      }
    >
      {!isBusyDay && figures}
      {isChecklistFirst && checklist}
      {day.timeOffEndDate !== null && (
        <Notice
          tone="primary"
          icon={TreePalm}
          message={`You’re off until ${formatDate(day.timeOffEndDate, 'weekdayDayMonth')}`}
          onPress={() => navigation.navigate('TimeOffList')}
        />
      )}
      {nextGroup && !selectedIds && <NextVisitCard group={nextGroup} currentTime={currentTime} />}
      <TodayNotices day={day} pendingBookings={pendingBookings} currentTime={currentTime} />
      {isEmpty ? (
        <EmptyDay nextDayBookings={day.nextDayBookings} isCompact={isChecklistFirst} />
      ) : (
        <DaySchedule
          title={isBusyDay ? `${visitCounts.totalCount} visits · ${visitCounts.completedCount} done` : 'All visits'}
          day={day}
          nextGroupKey={nextGroup?.key}
          currentTime={currentTime}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
      {isBusyDay && (
        <>
          <SectionHeader title="So far today" />
          {figures}
        </>
      )}
      {!isChecklistFirst && !selectedIds && checklist}
    </Screen>
  );
}

const styles = StyleSheet.create({ overline: { minHeight: 24, marginTop: -spacing.xs, marginBottom: spacing.xs } });
