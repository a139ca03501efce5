import { bookingFormSchema } from '@dog-walker/domain/forms/bookingForm.ts';
import { getNewBookingFormValues } from '@dog-walker/domain/forms/bookingFormValues.ts';
import { getBookingKey } from '@dog-walker/mobile/data/bookings/bookingDetails.ts';
import { listBookings } from '@dog-walker/mobile/data/bookings/bookingQueries.ts';
import { createBooking } from '@dog-walker/mobile/data/bookings/saveBooking.ts';
import { createClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { logBookedVisits } from '@dog-walker/mobile/data/visits/logBookedVisits.ts';
import { TEST_DATE } from './testTime.ts';

// Each function writes through the real commands.

/** Returns `{ clientId, dogIds }`, which the booking functions take as `household`. */
export function addClient(device, { dogNames = ['Biscuit'], ...fields } = {}) {
  return device.runCommand(createClient, {
    name: 'Hannah Clarke',
    dogs: dogNames.map((name) => ({ name })),
    ...fields,
  });
}

/** By default a one-off 60-minute walk today at 11:00. `values` are those of the Booking editor. */
export function buildPlan(household, values = {}) {
  const defaults = getNewBookingFormValues({ date: values.date ?? TEST_DATE, time: '11:00' });
  return bookingFormSchema.parse({ ...defaults, ...household, ...values });
}

export function listBookingsOn(device, startDate, endDate = startDate) {
  return device.runQuery(listBookings, { startDate, endDate });
}

/** Returns the key of the booking, or of the series' occurrence on its start date if it has one. */
export async function addBooking(device, household, values = {}) {
  const plan = buildPlan(household, values);
  const knownIds = (await listBookingsOn(device, plan.date)).map((booking) => booking.id);
  await device.runCommand(createBooking, plan);
  const booking = (await listBookingsOn(device, plan.date)).find(({ id }) => !knownIds.includes(id));
  return booking && getBookingKey(booking);
}

/** Returns the visit id. */
export async function addLoggedVisit(device, household, values = {}) {
  const [visitId] = await device.runCommand(logBookedVisits, [await addBooking(device, household, values)]);
  return visitId;
}
