import type { Reader } from '../../database/Database.ts';
import { findLiveWalk } from '../walks/liveWalkQueries.ts';
import { readHouseholds, type Household } from './households.ts';
import { listStoredDrafts } from './storedDrafts.ts';

/** The stored drafts that are not part of the live walk. */
export async function listUnsavedHouseholds(reader: Reader): Promise<Household[]> {
  const walk = await findLiveWalk(reader);
  const drafts = await listStoredDrafts(reader);
  return readHouseholds(
    reader,
    drafts.filter((draft) => !walk?.visitIds.includes(draft.visitId)),
  );
}
