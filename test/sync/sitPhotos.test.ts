import { saveSitNotes } from '@dog-walker/mobile/data/visits/sitNotes.ts';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { test } from '../support/serverTest.ts';
import { addBookedClient, createPhotoEdit, readBookedDrafts } from '../support/walks.ts';

async function addSitPhotos(device, bookedClient, photoCount) {
  const edits = await Promise.all(range(photoCount).map(() => createPhotoEdit(device, [bookedClient])));
  await device.runCommand(saveSitNotes, await readBookedDrafts(device, [bookedClient], edits));
}

test('the log of a sit opens with every photo when two devices together exceed the limit', async ({ server }) => {
  const firstDevice = await createSignedInDevice(server);
  const hannah = await addBookedClient(firstDevice, {}, { type: 'sit', sitEndDate: '2027-01-15' });
  await syncDevices(firstDevice);
  const secondDevice = await createSignedInDevice(server);
  await addSitPhotos(firstDevice, hannah, 4);
  await addSitPhotos(secondDevice, hannah, 4);
  await syncDevices(firstDevice, secondDevice);

  const [draft] = await readBookedDrafts(secondDevice, [hannah]);

  expect(draft.photoIds).toHaveLength(8);
});
