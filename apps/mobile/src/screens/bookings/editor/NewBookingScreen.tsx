import { bookingFormSchema } from '@dog-walker/domain/forms/bookingForm.ts';
import { getNewBookingFormValues, suggestBookingStart } from '@dog-walker/domain/forms/bookingFormValues.ts';
import { listPlannedDates } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { formatCount } from '@dog-walker/domain/text.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import type { TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card.tsx';
import { selectAllDogs } from '../../../components/clients/ClientAndDogsField.tsx';
import { SwitchField } from '../../../components/form/SwitchField.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { getBookingOptions, type BookingOptions } from '../../../data/bookings/getBookingOptions.ts';
import { createBooking, skipWalksDuringSit } from '../../../data/bookings/saveBooking.ts';
import { useOverlays, useRuntime } from '../../../hooks/AppContext.ts';
import { useCurrentTime } from '../../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../../hooks/useForm.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { BookingForm } from './BookingForm.tsx';
import { usePlanConflicts } from './usePlanConflicts.ts';

type RouteParameters = {
  clientId?: string;
  date?: IsoDate;
  time?: TimeOfDay;
};

function NewBookingForm({ options, clientId, date, time }: RouteParameters & { options: BookingOptions }): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { showToast } = useOverlays();
  const [shouldSkipWalks, setShouldSkipWalks] = useState(true);
  const suggestion = suggestBookingStart(useCurrentTime());
  const initialClient =
    options.clients.length === 1 ? options.clients[0] : options.clients.find(({ id }) => id === clientId);

  const form = useForm({
    schema: bookingFormSchema,
    initialValues: {
      ...getNewBookingFormValues({ date: date ?? suggestion.date, time: time ?? suggestion.time }),
      ...selectAllDogs(initialClient),
    },
    onSubmit: async (plan) => {
      await runCommand(async (context) => {
        await createBooking(context, plan);
        if (plan.type === 'sit' && shouldSkipWalks) await skipWalksDuringSit(context, plan);
      });
      navigation.goBack();
      const [firstDate = plan.date] = listPlannedDates(plan);
      showToast({
        message: `Booked ${plan.recurrence ? 'from' : 'for'} ${formatDate(firstDate, 'weekdayDayMonth')}, ${plan.time}`,
      });
    },
  });
  const conflicts = usePlanConflicts(form.values, null);
  const walkCount = conflicts?.walksDuringSit.length ?? 0;

  return (
    <BookingForm title="New booking" form={form} options={options} conflicts={conflicts}>
      {walkCount > 0 && (
        <Card>
          <SwitchField
            label={`Skip ${formatCount(walkCount, 'walk')} during the stay`}
            hint={
              form.values.intervalWeeks
                ? 'In the next 8 weeks. Skipped walks aren’t charged.'
                : 'Skipped walks aren’t charged.'
            }
            isOn={shouldSkipWalks}
            onChange={setShouldSkipWalks}
          />
        </Card>
      )}
    </BookingForm>
  );
}

export function NewBookingScreen({ route }: StaticScreenProps<RouteParameters>): ReactNode {
  const query = useScreenQuery(getBookingOptions);
  return query.data ? <NewBookingForm options={query.data} {...route.params} /> : <QueryFallbackScreen query={query} />;
}
