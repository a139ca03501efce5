import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { hasErrorCode } from '../../services/api/ApiError.ts';
import { getSyncState } from '../../sync/syncState.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { wipeDevice } from '../session/wipeDevice.ts';
import { wipeDeletedAccount } from './wipeDeletedAccount.ts';

export async function requestDeletionCode({ apiClient }: AppRuntime): Promise<void> {
  await apiClient.sendRequest({ method: 'POST', path: '/account/deletion-code', responseSchema: emptyResponseSchema });
}

/** Deletes the account on the server, and then everything on this device. A refused `code` changes nothing. */
export async function deleteAccount(runtime: AppRuntime, code: string): Promise<void> {
  const { email } = await runtime.database.read(getSyncState);
  try {
    await runtime.apiClient.sendRequest({
      method: 'POST',
      path: '/account/delete',
      body: { code },
      responseSchema: emptyResponseSchema,
    });
  } catch (error) {
    // The server may have deleted the account and its response, to this request or an earlier one, been lost.
    const isOutcomeUnknown = hasErrorCode(error, 'no_connection') || hasErrorCode(error, 'device_revoked');
    if (isOutcomeUnknown && (await wipeDeletedAccount(runtime, email))) return;
    throw error;
  }
  await wipeDevice(runtime);
}
