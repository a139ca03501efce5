import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import { HOUR_MS, SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { applyDraftEdit } from '@dog-walker/domain/visits/applyDraftEdit.ts';
import { storeDraftPhoto } from '@dog-walker/mobile/data/photos/photoCommands.ts';
import { saveVisits } from '@dog-walker/mobile/data/visits/saveVisits.ts';
import { updateVisits } from '@dog-walker/mobile/data/visits/visitCommands.ts';
import { findBookedVisitLog, findLoggedHousehold } from '@dog-walker/mobile/data/visits/visitLogQueries.ts';
import { saveWalk, startWalk, stopWalk } from '@dog-walker/mobile/data/walks/liveWalkCommands.ts';
import { findWalkLog } from '@dog-walker/mobile/data/walks/liveWalkQueries.ts';
import { recordLocationFixes } from '@dog-walker/mobile/data/walks/recordLocationFixes.ts';
import { addBooking, addClient } from './records.ts';

/** `stepCount` steps of 100 m northwards, one every 80 seconds from `startTime`. */
export function buildFixes(startTime, stepCount) {
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    lat: 51.5 + index * 0.0009,
    lng: -0.1234,
    t: startTime + index * 80 * SECOND_MS,
    accuracyM: 5,
  }));
}

export function recordFixes(device, fixes) {
  return device.database.write((transaction) => recordLocationFixes(transaction, fixes));
}

/** Books a walk for a new client. Returns the ids of the client, the dogs and the future visit, and the booking's key. */
export async function addBookedClient(device, clientFields = {}, bookingValues = {}) {
  const household = await addClient(device, clientFields);
  const key = await addBooking(device, household, bookingValues);
  return { ...household, key, visitId: deriveVisitId(key.id) };
}

/** Books three clients for 11:00, at a client rate of £15, an override of £10 and the default £12. */
export async function addBookedGroup(device) {
  return [
    await addBookedClient(device, { phone: '+447700900101', walkRatePence: 1500 }),
    await addBookedClient(device, { name: 'Priya Shah', dogNames: ['Mabel'] }, { ratePence: '10' }),
    await addBookedClient(device, { name: 'Tom Okafor', dogNames: ['Otis'] }),
  ];
}

export function startBookedWalk(device, bookedClients) {
  return device.runCommand(startWalk, { bookingKeys: bookedClients.map(({ key }) => key) });
}

export function applyEdits(households, edits) {
  return households.map(({ draft }) => edits.reduce(applyDraftEdit, draft));
}

/** The drafts that the Visit log of `bookedClients` holds after `edits`. */
export async function readBookedDrafts(device, bookedClients, edits = []) {
  const log = await device.runQuery(
    findBookedVisitLog,
    bookedClients.map(({ key }) => key),
  );
  return applyEdits(log.households, edits);
}

export async function logVisit(device, bookedClient, edits = []) {
  return device.runCommand(saveVisits, await readBookedDrafts(device, [bookedClient], edits));
}

export async function editVisit(device, { visitId }, edits) {
  return device.runCommand(updateVisits, applyEdits([await device.runQuery(findLoggedHousehold, visitId)], edits));
}

/** Stops the live walk, and saves its Visit log after `edits`. */
export async function finishWalk(device, edits = []) {
  await device.runCommand(stopWalk);
  return device.runCommand(saveWalk, applyEdits((await device.runQuery(findWalkLog)).households, edits));
}

/** Records and saves a one-hour walk of 3 km. */
export async function addTrackedWalk(device, bookedClients, edits = []) {
  await startBookedWalk(device, bookedClients);
  await recordFixes(device, buildFixes(device.clock.getTime(), 30));
  device.clock.advanceTime(HOUR_MS);
  return finishWalk(device, edits);
}

export async function listAmountsPence(device) {
  return (await device.listRows('ledgerEntry')).map((entry) => entry.amountPence);
}

/** The edit that types `text` for the first dog of `bookedClient`. */
export function buildNoteEdit({ visitId, dogIds }, text) {
  return { type: 'setNote', visitId, dogId: dogIds[0], changes: { text } };
}

export function buildAbsenceEdit({ visitId }, dogIds) {
  return { type: 'setPresence', visitId, dogIds, isPresent: false };
}

/** Takes a photo, and returns the edit that gives it to `bookedClients`. */
export async function createPhotoEdit(device, bookedClients) {
  const photoId = await storeDraftPhoto(device, device.services.photoPicker.photo);
  return { type: 'assignPhotos', photoIds: [photoId], visitIds: bookedClients.map(({ visitId }) => visitId) };
}
