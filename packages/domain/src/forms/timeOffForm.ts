import { z } from 'zod';
import { dateSchema, idSchema } from '../model/fieldSchemas.ts';
import { countDaysBetween } from '../time/calendarDate.ts';

const MAX_TIME_OFF_DAYS = 366;

export const timeOffFormSchema = z
  .object({
    clientId: idSchema.nullable(),
    startDate: dateSchema,
    endDate: dateSchema,
    /** The one-off and detached bookings in the range that the walker chose to skip too. */
    skippedBookingIds: z.array(idSchema),
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day can’t be before the first',
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_TIME_OFF_DAYS, {
    path: ['endDate'],
    message: 'Time off can be up to a year long',
  });

export type TimeOffDetails = z.output<typeof timeOffFormSchema>;
