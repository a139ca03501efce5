import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { getDurationMin } from '@dog-walker/domain/time/londonTime.ts';
import { applyDraftEdit, type DraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { difference, union } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { liveWalk, liveWalkPoints, type LiveWalk } from '../../database/tables/liveWalk.ts';
import type { BookingKey } from '../bookings/bookingDetails.ts';
import { getUnloggedBooking } from '../bookings/bookingStatusCommands.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { buildUnbookedDraft, getBookedDrafts, type UnbookedVisit } from '../visits/newDrafts.ts';
import { saveVisits } from '../visits/saveVisits.ts';
import { deleteDrafts, readDrafts, storeDrafts } from '../visits/storedDrafts.ts';
import { findLiveWalk, listWalkPoints } from './liveWalkQueries.ts';

/** The households that start or join a walk. */
export type WalkMembers = { bookingKeys: readonly BookingKey[] } | UnbookedVisit;

/** A walk that is stopped sooner was not timed, so it is logged with its booked times. */
const MIN_TIMED_DURATION_MS = MINUTE_MS;

async function getLiveWalk(reader: Reader): Promise<LiveWalk> {
  const walk = await findLiveWalk(reader);
  if (!walk) throw new CommandError('This walk has already been saved or discarded.');
  return walk;
}

async function createMemberDrafts(context: CommandContext, members: WalkMembers): Promise<VisitDraft[]> {
  if ('clientId' in members) return [buildUnbookedDraft(context.createId(), members, context.currentTime)];
  const bookings = await Promise.all(members.bookingKeys.map((key) => getUnloggedBooking(context.transaction, key)));
  return getBookedDrafts(context.transaction, bookings);
}

/** Returns false, and changes nothing, while another walk is running or unsaved. */
export async function startWalk(context: CommandContext, members: WalkMembers): Promise<boolean> {
  if (await findLiveWalk(context.transaction)) return false;
  const drafts = await createMemberDrafts(context, members);
  await storeDrafts(context, drafts);
  await context.transaction.insert(liveWalk).values({
    startedAt: context.currentTime,
    bookedDurationMin: Math.max(...drafts.map((draft) => getDurationMin(draft.plan))),
    visitIds: drafts.map((draft) => draft.visitId),
  });
  return true;
}

export async function editWalkDrafts(context: CommandContext, edit: DraftEdit): Promise<void> {
  const { visitIds } = await getLiveWalk(context.transaction);
  const drafts = await readDrafts(context.transaction, visitIds);
  await storeDrafts(
    context,
    drafts.map((draft) => applyDraftEdit(draft, edit)),
  );
}

/** Unbooked dogs join the visit of their household if the walk has one, so that the extra-dog rate applies. */
export async function addWalkMembers(context: CommandContext, members: WalkMembers): Promise<void> {
  const { transaction } = context;
  const { visitIds } = await getLiveWalk(transaction);
  if ('clientId' in members) {
    const draft = (await readDrafts(transaction, visitIds)).find(({ clientId }) => clientId === members.clientId);
    if (draft) {
      const addedDogIds = union(draft.addedDogIds, members.dogIds);
      return storeDrafts(context, [
        { ...draft, addedDogIds, absentDogIds: difference(draft.absentDogIds, members.dogIds) },
      ]);
    }
  }
  const newDrafts = await createMemberDrafts(context, members);
  await storeDrafts(context, newDrafts);
  await transaction.update(liveWalk).set({
    visitIds: union(
      visitIds,
      newDrafts.map((draft) => draft.visitId),
    ),
  });
}

export async function stopWalk(context: CommandContext): Promise<void> {
  const { transaction, currentTime } = context;
  const { startedAt, stoppedAt } = await getLiveWalk(transaction);
  if (stoppedAt !== null) return;
  await transaction.update(liveWalk).set({ stoppedAt: currentTime });
  if (currentTime - startedAt < MIN_TIMED_DURATION_MS) return;
  await editWalkDrafts(context, { type: 'setInterval', interval: { start: startedAt, end: currentTime } });
}

/** Reverses `stopWalk`. The timer continues from the original start. */
export async function resumeWalk({ transaction }: CommandContext): Promise<void> {
  await transaction.update(liveWalk).set({ stoppedAt: null });
}

/** Deletes the walk with its points and drafts. Its bookings do not change. */
export async function discardWalk(context: CommandContext): Promise<void> {
  const { transaction } = context;
  await deleteDrafts(context, (await getLiveWalk(transaction)).visitIds);
  await transaction.delete(liveWalkPoints);
  await transaction.delete(liveWalk);
}

/** Saves `drafts` with the walk's route, and ends the walk. Returns the ids of the saved visits. */
export async function saveWalk(context: CommandContext, drafts: readonly VisitDraft[]): Promise<string[]> {
  const points = await listWalkPoints(context.transaction);
  await discardWalk(context);
  return saveVisits(context, drafts, points);
}
