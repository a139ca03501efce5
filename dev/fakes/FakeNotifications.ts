import type { NotificationContent, NotificationData } from '@dog-walker/domain/api/notifications.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { Notifications } from '@dog-walker/mobile/services/Notifications.ts';
import type { DeviceControls } from './deviceControls.ts';

type Listeners = Parameters<Notifications['subscribe']>[0];

export class FakeNotifications implements Notifications {
  readonly pushToken = `ExponentPushToken[${crypto.randomUUID()}]`;
  readonly scheduled = new Map<NotificationData['type'], NotificationContent & { time: EpochMs }>();
  wasPermissionRequested = false;
  readonly #controls: DeviceControls;
  #listeners: Listeners | null = null;
  #launchNotification: NotificationData | null = null;

  constructor(controls: DeviceControls) {
    this.#controls = controls;
  }

  async requestPermission(): Promise<boolean> {
    this.wasPermissionRequested = true;
    return this.#controls.getState().areNotificationsAllowed;
  }

  async getPushToken(): Promise<string | null> {
    return this.wasPermissionRequested && this.#controls.getState().areNotificationsAllowed ? this.pushToken : null;
  }

  async scheduleNotification(content: NotificationContent, time: EpochMs): Promise<void> {
    this.scheduled.set(content.data.type, { ...content, time });
  }

  async cancelNotification(type: NotificationData['type']): Promise<void> {
    this.scheduled.delete(type);
  }

  async clearNotifications(): Promise<void> {
    this.scheduled.clear();
  }

  subscribe(listeners: Listeners): () => void {
    this.#listeners = listeners;
    if (this.#launchNotification) listeners.onOpen(this.#launchNotification);
    this.#launchNotification = null;
    return () => (this.#listeners = null);
  }

  /** Acts as the system delivering a notification to the open app. */
  receiveNotification(): void {
    this.#listeners?.onReceive();
  }

  /** Acts as a tap on a notification, which launches the app if it is not running. */
  openNotification(data: NotificationData): void {
    if (this.#listeners) this.#listeners.onOpen(data);
    else this.#launchNotification = data;
  }
}
