import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import { colorsByScheme } from '@dog-walker/design/tokens.ts';
import type { ExpoConfig } from 'expo/config';
import { withIosBackupExclusion } from './plugins/withIosBackupExclusion.ts';
import { withoutDevClient } from './plugins/withoutDevClient.ts';

const {
  EAS_BUILD_PROFILE,
  EAS_PROJECT_ID,
  EXPO_PUBLIC_API_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_SERVICES_JSON,
} = process.env;

if (EAS_BUILD_PROFILE && EAS_BUILD_PROFILE !== 'development' && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL for the ${EAS_BUILD_PROFILE} profile`);
}

const { light, dark } = colorsByScheme;

function listPlugins(assetDirectory: string): ExpoConfig['plugins'] {
  const notificationIcon = `${assetDirectory}/notification-icon.png`;
  return [
    'expo-background-task',
    'expo-iap',
    // Its Android backup rules include shared preferences only, which keeps the database out of device transfers.
    'expo-secure-store',
    ['expo-contacts', { contactsPermission: 'Pick a contact to fill in a new client’s details.' }],
    ['expo-local-authentication', { faceIDPermission: 'Face ID keeps your clients’ entry codes hidden from others.' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos of the dogs you walk.',
        photosPermission: 'Choose photos of the dogs you walk.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location records the route and distance of a walk, from Start until you press Stop.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    ['expo-notifications', { icon: notificationIcon, color: light.primary }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY },
    ],
  ];
}

interface BuildVariant {
  name: string;
  applicationId: string;
  /** Relative to the project that is being built. */
  assetDirectory: string;
  allowsLocalHttp: boolean;
}

export function buildConfig({ name, applicationId, assetDirectory, allowsLocalHttp }: BuildVariant): ExpoConfig {
  return withIosBackupExclusion({
    name,
    slug: 'dog-walker',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: light.primary,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: allowsLocalHttp },
      },
    },
    android: {
      package: applicationId,
      googleServicesFile: GOOGLE_SERVICES_JSON,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: light.hero,
      },
      // WRITE_EXTERNAL_STORAGE remains, because the camera needs it on Android 9 and earlier.
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_CONTACTS'].map(
        (permission) => `android.permission.${permission}`,
      ),
    },
    plugins: listPlugins(assetDirectory),
    extra: {
      eas: { projectId: EAS_PROJECT_ID },
      hasGoogleMapsKey: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
    },
  });
}

export default withoutDevClient(
  buildConfig({
    name: PRODUCT_NAME,
    applicationId: 'uk.dogwalker.app',
    assetDirectory: './assets',
    allowsLocalHttp: false,
  }),
);
