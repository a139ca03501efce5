import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import type { Interval } from '@dog-walker/domain/time/londonTime.ts';
import { and, desc, eq, gte, isNull, lt } from 'drizzle-orm';
import { sumBy, uniqBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { ledgerEntries } from '../../database/tables/billing.ts';
import { visits } from '../../database/tables/visit.ts';

export interface VisitTotals {
  earnedPence: number;
  distanceM: number;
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

/** Of the visits that ended in `interval`. The visits of a group count its distance once. */
export async function getVisitTotals(reader: Reader, interval: Interval): Promise<VisitTotals> {
  const endedVisits = await reader
    .select()
    .from(visits)
    .where(and(gte(visits.end, interval.start), lt(visits.end, interval.end), isNull(visits.deletedAt)));
  const visitIds = endedVisits.map((visit) => visit.id);
  const entries = await reader
    .select({ amountPence: ledgerEntries.amountPence })
    .from(ledgerEntries)
    .where(and(isOneOf(ledgerEntries.visitId, visitIds), isNull(ledgerEntries.deletedAt)));
  const distinctWalks = uniqBy(endedVisits, (visit) => visit.groupId ?? visit.id);
  return { earnedPence: sumAmountsPence(entries), distanceM: sumBy(distinctWalks, (visit) => visit.distanceM) };
}
