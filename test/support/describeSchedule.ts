import { getLondonDate, getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import { listBookingsOn } from './records.ts';

/** One line for each booking in the range, such as "01-18 11:00" or "01-25 11:00 skipped". */
export async function describeSchedule(device, startDate, endDate) {
  const bookings = await listBookingsOn(device, startDate, endDate);
  return bookings.map(({ start, status }) =>
    `${getLondonDate(start).slice(5)} ${getLondonTime(start)} ${status}`.replace(' scheduled', ''),
  );
}
