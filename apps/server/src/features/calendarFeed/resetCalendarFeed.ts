import { calendarFeeds } from '../../database/tables/autopilot.ts';
import { createToken, hashToken } from '../auth/tokens.ts';
import { updateServerRow } from '../sync/versionedRows.ts';
import type { WalkerLock } from '../sync/withWalkerLock.ts';

/** Gives the walker a new feed URL. The previous one stops working. */
export async function resetCalendarFeed(lock: WalkerLock, publicUrl: string): Promise<void> {
  const walkerId = lock.account.id;
  const token = createToken();
  const tokenHash = hashToken(token);
  await lock.transaction
    .insert(calendarFeeds)
    .values({ walkerId, tokenHash })
    .onConflictDoUpdate({ target: calendarFeeds.walkerId, set: { tokenHash } });
  await updateServerRow(lock, 'walker', walkerId, { calendarFeedUrl: `${publicUrl}/ics/${token}` });
}
