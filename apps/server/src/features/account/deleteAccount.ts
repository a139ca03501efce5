import type { DeletionStatusRequest } from '@dog-walker/domain/api/account.ts';
import { eq } from 'drizzle-orm';
import { accounts, devices } from '../../database/tables/accounts.ts';
import { deviceTombstones } from '../../database/tables/deviceTombstones.ts';
import { deleteRateLimits } from '../../http/rateLimits.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { deleteEmailCodes } from '../auth/emailCodes.ts';
import { withWalkerLock } from '../sync/withWalkerLock.ts';

function calculateTombstoneDigest(
  { masterKey }: ServerDependencies,
  { email, deviceId }: DeletionStatusRequest,
): string {
  return masterKey.calculateDigest('deviceTombstone', email, deviceId);
}

/** Whether the device belonged to an account of `email` when that account was deleted. */
export async function wasAccountDeleted(
  dependencies: ServerDependencies,
  device: DeletionStatusRequest,
): Promise<boolean> {
  const digest = calculateTombstoneDigest(dependencies, device);
  return (await dependencies.database.$count(deviceTombstones, eq(deviceTombstones.digest, digest))) > 0;
}

/** Deletes every row and file of the account of `email`. Returns false if there is no such account. */
export async function deleteAccount(dependencies: ServerDependencies, email: string): Promise<boolean> {
  const { database, fileStorage } = dependencies;
  const [account] = await database.select({ id: accounts.id }).from(accounts).where(eq(accounts.email, email));
  if (!account) return false;

  await deleteEmailCodes(dependencies, email);
  await deleteRateLimits(dependencies, [email, account.id]);
  await withWalkerLock(dependencies, account.id, async ({ transaction }) => {
    for (const { id: deviceId } of await transaction.select().from(devices).where(eq(devices.walkerId, account.id))) {
      const digest = calculateTombstoneDigest(dependencies, { email, deviceId });
      await transaction.insert(deviceTombstones).values({ digest }).onConflictDoNothing();
    }
    // Every other table of the walker cascades from this row.
    await transaction.delete(accounts).where(eq(accounts.id, account.id));
    // Before the commit, so that a storage failure leaves an account that can be deleted again.
    await fileStorage.deleteAll(`${account.id}/`);
  });
  // An upload that finished just before the commit still saw its Photo row, and kept its file.
  await fileStorage.deleteAll(`${account.id}/`);
  return true;
}
