import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createNativeServices } from './createNativeServices.ts';

jest.mock('expo-contacts', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-maps', () => ({}));

const API_URL = 'https://api.example.com';

test('a launch deletes the files that were shared before it', async () => {
  const { sharing } = createNativeServices(API_URL);
  await sharing.shareFile({ name: 'records.zip', mimeType: 'application/zip', bytes: new Uint8Array([1]) });
  const sharedFile = new File(shareAsync.mock.lastCall[0]);
  expect(sharedFile.exists).toBe(true);

  createNativeServices(API_URL);

  expect(sharedFile.exists).toBe(false);
});
