import { emptyResponseSchema, verifyResponseSchema, type VerifyRequest } from '@dog-walker/domain/api/auth.ts';
import { deviceIdentity, syncState } from '../../database/tables/sync.ts';
import { sendRequest } from '../../services/api/sendRequest.ts';
import { findSyncState } from '../../sync/syncState.ts';
import { wipeDeletedAccount } from '../account/wipeDeletedAccount.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { getDeviceId } from './getDeviceId.ts';
import { wipeLocalData } from './wipeLocalData.ts';

export async function requestSignInCode({ services }: AppRuntime, email: string): Promise<void> {
  await sendRequest(services, {
    method: 'POST',
    path: '/auth/request',
    body: { email },
    responseSchema: emptyResponseSchema,
  });
}

/** After a revocation the database still has data. The same walker resumes with it; another walker's sign-in wipes it. */
export async function signIn(runtime: AppRuntime, email: string, code: string): Promise<void> {
  const { services, database, credentialStore } = runtime;
  await wipeDeletedAccount(runtime, email);
  const deviceId = await getDeviceId(runtime);
  const previousState = await database.read(findSyncState);
  const previousSuffix = previousState?.email === email ? previousState.invoiceNumberSuffix : undefined;
  const { invoiceNumberSuffix, ...credentials } = await sendRequest(services, {
    method: 'POST',
    path: '/auth/verify',
    body: { email, code, deviceId, deviceName: services.deviceName, previousSuffix } satisfies VerifyRequest,
    responseSchema: verifyResponseSchema,
  });

  const walkerId = credentials.authSubject;
  if (previousState && previousState.walkerId !== walkerId) await wipeLocalData(runtime);

  // A null lastSyncAt requires a download first: another device may have issued invoices with this suffix.
  const state = { walkerId, email, invoiceNumberSuffix, lastSyncAt: null };
  await database.write(async (transaction) => {
    await transaction.insert(syncState).values(state).onConflictDoUpdate({ target: syncState.walkerId, set: state });
    await transaction.insert(deviceIdentity).values({ deviceId }).onConflictDoNothing();
  });
  await credentialStore.saveCredentials(credentials);
}
