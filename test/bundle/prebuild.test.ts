import { cp, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { repositoryDirectory, runExpoCli } from '../support/runExpoCli.ts';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

// Inside the repository, so that the copy resolves the same packages.
const projectDirectory = join(repositoryDirectory, '.cache/prebuild');
const environment = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_IOS_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_KEY: 'android-key',
};

let manifest;
let infoPlist;

function readProjectFile(path) {
  return readFile(join(projectDirectory, path), 'utf8');
}

beforeAll(async () => {
  await rm(projectDirectory, { recursive: true, force: true });
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets']) {
    await cp(join(repositoryDirectory, 'apps/mobile', name), join(projectDirectory, name), { recursive: true });
  }
  await runExpoCli('.cache/prebuild', ['prebuild', '--no-install'], environment);
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  ));
  infoPlist = plist.parse(await readProjectFile('ios/DogWalker/Info.plist'));
}, 180_000);

describe('the Android project', () => {
  function listPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
      .map((element) => element.$['android:name'].split('.').at(-1))
      .sort();
  }

  test('declares exactly the permissions that the app uses', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BILLING',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused permissions that libraries declare', () => {
    expect(listPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CONTACTS',
    ]);
  });

  test('receives a location foreground service from expo-location', async () => {
    const libraryManifest = await readFile(
      join(repositoryDirectory, 'node_modules/expo-location/android/src/main/AndroidManifest.xml'),
      'utf8',
    );

    expect(libraryManifest).toContain('android:foregroundServiceType="location"');
  });

  test('does not allow cleartext traffic', () => {
    expect(manifest.application[0].$).not.toHaveProperty(['android:usesCleartextTraffic']);
  });

  test('keeps files out of backups and device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('has the Maps key from the environment', () => {
    expect(manifest.application[0]['meta-data'].map((element) => element.$['android:value'])).toContain('android-key');
  });
});

describe('the iOS project', () => {
  test('has a specific usage text for exactly the permissions that the app uses', () => {
    const usageTexts = Object.fromEntries(
      Object.entries(infoPlist).filter(([key]) => key.includes('UsageDescription')),
    );

    expect(usageTexts).toEqual({
      NSCameraUsageDescription: 'Take photos of the dogs you walk.',
      NSContactsUsageDescription: 'Pick a contact to fill in a new client’s details.',
      NSFaceIDUsageDescription: 'Face ID keeps your clients’ entry codes hidden from others.',
      NSLocationWhenInUseUsageDescription:
        'Your location records the route and distance of a walk, from Start until you press Stop.',
      NSPhotoLibraryUsageDescription: 'Choose photos of the dogs you walk.',
    });
  });

  test('has the background modes for location and sync', () => {
    expect(infoPlist.UIBackgroundModes.toSorted()).toEqual(['fetch', 'location', 'processing']);
  });

  test('does not allow cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
  });

  test('excludes the directory of the database from backups', async () => {
    expect(await readProjectFile('ios/DogWalker/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('has the Maps key from the environment', () => {
    expect(infoPlist.GMSApiKey).toBe('ios-key');
  });
});

test('a production build refuses an API URL without TLS', async () => {
  const configuration = runExpoCli('.cache/prebuild', ['config'], {
    ...environment,
    EXPO_PUBLIC_API_URL: 'http://api.example.com',
  });

  await expect(configuration).rejects.toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
