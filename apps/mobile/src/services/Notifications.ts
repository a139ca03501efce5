import type { NotificationContent, NotificationData } from '@dog-walker/domain/api/notifications.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';

interface NotificationListeners {
  /** A notification arrived while the app was open. */
  onReceive: () => void;
  /** Also called for the notification that launched the app. */
  onOpen: (data: NotificationData) => void;
}

export interface Notifications {
  /** Shows the system prompt while the system allows it. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Null without permission. Needs a connection. */
  getPushToken(): Promise<string | null>;
  /** Replaces any scheduled notification of the same type. */
  scheduleNotification(content: NotificationContent, time: EpochMs): Promise<void>;
  cancelNotification(type: NotificationData['type']): Promise<void>;
  /** Removes every scheduled and displayed notification. */
  clearNotifications(): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribe(listeners: NotificationListeners): () => void;
}
