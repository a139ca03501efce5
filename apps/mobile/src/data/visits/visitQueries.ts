import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import type { Interval } from '@dog-walker/domain/time/londonTime.ts';
import { and, desc, eq, gte, isNull, lt, type SQL } from 'drizzle-orm';
import { sumBy, uniqBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { ledgerEntries } from '../../database/tables/billing.ts';
import { visits } from '../../database/tables/visit.ts';
import { addVisitDetails, type VisitDetails } from './visitDetails.ts';

export interface VisitTotals {
  earnedPence: number;
  distanceM: number;
}

/** What a row in a client's list of visits shows. */
export type VisitSummary = Pick<Visit, 'id' | 'type' | 'start' | 'end' | 'distanceM'>;

async function listVisitDetails(reader: Reader, filter: SQL | undefined): Promise<VisitDetails[]> {
  return addVisitDetails(
    reader,
    await reader
      .select()
      .from(visits)
      .where(and(filter, isNull(visits.deletedAt))),
  );
}

export function listVisitsById(reader: Reader, visitIds: readonly string[]): Promise<VisitDetails[]> {
  return listVisitDetails(reader, isOneOf(visits.id, visitIds));
}

export async function listGroupVisitIds(reader: Reader, groupId: string): Promise<string[]> {
  const rows = await reader
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.groupId, groupId), isNull(visits.deletedAt)));
  return rows.map((row) => row.id);
}

export function listVisitsEndedIn(reader: Reader, interval: Interval): Promise<VisitDetails[]> {
  return listVisitDetails(reader, and(gte(visits.end, interval.start), lt(visits.end, interval.end)));
}

/** All of the client's visits, newest first. */
export function listVisitSummaries(reader: Reader, clientId: string): Promise<VisitSummary[]> {
  return reader
    .select({ id: visits.id, type: visits.type, start: visits.start, end: visits.end, distanceM: visits.distanceM })
    .from(visits)
    .where(and(eq(visits.clientId, clientId), isNull(visits.deletedAt)))
    .orderBy(desc(visits.start));
}

/** Newest first. */
export function listClientVisits(reader: Reader, clientId: string, maxCount: number): Promise<Visit[]> {
  return reader
    .select()
    .from(visits)
    .where(and(eq(visits.clientId, clientId), isNull(visits.deletedAt)))
    .orderBy(desc(visits.start))
    .limit(maxCount);
}

/** The visits of a group count its distance once. */
export async function getVisitTotals(reader: Reader, endedVisits: readonly Visit[]): Promise<VisitTotals> {
  const visitIds = endedVisits.map((visit) => visit.id);
  const entries = await reader
    .select({ amountPence: ledgerEntries.amountPence })
    .from(ledgerEntries)
    .where(and(isOneOf(ledgerEntries.visitId, visitIds), isNull(ledgerEntries.deletedAt)));
  const distinctWalks = uniqBy(endedVisits, (visit) => visit.groupId ?? visit.id);
  return { earnedPence: sumAmountsPence(entries), distanceM: sumBy(distinctWalks, (visit) => visit.distanceM) };
}
