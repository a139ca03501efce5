import type { SignOutRequest } from '@dog-walker/domain/api/auth.ts';
import { eq } from 'drizzle-orm';
import { devices } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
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

export async function signOutDevice({ database }: ServerDependencies, request: SignOutRequest): Promise<void> {
  const isDevice = eq(devices.refreshTokenHash, hashToken(request.refreshToken));
  if (request.isQueueEmpty) await database.delete(devices).where(isDevice);
  else await database.update(devices).set({ refreshTokenHash: null, sessionTokenHash: null }).where(isDevice);
}
