import { saveSitNotes } from '@dog-walker/mobile/data/visits/saveSitNotes.ts';
import { saveVisits } from '@dog-walker/mobile/data/visits/saveVisits.ts';
import { storeDrafts } from '@dog-walker/mobile/data/visits/storedDrafts.ts';
import { listVisitPhotoIds } from '@dog-walker/mobile/data/visits/visitPhotos.ts';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { test } from '../support/serverTest.ts';
import {
  addBookedClient,
  addTrackedWalk,
  buildNoteEdit,
  createPhotoEdit,
  editVisit,
  logVisit,
  readBookedDrafts,
} from '../support/walks.ts';

const twoNightSit = { type: 'sit', sitEndDate: '2027-01-15' };

async function createDevicesWithBooking(server, bookingValues = {}) {
  const firstDevice = await createSignedInDevice(server);
  const hannah = await addBookedClient(firstDevice, {}, bookingValues);
  await syncDevices(firstDevice);
  return { firstDevice, secondDevice: await createSignedInDevice(server), hannah };
}

function createPhotoEdits(device, bookedClient, photoCount) {
  return Promise.all(range(photoCount).map(() => createPhotoEdit(device, [bookedClient])));
}

async function editSitNotes(device, bookedClient, edits) {
  await device.runCommand(saveSitNotes, await readBookedDrafts(device, [bookedClient], edits));
}

async function addSitPhotos(device, bookedClient, photoCount) {
  await editSitNotes(device, bookedClient, await createPhotoEdits(device, bookedClient, photoCount));
}

describe('the photos of two unsynced devices are all kept', () => {
  test('when both log the walk', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server);
    await logVisit(firstDevice, hannah, await createPhotoEdits(firstDevice, hannah, 1));
    await logVisit(secondDevice, hannah, await createPhotoEdits(secondDevice, hannah, 2));

    await syncDevices(firstDevice, secondDevice, firstDevice);

    expect(await firstDevice.runQuery(listVisitPhotoIds, hannah.visitId)).toHaveLength(3);
  });

  test('when both edit the logged walk', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server);
    await logVisit(firstDevice, hannah);
    await syncDevices(firstDevice, secondDevice);
    await editVisit(firstDevice, hannah, await createPhotoEdits(firstDevice, hannah, 1));
    await editVisit(secondDevice, hannah, await createPhotoEdits(secondDevice, hannah, 2));

    await syncDevices(firstDevice, secondDevice, firstDevice);

    expect(await firstDevice.runQuery(listVisitPhotoIds, hannah.visitId)).toHaveLength(3);
  });

  test('when one checks out of the sit to which the other adds a photo', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server, twoNightSit);
    await addSitPhotos(firstDevice, hannah, 1);
    await logVisit(secondDevice, hannah, await createPhotoEdits(secondDevice, hannah, 2));

    await syncDevices(firstDevice, secondDevice, firstDevice);

    expect(await firstDevice.runQuery(listVisitPhotoIds, hannah.visitId)).toHaveLength(3);
  });

  test('at check-out, although together they exceed the limit of 6', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server, twoNightSit);
    await addSitPhotos(firstDevice, hannah, 4);
    await addSitPhotos(secondDevice, hannah, 4);
    await syncDevices(firstDevice, secondDevice);

    await logVisit(secondDevice, hannah);

    expect(await secondDevice.runQuery(listVisitPhotoIds, hannah.visitId)).toHaveLength(8);
  });
});

describe('saving a draft that was opened before a pull', () => {
  test('keeps a photo that another device added', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server, twoNightSit);
    const staleDrafts = await readBookedDrafts(secondDevice, [hannah]);
    await addSitPhotos(firstDevice, hannah, 1);
    await syncDevices(firstDevice, secondDevice);

    await secondDevice.runCommand(saveSitNotes, staleDrafts);

    expect(await secondDevice.runQuery(listVisitPhotoIds, hannah.visitId)).toHaveLength(1);
  });

  test('does not restore a photo that another device removed', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server, twoNightSit);
    await addSitPhotos(firstDevice, hannah, 1);
    await syncDevices(firstDevice, secondDevice);
    const staleDrafts = await readBookedDrafts(secondDevice, [hannah]);
    await editSitNotes(firstDevice, hannah, [{ type: 'removePhotos', photoIds: staleDrafts[0].photoIds }]);
    await syncDevices(firstDevice, secondDevice);

    await secondDevice.runCommand(saveSitNotes, staleDrafts);

    expect(await secondDevice.listRows('visitPhoto')).toEqual([]);
  });

  test('keeps the note that another device wrote, if the draft has none', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server);
    const staleDrafts = await readBookedDrafts(secondDevice, [hannah]);
    await logVisit(firstDevice, hannah, [buildNoteEdit(hannah, 'Great recall')]);
    await syncDevices(firstDevice, secondDevice);

    await secondDevice.runCommand(saveVisits, staleDrafts);

    expect(await secondDevice.listRows('dogNote')).toMatchObject([{ text: 'Great recall' }]);
  });

  test('keeps the route that another device recorded, if the draft has none', async ({ server }) => {
    const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server);
    const staleDrafts = await readBookedDrafts(secondDevice, [hannah]);
    await addTrackedWalk(firstDevice, [hannah]);
    await syncDevices(firstDevice, secondDevice);

    await secondDevice.runCommand(saveVisits, staleDrafts);

    expect(await secondDevice.listRows('route')).toMatchObject([{ pointCount: 31 }]);
  });
});

test('a stored draft reopens with its own photo and with those that another device added', async ({ server }) => {
  const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server, twoNightSit);
  const edits = await createPhotoEdits(secondDevice, hannah, 1);
  await secondDevice.runCommand(storeDrafts, await readBookedDrafts(secondDevice, [hannah], edits));
  await addSitPhotos(firstDevice, hannah, 2);
  await syncDevices(firstDevice, secondDevice);

  const [draft] = await readBookedDrafts(secondDevice, [hannah]);

  expect(draft.photoIds).toHaveLength(3);
});

test('another device lists the photos in the order in which they were added', async ({ server }) => {
  const { firstDevice, secondDevice, hannah } = await createDevicesWithBooking(server);
  const edits = await createPhotoEdits(firstDevice, hannah, 6);
  await logVisit(firstDevice, hannah, edits);

  await syncDevices(firstDevice, secondDevice);

  expect(await secondDevice.runQuery(listVisitPhotoIds, hannah.visitId)).toEqual(
    edits.flatMap((edit) => edit.photoIds),
  );
});
