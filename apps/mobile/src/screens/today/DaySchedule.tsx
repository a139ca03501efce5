import { sortByDueTime } from '@dog-walker/domain/schedule/dayOrder.ts';
import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import { getLondonDate, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { difference, union } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { CancelBookingSheet } from '../../components/bookings/CancelBookingSheet.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { TextButton } from '../../components/TextButton.tsx';
import { getBookingKey, type BookingDetails, type BookingKey } from '../../data/bookings/bookingDetails.ts';
import { useSkipBookings } from '../../hooks/useSkipBookings.ts';
import { ScheduleGroup } from './ScheduleGroup.tsx';

interface Props {
  bookings: readonly BookingDetails[];
  nextGroupKey: string | undefined;
  currentTime: EpochMs;
  /** Null outside selection mode. */
  selectedIds: readonly string[] | null;
  onSelectionChange: (selectedIds: string[] | null) => void;
}

export function DaySchedule({ bookings, nextGroupKey, currentTime, selectedIds, onSelectionChange }: Props): ReactNode {
  const skipBookings = useSkipBookings();
  const [cancelledKey, setCancelledKey] = useState<BookingKey | null>(null);
  const canSelect = selectedIds !== null || bookings.some((booking) => booking.status === 'scheduled');

  function toggleSelection(ids: string[]): void {
    const currentIds = selectedIds ?? [];
    onSelectionChange(
      ids.every((id) => currentIds.includes(id)) ? difference(currentIds, ids) : union(currentIds, ids),
    );
  }

  return (
    <>
      <SectionHeader
        title={selectedIds ? `${selectedIds.length} selected` : 'All visits'}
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
        {sortByDueTime(groupBookings(bookings), getLondonDate(currentTime)).map((group) => (
          <ScheduleGroup
            key={group.key}
            group={group}
            isNext={group.key === nextGroupKey}
            currentTime={currentTime}
            selectedIds={selectedIds}
            onToggleSelection={toggleSelection}
            onSkip={skipBookings}
            onCancel={(booking) => setCancelledKey(getBookingKey(booking))}
          />
        ))}
      </RowGroup>
      {cancelledKey && <CancelBookingSheet bookingKey={cancelledKey} onDismiss={() => setCancelledKey(null)} />}
    </>
  );
}
