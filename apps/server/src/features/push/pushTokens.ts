import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { devices } from '../../database/tables/accounts.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import type { Device } from '../auth/registerPrivateRoutes.ts';
import { updateServerRow } from '../sync/versionedRows.ts';
import { withWalkerLock, type WalkerLock } from '../sync/withWalkerLock.ts';

/** Sets `Walker.pushToken` to the token of the most recently active device, or to null. */
export async function updateWalkerPushToken(lock: WalkerLock): Promise<void> {
  const [device] = await lock.transaction
    .select({ pushToken: devices.pushToken })
    .from(devices)
    .where(and(eq(devices.walkerId, lock.account.id), isNotNull(devices.pushToken)))
    .orderBy(desc(devices.sessionIssuedAt));
  await updateServerRow(lock, 'walker', lock.account.id, { pushToken: device?.pushToken ?? null });
}

function setPushToken(dependencies: ServerDependencies, device: Device, pushToken: string | null): Promise<void> {
  return withWalkerLock(dependencies, device.walkerId, async (lock) => {
    await lock.transaction
      .update(devices)
      .set({ pushToken })
      .where(and(eq(devices.walkerId, device.walkerId), eq(devices.id, device.id)));
    await updateWalkerPushToken(lock);
  });
}

export async function registerPushToken(
  dependencies: ServerDependencies,
  device: Device,
  pushToken: string,
): Promise<void> {
  if (device.pushToken === pushToken) return;
  // A phone that signed out offline is still registered to its previous walker, whose notifications it must not show.
  const previousDevices = await dependencies.database.select().from(devices).where(eq(devices.pushToken, pushToken));
  for (const previousDevice of previousDevices) await setPushToken(dependencies, previousDevice, null);
  await setPushToken(dependencies, device, pushToken);
}
