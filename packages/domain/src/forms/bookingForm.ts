import { z } from 'zod';
import { MAX_DURATION_MIN, MAX_SIT_NIGHT_COUNT } from '../limits.ts';
import {
  dateSchema,
  dogIdsSchema,
  idSchema,
  serviceTypeSchema,
  textSchema,
  timeOfDaySchema,
  weekdaySchema,
} from '../model/fieldSchemas.ts';
import { calculateShortestGapDays, listPlannedDates, type BookingPlan } from '../schedule/bookingPlan.ts';
import { formatCount } from '../text.ts';
import { countDaysBetween } from '../time/calendarDate.ts';
import { allowEmptyInput, createIntegerInputSchema, poundsInputSchema } from './inputSchemas.ts';

const bookingFieldsSchema = z.object({
  type: serviceTypeSchema,
  clientId: idSchema.nullable().pipe(z.string('Choose a client')),
  dogIds: dogIdsSchema.min(1, 'Choose at least one dog'),
  date: dateSchema,
  time: timeOfDaySchema,
  durationMin: createIntegerInputSchema(1, MAX_DURATION_MIN),
  sitEndDate: dateSchema,
  sitEndTime: timeOfDaySchema,
  priceListItemId: idSchema.nullable(),
  /** Null for a one-off booking. */
  intervalWeeks: z.literal([1, 2]).nullable(),
  weekdays: z.array(weekdaySchema),
  repeatEndDate: dateSchema.nullable(),
  ratePence: allowEmptyInput(poundsInputSchema),
  notes: textSchema,
});

type BookingFields = z.output<typeof bookingFieldsSchema>;
type FieldError = [field: keyof BookingFields, message: string];
export type BookingFormValues = z.input<typeof bookingFieldsSchema>;

function buildPlan(fields: BookingFields): BookingPlan {
  const { type, clientId, dogIds, date, time, ratePence, notes, intervalWeeks, weekdays } = fields;
  const recurrence = intervalWeeks && { intervalWeeks, weekdays: [...weekdays].sort(), endDate: fields.repeatEndDate };
  const plan = { type, clientId, dogIds, date, time, ratePence, notes, recurrence };
  if (type === 'walk') {
    return {
      ...plan,
      durationMin: fields.durationMin,
      priceListItemId: fields.priceListItemId,
      nightCount: null,
      endTime: null,
    };
  }
  const nightCount = countDaysBetween(date, fields.sitEndDate);
  return { ...plan, durationMin: 0, priceListItemId: null, nightCount, endTime: fields.sitEndTime };
}

function findSitError({ time, endTime, nightCount, recurrence }: BookingPlan): FieldError | null {
  if (nightCount === null || endTime === null) return null;
  if (nightCount < 0 || (nightCount === 0 && endTime <= time)) return ['sitEndDate', 'A sit must end after it starts'];
  if (nightCount > MAX_SIT_NIGHT_COUNT) return ['sitEndDate', `A sit can be up to ${MAX_SIT_NIGHT_COUNT} nights`];
  if (!recurrence) return null;
  const gapDays = calculateShortestGapDays(recurrence);
  if (nightCount < gapDays || (nightCount === gapDays && endTime <= time)) return null;
  const limitText = nightCount > gapDays ? `within ${formatCount(gapDays, 'night')}` : `by ${time}`;
  return ['sitEndDate', `Each stay must end before the next one starts, so ${limitText}`];
}

function findRecurrenceError(plan: BookingPlan): FieldError | null {
  if (plan.recurrence?.weekdays.length === 0) return ['weekdays', 'Choose at least one day'];
  return listPlannedDates(plan).length === 0 ? ['repeatEndDate', 'This ends before the first visit'] : null;
}

export const bookingFormSchema: z.ZodType<BookingPlan, BookingFormValues> = bookingFieldsSchema.transform(
  (fields, context) => {
    const plan = buildPlan(fields);
    const error = findRecurrenceError(plan) ?? findSitError(plan);
    if (error) context.addIssue({ code: 'custom', path: [error[0]], message: error[1] });
    return plan;
  },
);
