import type { ComponentType, ReactNode } from 'react';
import type { BackgroundScheduler } from './BackgroundScheduler.ts';
import type { ContactPicker } from './ContactPicker.ts';
import type { CoreServices } from './CoreServices.ts';
import type { DeviceUnlock } from './DeviceUnlock.ts';
import type { DocumentPicker } from './DocumentPicker.ts';
import type { Haptics } from './Haptics.ts';
import type { Linking } from './Linking.ts';
import type { LocationService } from './LocationService.ts';
import type { MailComposer } from './MailComposer.ts';
import type { Notifications } from './Notifications.ts';
import type { PhotoPicker } from './PhotoPicker.ts';
import type { Printer } from './Printer.ts';
import type { RouteMapProps } from './RouteMapProps.ts';
import type { Sharing } from './Sharing.ts';
import type { SubscriptionServiceFactory } from './SubscriptionService.ts';
import type { SystemUi } from './SystemUi.ts';

/** Everything that an entry point passes to the app. */
export interface Services extends CoreServices {
  backgroundScheduler: BackgroundScheduler;
  deviceUnlock: DeviceUnlock;
  haptics: Haptics;
  systemUi: SystemUi;
  linking: Linking;
  contactPicker: ContactPicker;
  photoPicker: PhotoPicker;
  notifications: Notifications;
  sharing: Sharing;
  location: LocationService;
  printer: Printer;
  mailComposer: MailComposer;
  documentPicker: DocumentPicker;
  createSubscriptionService: SubscriptionServiceFactory;
  /** Null when no Google Maps API key is configured. */
  RouteMap: ComponentType<RouteMapProps> | null;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
}
