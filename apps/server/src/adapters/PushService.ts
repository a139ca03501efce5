import type { NotificationContent } from '@dog-walker/domain/api/notifications.ts';

export interface PushService {
  /** Rejects unless the push provider accepts the message. */
  sendMessage(pushToken: string, content: NotificationContent): Promise<void>;
}
