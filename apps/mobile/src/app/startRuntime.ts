import { createAppRuntime, type AppRuntime } from '../data/createAppRuntime.ts';
import { restoreSession } from '../data/session/restoreSession.ts';
import { registerWalkRecording } from '../data/walks/registerWalkRecording.ts';
import type { Services } from '../services/Services.ts';

/** Creates the runtime and registers the tasks that the system can start without a React tree. */
export function startRuntime(services: Services): AppRuntime {
  const runtime = createAppRuntime(services);
  services.backgroundScheduler.registerSyncTask(async () => {
    await restoreSession(runtime);
    return runtime.syncEngine.runSync();
  });
  registerWalkRecording(runtime, services.location);
  return runtime;
}
