export interface BackgroundScheduler {
  /**
   * Has the system call `runSync` periodically, also while the app is closed. `runSync` resolves to whether it
   * succeeded. Call this while the entry point loads: a background launch mounts no React tree.
   */
  registerSyncTask(runSync: () => Promise<boolean>): void;
}
