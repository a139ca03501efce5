import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import {
  getPlannedInterval,
  getSuccessorAnchorDate,
  listPlannedDates,
  type BookingPlan,
} from '@dog-walker/domain/schedule/bookingPlan.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import type { BookingKey } from './bookingDetails.ts';
import { findBooking } from './bookingQueries.ts';
import { changeBookings, removeDogsFromBookings } from './bookingRows.ts';
import { getUnloggedBooking } from './bookingStatusCommands.ts';
import { describeBooking } from './describeBooking.ts';
import { findPlanConflicts } from './findPlanConflicts.ts';
import { createSegment, endSegments, listSegments } from './seriesSegments.ts';

type PlannedFields = Pick<
  Booking,
  'type' | 'clientId' | 'dogIds' | 'start' | 'end' | 'ratePence' | 'priceListItemId' | 'notes'
>;

function getPlannedFields(plan: BookingPlan): PlannedFields {
  const { type, clientId, dogIds, ratePence, priceListItemId, notes } = plan;
  return { type, clientId, dogIds, ratePence, priceListItemId, notes, ...getPlannedInterval(plan, plan.date) };
}

/** Creates a Booking row, or a Series row when `plan` repeats. */
export async function createBooking(context: CommandContext, plan: BookingPlan): Promise<void> {
  const client = await getRow(context.transaction, 'client', plan.clientId);
  context.describeChange(`New booking: ${client.name}, ${formatDate(plan.date, 'weekdayDayMonth')}`);
  if (plan.recurrence) return createSegment(context, plan, plan.recurrence);

  await context.writer.createRows('booking', [
    {
      ...getPlannedFields(plan),
      id: context.createId(),
      seriesId: null,
      occurrenceDate: null,
      status: 'scheduled',
      source: 'app',
      requestState: 'none',
      requester: null,
    },
  ]);
}

/** "This one": an occurrence becomes detached. A one-off booking that `plan` repeats starts a series. */
export async function updateBooking(context: CommandContext, key: BookingKey, plan: BookingPlan): Promise<void> {
  const booking = await getUnloggedBooking(context.transaction, key);
  context.describeChange(`Booking changed: ${describeBooking(booking)}`);
  if (booking.seriesId || !plan.recurrence) return changeBookings(context, [booking], getPlannedFields(plan));

  // With the booking's id as `rootSeriesId`, two devices that make this edit write segments of the same series.
  const seriesId = booking.id;
  await createSegment(context, plan, plan.recurrence, seriesId);
  if (!listPlannedDates(plan).includes(plan.date)) return context.writer.deleteRows('booking', [booking]);
  // The row becomes the first occurrence, because a live walk, a draft or another device's visit may reference its id.
  await changeBookings(context, [booking], { ...getPlannedFields(plan), seriesId, occurrenceDate: plan.date });
}

/** "This and future": replaces the series from the occurrence of `key`. Other stored occurrences keep their values. */
export async function updateSeriesFrom(context: CommandContext, key: BookingKey, plan: BookingPlan): Promise<void> {
  const { transaction, writer } = context;
  const booking = await getUnloggedBooking(transaction, key);
  const { seriesId, occurrenceDate } = booking;
  if (!seriesId || !occurrenceDate) throw new Error(`key must identify an occurrence, received booking ${key.id}`);

  context.describeChange(`Repeating booking changed: ${describeBooking(booking)}`);
  await endSegments(context, await listSegments(transaction, seriesId), occurrenceDate);
  if (!plan.recurrence) return changeBookings(context, [booking], getPlannedFields(plan));

  const successorPlan = { ...plan, date: getSuccessorAnchorDate(booking, plan.date) };
  await createSegment(context, successorPlan, plan.recurrence, seriesId);
  const keepsMovedDate = plan.date !== occurrenceDate && plan.date === getLondonDate(booking.start);
  if (keepsMovedDate) return changeBookings(context, [booking], getPlannedFields(plan));

  // Without its row, the occurrence follows the successor. It needs the row inside time off, or if its id is not derived.
  await writer.deleteRows('booking', [booking]);
  if (listPlannedDates(successorPlan).includes(occurrenceDate) && !(await findBooking(transaction, booking))) {
    const fields = getPlannedFields({ ...plan, date: occurrenceDate });
    await writer.updateRows('booking', [{ ...fields, id: booking.id, deletedAt: null }]);
  }
}

/** Takes the dogs of the sit in `plan` off their walks during the stay. */
export async function skipWalksDuringSit(context: CommandContext, plan: BookingPlan): Promise<void> {
  context.describeChange('Walks skipped during a sit');
  const { walksDuringSit } = await findPlanConflicts(context.transaction, plan, null);
  await removeDogsFromBookings(context, walksDuringSit, plan.dogIds, 'skipped');
}
