import type { EntityName } from '@dog-walker/domain/model/entities.ts';
import { countDaysBetween, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { and, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { syncedTables } from '../../database/syncedTables.ts';
import { invoices } from '../../database/tables/billing.ts';
import { getWalker } from '../walker/walkerQueries.ts';

export interface SetupProgress {
  hasClient: boolean;
  hasBooking: boolean;
  hasSentInvoice: boolean;
}

/** Includes the first month end. A walker who never sends an invoice stops seeing the checklist after it. */
const SETUP_PERIOD_DAYS = 42;

async function hasRow(reader: Reader, entity: EntityName, condition?: SQL): Promise<boolean> {
  const table = syncedTables[entity];
  const rows = await reader
    .select({ id: table.id })
    .from(table)
    .where(and(isNull(table.deletedAt), condition))
    .limit(1);
  return rows.length > 0;
}

/** The first steps of a new account. Null once all of them are complete, or the account is no longer new. */
export async function findSetupProgress(reader: Reader, currentDate: IsoDate): Promise<SetupProgress | null> {
  const { setupCompletedAt } = await getWalker(reader);
  if (setupCompletedAt === null) return null;
  if (countDaysBetween(getLondonDate(setupCompletedAt), currentDate) > SETUP_PERIOD_DAYS) return null;

  const progress = {
    hasClient: await hasRow(reader, 'client'),
    hasBooking: (await hasRow(reader, 'booking')) || (await hasRow(reader, 'series')),
    hasSentInvoice: await hasRow(reader, 'invoice', isNotNull(invoices.sentAt)),
  };
  return Object.values(progress).every(Boolean) ? null : progress;
}
