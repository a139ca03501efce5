import type { TimeOffDetails } from '@dog-walker/domain/forms/timeOffForm.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { formatDateRange } from '@dog-walker/domain/time/formatDate.ts';
import { changeBookings } from '../bookings/bookingRows.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { getTimeOffEffect } from './timeOffQueries.ts';

export async function createTimeOff(
  context: CommandContext,
  { skippedBookingIds, ...period }: TimeOffDetails,
): Promise<void> {
  context.describeChange(`Time off added: ${formatDateRange(period)}`);
  const { storedBookings } = await getTimeOffEffect(context.transaction, period);
  const skippedBookings = storedBookings.filter((booking) => skippedBookingIds.includes(booking.id));
  await changeBookings(context, skippedBookings, { status: 'skipped' });
  await context.writer.createRows('timeOff', [{ ...period, id: context.createId() }]);
}

/** The days already past stay off, so that their occurrences do not appear as unlogged work. */
export async function removeTimeOff(context: CommandContext, timeOffId: string): Promise<void> {
  const { transaction, writer, currentDate } = context;
  const period = await getRow(transaction, 'timeOff', timeOffId);
  context.describeChange(`Time off removed: ${formatDateRange(period)}`);
  const isInProgress = period.startDate < currentDate && currentDate <= period.endDate;
  if (isInProgress) await writer.updateRows('timeOff', [{ id: timeOffId, endDate: addDays(currentDate, -1) }]);
  else await writer.deleteRows('timeOff', [period]);
}
