import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { DogNote } from '@dog-walker/domain/model/visit.ts';
import { decodeRoutePoints } from '@dog-walker/domain/route/routeEncoding.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { and, eq, isNull } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { findRow } from '../../database/readRows.ts';
import { invoices, ledgerEntries } from '../../database/tables/billing.ts';
import { getNotesByDogId } from './dogNotes.ts';
import type { VisitDetails } from './visitDetails.ts';
import { listVisitPhotoIds } from './visitPhotos.ts';
import { listGroupVisitIds, listVisitsById } from './visitQueries.ts';

export interface VisitOverview {
  visit: VisitDetails;
  notesByDogId: Record<string, DogNote>;
  photoIds: string[];
  points: RoutePoint[];
  /** Includes `visit`. Empty for a visit without a group. */
  groupVisitIds: string[];
  chargedPence: number;
  /** The invoice that blocks editing and deleting the visit. */
  invoice: { id: string; number: string } | null;
}

export async function findVisitOverview(reader: Reader, visitId: string): Promise<VisitOverview | null> {
  const [visit] = await listVisitsById(reader, [visitId]);
  if (!visit) return null;
  const route = await findRow(reader, 'route', visit.routeId);
  const entries = await reader
    .select({ amountPence: ledgerEntries.amountPence, invoice: { id: invoices.id, number: invoices.number } })
    .from(ledgerEntries)
    .leftJoin(invoices, and(eq(invoices.id, ledgerEntries.invoiceId), isNull(invoices.voidedAt)))
    .where(and(eq(ledgerEntries.visitId, visitId), isNull(ledgerEntries.deletedAt)));
  return {
    visit,
    notesByDogId: await getNotesByDogId(reader, visitId),
    photoIds: await listVisitPhotoIds(reader, visitId),
    points: route ? decodeRoutePoints(route.encodedPoints) : [],
    groupVisitIds: visit.groupId === null ? [] : await listGroupVisitIds(reader, visit.groupId),
    chargedPence: sumAmountsPence(entries),
    invoice: entries.find((entry) => entry.invoice)?.invoice ?? null,
  };
}
