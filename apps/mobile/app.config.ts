import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'uk.dogwalker.app';

const config: ExpoConfig = {
  name: 'Dog Walker',
  slug: 'dog-walker',
  scheme: 'dogwalker',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID, allowBackup: false, blockedPermissions: ['android.permission.WRITE_CONTACTS'] },
  plugins: [
    'expo-background-task',
    'expo-secure-store',
    'expo-sqlite',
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
  ],
};

export default config;
