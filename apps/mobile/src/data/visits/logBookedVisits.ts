import { calculateCharges } from '@dog-walker/domain/billing/calculateCharges.ts';
import { deriveDogNoteId, deriveVisitId } from '@dog-walker/domain/ids.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { getChargeInput, type BookingKey } from '../bookings/bookingDetails.ts';
import { changeBookings } from '../bookings/bookingRows.ts';
import { getUnloggedBooking } from '../bookings/bookingStatusCommands.ts';
import { describeBooking } from '../bookings/describeBooking.ts';
import type { CommandContext } from '../executeCommand.ts';
import { replaceCharges } from '../ledger/replaceCharges.ts';
import { getWalker } from '../walker/walkerQueries.ts';

/** Logs each booking of `keys` with its booked times and dogs, and charges it. Returns the visit ids. */
export async function logBookedVisits(
  context: CommandContext,
  keys: readonly BookingKey[],
  notesByDogId: Record<string, string> = {},
): Promise<string[]> {
  const { transaction, writer } = context;
  const walker = await getWalker(transaction);

  for (const key of keys) {
    const booking = await getUnloggedBooking(transaction, key);
    const { type, priceListItemId, dogIds, start, end } = booking;
    const visitId = deriveVisitId(booking.id);
    const references = { bookingId: booking.id, clientId: booking.client.id };
    context.describeChange(
      keys.length > 1 ? `${keys.length} visits logged` : `Visit logged: ${describeBooking(booking)}`,
    );

    await changeBookings(context, [booking], { status: 'completed' });
    await writer.createRows('visit', [
      {
        ...references,
        id: visitId,
        type,
        priceListItemId,
        dogIds,
        start,
        end,
        routeId: null,
        distanceM: 0,
        groupId: null,
        photoIds: [],
        reportToken: null,
      },
    ]);
    await writer.createRows(
      'dogNote',
      dogIds.map((dogId) => ({
        id: deriveDogNoteId(visitId, dogId),
        visitId,
        dogId,
        text: notesByDogId[dogId] ?? '',
        hasUrinated: false,
        hasDefecated: false,
        wasGivenWater: false,
        wasFed: false,
      })),
    );
    const charges = calculateCharges(getChargeInput(booking, walker));
    await replaceCharges(context, { ...references, visitId, kind: type, serviceDate: getLondonDate(start) }, charges);
  }
  return keys.map((key) => deriveVisitId(key.id));
}
