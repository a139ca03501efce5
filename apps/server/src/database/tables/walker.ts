import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';
import { buildSyncedKeys, syncedColumns } from '../syncedColumns.ts';

export const walkers = pgTable(
  'walkers',
  {
    ...syncedColumns,
    authSubject: uuid().notNull(),
    email: text().notNull(),
    setupCompletedAt: epochMs(),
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
    isSubscribed: boolean().notNull(),
    subscriptionExpiresAt: epochMs(),
    acceptsCardPayments: boolean().notNull(),
    pushToken: text(),
    calendarFeedUrl: text(),
    bookingSlug: text().unique(),
    isBookingPageEnabled: boolean().notNull(),
    bookingPageIntroduction: text().notNull(),
    boardingLicenceNumber: text().notNull(),
    workingHours: jsonb().$type<Walker['workingHours']>().notNull(),
    minimumNoticeHours: integer().notNull(),
    offersSits: boolean().notNull(),
    offersWalksDuringSits: boolean().notNull(),
    offersGroupSpaces: boolean().notNull(),
  },
  buildSyncedKeys,
);

export const priceListItems = pgTable(
  'price_list_items',
  {
    ...syncedColumns,
    name: text().notNull(),
    durationMin: integer().notNull(),
    ratePence: integer().notNull(),
    extraDogRatePence: integer(),
    isTracked: boolean().notNull(),
  },
  buildSyncedKeys,
);
