import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { storeDraftPhoto } from '@dog-walker/mobile/data/photos/photoCommands.ts';
import { restoreSession } from '@dog-walker/mobile/data/session/restoreSession.ts';
import { signIn } from '@dog-walker/mobile/data/session/signIn.ts';
import { signOut } from '@dog-walker/mobile/data/session/signOut.ts';
import { expect } from 'vitest';
import { createDevice, createSignedInDevice, restartDevice, syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

async function createRevokedDevice(server) {
  const device = await createSignedInDevice(server);
  await addClient(device);
  await server.queryRows('update devices set "refreshTokenHash" = null, "sessionTokenHash" = null');
  await device.syncEngine.runSync();
  return device;
}

test('a restarted app is signed in without a connection', async ({ server }) => {
  const device = await createSignedInDevice(server);
  device.setOnline(false);

  const { credentialStore } = await restartDevice(device);

  expect(credentialStore.getCredentials()).toEqual(device.credentialStore.getCredentials());
});

test('tokens found without their database are discarded', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const reinstalledDevice = createDevice(server.url);
  reinstalledDevice.services.secureStore.items.setState(device.services.secureStore.items.getState());

  await restoreSession(reinstalledDevice);

  expect(reinstalledDevice.services.secureStore.items.getState()).toEqual({});
});

test('signing out deletes the keys and the files', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await storeDraftPhoto(device, device.services.photoPicker.photo);

  await signOut(device);

  expect(device.services.secureStore.items.getState()).toEqual({});
  expect(device.services.fileStore.files.getState()).toEqual({});
});

test('signing out leaves no record in the database file or its log', async ({ server }) => {
  const databasePath = join(server.storageDirectory, 'phone.db');
  const device = await createSignedInDevice(server, { databasePath });
  await addClient(device);

  await signOut(device);

  expect((await readFile(databasePath, 'latin1')) + (await readFile(`${databasePath}-wal`, 'latin1'))).not.toMatch(
    /Hannah|Muddy Paws/,
  );
});

test('a revoked device deletes its tokens and data key', async ({ server }) => {
  const device = await createRevokedDevice(server);

  expect(device.services.secureStore.items.getState()).toEqual({});
});

test('the queue of a revoked device resumes when the same walker signs in', async ({ server }) => {
  const device = await createRevokedDevice(server);

  await signIn(device, WALKER_EMAIL, await server.createSignInCode(WALKER_EMAIL));
  await syncDevices(device);

  expect(await server.queryRows('select name from clients')).toEqual([{ name: 'Hannah Clarke' }]);
});

test('another walker’s sign-in on a revoked device neither shows nor uploads its data', async ({ server }) => {
  const device = await createRevokedDevice(server);

  await signIn(device, 'other@example.com', await server.createSignInCode('other@example.com'));
  await syncDevices(device);

  expect([...(await device.listRows('client')), ...(await server.queryRows('select name from clients'))]).toEqual([]);
});
