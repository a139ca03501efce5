import { z } from 'zod';
import { bookingSlugSchema } from '../api/bookingSlug.ts';
import { shortTextSchema, textSchema, timeOfDaySchema, weekdaySchema } from '../model/fieldSchemas.ts';
import type { Walker } from '../model/walker.ts';
import { WEEKDAY_NAMES } from '../schedule/describeSchedule.ts';

const MAX_INTRODUCTION_LENGTH = 300;

export const bookingPageFormSchema = z.object({
  bookingSlug: bookingSlugSchema,
  bookingPageIntroduction: textSchema.max(
    MAX_INTRODUCTION_LENGTH,
    `Use ${MAX_INTRODUCTION_LENGTH} characters or fewer`,
  ),
  boardingLicenceNumber: shortTextSchema,
});

const workingDaySchema = z
  .object({ weekday: weekdaySchema, isWorking: z.boolean(), startTime: timeOfDaySchema, endTime: timeOfDaySchema })
  .refine((day) => !day.isWorking || day.startTime < day.endTime, {
    path: ['endTime'],
    message: 'Finish later than you start',
  });

export const workingHoursFormSchema = z.object({
  workingHours: z
    .array(workingDaySchema)
    .transform((days) =>
      days.filter((day) => day.isWorking).map(({ weekday, startTime, endTime }) => ({ weekday, startTime, endTime })),
    ),
});

export type WorkingDayValues = z.input<typeof workingDaySchema>;

/** An item for each weekday. A day off has the hours that it gets when it is switched on. */
export function listWorkingDayValues(workingHours: Walker['workingHours']): WorkingDayValues[] {
  const [defaultHours = { startTime: '09:00', endTime: '17:00' }] = workingHours;
  return WEEKDAY_NAMES.map((_name, index) => {
    const hours = workingHours.find(({ weekday }) => weekday === index + 1);
    return { ...(hours ?? defaultHours), weekday: index + 1, isWorking: hours !== undefined };
  });
}
