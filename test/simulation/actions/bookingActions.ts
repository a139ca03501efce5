import { getBookingKey } from '@dog-walker/mobile/data/bookings/bookingDetails.ts';
import {
  cancelBooking,
  reinstateBooking,
  skipBookings,
} from '@dog-walker/mobile/data/bookings/bookingStatusCommands.ts';
import { createBooking, updateBooking, updateSeriesFrom } from '@dog-walker/mobile/data/bookings/saveBooking.ts';
import { buildPlan } from '../../support/records.ts';
import {
  listBookingsByStatus,
  pickBooking,
  pickHousehold,
  pickRow,
  pickTarget,
  simulatedDates,
} from '../pickRecords.ts';
import { runWithUndo } from './undoActions.ts';

const seriesValues = { intervalWeeks: 1, weekdays: [3, 4] };

async function pickPlan(simulation, device, clientId, values) {
  const date = simulation.random.pickItem(simulatedDates);
  const time = simulation.random.pickItem(['09:00', '11:00']);
  const household = await pickHousehold(simulation, device, clientId);
  return buildPlan(household, { date, time, ...values });
}

async function addBookingOrSeries(simulation, device) {
  const client = await pickRow(simulation, device, 'client');
  const values = simulation.random.pickItem([{ type: 'walk' }, { type: 'sit' }, seriesValues]);
  await device.runCommand(createBooking, await pickPlan(simulation, device, client.id, values));
}

async function editBooking(simulation, device) {
  const booking = await pickBooking(simulation, device);
  const plan = await pickPlan(simulation, device, booking.clientId, { type: booking.type });
  await device.runCommand(updateBooking, getBookingKey(booking), plan);
}

async function editSeries(simulation, device) {
  const bookings = await listBookingsByStatus(simulation, device, ['scheduled']);
  const booking = pickTarget(
    simulation,
    bookings.filter(({ seriesId }) => seriesId),
  );
  const plan = await pickPlan(simulation, device, booking.clientId, seriesValues);
  await device.runCommand(updateSeriesFrom, getBookingKey(booking), plan);
}

async function skipBooking(simulation, device) {
  await runWithUndo(device, skipBookings, [getBookingKey(await pickBooking(simulation, device))]);
}

async function cancelWithFee(simulation, device) {
  const key = getBookingKey(await pickBooking(simulation, device));
  const fee = simulation.random.pickItem(['none', 'half', 'full']);
  const scope = simulation.random.pickItem(['single', 'single', 'future', 'futureAndDetached']);
  await runWithUndo(device, cancelBooking, key, { fee, scope });
}

async function rescheduleBooking(simulation, device) {
  const booking = await pickBooking(simulation, device, ['skipped', 'cancelled']);
  await device.runCommand(reinstateBooking, getBookingKey(booking));
}

export const bookingActions = [
  [8, addBookingOrSeries],
  [4, editBooking],
  [4, editSeries],
  [3, skipBooking],
  [6, cancelWithFee],
  [6, rescheduleBooking],
];
