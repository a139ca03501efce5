import { describe, expect, jest, test } from '@jest/globals';
import * as BackgroundTask from 'expo-background-task';
import * as Contacts from 'expo-contacts';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as SQLite from 'expo-sqlite';
import { Share } from 'react-native';
import { nativeBackgroundScheduler } from './nativeBackgroundScheduler.ts';
import { nativeContactPicker } from './nativeContactPicker.ts';
import { nativeDeviceUnlock } from './nativeDeviceUnlock.ts';
import { nativeDocumentPicker } from './nativeDocumentPicker.ts';
import { nativeFileStore } from './nativeFileStore.ts';
import { nativeNetworkMonitor } from './nativeNetworkMonitor.ts';
import { nativeSecureStore } from './nativeSecureStore.ts';
import { nativeSharing } from './nativeSharing.ts';
import { openExpoSqliteConnection } from './openExpoSqliteConnection.ts';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-contacts', () => ({ requestPermissionsAsync: jest.fn(), Contact: { presentPicker: jest.fn() } }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  [0, false, 'noScreenLock'],
  [1, true, 'unlocked'],
  [3, false, 'failed'],
])('the device unlock at security level %i with success %s is %s', async (level, success, expected) => {
  LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(level);
  LocalAuthentication.authenticateAsync.mockResolvedValue({ success });

  expect(await nativeDeviceUnlock.requestUnlock('Show')).toBe(expected);
});

test('secure items are readable after the first unlock and stay on the device', async () => {
  await nativeSecureStore.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
});

test('the network monitor reports the initial state', async () => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });

  expect(await new Promise((resolve) => nativeNetworkMonitor.subscribe(resolve))).toBe(false);
});

