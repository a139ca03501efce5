import { unbookedVisitFormSchema } from '@dog-walker/domain/forms/unbookedVisitForm.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import { getDurationMin, getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { getBookingTitle } from '../../components/bookings/describeBookings.ts';
import { listWalkServices } from '../../components/bookings/listWalkServices.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Chip } from '../../components/Chip.tsx';
import { ClientAndDogsField, selectAllDogs } from '../../components/clients/ClientAndDogsField.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { IconTile } from '../../components/IconTile.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { RowGroup } from '../../components/RowGroup.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { SectionHeader } from '../../components/SectionHeader.tsx';
import { getBookingKey } from '../../data/bookings/bookingDetails.ts';
import { getUnbookedVisitOptions, type UnbookedVisitOptions } from '../../data/visits/getUnbookedVisitOptions.ts';
import { buildUnbookedDraft } from '../../data/visits/newDrafts.ts';
import { storeDrafts } from '../../data/visits/storedDrafts.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useCurrentDate } from '../../hooks/useCurrentTime.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useStartWalk } from '../../hooks/useStartWalk.ts';
import { layout } from '../../theme/layout.ts';

function NewVisitForm({ clients, priceListItems, unloggedWalks }: UnbookedVisitOptions): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand, createId, services } = useRuntime();
  const startWalk = useStartWalk('replace');
  const [priceListItemId, setPriceListItemId] = useState<string | null>(null);
  const priceListItem = priceListItems.find((item) => item.id === priceListItemId) ?? null;
  const form = useForm({
    schema: unbookedVisitFormSchema,
    initialValues: selectAllDogs(clients.length === 1 ? clients[0] : undefined),
    onSubmit: async (selection) => {
      const draft = buildUnbookedDraft(createId(), { ...selection, priceListItem }, services.clock.getTime());
      await runCommand(storeDrafts, [draft]);
      navigation.replace('UnbookedVisitLog', { visitId: draft.visitId });
    },
  });

  const { clientId, dogIds } = form.values;
  const bookings = unloggedWalks.filter((booking) => booking.clientId === clientId);
  const canStartWalk = clientId !== null && dogIds.length > 0 && priceListItem?.isTracked !== false;
  return (
    <FormScreen
      // Nothing is typed here, so closing needs no confirmation.
      form={{ ...form, isDirty: false }}
      header={<StackHeader title="Log a visit" isEditor />}
      summary={
        canStartWalk && (
          <Button
            label={bookings.length > 0 ? 'Start an extra walk now' : 'Start a walk now'}
            variant="tonal"
            icon={Play}
            onPress={() => startWalk({ clientId, dogIds, priceListItem })}
          />
        )
      }
      submitLabel={bookings.length > 0 ? 'Log an extra visit' : 'Log a finished visit'}
    >
      <ClientAndDogsField
        clients={clients}
        selection={form.values}
        error={form.getError('clientId') ?? form.getError('dogIds')}
        onChange={form.setFields}
      />
      {bookings[0] && (
        <>
          <SectionHeader title={`${getFirstName(bookings[0].client.name)} is booked today`} />
          <RowGroup>
            {bookings.map((booking) => (
              <ListRow
                key={booking.id}
                title={`Log the ${getLondonTime(booking.start)} booking`}
                subtitle={`${getBookingTitle(booking)} · ${formatDuration(getDurationMin(booking))}`}
                leading={<IconTile icon={CalendarCheck} tone="warning" />}
                onPress={() => navigation.replace('VisitLog', { bookingKeys: [getBookingKey(booking)] })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {priceListItems.length > 0 && (
        <>
          <SectionHeader title={bookings.length > 0 ? 'Or an extra visit' : 'Service'} />
          <Card role="radiogroup" aria-label="Service" style={layout.wrappingRow}>
            {listWalkServices(priceListItems).map(({ id, name }) => (
              <Chip
                key={id}
                role="radio"
                label={name}
                isSelected={id === priceListItemId}
                onPress={() => setPriceListItemId(id)}
              />
            ))}
          </Card>
        </>
      )}
    </FormScreen>
  );
}

/** Chooses the client, the dogs and the service for a visit without a booking. */
export function NewVisitScreen(): ReactNode {
  const query = useScreenQuery(getUnbookedVisitOptions, useCurrentDate());
  return query.data ? <NewVisitForm {...query.data} /> : <QueryFallbackScreen query={query} />;
}
