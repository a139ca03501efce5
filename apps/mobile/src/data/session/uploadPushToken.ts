import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import type { Notifications } from '../../services/Notifications.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

/** Does nothing without notification permission. Needs a connection. */
export async function uploadPushToken({ apiClient }: AppRuntime, notifications: Notifications): Promise<void> {
  const pushToken = await notifications.getPushToken();
  if (!pushToken) return;
  await apiClient.sendRequest({
    method: 'PUT',
    path: '/push-token',
    body: { pushToken },
    responseSchema: emptyResponseSchema,
  });
}
