import { notificationChannelNames, notificationDataSchema } from '@dog-walker/domain/api/notifications.ts';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../services/Notifications.ts';

/** Android shows the permission prompt only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [channelId, name] of Object.entries(notificationChannelNames)) {
    await ExpoNotifications.setNotificationChannelAsync(channelId, {
      name,
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
}

export function createNativeNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      await createChannels();
      const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
      if (granted || !canAskAgain) return granted;
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },
    async getPushToken() {
      if (!(await ExpoNotifications.getPermissionsAsync()).granted) return null;
      await createChannels();
      return (await ExpoNotifications.getExpoPushTokenAsync()).data;
    },
    async scheduleNotification(content, time) {
      await createChannels();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: content.data.type,
        content: { ...content, sound: true },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: content.data.type,
        },
      });
    },
    cancelNotification: (type) => ExpoNotifications.cancelScheduledNotificationAsync(type),
    async clearNotifications() {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    subscribe({ onReceive, onOpen }) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null): void {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        const { data } = notificationDataSchema.safeParse(response.notification.request.content.data);
        if (data) onOpen(data);
      }

      const subscriptions = [
        ExpoNotifications.addNotificationReceivedListener(onReceive),
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      handleResponse(ExpoNotifications.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
