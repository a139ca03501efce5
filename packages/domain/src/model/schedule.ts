import { z } from 'zod';
import { MAX_BOOKING_DOG_COUNT, MAX_DURATION_MIN, MAX_SERIES_NIGHT_COUNT } from '../limits.ts';
import {
  dateSchema,
  dogIdsSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  penceSchema,
  phoneSchema,
  serviceTypeSchema,
  syncedRowSchema,
  textSchema,
  timeOfDaySchema,
  weekdaySchema,
} from './fieldSchemas.ts';

/** One segment of a repeating booking. Editing "this and future" ends a segment and starts a successor. */
export const seriesSchema = syncedRowSchema.extend({
  /** Shared by every segment: the id of the first one, or of the one-off booking that became the series. */
  rootSeriesId: idSchema,
  clientId: idSchema,
  type: serviceTypeSchema,
  dogIds: dogIdsSchema,
  weekdays: z.array(weekdaySchema).min(1).max(7),
  intervalWeeks: z.literal([1, 2]),
  anchorDate: dateSchema,
  endDate: dateSchema.nullable(),
  time: timeOfDaySchema,
  /** The length of a walk. Zero for a sit, which ends at `endTime` after `nightCount` nights. */
  durationMin: z.int().min(0).max(MAX_DURATION_MIN),
  nightCount: z.int().min(0).max(MAX_SERIES_NIGHT_COUNT).nullable(),
  endTime: timeOfDaySchema.nullable(),
  ratePence: penceSchema.nullable(),
  priceListItemId: idSchema.nullable(),
  notes: textSchema,
  createdAt: instantSchema,
});

const requesterSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema.nullable(),
  addressText: textSchema,
  dogNames: z.array(nameSchema).min(1).max(MAX_BOOKING_DOG_COUNT),
});

export const bookingSchema = syncedRowSchema.extend({
  /** Null for a booking page request that has not been accepted. */
  clientId: idSchema.nullable(),
  /** For an occurrence, the `rootSeriesId` of its series. */
  seriesId: idSchema.nullable(),
  /** For an occurrence, the date that the series gave it. Moving the booking does not change it. */
  occurrenceDate: dateSchema.nullable(),
  type: serviceTypeSchema,
  dogIds: dogIdsSchema,
  start: instantSchema,
  end: instantSchema,
  ratePence: penceSchema.nullable(),
  priceListItemId: idSchema.nullable(),
  notes: textSchema,
  status: z.enum(['scheduled', 'completed', 'skipped', 'cancelled']),
  source: z.enum(['app', 'bookingPage']),
  /**
   * A pending request has the status `skipped`, so it holds no slot. Either answer changes both fields, so opposite
   * answers from two devices merge into one of them.
   */
  requestState: z.enum(['none', 'pending', 'accepted', 'declined']),
  requester: requesterSchema.nullable(),
});

export const timeOffSchema = syncedRowSchema.extend({
  /** Null for the walker's own time off. */
  clientId: idSchema.nullable(),
  startDate: dateSchema,
  endDate: dateSchema,
});

export type Series = z.infer<typeof seriesSchema>;
export type Booking = z.infer<typeof bookingSchema>;
export type Requester = z.infer<typeof requesterSchema>;
export type TimeOff = z.infer<typeof timeOffSchema>;
