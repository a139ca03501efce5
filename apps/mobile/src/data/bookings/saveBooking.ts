import type { Booking } from '@dog-walker/domain/model/schedule.ts';
import {
  getPlannedInterval,
  getSuccessorAnchorDate,
  type BookingPlan,
} from '@dog-walker/domain/schedule/bookingPlan.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import type { BookingKey } from './bookingDetails.ts';
import { getBooking } from './bookingQueries.ts';
import { changeBookings, removeDogsFromBookings } from './bookingRows.ts';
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

/** "This one": an occurrence becomes detached. A one-off booking that `plan` repeats is replaced by a series. */
export async function updateBooking(context: CommandContext, key: BookingKey, plan: BookingPlan): Promise<void> {
  const booking = await getBooking(context.transaction, key);
  context.describeChange(`Booking changed: ${describeBooking(booking)}`);
  if (booking.seriesId || !plan.recurrence) return changeBookings(context, [booking], getPlannedFields(plan));

  await context.writer.deleteRows('booking', [booking]);
  await createSegment(context, plan, plan.recurrence);
}

/** "This and future": replaces the series from the occurrence of `key`. Other stored occurrences keep their values. */
export async function updateSeriesFrom(context: CommandContext, key: BookingKey, plan: BookingPlan): Promise<void> {
  const booking = await getBooking(context.transaction, key);
  const { seriesId, occurrenceDate } = booking;
  if (!seriesId || !occurrenceDate) throw new Error(`key must identify an occurrence, received booking ${key.id}`);

  context.describeChange(`Repeating booking changed: ${describeBooking(booking)}`);
  await endSegments(context, await listSegments(context.transaction, seriesId), occurrenceDate);
  if (plan.recurrence) {
    await createSegment(
      context,
      { ...plan, date: getSuccessorAnchorDate(booking, plan.date) },
      plan.recurrence,
      seriesId,
    );
  }

  // The successor supplies this occurrence too, unless it had been moved to a date that it still has.
  const staysMoved = plan.date !== occurrenceDate && plan.date === getLondonDate(booking.start);
  if (staysMoved || !plan.recurrence) await changeBookings(context, [booking], getPlannedFields(plan));
  else await context.writer.deleteRows('booking', [booking]);
}

/** Takes the dogs of the sit in `plan` off their walks during the stay. */
export async function skipWalksDuringSit(context: CommandContext, plan: BookingPlan): Promise<void> {
  context.describeChange('Walks skipped during a sit');
  const { walksDuringSit } = await findPlanConflicts(context.transaction, plan, null);
  await removeDogsFromBookings(context, walksDuringSit, plan.dogIds, 'skipped');
}
