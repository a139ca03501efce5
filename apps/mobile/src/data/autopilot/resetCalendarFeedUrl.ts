import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

export async function resetCalendarFeedUrl({ apiClient, syncEngine }: AppRuntime): Promise<void> {
  await apiClient.sendRequest({
    method: 'POST',
    path: '/calendar-feed/reset',
    body: {},
    responseSchema: emptyResponseSchema,
  });
  await syncEngine.runSync();
}
