import { deviceIdentity } from '../../database/tables/sync.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

/** Stored before the first sign-in request, so that a retry after a lost response registers no second device. */
export function getDeviceId({ database, createId }: AppRuntime): Promise<string> {
  return database.write(async (transaction) => {
    const [identity = { deviceId: createId() }] = await transaction.select().from(deviceIdentity);
    await transaction.insert(deviceIdentity).values(identity).onConflictDoNothing();
    return identity.deviceId;
  });
}
