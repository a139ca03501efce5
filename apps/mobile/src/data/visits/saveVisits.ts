import { visitLogFormSchema } from '@dog-walker/domain/forms/visitLogForm.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { hasPresentDogs, type VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { compact, partition } from 'es-toolkit';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { changeBookings } from '../bookings/bookingRows.ts';
import type { CommandContext } from '../executeCommand.ts';
import { replaceCharges } from '../ledger/replaceCharges.ts';
import { replaceDogNotes } from './dogNotes.ts';
import { readPricedHouseholds } from './households.ts';
import { listBookingsByKey } from './listBookingsByKey.ts';
import { deleteDrafts } from './storedDrafts.ts';
import { saveVisitPhotos } from './visitPhotos.ts';
import { createRoute, deleteUnreferencedRoutes } from './visitRoutes.ts';
import { buildVisitChargeSet, describeHouseholdVisit, getEditableFields } from './visitRows.ts';

function listDraftBookings({ transaction }: CommandContext, drafts: readonly VisitDraft[]): Promise<BookingDetails[]> {
  return listBookingsByKey(transaction, compact(drafts.map((draft) => draft.bookingKey)));
}

async function createVisits(
  context: CommandContext,
  drafts: readonly VisitDraft[],
  points: readonly RoutePoint[],
): Promise<void> {
  const households = await readPricedHouseholds(context.transaction, drafts);
  const route = await createRoute(context, points);
  const groupId = drafts.length > 1 ? context.createId() : null;
  await saveVisitPhotos(context, drafts);
  await replaceDogNotes(context, drafts);
  await context.writer.createRows(
    'visit',
    households.map(({ draft, savedVisit }) => ({
      id: draft.visitId,
      bookingId: draft.bookingKey?.id ?? null,
      clientId: draft.clientId,
      type: draft.plan.type,
      priceListItemId: draft.plan.priceListItemId,
      ...getEditableFields(draft),
      groupId,
      // `savedVisit` exists if another device has logged the booking since this draft was opened.
      routeId: (route ?? savedVisit)?.routeId ?? null,
      distanceM: (route ?? savedVisit)?.distanceM ?? 0,
      reportToken: savedVisit?.reportToken ?? null,
    })),
  );
  await deleteUnreferencedRoutes(context, compact(households.map((household) => household.savedVisit)));

  for (const household of households) {
    context.describeChange(
      groupId ? `Group walk logged for ${drafts.length} clients` : `Visit logged: ${describeHouseholdVisit(household)}`,
    );
  }
  await replaceCharges(
    context,
    households.map((household) => buildVisitChargeSet(household, household.draft.bookingKey?.id ?? null)),
  );
}

/**
 * Saves and charges `drafts`, which are one visit or the visits of one group, and completes their bookings. A draft
 * whose dogs were all absent gets no visit, and its booking is skipped. Returns the ids of the saved visits.
 */
export async function saveVisits(
  context: CommandContext,
  drafts: readonly VisitDraft[],
  points: readonly RoutePoint[] = [],
): Promise<string[]> {
  const [presentDrafts, absentDrafts] = partition(visitLogFormSchema.parse({ drafts }).drafts, hasPresentDogs);
  const absentBookings = await listDraftBookings(context, absentDrafts);
  await changeBookings(
    context,
    absentBookings.filter((booking) => booking.status === 'scheduled'),
    { status: 'skipped' },
  );
  await changeBookings(context, await listDraftBookings(context, presentDrafts), { status: 'completed' });
  await createVisits(context, presentDrafts, points);
  await deleteDrafts(
    context,
    drafts.map((draft) => draft.visitId),
  );
  return presentDrafts.map((draft) => draft.visitId);
}
