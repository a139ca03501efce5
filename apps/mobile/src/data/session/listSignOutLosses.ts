import { formatCount } from '@dog-walker/domain/text.ts';
import type { Reader } from '../../database/Database.ts';
import { formatDogNames } from '../bookings/describeBooking.ts';
import { getSyncSummary } from '../unsyncedChanges/getSyncSummary.ts';
import { listUnsavedHouseholds } from '../visits/listUnsavedHouseholds.ts';
import { findWalkSummary } from '../walks/liveWalkQueries.ts';

async function listUnsavedVisits(reader: Reader): Promise<string[]> {
  const households = await listUnsavedHouseholds(reader);
  const descriptions = households.map(({ dogs }) => `Unsaved visit notes for ${formatDogNames(dogs)}`);
  const summary = await findWalkSummary(reader);
  if (!summary) return descriptions;
  const walkState = summary.walk.stoppedAt === null ? 'Walk in progress' : 'Unsaved walk';
  return [`${walkState} with ${formatDogNames(summary.households.flatMap(({ dogs }) => dogs))}`, ...descriptions];
}

/** Everything that exists only on this device, in a walker's words. */
export async function listSignOutLosses(reader: Reader): Promise<string[]> {
  const { pendingChanges, rejectedChanges, queuedPhotoCount } = await getSyncSummary(reader);
  const losses = [...rejectedChanges, ...pendingChanges].map((change) => change.description);
  if (queuedPhotoCount > 0) losses.unshift(formatCount(queuedPhotoCount, 'photo'));
  return [...(await listUnsavedVisits(reader)), ...losses];
}
