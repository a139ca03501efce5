import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from '../syncedColumns.ts';

export const walkers = sqliteTable('walkers', {
  ...syncedColumns,
  authSubject: text().notNull(),
  email: text().notNull(),
  setupCompletedAt: integer(),
  name: text().notNull(),
  phone: text(),
  businessName: text().notNull(),
  addressText: text().notNull(),
  defaultWalkRatePence: integer().notNull(),
  defaultSitRatePerNightPence: integer().notNull(),
  extraDogWalkRatePence: integer(),
  extraDogSitRatePence: integer(),
  maxDogsPerWalk: integer().notNull(),
  termsDays: integer().notNull(),
  bankText: text().notNull(),
  invoicePrefix: text().notNull(),
  nextInvoiceNo: integer().notNull(),
  appearance: text().$type<Walker['appearance']>().notNull(),
  isSubscribed: integer({ mode: 'boolean' }).notNull(),
  subscriptionExpiresAt: integer(),
  acceptsCardPayments: integer({ mode: 'boolean' }).notNull(),
  pushToken: text(),
  calendarFeedUrl: text(),
  bookingSlug: text(),
  isBookingPageEnabled: integer({ mode: 'boolean' }).notNull(),
  bookingPageIntroduction: text().notNull(),
  boardingLicenceNumber: text().notNull(),
  workingHours: text({ mode: 'json' }).$type<Walker['workingHours']>().notNull(),
  minimumNoticeHours: integer().notNull(),
  offersSits: integer({ mode: 'boolean' }).notNull(),
  offersWalksDuringSits: integer({ mode: 'boolean' }).notNull(),
  offersGroupSpaces: integer({ mode: 'boolean' }).notNull(),
});

export const priceListItems = sqliteTable('price_list_items', {
  ...syncedColumns,
  name: text().notNull(),
  durationMin: integer().notNull(),
  ratePence: integer().notNull(),
  extraDogRatePence: integer(),
  isTracked: integer({ mode: 'boolean' }).notNull(),
});
