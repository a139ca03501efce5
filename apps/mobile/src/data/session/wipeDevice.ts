import type { AppRuntime } from '../createAppRuntime.ts';
import { wipeLocalData } from './wipeLocalData.ts';

/** Stops sync, then deletes the credentials and all local data. */
export async function wipeDevice(runtime: AppRuntime): Promise<void> {
  await runtime.syncEngine.disable();
  await Promise.all([wipeLocalData(runtime), runtime.credentialStore.deleteCredentials()]);
}
