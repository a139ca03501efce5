import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import { intersection } from 'es-toolkit';
import type { BookingKey } from '../bookings/bookingDetails.ts';
import { getUnloggedBooking } from '../bookings/bookingStatusCommands.ts';
import { formatDogNames } from '../bookings/describeBooking.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { findLiveWalk, isBookingOnWalk } from '../walks/liveWalkQueries.ts';
import { getBookedDrafts } from './newDrafts.ts';
import { saveVisits } from './saveVisits.ts';

/**
 * Logs and charges each booking of `keys` as booked, apart from anything that has already been entered in its Visit
 * log. Walks with the same start become a group. Returns the visit ids, in the order of `keys`.
 */
export async function logBookedVisits(context: CommandContext, keys: readonly BookingKey[]): Promise<string[]> {
  const { transaction } = context;
  const bookings = await Promise.all(keys.map((key) => getUnloggedBooking(transaction, key)));
  const walk = await findLiveWalk(transaction);
  const liveBooking = bookings.find((booking) => isBookingOnWalk(booking, walk));
  if (liveBooking) throw new CommandError(`Finish your walk with ${formatDogNames(liveBooking.dogs)} first.`);

  if (keys.length > 1) context.describeChange(`${keys.length} visits logged`);
  const savedIds: string[] = [];
  for (const group of groupBookings(bookings)) {
    savedIds.push(...(await saveVisits(context, await getBookedDrafts(transaction, group.bookings))));
  }
  return intersection(
    keys.map((key) => deriveVisitId(key.id)),
    savedIds,
  );
}
