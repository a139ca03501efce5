import { boolean, date, doublePrecision, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { epochMs } from '../columns.ts';
import { buildSyncedKeys, syncedColumns } from '../syncedColumns.ts';

export const clients = pgTable(
  'clients',
  {
    ...syncedColumns,
    name: text().notNull(),
    email: text(),
    phone: text(),
    addressText: text().notNull(),
    entryInstructions: text(),
    vetName: text(),
    vetPhone: text(),
    walkRatePence: integer(),
    sitRatePence: integer(),
    areRemindersEnabled: boolean().notNull(),
    createdAt: epochMs().notNull(),
    erasedAt: epochMs(),
  },
  buildSyncedKeys,
);

export const emergencyContacts = pgTable(
  'emergency_contacts',
  {
    ...syncedColumns,
    clientId: uuid().notNull(),
    name: text().notNull(),
    phone: text(),
    relation: text().notNull(),
  },
  buildSyncedKeys,
);

export const dogs = pgTable(
  'dogs',
  {
    ...syncedColumns,
    clientId: uuid().notNull(),
    name: text().notNull(),
    birthDate: date(),
    ageYears: doublePrecision(),
    ageRecordedDate: date(),
    breed: text().notNull(),
    temperament: text().notNull(),
    diet: text().notNull(),
    medicalNotes: text().notNull(),
    photoUri: text(),
    archivedAt: epochMs(),
  },
  buildSyncedKeys,
);
