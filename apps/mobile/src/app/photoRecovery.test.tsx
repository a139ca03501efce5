import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { renderApp } from '@dog-walker/test/renderApp.tsx';
import { addBookedClient, startBookedWalk } from '@dog-walker/test/walks.ts';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { listStoredDrafts } from '../data/visits/storedDrafts.ts';

test('a launch adds the photo of an interrupted camera to the walk, without a recipient', async () => {
  const device = await createOfflineDevice();
  await startBookedWalk(device, [await addBookedClient(device)]);
  const { photoPicker } = device.services;
  photoPicker.interruptedPhotos = [photoPicker.photo];

  await renderApp(device);

  await waitFor(async () => {
    expect(await device.runQuery(listStoredDrafts)).toMatchObject([
      { photoIds: [], unassignedPhotoIds: [expect.any(String)] },
    ]);
  });
});

test('the app opens although recovering a photo fails', async () => {
  const device = await createOfflineDevice();
  jest.spyOn(device.services, 'reportError').mockImplementation(() => {});
  jest.spyOn(device.services.photoPicker, 'recoverPhotos').mockRejectedValue(new Error('Invalid JPEG'));

  await renderApp(device);

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});
