import { emptyResponseSchema, type SignOutRequest } from '@dog-walker/domain/api/auth.ts';
import { sendRequest } from '../../services/api/sendRequest.ts';
import { countSyncOps } from '../../sync/syncOpQueue.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { wipeDevice } from './wipeDevice.ts';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Revokes the session if the server is reachable, and deletes the credentials and all local data in any case. */
export async function signOut(runtime: AppRuntime): Promise<void> {
  const { services, database, credentialStore, syncEngine } = runtime;
  const credentials = credentialStore.getCredentials();
  const isQueueEmpty = (await database.read(countSyncOps)) === 0;
  await syncEngine.disable();

  if (credentials) {
    const revocation = sendRequest(services, {
      method: 'POST',
      path: '/auth/sign-out',
      body: { refreshToken: credentials.refreshToken, isQueueEmpty } satisfies SignOutRequest,
      responseSchema: emptyResponseSchema,
      timeoutMs: SIGN_OUT_TIMEOUT_MS,
    });
    await Promise.allSettled([revocation]);
  }
  await wipeDevice(runtime);
}
