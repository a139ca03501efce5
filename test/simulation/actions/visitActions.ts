import { HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { applyDraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { listDraftDogIds } from '@dog-walker/domain/visits/VisitDraft.ts';
import { getBookingKey } from '@dog-walker/mobile/data/bookings/bookingDetails.ts';
import { logBookedVisits } from '@dog-walker/mobile/data/visits/logBookedVisits.ts';
import { buildUnbookedDraft } from '@dog-walker/mobile/data/visits/newDrafts.ts';
import { saveVisits } from '@dog-walker/mobile/data/visits/saveVisits.ts';
import { deleteVisit, updateVisits } from '@dog-walker/mobile/data/visits/visitCommands.ts';
import { findBookedVisitLog, findLoggedHousehold } from '@dog-walker/mobile/data/visits/visitLogQueries.ts';
import { discardWalk, startWalk } from '@dog-walker/mobile/data/walks/liveWalkCommands.ts';
import { findLiveWalk } from '@dog-walker/mobile/data/walks/liveWalkQueries.ts';
import { difference } from 'es-toolkit';
import { buildFixes, buildNoteEdit, finishWalk, recordFixes } from '../../support/walks.ts';
import {
  listBookingsByStatus,
  NoTargetError,
  pickBooking,
  pickHousehold,
  pickRow,
  pickTarget,
} from '../pickRecords.ts';
import { runWithUndo } from './undoActions.ts';

/** Chooses the dogs that were present, and writes a note for the first. */
function editDraft({ random, trace }, draft) {
  const dogIds = random.pickNonEmptySubset(listDraftDogIds(draft));
  const absentDogIds = difference(listDraftDogIds(draft), dogIds);
  return applyDraftEdit({ ...draft, absentDogIds }, buildNoteEdit({ ...draft, dogIds }, `Note ${trace.length}`));
}

async function logAsBooked(simulation, device) {
  await runWithUndo(device, logBookedVisits, [getBookingKey(await pickBooking(simulation, device))]);
}

async function logEditedVisit(simulation, device) {
  const key = getBookingKey(await pickBooking(simulation, device));
  const { households, isOnLiveWalk } = await device.runQuery(findBookedVisitLog, [key]);
  if (isOnLiveWalk) throw new NoTargetError();
  await device.runCommand(saveVisits, [editDraft(simulation, households[0].draft)]);
}

async function logUnbookedVisit(simulation, device) {
  const household = await pickHousehold(simulation, device, (await pickRow(simulation, device, 'client')).id);
  const draft = buildUnbookedDraft(device.createId(), { ...household, priceListItem: null }, device.clock.getTime());
  await device.runCommand(saveVisits, [draft]);
}

async function startGroupWalk(simulation, device) {
  const walks = (await listBookingsByStatus(simulation, device, ['scheduled'])).filter(({ type }) => type === 'walk');
  const { start } = pickTarget(simulation, walks);
  const bookingKeys = walks.filter((walk) => walk.start === start).map(getBookingKey);
  if (!(await device.runCommand(startWalk, { bookingKeys }))) throw new NoTargetError();
  await recordFixes(device, buildFixes(device.clock.getTime(), 5));
}

async function finishGroupWalk(_simulation, device) {
  const walk = await device.runQuery(findLiveWalk);
  if (!walk) throw new NoTargetError();
  // The clock may have changed during the walk, and the Visit log refuses a duration above 24 hours.
  const interval = { start: walk.startedAt, end: walk.startedAt + HOUR_MS };
  await finishWalk(device, [{ type: 'setInterval', interval }]);
}

async function discardGroupWalk(_simulation, device) {
  await device.runCommand(discardWalk);
}

async function editVisit(simulation, device) {
  const { draft } = await device.runQuery(findLoggedHousehold, (await pickRow(simulation, device, 'visit')).id);
  await device.runCommand(updateVisits, [editDraft(simulation, draft)]);
}

async function removeVisit(simulation, device) {
  await device.runCommand(deleteVisit, (await pickRow(simulation, device, 'visit')).id);
}

export const visitActions = [
  [8, logAsBooked],
  [8, logEditedVisit],
  [2, logUnbookedVisit],
  [4, startGroupWalk],
  [8, finishGroupWalk],
  [1, discardGroupWalk],
  [8, editVisit],
  [6, removeVisit],
];
