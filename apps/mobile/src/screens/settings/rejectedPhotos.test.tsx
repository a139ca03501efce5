import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { addBookedClient, createPhotoEdit, logVisit } from '@dog-walker/test/walks.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { storeDraftPhoto } from '../../data/photos/photoCommands.ts';

function rejectAllPhotos(device) {
  device.sqlite.exec(`update photo_files set status = 'rejected', "rejectionCode" = 'invalid_request'`);
}

test('discarding a rejected photo in Backup removes it from its visit', async () => {
  const device = await createOfflineDevice();
  const hannah = await addBookedClient(device);
  await logVisit(device, hannah, [await createPhotoEdit(device, [hannah])]);
  rejectAllPhotos(device);
  await renderApp(device);
  await pressControl('Check backup');

  await pressControl('Discard');
  await pressControl('Discard photo');

  await waitFor(async () => expect(await device.listRows('visitPhoto')).toEqual([]));
});

test('Backup mounts fewer than 50 of 200 rejections', async () => {
  const device = await createOfflineDevice();
  await Promise.all(range(200).map(() => storeDraftPhoto(device, device.services.photoPicker.photo)));
  rejectAllPhotos(device);
  await renderApp(device);

  await pressControl('Check backup');

  expect((await screen.findAllByText('Photo from 13 Jan')).length).toBeLessThan(50);
});
