import type { VerifyRequest, VerifyResponse } from '@dog-walker/domain/api/auth.ts';
import { findFreeInvoiceNumberSuffix } from '@dog-walker/domain/billing/invoiceNumber.ts';
import { deriveWalkerId } from '@dog-walker/domain/ids.ts';
import { buildInitialWalker } from '@dog-walker/domain/model/buildInitialWalker.ts';
import { eq } from 'drizzle-orm';
import { accounts, devices } from '../../database/tables/accounts.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { writeVersionedRows } from '../sync/versionedRows.ts';
import { withWalkerLock } from '../sync/withWalkerLock.ts';
import type { Device } from './registerPrivateRoutes.ts';
import { createToken, hashToken } from './tokens.ts';

function selectInvoiceNumberSuffix(
  knownDevices: readonly Device[],
  { deviceId, previousSuffix }: VerifyRequest,
): string {
  const knownDevice = knownDevices.find((device) => device.id === deviceId);
  if (knownDevice) return knownDevice.invoiceNumberSuffix;
  const reservedSuffixes = knownDevices.map((device) => device.invoiceNumberSuffix);
  if (previousSuffix !== undefined && !reservedSuffixes.includes(previousSuffix)) return previousSuffix;
  return findFreeInvoiceNumberSuffix(reservedSuffixes);
}

/** Starts a session for a device whose code has been verified. The first sign-in of `email` creates the account. */
export async function signInDevice(dependencies: ServerDependencies, request: VerifyRequest): Promise<VerifyResponse> {
  const { database, masterKey, clock } = dependencies;
  const { email, deviceId, deviceName } = request;
  const currentTime = clock.getTime();

  // A derived id lets a device recognise its walker, and upload its rows, after a restore that lost the account.
  const walkerId = deriveWalkerId(masterKey.calculateDigest('email', email));
  await database.insert(accounts).values({ id: walkerId, email, createdAt: currentTime }).onConflictDoNothing();

  return withWalkerLock(dependencies, walkerId, async (lock) => {
    const { transaction, account } = lock;
    if (account.latestSyncVersion === 0) {
      const fields = buildInitialWalker(walkerId, email);
      await writeVersionedRows(lock, [{ entity: 'walker', id: walkerId, fields, fieldTimes: {} }]);
    }

    const knownDevices = await transaction.select().from(devices).where(eq(devices.walkerId, walkerId));
    const invoiceNumberSuffix = selectInvoiceNumberSuffix(knownDevices, request);

    const sessionToken = createToken();
    const refreshToken = createToken();
    const session = {
      name: deviceName,
      sessionTokenHash: hashToken(sessionToken),
      refreshTokenHash: hashToken(refreshToken),
      sessionIssuedAt: currentTime,
    };
    await transaction
      .insert(devices)
      .values({ ...session, walkerId, id: deviceId, invoiceNumberSuffix, createdAt: currentTime })
      .onConflictDoUpdate({ target: [devices.walkerId, devices.id], set: session });

    // Derived and not stored, so that no restore can lose it.
    const dataKey = masterKey.calculateDigest('dataKey', walkerId);
    return { authSubject: walkerId, sessionToken, refreshToken, dataKey, invoiceNumberSuffix };
  });
}
