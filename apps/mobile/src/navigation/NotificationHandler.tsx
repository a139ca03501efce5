import type { NotificationData } from '@dog-walker/domain/api/notifications.ts';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { uploadPushToken } from '../data/session/uploadPushToken.ts';
import { useRuntime, useServices } from '../hooks/AppContext.ts';
import { useIsOnline } from '../hooks/useIsOnline.ts';
import type { RouteParameters } from '../hooks/useStackNavigation.ts';

type Navigation = NavigationContainerRef<RouteParameters>;

function openNotification(navigation: Navigation, data: NotificationData): void {
  switch (data.type) {
    case 'invoice_paid':
      return navigation.navigate('InvoiceDetail', { invoiceId: data.invoiceId });
    case 'booking_requested':
      return navigation.navigate('BookingRequests');
    case 'walk_overrun':
      return navigation.navigate('LiveWalk', undefined, { pop: true });
  }
}

/** While mounted, keeps the push token registered, syncs on each notification, and opens the screen of a tapped one. */
export function NotificationHandler({ navigation }: { navigation: Navigation }): null {
  const runtime = useRuntime();
  const { notifications } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failed upload is repeated at the next reconnection or launch.
    if (isOnline) void Promise.allSettled([uploadPushToken(runtime, notifications)]);
  }, [isOnline, notifications, runtime]);

  useEffect(
    () =>
      notifications.subscribe({
        onReceive: () => runtime.syncScheduler.requestSync(),
        onOpen: (data) => {
          runtime.syncScheduler.requestSync();
          openNotification(navigation, data);
        },
      }),
    [navigation, notifications, runtime],
  );
  return null;
}
