import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { sortBy } from 'es-toolkit';
import { listBookingsOn } from '../support/records.ts';
import { TEST_DATE } from '../support/testTime.ts';

export const simulatedDates = [TEST_DATE, addDays(TEST_DATE, 1)];

/** The device has no record that the step applies to. */
export class NoTargetError extends Error {}

export function pickTarget({ random }, candidates) {
  if (candidates.length === 0) throw new NoTargetError();
  return random.pickItem(candidates);
}

/** The server's request ids are not seeded, so a request and its visit sort by order of arrival instead. */
function sortReproducibly({ requestIds }, rows) {
  const getId = (row) => row.bookingId ?? row.id;
  return sortBy(rows, [(row) => row.name ?? '', (row) => requestIds.indexOf(getId(row)), getId]);
}

export async function pickRow(simulation, device, entity, isCandidate = () => true) {
  return pickTarget(simulation, sortReproducibly(simulation, (await device.listRows(entity)).filter(isCandidate)));
}

export async function listBookingsByStatus(simulation, device, statuses) {
  const bookings = await listBookingsOn(device, ...simulatedDates);
  return sortReproducibly(
    simulation,
    bookings.filter(({ status }) => statuses.includes(status)),
  );
}

export async function pickBooking(simulation, device, statuses = ['scheduled']) {
  return pickTarget(simulation, await listBookingsByStatus(simulation, device, statuses));
}

export async function pickHousehold(simulation, device, clientId) {
  const dogs = (await device.listRows('dog')).filter((dog) => dog.clientId === clientId);
  const dogIds = simulation.random.pickNonEmptySubset(sortReproducibly(simulation, dogs)).map(({ id }) => id);
  return { clientId, dogIds };
}
