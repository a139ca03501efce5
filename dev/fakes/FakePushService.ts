import type { NotificationContent } from '@dog-walker/domain/api/notifications.ts';
import type { PushService } from '@dog-walker/server/adapters/PushService.ts';

export class FakePushService implements PushService {
  readonly messages: (NotificationContent & { pushToken: string })[] = [];

  async sendMessage(pushToken: string, content: NotificationContent): Promise<void> {
    this.messages.push({ ...content, pushToken });
  }
}
