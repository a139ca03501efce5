import type { DeviceSummary } from '@dog-walker/domain/api/account.ts';
import { and, desc, eq, ne } from 'drizzle-orm';
import { devices } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import type { Device } from '../auth/registerPrivateRoutes.ts';
import { revokeDevice } from '../auth/sessions.ts';
import { withWalkerLock, type WalkerLock } from '../sync/withWalkerLock.ts';

function getDeviceStatus(device: Device, caller: Device): DeviceSummary['status'] {
  if (device.id === caller.id) return 'current';
  return device.refreshTokenHash === null ? 'revoked' : 'signedIn';
}

export async function listDevices({ database }: ServerDependencies, caller: Device): Promise<DeviceSummary[]> {
  const rows = await database
    .select()
    .from(devices)
    .where(eq(devices.walkerId, caller.walkerId))
    .orderBy(desc(devices.sessionIssuedAt), devices.invoiceNumberSuffix);
  return rows.map((device) => ({
    id: device.id,
    name: device.name,
    invoiceNumberSuffix: device.invoiceNumberSuffix,
    lastActiveAt: device.sessionIssuedAt,
    status: getDeviceStatus(device, caller),
  }));
}

async function getOtherDevice({ transaction }: WalkerLock, caller: Device, deviceId: string): Promise<Device> {
  const [device] = await transaction
    .select()
    .from(devices)
    .where(and(eq(devices.walkerId, caller.walkerId), eq(devices.id, deviceId), ne(devices.id, caller.id)));
  if (!device) throw new HttpError('not_found', `Device ${deviceId} is not another device of this account`);
  return device;
}

export function signOutOtherDevice(dependencies: ServerDependencies, caller: Device, deviceId: string): Promise<void> {
  return withWalkerLock(dependencies, caller.walkerId, async (lock) => {
    const device = await getOtherDevice(lock, caller, deviceId);
    await revokeDevice(lock, device.id, { freesSuffix: false });
  });
}

/** The caller's previous suffix becomes free. */
export function takeOverInvoiceNumberSuffix(
  dependencies: ServerDependencies,
  caller: Device,
  deviceId: string,
): Promise<void> {
  return withWalkerLock(dependencies, caller.walkerId, async (lock) => {
    const { invoiceNumberSuffix } = await getOtherDevice(lock, caller, deviceId);
    await revokeDevice(lock, deviceId, { freesSuffix: true });
    await lock.transaction
      .update(devices)
      .set({ invoiceNumberSuffix })
      .where(and(eq(devices.walkerId, caller.walkerId), eq(devices.id, caller.id)));
  });
}