test('the network monitor ignores an event that does not change the connection state', () => {
  Network.getNetworkStateAsync.mockReturnValue(new Promise(() => {}));
  const listener = jest.fn();
  nativeNetworkMonitor.subscribe(listener);
  const [emitState] = Network.addNetworkStateListener.mock.lastCall;

  for (const isConnected of [true, true, false]) emitState({ isConnected });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('the background task reports a failed sync to the system', async () => {
  nativeBackgroundScheduler.registerSyncTask(async () => false);

  const [, runTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

describe('the SQLite connection', () => {
  const prepareAsync = jest.fn();

  function openConnection(statement) {
    prepareAsync.mockResolvedValue(statement);
    SQLite.openDatabaseAsync.mockResolvedValue({ prepareAsync });
    return openExpoSqliteConnection();
  }

  /** Its one row is the parameters that were bound last. */
  function createEchoStatement() {
    let boundParameters;
    return {
      async executeForRawResultAsync(parameters) {
        boundParameters = parameters;
        return { getAllAsync: async () => [boundParameters] };
      },
    };
  }

  const failingStatement = {
    executeForRawResultAsync: () => Promise.reject(new Error('database or disk is full')),
    finalizeAsync: jest.fn(() => Promise.reject(new Error('finalize failed'))),
  };

  test('returns the raw rows for the bound parameters', async () => {
    const connection = await openConnection(createEchoStatement());

    expect(await connection.query('select ?, ?', [1, 'Biscuit'])).toEqual([[1, 'Biscuit']]);
  });

  test('prepares a repeated statement once', async () => {
    const connection = await openConnection(createEchoStatement());

    await connection.query('select ?', [1]);
    await connection.query('select ?', [2]);

    expect(prepareAsync).toHaveBeenCalledTimes(1);
  });

  test('gives concurrent queries of one statement their own rows', async () => {
    const connection = await openConnection(createEchoStatement());

    const results = await Promise.all([connection.query('select ?', [1]), connection.query('select ?', [2])]);

    expect(results).toEqual([[[1]], [[2]]]);
  });

  test('prepares a failed statement again', async () => {
    const connection = await openConnection(failingStatement);

    await Promise.allSettled([connection.query('commit', []), connection.query('commit', [])]);

    expect(prepareAsync).toHaveBeenCalledTimes(2);
  });

  test('throws the error of a failed statement, not that of finalising it', async () => {
    const connection = await openConnection(failingStatement);

    await expect(connection.query('commit', [])).rejects.toThrow('disk is full');
  });

  test('finalises a failed statement', async () => {
    const connection = await openConnection(failingStatement);

    await Promise.allSettled([connection.query('commit', [])]);

    expect(failingStatement.finalizeAsync).toHaveBeenCalled();
  });
});

describe('the contact picker', () => {
  test.each([
    [false, 'denied'],
    [true, 'cancelled'],
  ])('without a contact and with granted %s reports %s', async (granted, expected) => {
    Contacts.requestPermissionsAsync.mockResolvedValue({ granted });
    Contacts.Contact.presentPicker.mockResolvedValue(null);

    expect(await nativeContactPicker.pickContact()).toBe(expected);
  });

  function mockPickedContact(getters) {
    Contacts.requestPermissionsAsync.mockResolvedValue({ granted: true });
    Contacts.Contact.presentPicker.mockResolvedValue({
      getFullName: async () => null,
      getPhones: async () => [],
      getEmails: async () => [],
      getAddresses: async () => [],
      ...getters,
    });
  }

  test('prefers the mobile number', async () => {
    mockPickedContact({
      getPhones: async () => [
        { label: 'home', number: '0117 496 0123' },
        { label: 'Mobile', number: '07700 900456' },
      ],
    });

    expect(await nativeContactPicker.pickContact()).toMatchObject({ phone: '07700 900456' });
  });

  test('leaves missing fields empty', async () => {
    mockPickedContact({});

    expect(await nativeContactPicker.pickContact()).toEqual({ name: '', phone: '', email: '', addressText: '' });
  });

  test('reports denied for a contact outside limited access', async () => {
    mockPickedContact({ getFullName: () => Promise.reject({ code: 'ERR_CONTACT_NOT_FOUND' }) });

    expect(await nativeContactPicker.pickContact()).toBe('denied');
  });
});

describe('the document picker', () => {
  test('returns null when it is cancelled', async () => {
    DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeDocumentPicker.pickDocument()).toBeNull();
  });

  test('deletes its copy of the file on request', async () => {
    const copy = new FileSystem.File(FileSystem.Paths.cache, 'copy.csv');
    copy.create({ intermediates: true });
    DocumentPicker.getDocumentAsync.mockResolvedValue({ assets: [{ name: 'clients.csv', uri: copy.uri }] });

    (await nativeDocumentPicker.pickDocument()).deleteCopy();

    expect(copy.exists).toBe(false);
  });
});

describe('the file store', () => {
  test('reads back what it wrote', async () => {
    await nativeFileStore.writeFile('photo.jpg', new Uint8Array([1, 2]));

    expect([...(await nativeFileStore.readFile('photo.jpg'))]).toEqual([1, 2]);
  });

  test('has no file after a failed write', async () => {
    jest.spyOn(FileSystem.File.prototype, 'write').mockRejectedValueOnce(new Error('No space left on device'));

    await Promise.allSettled([nativeFileStore.writeFile('partial.jpg', new Uint8Array([1, 2]))]);

    expect(await nativeFileStore.findFileUri('partial.jpg')).toBeNull();
  });

  test('has no file after deleting all', async () => {
    await nativeFileStore.writeFile('photo.jpg', new Uint8Array([1, 2]));

    await nativeFileStore.deleteAllFiles();

    expect(await nativeFileStore.findFileUri('photo.jpg')).toBeNull();
  });
});

describe('sharing', () => {
  test('passes a file under its name', async () => {
    await nativeSharing.shareFile({ name: 'INV-0001.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1]) });

    expect(Sharing.shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/INV-0001\.pdf$/), {
      mimeType: 'application/pdf',
    });
  });

  test('reports a dismissed share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    expect(await nativeSharing.shareText('Hello')).toBe(false);
  });
});
