import { v4 as createRandomUuid } from 'uuid';
import { Database } from '../database/Database.ts';
import { ApiClient } from '../services/api/ApiClient.ts';
import { CredentialStore } from '../services/api/CredentialStore.ts';
import type { CoreServices } from '../services/CoreServices.ts';
import type { SyncContext } from '../sync/SyncContext.ts';
import { SyncEngine } from '../sync/SyncEngine.ts';
import { SyncScheduler } from '../sync/SyncScheduler.ts';
import { executeCommand, type Command } from './executeCommand.ts';

/** The app without its screens. The React tree and the background tasks of a process share one. */
export interface AppRuntime extends SyncContext {
  credentialStore: CredentialStore;
  syncEngine: SyncEngine;
  syncScheduler: SyncScheduler;
  runCommand: <Arguments extends unknown[], Result>(
    command: Command<Arguments, Result>,
    ...commandArguments: Arguments
  ) => Promise<Result>;
}

export function createAppRuntime(services: CoreServices): AppRuntime {
  const credentialStore = new CredentialStore(services.secureStore);
  const syncContext: SyncContext = {
    services,
    database: new Database(services.openSqliteConnection),
    apiClient: new ApiClient(services, credentialStore),
    createId: () => createRandomUuid({ random: services.getRandomBytes(16) }),
  };
  const syncEngine = new SyncEngine(syncContext);
  const syncScheduler = new SyncScheduler(() => syncEngine.runSync(), services.network);

  credentialStore.state.subscribe(({ credentials }) => {
    if (credentials) syncEngine.enable();
    else void syncEngine.disable();
  });

  return {
    ...syncContext,
    credentialStore,
    syncEngine,
    syncScheduler,
    runCommand: async (command, ...commandArguments) => {
      const { result, hasQueuedOps } = await executeCommand(syncContext, async (context) => ({
        result: await command(context, ...commandArguments),
        hasQueuedOps: context.writer.recordedOps.length > 0,
      }));
      if (hasQueuedOps) syncScheduler.requestSync();
      return result;
    },
  };
}
