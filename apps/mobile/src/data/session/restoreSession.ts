import { findSyncState } from '../../sync/syncState.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

/** Opens the database and loads the stored credentials. Needs no connection. */
export async function restoreSession({ database, credentialStore }: AppRuntime): Promise<void> {
  if (credentialStore.getCredentials()) return;
  const state = await database.read(findSyncState);
  await credentialStore.loadCredentials(state?.walkerId ?? null);
}
