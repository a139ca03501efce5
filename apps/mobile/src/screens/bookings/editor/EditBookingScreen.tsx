import { bookingFormSchema } from '@dog-walker/domain/forms/bookingForm.ts';
import { getBookingFormValues } from '@dog-walker/domain/forms/bookingFormValues.ts';
import type { BookingPlan } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { isEqual, unionBy } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { QueryFallbackScreen } from '../../../components/screen/QueryFallbackScreen.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { SheetRows } from '../../../components/SheetRows.tsx';
import { getBookingKey, type BookingKey } from '../../../data/bookings/bookingDetails.ts';
import { findBooking } from '../../../data/bookings/bookingQueries.ts';
import { findBookingOverview, type BookingOverview } from '../../../data/bookings/findBookingOverview.ts';
import { getBookingOptions, type BookingOptions } from '../../../data/bookings/getBookingOptions.ts';
import { updateBooking, updateSeriesFrom } from '../../../data/bookings/saveBooking.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useScreenQuery } from '../../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../../hooks/useForm.ts';
import { useStackNavigation } from '../../../hooks/useStackNavigation.ts';
import { BookingForm } from './BookingForm.tsx';
import { usePlanConflicts } from './usePlanConflicts.ts';

type EditScope = 'single' | 'future';

interface ScopePrompt {
  /** A change to the repeat itself cannot apply to one occurrence. */
  allowsSingle: boolean;
  resolve: (scope: EditScope | null) => void;
}

function EditScopeSheet({ allowsSingle, resolve }: ScopePrompt): ReactNode {
  return (
    <Sheet title="Change which bookings?" onDismiss={() => resolve(null)}>
      <SheetRows>
        {allowsSingle && (
          <ListRow
            title="This one"
            subtitle="The rest of the repeat stays as it is"
            leading={<IconTile icon={CalendarCheck} />}
            onPress={() => resolve('single')}
          />
        )}
        <ListRow
          title="This and future"
          subtitle="Dates you’ve skipped or changed stay as they are"
          leading={<IconTile icon={Repeat} />}
          onPress={() => resolve('future')}
        />
      </SheetRows>
    </Sheet>
  );
}

function EditBookingForm({ overview, options }: { overview: BookingOverview; options: BookingOptions }): ReactNode {
  const { booking, recurrence } = overview;
  const bookingKey = getBookingKey(booking);
  const navigation = useStackNavigation();
  const { database, runCommand } = useRuntime();
  const [scopePrompt, setScopePrompt] = useState<ScopePrompt | null>(null);

  async function requestScope(plan: BookingPlan): Promise<EditScope | null> {
    if (!recurrence) return booking.seriesId && plan.recurrence ? 'future' : 'single';
    const allowsSingle = isEqual(plan.recurrence, recurrence) || plan.date !== getLondonDate(booking.start);
    const scope = await new Promise<EditScope | null>((resolve) => setScopePrompt({ allowsSingle, resolve }));
    setScopePrompt(null);
    return scope;
  }

  const form = useForm({
    schema: bookingFormSchema,
    initialValues: getBookingFormValues(booking, recurrence),
    onSubmit: async (plan) => {
      const scope = await requestScope(plan);
      if (!scope) return;
      await runCommand(scope === 'future' ? updateSeriesFrom : updateBooking, bookingKey, plan);
      // The series may no longer have this occurrence, in which case Booking detail has nothing to show.
      const hasOccurrence = (await database.read((reader) => findBooking(reader, bookingKey))) !== null;
      navigation.pop(hasOccurrence ? 1 : 2);
    },
  });
  const conflicts = usePlanConflicts(form.values, bookingKey);
  const priceListItems = unionBy(
    options.priceListItems,
    booking.priceListItem ? [booking.priceListItem] : [],
    (item) => item.id,
  );

  return (
    <BookingForm
      title="Edit booking"
      form={form}
      options={{ ...options, priceListItems }}
      conflicts={conflicts}
      editedBooking={booking}
    >
      {scopePrompt && <EditScopeSheet {...scopePrompt} />}
    </BookingForm>
  );
}

export function EditBookingScreen({ route }: StaticScreenProps<{ bookingKey: BookingKey }>): ReactNode {
  const overviewQuery = useScreenQuery(findBookingOverview, route.params.bookingKey);
  const optionsQuery = useScreenQuery(getBookingOptions);
  if (!overviewQuery.data) return <QueryFallbackScreen query={overviewQuery} recordName="booking" />;
  if (!optionsQuery.data) return <QueryFallbackScreen query={optionsQuery} />;
  return <EditBookingForm overview={overviewQuery.data} options={optionsQuery.data} />;
}
