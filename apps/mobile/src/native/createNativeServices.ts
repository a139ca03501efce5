import { getRandomValues } from 'expo-crypto';
import { modelName } from 'expo-device';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, Linking } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services/Services.ts';
import { createNativeNotifications } from './createNativeNotifications.ts';
import { createNativeSubscriptionService } from './createNativeSubscriptionService.ts';
import { getNativeRouteMap } from './getNativeRouteMap.tsx';
import { nativeBackgroundScheduler } from './nativeBackgroundScheduler.ts';
import { nativeContactPicker } from './nativeContactPicker.ts';
import { nativeDeviceUnlock } from './nativeDeviceUnlock.ts';
import { nativeDocumentPicker } from './nativeDocumentPicker.ts';
import { nativeFileStore } from './nativeFileStore.ts';
import { nativeLocationService } from './nativeLocationService.ts';
import { nativeMailComposer } from './nativeMailComposer.ts';
import { nativeNetworkMonitor } from './nativeNetworkMonitor.ts';
import { nativePhotoPicker } from './nativePhotoPicker.ts';
import { nativePrinter } from './nativePrinter.ts';
import { nativeSecureStore } from './nativeSecureStore.ts';
import { nativeSharing } from './nativeSharing.ts';
import { openExpoSqliteConnection } from './openExpoSqliteConnection.ts';
import { deleteTemporaryFiles } from './temporaryFiles.ts';

export function createNativeServices(apiUrl: string): Services {
  void SplashScreen.preventAutoHideAsync();
  deleteTemporaryFiles().catch(console.error);
  return {
    apiUrl,
    deviceName: modelName ?? 'Phone',
    clock: { getTime: Date.now },
    fetch: (url, options) => fetch(url, options),
    // Not expo-crypto's getRandomBytes, which can fall back to Math.random in a development build.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    reportError: console.error,
    openSqliteConnection: openExpoSqliteConnection,
    network: nativeNetworkMonitor,
    secureStore: nativeSecureStore,
    fileStore: nativeFileStore,
    backgroundScheduler: nativeBackgroundScheduler,
    deviceUnlock: nativeDeviceUnlock,
    contactPicker: nativeContactPicker,
    photoPicker: nativePhotoPicker,
    haptics: { playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(console.error) },
    linking: { openUrl: (url) => Linking.openURL(url), openSettings: () => Linking.openSettings() },
    systemUi: {
      setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
      hideSplashScreen: SplashScreen.hide,
    },
    notifications: createNativeNotifications(),
    sharing: nativeSharing,
    location: nativeLocationService,
    printer: nativePrinter,
    mailComposer: nativeMailComposer,
    documentPicker: nativeDocumentPicker,
    createSubscriptionService: createNativeSubscriptionService,
    RouteMap: getNativeRouteMap(),
    SafeAreaProvider,
  };
}
