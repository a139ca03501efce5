import type { Series } from '@dog-walker/domain/model/schedule.ts';
import { listOccurrenceDates } from '@dog-walker/domain/schedule/listOccurrenceDates.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonTime } from '@dog-walker/domain/time/londonTime.ts';
import { omit, without } from 'es-toolkit';
import { listFutureBookingRows, removeDogsFromBookings } from '../bookings/bookingRows.ts';
import { endSegments, listClientSegments } from '../bookings/seriesSegments.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';

const LONGEST_INTERVAL_DAYS = 14;

/** Ends `segment` before its next start and, if other dogs remain, continues it without `dogId`. */
async function removeDogFromSegment(context: CommandContext, segment: Series, dogId: string): Promise<void> {
  const hasStartedToday = segment.time <= getLondonTime(context.currentTime);
  const splitDate = addDays(context.currentDate, hasStartedToday ? 1 : 0);
  await endSegments(context, [segment], splitDate);

  const startDate = segment.anchorDate > splitDate ? segment.anchorDate : splitDate;
  const [anchorDate] = listOccurrenceDates(segment, { startDate, endDate: addDays(startDate, LONGEST_INTERVAL_DAYS) });
  const dogIds = without(segment.dogIds, dogId);
  if (!anchorDate || dogIds.length === 0) return;
  await context.writer.createRows('series', [
    { ...omit(segment, ['updatedAt']), id: context.createId(), anchorDate, dogIds },
  ]);
}

/** Takes the dog off its future bookings and keeps its history. */
export async function archiveDog(context: CommandContext, dogId: string): Promise<void> {
  const { transaction, writer, currentTime } = context;
  const dog = await getRow(transaction, 'dog', dogId);
  context.describeChange(`${dog.name} archived`);
  await writer.updateRows('dog', [{ id: dogId, archivedAt: currentTime }]);

  for (const segment of await listClientSegments(transaction, dog.clientId)) {
    if (segment.dogIds.includes(dogId)) await removeDogFromSegment(context, segment, dogId);
  }
  await removeDogsFromBookings(
    context,
    await listFutureBookingRows(transaction, dog.clientId, currentTime),
    [dogId],
    'cancelled',
  );
}

export async function unarchiveDog(context: CommandContext, dogId: string): Promise<void> {
  const dog = await getRow(context.transaction, 'dog', dogId);
  context.describeChange(`${dog.name} brought back from the archive`);
  await context.writer.updateRows('dog', [{ id: dogId, archivedAt: null }]);
}
