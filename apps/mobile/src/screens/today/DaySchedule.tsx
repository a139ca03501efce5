import { sortByDueTime } from '@dog-walker/domain/schedule/dayOrder.ts';
import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonDate, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { difference, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { CancelBookingSheet } from '../../components/bookings/CancelBookingSheet.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { getBookingKey, type BookingKey } from '../../data/bookings/bookingDetails.ts';
import type { DayOverview } from '../../data/schedule/getDayOverview.ts';
import { isBookingPending } from '../../data/walks/liveWalkQueries.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';
import { ScheduleGroup } from './ScheduleGroup.tsx';
import { UnbookedVisitRow } from './UnbookedVisitRow.tsx';

interface Props {
  title: string;
  day: DayOverview;
  nextGroupKey: string | undefined;
  currentTime: EpochMs;
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  onSelectionChange: (selectedIds: string[] | null) => void;
}

export function DaySchedule({
  title,
  day,
  nextGroupKey,
  currentTime,
  selectedIds,
  onSelectionChange,
}: Props): ReactNode {
  const skipBookings = useSkipBookings();
  const [cancelledKey, setCancelledKey] = useState<BookingKey | null>(null);
  const canSelect = selectedIds !== null || day.bookings.some((booking) => isBookingPending(booking, day.liveWalk));
  const items = sortByDueTime([...groupBookings(day.bookings), ...day.unbookedVisits], getLondonDate(currentTime));

  function toggleSelection(ids: string[]): void {
    const currentIds = selectedIds ?? [];
    onSelectionChange(
      ids.every((id) => currentIds.includes(id)) ? difference(currentIds, ids) : union(currentIds, ids),
    );
  }

  return (
    <>
      <SectionHeader
        title={selectedIds ? `${selectedIds.length} selected` : title}
        trailing={
          canSelect && (
            <TextButton
              label={selectedIds ? 'Done' : 'Select'}
              onPress={() => onSelectionChange(selectedIds ? null : [])}
            />
          )
        }
      />
      <RowGroup>
        {items.map((item) =>
          'bookings' in item ? (
            <ScheduleGroup
              key={item.key}
              group={item}
              isNext={item.key === nextGroupKey}
              liveWalk={day.liveWalk}
              currentTime={currentTime}
              selectedIds={selectedIds}
              onToggleSelection={toggleSelection}
              onSkip={skipBookings}
              onCancel={(booking) => setCancelledKey(getBookingKey(booking))}
            />
          ) : (
            <UnbookedVisitRow key={item.id} visit={item} />
          ),
        )}
      </RowGroup>
      {cancelledKey && <CancelBookingSheet bookingKey={cancelledKey} onDismiss={() => setCancelledKey(null)} />}
    </>
  );
}
