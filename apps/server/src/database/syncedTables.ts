import type { MatchingTables } from '@dog-walker/domain/model/entities.ts';
import { invoices, ledgerEntries, payments } from './tables/billing.ts';
import { clients, dogs, emergencyContacts } from './tables/client.ts';
import { bookings, series, timeOff } from './tables/schedule.ts';
import { dogNotes, photos, routes, visitPhotos, visits } from './tables/visit.ts';
import { priceListItems, walkers } from './tables/walker.ts';

const tables = {
  walker: walkers,
  priceListItem: priceListItems,
  client: clients,
  emergencyContact: emergencyContacts,
  dog: dogs,
  series,
  booking: bookings,
  timeOff,
  visit: visits,
  dogNote: dogNotes,
  route: routes,
  photo: photos,
  visitPhoto: visitPhotos,
  ledgerEntry: ledgerEntries,
  invoice: invoices,
  payment: payments,
};

/** The table of each entity. This fails to compile when a table and its Zod schema disagree. */
export const syncedTables = tables satisfies MatchingTables<typeof tables, 'walkerId' | 'syncVersion' | 'fieldTimes'>;
