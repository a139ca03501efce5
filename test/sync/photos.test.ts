import { glob } from 'node:fs/promises';
import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import { formatPhotoUri } from '@dog-walker/domain/photoUri.ts';
import { eraseClientData } from '@dog-walker/mobile/data/clients/eraseClientData.ts';
import { updateDog } from '@dog-walker/mobile/data/dogs/dogCommands.ts';
import { loadPhotoUri } from '@dog-walker/mobile/data/photos/loadPhotoUri.ts';
import { storeDraftPhoto } from '@dog-walker/mobile/data/photos/photoCommands.ts';
import { listSignOutLosses } from '@dog-walker/mobile/data/session/listSignOutLosses.ts';
import { editWalkDrafts, startWalk } from '@dog-walker/mobile/data/walks/liveWalkCommands.ts';
import { expect, vi } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addBooking, addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

async function addDogPhoto(device, photo = device.services.photoPicker.photo) {
  const [dogId] = (await addClient(device)).dogIds;
  const photoId = await storeDraftPhoto(device, photo);
  await device.runCommand(updateDog, dogId, { photoUri: formatPhotoUri(photoId) });
  return { dogId, photoId };
}

function listServerFiles(server) {
  return Array.fromAsync(glob(`${server.storageDirectory}/**/*.jpg`));
}

test('a dog’s photo is restored on a new phone when it is first shown', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const { photoId } = await addDogPhoto(device);
  await syncDevices(device);

  const newDevice = await createSignedInDevice(server);

  expect(await loadPhotoUri(newDevice, photoId)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test('a photo whose upload fails stays queued, and the sign-out warning lists it', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addDogPhoto(device);
  vi.spyOn(device.services, 'fetch').mockImplementation((url, options) =>
    options.method === 'PUT' ? Promise.reject(new TypeError('Reset')) : fetch(url, options),
  );

  await device.syncEngine.runSync();

  expect(await device.runQuery(listSignOutLosses)).toEqual(['1 photo']);
});

test('a file that the server refuses does not hold up the next photo', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addDogPhoto(device, { bytes: new Uint8Array([1, 2, 3]), widthPx: 1, heightPx: 1 });
  await addDogPhoto(device);

  await syncDevices(device);

  expect(await listServerFiles(server)).toHaveLength(1);
});

test('removing a photo deletes its file on the phone and on the server', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const { dogId } = await addDogPhoto(device);
  await syncDevices(device);

  await device.runCommand(updateDog, dogId, { photoUri: null });
  await syncDevices(device);

  expect(await listServerFiles(server)).toEqual([]);
  expect(device.services.fileStore.files.getState()).toEqual({});
});

test('erasing a client deletes the photo files of their unsaved walk', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const household = await addClient(device);
  const bookingKey = await addBooking(device, household);
  const photoIds = [await storeDraftPhoto(device, device.services.photoPicker.photo)];
  await device.runCommand(startWalk, { bookingKeys: [bookingKey] });
  await device.runCommand(editWalkDrafts, { type: 'assignPhotos', photoIds, visitIds: [deriveVisitId(bookingKey.id)] });

  await device.runCommand(eraseClientData, household.clientId);
  await syncDevices(device);

  expect(device.services.fileStore.files.getState()).toEqual({});
});
