import { visitLogFormSchema } from '@dog-walker/domain/forms/visitLogForm.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { findRow } from '../../database/readRows.ts';
import type { CommandContext } from '../executeCommand.ts';
import { createMissingRowError, getRow } from '../getRow.ts';
import { replaceCharges } from '../ledger/replaceCharges.ts';
import { deleteDogNotes, listDogNotes, replaceDogNotes } from './dogNotes.ts';
import { readPricedHouseholds } from './households.ts';
import { deleteVisitPhotos, saveVisitPhotos } from './visitPhotos.ts';
import { deleteUnreferencedRoutes } from './visitRoutes.ts';
import { buildVisitChargeSet, describeHouseholdVisit, getEditableFields } from './visitRows.ts';

// `replaceCharges` blocks both commands while the visit is invoiced.

/** Saves edits to logged visits, and charges them again at the rates that they were logged with. */
export async function updateVisits(context: CommandContext, editedDrafts: readonly VisitDraft[]): Promise<void> {
  const { drafts } = visitLogFormSchema.parse({ drafts: editedDrafts });
  for (const household of await readPricedHouseholds(context.transaction, drafts)) {
    const { draft, savedVisit } = household;
    if (!savedVisit) throw createMissingRowError('visit');
    context.describeChange(`Visit changed: ${describeHouseholdVisit(household)}`);
    await context.writer.updateRows('visit', [{ id: savedVisit.id, ...getEditableFields(draft) }]);
    // After the visit, because the server deletes a charge for a dog that the visit does not have.
    await replaceCharges(context, [buildVisitChargeSet(household, savedVisit.bookingId)]);
  }
  await saveVisitPhotos(context, drafts);
  await replaceDogNotes(context, drafts);
}

/** Deletes the visit with its ledger entries, notes, photos, route and report link. Its booking is scheduled again. */
export async function deleteVisit(context: CommandContext, visitId: string): Promise<void> {
  const { transaction, writer, currentTime } = context;
  const visit = await getRow(transaction, 'visit', visitId);
  const { clientId, bookingId } = visit;
  const serviceDate = getLondonDate(visit.start);
  context.describeChange(`Visit deleted: ${formatDate(serviceDate, 'weekdayDayMonth')}`);

  await replaceCharges(context, [{ clientId, bookingId, visitId, serviceType: visit.type, serviceDate, charges: [] }]);
  await deleteDogNotes(context, await listDogNotes(transaction, [visitId]));
  await writer.updateRows('visit', [{ id: visitId, reportToken: null, deletedAt: currentTime }]);
  await deleteVisitPhotos(context, [visitId]);
  await deleteUnreferencedRoutes(context, [visit]);
  const booking = await findRow(transaction, 'booking', bookingId);
  if (booking) await writer.updateRows('booking', [{ id: booking.id, status: 'scheduled' }]);
}
