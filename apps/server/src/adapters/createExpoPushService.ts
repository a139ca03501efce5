import { withTimeout } from 'es-toolkit';
import { Expo, type ExpoPushMessage } from 'expo-server-sdk';
import type { PushService } from './PushService.ts';

/** expo-server-sdk has no timeout, and a booking request or a payment callback waits for its message. */
const SEND_TIMEOUT_MS = 5000;

export function createExpoPushService(accessToken: string | undefined): PushService {
  const expo = new Expo({ accessToken });
  return {
    async sendMessage(pushToken, content) {
      const message: ExpoPushMessage = {
        ...content,
        to: pushToken,
        channelId: content.data.type,
        sound: 'default',
        priority: 'high',
      };
      const [ticket] = await withTimeout(() => expo.sendPushNotificationsAsync([message]), SEND_TIMEOUT_MS);
      // Not the ticket's message, which contains the push token.
      if (ticket?.status !== 'ok') throw new Error(`Expo refused the push message: ${ticket?.details?.error}`);
    },
  };
}
