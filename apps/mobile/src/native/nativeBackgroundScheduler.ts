import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../services/BackgroundScheduler.ts';

const SYNC_TASK_NAME = 'sync';
const MINIMUM_INTERVAL_MIN = 15;

export const nativeBackgroundScheduler: BackgroundScheduler = {
  registerSyncTask(runSync) {
    defineTask(SYNC_TASK_NAME, async () =>
      (await runSync()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
    );
    registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }).catch(console.error);
  },
};
