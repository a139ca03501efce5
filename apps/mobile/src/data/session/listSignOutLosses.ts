import { formatCount } from '@dog-walker/domain/text.ts';
import type { Reader } from '../../database/Database.ts';
import { getSyncSummary } from '../unsyncedChanges/getSyncSummary.ts';

/** Everything that exists only on this device, in a walker's words. */
export async function listSignOutLosses(reader: Reader): Promise<string[]> {
  const { pendingChanges, rejectedChanges, queuedPhotoCount } = await getSyncSummary(reader);
  const losses = [...rejectedChanges, ...pendingChanges].map((change) => change.description);
  if (queuedPhotoCount > 0) losses.unshift(formatCount(queuedPhotoCount, 'photo'));
  return losses;
}
