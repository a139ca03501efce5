import type { BackgroundScheduler } from '@dog-walker/mobile/services/BackgroundScheduler.ts';

export class FakeBackgroundScheduler implements BackgroundScheduler {
  /** Call this to act as the system. Undefined until the task is registered. */
  runSyncTask: (() => Promise<boolean>) | undefined;

  registerSyncTask(runSync: () => Promise<boolean>): void {
    this.runSyncTask = runSync;
  }
}
