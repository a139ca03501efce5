import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { syncedColumns } from '../syncedColumns.ts';

export const clients = sqliteTable('clients', {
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
  areRemindersEnabled: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  erasedAt: integer(),
});

export const emergencyContacts = sqliteTable(
  'emergency_contacts',
  {
    ...syncedColumns,
    clientId: text().notNull(),
    name: text().notNull(),
    phone: text(),
    relation: text().notNull(),
  },
  (table) => [index('emergency_contacts_by_client_id').on(table.clientId)],
);

export const dogs = sqliteTable(
  'dogs',
  {
    ...syncedColumns,
    clientId: text().notNull(),
    name: text().notNull(),
    birthDate: text(),
    ageYears: real(),
    ageRecordedDate: text(),
    breed: text().notNull(),
    temperament: text().notNull(),
    diet: text().notNull(),
    medicalNotes: text().notNull(),
    photoUri: text(),
    archivedAt: integer(),
  },
  (table) => [index('dogs_by_client_id').on(table.clientId)],
);
