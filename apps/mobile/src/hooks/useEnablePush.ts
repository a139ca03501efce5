import { uploadPushToken } from '../data/session/uploadPushToken.ts';
import { useRuntime, useServices } from './AppContext.ts';

/** Returns a function that asks for notification permission and registers the device. It never rejects. */
export function useEnablePush(): () => Promise<void> {
  const runtime = useRuntime();
  const { notifications, reportError } = useServices();
  return async () => {
    await notifications.requestPermission().catch(reportError);
    // A failed upload is repeated by `NotificationHandler` at the next reconnection or launch.
    void Promise.allSettled([uploadPushToken(runtime, notifications)]);
  };
}
