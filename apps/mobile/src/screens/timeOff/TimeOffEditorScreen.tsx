import { timeOffFormSchema } from '@dog-walker/domain/forms/timeOffForm.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import { addDays, countDaysBetween } from '@dog-walker/domain/time/calendarDate.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { BookingListRow } from '../../components/bookings/BookingListRow.tsx';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { ClientPickerSheet } from '../../components/clients/ClientPickerSheet.tsx';
import { DateButton } from '../../components/form/DateButton.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { PickerButton } from '../../components/form/PickerButton.tsx';
import { PickerRow } from '../../components/form/PickerRow.tsx';
import { Notice } from '../../components/Notice.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { SegmentedControl } from '../../components/SegmentedControl.tsx';
import { describeBooking } from '../../data/bookings/describeBooking.ts';
import { listClients } from '../../data/clients/clientQueries.ts';
import { createTimeOff } from '../../data/timeOff/timeOffCommands.ts';
import { getTimeOffEffect } from '../../data/timeOff/timeOffQueries.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useUndoableCommand } from '../../hooks/useUndoableCommand.ts';

const subjectOptions = [
  { value: 'walker', label: 'I’m away' },
  { value: 'client', label: 'A client is away' },
] as const;

export function TimeOffEditorScreen({ route }: StaticScreenProps<{ clientId?: string }>): ReactNode {
  const navigation = useStackNavigation();
  const runUndoableCommand = useUndoableCommand();
  const currentDate = useCurrentDate();
  const clients = useScreenQuery(listClients).data ?? [];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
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
  const { clientId, startDate, endDate, skippedBookingIds } = form.values;
  const effect = useScreenQuery(getTimeOffEffect, timeOffFormSchema.safeParse(form.values).data ?? null).data;
  const client = clients.find(({ id }) => id === clientId);
  const storedBookings = effect?.storedBookings ?? [];

  return (
    <FormScreen form={form} header={<StackHeader title="New time off" isEditor />} submitLabel="Save time off">
      <SegmentedControl
        label="Who is away"
        options={subjectOptions}
        value={clientId ? 'client' : 'walker'}
        onChange={(subject) => (subject === 'client' ? setIsPickerOpen(true) : form.setFields({ clientId: null }))}
      />
      <Card>
        {client && (
          <PickerRow label="Client">
            <PickerButton label="Client" valueText={client.name} onPress={() => setIsPickerOpen(true)} />
          </PickerRow>
        )}
        <PickerRow label="First day">
          <DateButton
            label="First day"
            date={startDate}
            onChange={(date) =>
              form.setFields({ startDate: date, endDate: addDays(endDate, countDaysBetween(startDate, date)) })
            }
          />
        </PickerRow>
        <PickerRow label="Last day" error={form.getError('endDate')}>
          <DateButton label="Last day" date={endDate} onChange={(date) => form.setFields({ endDate: date })} />
        </PickerRow>
      </Card>
      {effect && (
        <Notice
          tone="primary"
          icon={Repeat}
          message={
            effect.occurrenceCount === 0
              ? 'No regular visits fall in these dates'
              : `${formatCount(effect.occurrenceCount, 'regular visit')} will be skipped, with no charge`
          }
        />
      )}

      {storedBookings.length > 0 && (
        <>
          <SectionHeader title="One-off bookings stay unless you skip them" />
          <RowGroup>
            {storedBookings.map((booking) => (
              <BookingListRow
                key={booking.id}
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
            ))}
          </RowGroup>
        </>
      )}
      {isPickerOpen && (
        <ClientPickerSheet
          clients={clients}
          onSelect={({ id }) => form.setFields({ clientId: id })}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
