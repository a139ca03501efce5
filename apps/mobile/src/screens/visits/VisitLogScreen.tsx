import { calculateCharges, sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import { textSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { formatPence } from '@dog-walker/domain/money.ts';
import type { StaticScreenProps } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { Amount } from '../../components/Amount.tsx';
import { Card } from '../../components/Card.tsx';
import { DogAvatar } from '../../components/dogs/DogAvatar.tsx';
import { MedicalAlerts } from '../../components/dogs/MedicalAlerts.tsx';
import { FormScreen } from '../../components/form/FormScreen.tsx';
import { TextField } from '../../components/form/TextField.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { Text } from '../../components/Text.tsx';
import {
  getBookingKey,
  getChargeInput,
  type BookingDetails,
  type BookingKey,
} from '../../data/bookings/bookingDetails.ts';
import { findBooking } from '../../data/bookings/bookingQueries.ts';
import { logBookedVisits } from '../../data/visits/logBookedVisits.ts';
import { getWalker } from '../../data/walker/walkerQueries.ts';
import type { Reader } from '../../database/Database.ts';
import { useRuntime, useServices } from '../../hooks/AppContext.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useForm } from '../../hooks/useForm.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { layout } from '../../theme/layout.ts';

interface BookedVisits {
  walker: Walker;
  bookings: BookingDetails[];
}

const notesFormSchema = z.object({ notesByDogId: z.record(z.string(), textSchema) });

async function findBookedVisits(reader: Reader, keys: readonly BookingKey[]): Promise<BookedVisits | null> {
  const bookings = compact(await Promise.all(keys.map((key) => findBooking(reader, key))));
  return bookings.length > 0 ? { bookings, walker: await getWalker(reader) } : null;
}

function VisitLogForm({ bookings, walker }: BookedVisits): ReactNode {
  const navigation = useStackNavigation();
  const { runCommand } = useRuntime();
  const { haptics } = useServices();
  const dogs = bookings.flatMap((booking) => booking.dogs);
  const charges = bookings.flatMap((booking) => calculateCharges(getChargeInput(booking, walker)));
  const form = useForm({
    schema: notesFormSchema,
    initialValues: { notesByDogId: Object.fromEntries(dogs.map((dog) => [dog.id, ''])) },
    onSubmit: async ({ notesByDogId }) => {
      await runCommand(logBookedVisits, bookings.map(getBookingKey), notesByDogId);
      haptics.playSuccess();
      navigation.goBack();
    },
  });

  const accountText =
    bookings.length > 1 ? `across ${bookings.length} clients` : `to ${bookings[0]?.client.name}’s account`;
  const summary = (
    <Text variant="caption" color="textMuted" style={layout.centeredText}>
      Adds {formatPence(sumAmountsPence(charges))} {accountText}
    </Text>
  );
  return (
    <FormScreen form={form} header={<StackHeader title="Log visit" />} summary={summary} submitLabel="Save visit">
      {dogs.map((dog) => (
        <Card key={dog.id}>
          <View style={layout.row}>
            <DogAvatar dog={dog} size={36} />
            <Text variant="rowTitle" style={layout.fill}>
              {dog.name}
            </Text>
            <Amount amountPence={sumAmountsPence(charges.filter((charge) => charge.dogId === dog.id))} />
          </View>
          <MedicalAlerts dogs={[dog]} />
          <TextField
            label={`How did ${dog.name} get on?`}
            kind="paragraph"
            {...form.bindText(`notesByDogId.${dog.id}`)}
          />
        </Card>
      ))}
    </FormScreen>
  );
}

export function VisitLogScreen({ route }: StaticScreenProps<{ bookingKeys: BookingKey[] }>): ReactNode {
  const query = useScreenQuery(findBookedVisits, route.params.bookingKeys);
  return query.data ? <VisitLogForm {...query.data} /> : <QueryFallbackScreen query={query} recordName="booking" />;
}
