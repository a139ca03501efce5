import { timeOffFormSchema } from '@dog-walker/domain/forms/timeOffForm.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { BookingListRow } from '../../components/bookings/BookingListRow.tsx';
import { Chip } from '../../components/Chip.tsx';
import { SubmitButton } from '../../components/form/SubmitButton.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowList } from '../../components/RowList.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { describeBooking } from '../../data/bookings/describeBooking.ts';
import { createTimeOff } from '../../data/timeOff/timeOffCommands.ts';
import { getTimeOffEffect } from '../../data/timeOff/timeOffQueries.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';
import { TimeOffFields } from './TimeOffFields.tsx';

function describeSkippedOccurrences(occurrenceCount: number): string {
  if (occurrenceCount === 0) return 'No regular visits fall in these dates';
  return `${formatCount(occurrenceCount, 'regular visit')} will be skipped, with no charge`;
}

export function TimeOffEditorScreen({ route }: StaticScreenProps<{ clientId?: string }>): ReactNode {
  const navigation = useStackNavigation();
  const runUndoableCommand = useUndoableCommand();
  const currentDate = useCurrentDate();
  const form = useForm({
    schema: timeOffFormSchema,
    initialValues: {
      clientId: route.params.clientId ?? null,
      startDate: addDays(currentDate, 1),
      endDate: addDays(currentDate, 7),
      skippedBookingIds: [],
    },
    onSubmit: async (details) => {
      await runUndoableCommand('Time off saved', createTimeOff, details);
      navigation.goBack();
    },
  });
  useDiscardConfirmation(form);
  const { skippedBookingIds } = form.values;
  // Without the selection, so that changing it runs no query.
  const period = timeOffFormSchema.safeParse({ ...form.values, skippedBookingIds: [] }).data ?? null;
  const effect = useScreenQuery(getTimeOffEffect, period).data;
  const storedBookings = effect?.storedBookings ?? [];

  const listHeader = (
    <>
      <TimeOffFields form={form} />
      {period && effect && (
        <Notice tone="primary" icon={Repeat} message={describeSkippedOccurrences(effect.occurrenceCount)} />
      )}
      {storedBookings.length > 0 && <SectionHeader title="One-off bookings stay unless you skip them" />}
    </>
  );
  return (
    <Screen
      header={<StackHeader title="New time off" isEditor />}
      footer={<SubmitButton form={form} label="Save time off" />}
      isScrollable={false}
    >
      <RowList
        header={listHeader}
        items={storedBookings}
        getKey={(booking) => booking.id}
        renderRow={(booking) => (
          <BookingListRow
            booking={booking}
            action={
              <Chip
                role="checkbox"
                label="Skip"
                accessibleLabel={`Skip ${describeBooking(booking)}`}
                isSelected={skippedBookingIds.includes(booking.id)}
                onPress={() => form.setFields({ skippedBookingIds: xor(skippedBookingIds, [booking.id]) })}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
