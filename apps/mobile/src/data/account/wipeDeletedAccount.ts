import { deletionStatusResponseSchema, type DeletionStatusRequest } from '@dog-walker/domain/api/account.ts';
import { sendRequest } from '../../services/api/sendRequest.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { getDeviceId } from '../session/getDeviceId.ts';
import { wipeDevice } from '../session/wipeDevice.ts';

/**
 * Wipes the device if it was signed in as `email` when that account was deleted, and resolves to whether it did. A
 * merely revoked device keeps its rows, and would otherwise upload them to a new account as it does after a restore.
 */
export async function wipeDeletedAccount(runtime: AppRuntime, email: string): Promise<boolean> {
  const { wasDeleted } = await sendRequest(runtime.services, {
    method: 'POST',
    path: '/account/deletion-status',
    body: { email, deviceId: await getDeviceId(runtime) } satisfies DeletionStatusRequest,
    responseSchema: deletionStatusResponseSchema,
  });
  if (wasDeleted) await wipeDevice(runtime);
  return wasDeleted;
}
