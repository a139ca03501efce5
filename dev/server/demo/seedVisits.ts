import { groupBookings } from '@dog-walker/domain/schedule/groupBookings.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { getBookingKey } from '@dog-walker/mobile/data/bookings/bookingDetails.ts';
import { listUnloggedBookings } from '@dog-walker/mobile/data/bookings/bookingQueries.ts';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { logBookedVisits } from '@dog-walker/mobile/data/visits/logBookedVisits.ts';
import { demoClients } from './demoBusiness.ts';

/** Logs the bookings that ended by `endedBy`, apart from the latest pop-in, which stays under "Not logged yet". */
export async function seedVisits(runtime: AppRuntime, endedBy: EpochMs): Promise<void> {
  const bookings = await runtime.database.read((reader) => listUnloggedBookings(reader, endedBy));
  const unloggedBooking = bookings.findLast((booking) => booking.client.name === demoClients.ada.name);
  for (const group of groupBookings(bookings.filter((booking) => booking !== unloggedBooking))) {
    await runtime.runCommand(logBookedVisits, group.bookings.map(getBookingKey));
  }
}
