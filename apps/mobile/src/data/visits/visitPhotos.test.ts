import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBookedGroup, createPhotoEdit, readBookedDrafts } from '@dog-walker/test/walks.ts';
import { expect, test } from 'vitest';
import { logBookedVisits } from './logBookedVisits.ts';
import { storeDrafts } from './storedDrafts.ts';
import { deleteVisit } from './visitCommands.ts';
import { listVisitPhotoIds } from './visitPhotos.ts';

test('deleting a visit keeps a photo that another client’s unsaved visit has', async () => {
  const device = await createOfflineDevice();
  const [hannah, priya] = await addBookedGroup(device);
  const photoEdit = await createPhotoEdit(device, [hannah, priya]);
  await device.runCommand(storeDrafts, await readBookedDrafts(device, [hannah, priya], [photoEdit]));
  await device.runCommand(logBookedVisits, [hannah.key]);

  await device.runCommand(deleteVisit, hannah.visitId);

  await device.runCommand(logBookedVisits, [priya.key]);
  expect(await device.runQuery(listVisitPhotoIds, priya.visitId)).toEqual(photoEdit.photoIds);
});
