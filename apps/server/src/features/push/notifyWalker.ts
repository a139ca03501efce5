import type { NotificationContent } from '@dog-walker/domain/api/notifications.ts';
import { eq } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';
import { devices } from '../../database/tables/accounts.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';

/** Sends `content` to each of the walker's registered devices. A failed send is logged and not retried. */
export async function notifyWalker(
  { database, pushService, logger }: ServerDependencies,
  walkerId: string,
  content: NotificationContent,
): Promise<void> {
  const walkerDevices = await database
    .select({ pushToken: devices.pushToken })
    .from(devices)
    .where(eq(devices.walkerId, walkerId));
  const pushTokens = uniq(compact(walkerDevices.map((device) => device.pushToken)));
  await Promise.all(
    pushTokens.map((pushToken) =>
      pushService
        .sendMessage(pushToken, content)
        .catch((error: unknown) => logger.warn({ err: error, walkerId }, 'Push message failed')),
    ),
  );
}
