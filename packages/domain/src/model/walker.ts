import { z } from 'zod';
import { MAX_BOOKING_DOG_COUNT, MAX_DURATION_MIN, MAX_INVOICE_SEQUENCE_NUMBER, MAX_TERMS_DAYS } from '../limits.ts';
import {
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  penceSchema,
  phoneSchema,
  shortTextSchema,
  syncedRowSchema,
  textSchema,
  timeOfDaySchema,
  weekdaySchema,
} from './fieldSchemas.ts';

export const walkerSchema = syncedRowSchema.extend({
  authSubject: idSchema,
  email: emailSchema,
  /** Null until Business setup is saved. */
  setupCompletedAt: instantSchema.nullable(),
  name: shortTextSchema,
  phone: phoneSchema.nullable(),
  businessName: shortTextSchema,
  addressText: textSchema,
  defaultWalkRatePence: penceSchema,
  defaultSitRatePerNightPence: penceSchema,
  extraDogWalkRatePence: penceSchema.nullable(),
  extraDogSitRatePence: penceSchema.nullable(),
  maxDogsPerWalk: z.int().min(1).max(MAX_BOOKING_DOG_COUNT),
  termsDays: z.int().min(0).max(MAX_TERMS_DAYS),
  bankText: textSchema,
  invoicePrefix: shortTextSchema.regex(/^[A-Za-z0-9/-]{0,10}$/, 'Use up to 10 letters, numbers, dashes or slashes'),
  nextInvoiceNo: z.int().min(1).max(MAX_INVOICE_SEQUENCE_NUMBER),
  appearance: z.enum(['system', 'light', 'dark']),
  isSubscribed: z.boolean(),
  subscriptionExpiresAt: instantSchema.nullable(),
  acceptsCardPayments: z.boolean(),
  pushToken: shortTextSchema.nullable(),
  calendarFeedUrl: z.url().nullable(),
  bookingSlug: shortTextSchema.nullable(),
  isBookingPageEnabled: z.boolean(),
  bookingPageIntroduction: textSchema,
  boardingLicenceNumber: shortTextSchema,
  /** A weekday without an item is a day off. */
  workingHours: z
    .array(z.object({ weekday: weekdaySchema, startTime: timeOfDaySchema, endTime: timeOfDaySchema }))
    .max(7),
  minimumNoticeHours: z.int().min(0).max(336),
  offersSits: z.boolean(),
  offersWalksDuringSits: z.boolean(),
  offersGroupSpaces: z.boolean(),
});

export const priceListItemSchema = syncedRowSchema.extend({
  name: nameSchema,
  durationMin: z.int().min(1).max(MAX_DURATION_MIN),
  ratePence: penceSchema,
  extraDogRatePence: penceSchema.nullable(),
  /** An untracked item has no live walk and joins no group. */
  isTracked: z.boolean(),
});

export type Walker = z.infer<typeof walkerSchema>;
export type PriceListItem = z.infer<typeof priceListItemSchema>;
