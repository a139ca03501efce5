import type { AppRuntime } from '../createAppRuntime.ts';

/** Deletes everything that the device stores about the walker, apart from the credentials. */
export async function wipeLocalData({ database, services }: AppRuntime): Promise<void> {
  await services.fileStore.deleteAllFiles();
  await database.wipe();
}
