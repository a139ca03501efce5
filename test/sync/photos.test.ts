import { glob } from 'node:fs/promises';
import { deriveVisitId } from '@dog-walker/domain/ids.ts';
import { formatPhotoUri } from '@dog-walker/domain/photoUri.ts';
import { eraseClientData } from '@dog-walker/mobile/data/clients/eraseClientData.ts';
import { updateDog } from '@dog-walker/mobile/data/dogs/dogCommands.ts';
import { loadPhotoUri } from '@dog-walker/mobile/data/photos/loadPhotoUri.ts';
import { storeDraftPhoto } from '@dog-walker/mobile/data/photos/photoCommands.ts';
import { listSignOutLosses } from '@dog-walker/mobile/data/session/listSignOutLosses.ts';
import { getSyncSummary } from '@dog-walker/mobile/data/unsyncedChanges/getSyncSummary.ts';
import {
  discardRejectedPhoto,
  listRejectedPhotos,
  retryRejectedPhoto,
} from '@dog-walker/mobile/data/unsyncedChanges/rejectedPhotos.ts';
import { editWalkDrafts, startWalk } from '@dog-walker/mobile/data/walks/liveWalkCommands.ts';
import { uploadPhoto } from '@dog-walker/mobile/sync/photoTransfer.ts';
import { describe, expect, vi } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addBooking, addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

const corruptPhoto = { bytes: new Uint8Array([1, 2, 3]), widthPx: 1, heightPx: 1 };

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

test('a file that the server rejects does not block the next photo', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addDogPhoto(device, corruptPhoto);
  await addDogPhoto(device);

  await syncDevices(device);

  expect(await listServerFiles(server)).toHaveLength(1);
});

test('a photo whose row has not been pushed yet stays queued', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const { photoId } = await addDogPhoto(device);

  await uploadPhoto(device, photoId, new AbortController().signal);

  expect(await device.runQuery(getSyncSummary)).toMatchObject({ queuedPhotoCount: 1, rejectedChanges: [] });
});

test('a queued photo whose file is missing is rejected instead of failing the sync', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addDogPhoto(device);
  await device.services.fileStore.deleteAllFiles();

  await syncDevices(device);

  expect(await device.runQuery(listRejectedPhotos)).toMatchObject([{ rejectionCode: 'file_missing' }]);
});

describe('a rejected photo', () => {
  async function addRejectedPhoto(server) {
    const device = await createSignedInDevice(server);
    await addDogPhoto(device, corruptPhoto);
    await syncDevices(device);
    const [photo] = await device.runQuery(listRejectedPhotos);
    return { device, photo };
  }

  test('is not uploaded again by the next sync', async ({ server }) => {
    const { device } = await addRejectedPhoto(server);
    const fetchSpy = vi.spyOn(device.services, 'fetch');

    await syncDevices(device);

    expect(fetchSpy.mock.calls.map(([, options]) => options.method)).not.toContain('PUT');
  });

  test('keeps its file', async ({ server }) => {
    const { device, photo } = await addRejectedPhoto(server);

    await syncDevices(device);

    expect(await loadPhotoUri(device, photo.id)).toBe('data:image/jpeg;base64,AQID');
  });

  test('is listed in the sign-out warning', async ({ server }) => {
    const { device } = await addRejectedPhoto(server);

    expect(await device.runQuery(listSignOutLosses)).toEqual(['Photo from 13 Jan']);
  });

  test('is uploaded by a retry, although the server has lost its row', async ({ server }) => {
    const { device, photo } = await addRejectedPhoto(server);
    await device.services.fileStore.writeFile(`${photo.id}.jpg`, device.services.photoPicker.photo.bytes);
    await server.queryRows('delete from photos');

    await retryRejectedPhoto(device, photo);
    await syncDevices(device);

    expect(await listServerFiles(server)).toHaveLength(1);
  });

  test('leaves the list as soon as it is discarded', async ({ server }) => {
    const { device, photo } = await addRejectedPhoto(server);

    await device.runCommand(discardRejectedPhoto, photo.id);

    expect(await device.runQuery(listRejectedPhotos)).toEqual([]);
  });

  test('is removed from its dog when it is discarded', async ({ server }) => {
    const { device, photo } = await addRejectedPhoto(server);

    await device.runCommand(discardRejectedPhoto, photo.id);

    expect(await device.listRows('dog')).toMatchObject([{ photoUri: null }]);
  });

  test('loses its file at the sync after it is discarded', async ({ server }) => {
    const { device, photo } = await addRejectedPhoto(server);
    await device.runCommand(discardRejectedPhoto, photo.id);

    await syncDevices(device);

    expect(device.services.fileStore.files.getState()).toEqual({});
  });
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
