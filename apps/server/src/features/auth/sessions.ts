import type { SignOutRequest } from '@dog-walker/domain/api/auth.ts';
import { and, eq } from 'drizzle-orm';
import { devices } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { updateWalkerPushToken } from '../push/pushTokens.ts';
import { withWalkerLock, type WalkerLock } from '../sync/withWalkerLock.ts';
import { createToken, hashToken } from './tokens.ts';

/** Returns a new session token. `refreshToken` stays valid, so the device can repeat the call after a lost response. */
export async function renewSession({ database, clock }: ServerDependencies, refreshToken: string): Promise<string> {
  const sessionToken = createToken();
  const { rowCount } = await database
    .update(devices)
    .set({ sessionTokenHash: hashToken(sessionToken), sessionIssuedAt: clock.getTime() })
    .where(eq(devices.refreshTokenHash, hashToken(refreshToken)));
  if (rowCount === 0) throw new HttpError('device_revoked', 'refreshToken is unknown or revoked');
  return sessionToken;
}

/** Deletes the device's tokens. With `freesSuffix` the row goes too, so that another device can take its numbering. */
export async function revokeDevice(
  lock: WalkerLock,
  deviceId: string,
  { freesSuffix }: { freesSuffix: boolean },
): Promise<void> {
  const isDevice = and(eq(devices.walkerId, lock.account.id), eq(devices.id, deviceId));
  if (freesSuffix) {
    await lock.transaction.delete(devices).where(isDevice);
  } else {
    await lock.transaction
      .update(devices)
      .set({ refreshTokenHash: null, sessionTokenHash: null, pushToken: null })
      .where(isDevice);
  }
  await updateWalkerPushToken(lock);
}

export async function signOutDevice(dependencies: ServerDependencies, request: SignOutRequest): Promise<void> {
  const [device] = await dependencies.database
    .select()
    .from(devices)
    .where(eq(devices.refreshTokenHash, hashToken(request.refreshToken)));
  if (!device) return;
  await withWalkerLock(dependencies, device.walkerId, (lock) =>
    revokeDevice(lock, device.id, { freesSuffix: request.isQueueEmpty }),
  );
}
