import { Expo } from 'expo-server-sdk';
import type { PushService } from './PushService.ts';

export function createExpoPushService(accessToken: string | undefined): PushService {
  const expo = new Expo({ accessToken });
  return {
    async sendMessage(pushToken, content) {
      const [ticket] = await expo.sendPushNotificationsAsync([
        { ...content, to: pushToken, channelId: content.data.type, sound: 'default', priority: 'high' },
      ]);
      // Not the ticket's message, which contains the push token.
      if (ticket?.status !== 'ok') throw new Error(`Expo refused the push message: ${ticket?.details?.error}`);
    },
  };
}
