import { describe, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativeNotifications } from './createNativeNotifications.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

describe('notifications', () => {
  test('create their channels on Android only', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    await createNativeNotifications().requestPermission();

    const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    expect(channelIds).toEqual(
      Platform.select({ android: ['invoice_paid', 'booking_requested', 'walk_overrun'], ios: [] }),
    );
  });

  test('do not prompt after a permanent denial', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await createNativeNotifications().requestPermission()).toBe(false);
  });

  test('have no push token without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createNativeNotifications().getPushToken()).toBeNull();
  });

  test('are scheduled under their type, which replaces an earlier one', async () => {
    await createNativeNotifications().scheduleNotification(
      { title: 'Still walking?', body: '', data: { type: 'walk_overrun' } },
      5000,
    );

    expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { identifier: 'walk_overrun', trigger: { type: 'date', date: 5000 } },
    ]);
  });

  test.each([
    [{ type: 'walk_overrun' }, 1],
    [{ type: 'from_a_newer_server' }, 0],
  ])('report the launch notification %j %i times', (data, expectedCount) => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
    const onOpen = jest.fn();

    createNativeNotifications().subscribe({ onOpen, onReceive: jest.fn() });

    expect(onOpen).toHaveBeenCalledTimes(expectedCount);
  });
});
