import { MAX_ROUTE_POINT_COUNT } from '@dog-walker/domain/limits.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient, listBookingsOn } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { TEST_DATE, TEST_TIME } from '@dog-walker/test/testTime.ts';
import {
  addBookedClient,
  addBookedGroup,
  addTrackedWalk,
  buildAbsenceEdit,
  buildFixes,
  buildNoteEdit,
  createPhotoEdit,
  finishWalk,
  listAmountsPence,
  readBookedDrafts,
  recordFixes,
  startBookedWalk,
} from '@dog-walker/test/walks.ts';
import { describe, expect } from 'vitest';
import { deleteClient } from '../clients/deleteClient.ts';
import { listSignOutLosses } from '../session/listSignOutLosses.ts';
import { signOut } from '../session/signOut.ts';
import { logBookedVisits } from '../visits/logBookedVisits.ts';
import { storeDrafts } from '../visits/storedDrafts.ts';
import { updateStandardRates } from '../walker/walkerCommands.ts';
import { addWalkMembers, discardWalk, resumeWalk, startWalk, stopWalk } from './liveWalkCommands.ts';
import { findLiveWalk, listWalkPoints } from './liveWalkQueries.ts';
import { registerWalkRecording } from './registerWalkRecording.ts';

async function createWalkingDevice(clientFields?, bookingValues?) {
  const device = await createOfflineDevice();
  const hannah = await addBookedClient(device, clientFields, bookingValues);
  await startBookedWalk(device, [hannah]);
  return { device, hannah };
}

describe('a group walk for three clients', () => {
  test('gives three visits with one groupId and one route', async () => {
    const device = await createOfflineDevice();

    await addTrackedWalk(device, await addBookedGroup(device));

    const visits = await device.listRows('visit');
    const routes = await device.listRows('route');
    expect(routes).toMatchObject([{ pointCount: 31 }]);
    expect(visits[0].groupId).toEqual(expect.any(String));
    expect(visits).toMatchObject(Array(3).fill({ groupId: visits[0].groupId, routeId: routes[0].id, distanceM: 3006 }));
  });

  test('charges each client at their own rate', async () => {
    const device = await createOfflineDevice();
    const [hannah, priya, tom] = await addBookedGroup(device);

    await addTrackedWalk(device, [hannah, priya, tom]);

    expect(await device.listRows('ledgerEntry')).toMatchObject([
      { clientId: hannah.clientId, amountPence: 1500 },
      { clientId: priya.clientId, amountPence: 1000 },
      { clientId: tom.clientId, amountPence: 1200 },
    ]);
  });

  test('skips the booking of an absent household, without a charge', async () => {
    const device = await createOfflineDevice();
    const [hannah, priya, tom] = await addBookedGroup(device);

    await addTrackedWalk(device, [hannah, priya, tom], [buildAbsenceEdit(priya, priya.dogIds)]);

    expect((await listBookingsOn(device, TEST_DATE)).map(({ status }) => status)).toEqual([
      'completed',
      'skipped',
      'completed',
    ]);
    expect(await listAmountsPence(device)).toEqual([1500, 1200]);
  });
});

describe('a photo on a group walk', () => {
  test('blocks saving while it has no recipient', async () => {
    const device = await createOfflineDevice();
    const group = await addBookedGroup(device);
    const edits = [await createPhotoEdit(device, [])];

    await expect(addTrackedWalk(device, group, edits)).rejects.toThrow('Choose who gets each photo, or remove it');
  });

  test('blocks saving when its only recipient is absent', async () => {
    const device = await createOfflineDevice();
    const [hannah, priya] = await addBookedGroup(device);
    const edits = [await createPhotoEdit(device, [priya]), buildAbsenceEdit(priya, priya.dogIds)];

    await expect(addTrackedWalk(device, [hannah, priya], edits)).rejects.toThrow('Choose who gets each photo');
  });

  test('is not saved once it has been removed', async () => {
    const device = await createOfflineDevice();
    const group = await addBookedGroup(device);
    const photoEdit = await createPhotoEdit(device, []);

    await addTrackedWalk(device, group, [photoEdit, { type: 'removePhotos', photoIds: photoEdit.photoIds }]);

    expect(await device.listRows('photo')).toEqual([]);
  });
});

describe('timing', () => {
  test('runs from Start to the last Stop when the walk was resumed', async () => {
    const { device } = await createWalkingDevice();
    device.clock.advanceTime(20 * MINUTE_MS);
    await device.runCommand(stopWalk);
    await device.runCommand(resumeWalk);
    device.clock.advanceTime(25 * MINUTE_MS);

    await finishWalk(device);

    expect(await device.listRows('visit')).toMatchObject([
      { start: Date.parse('2027-01-13T10:40Z'), end: Date.parse('2027-01-13T11:25Z') },
    ]);
  });

  test('is that of the booking for a walk that is stopped at once', async () => {
    const { device } = await createWalkingDevice();

    await finishWalk(device);

    expect(await device.listRows('visit')).toMatchObject([
      { start: Date.parse('2027-01-13T11:00Z'), end: Date.parse('2027-01-13T12:00Z') },
    ]);
  });

  test('is not reset by a second Start', async () => {
    const { device, hannah } = await createWalkingDevice();
    device.clock.advanceTime(MINUTE_MS);

    expect(await startBookedWalk(device, [hannah])).toBe(false);
    expect(await device.runQuery(findLiveWalk)).toMatchObject({ startedAt: TEST_TIME });
  });
});

describe('recordLocationFixes', () => {
  test('ignores a cached fix from before Start', async () => {
    const { device } = await createWalkingDevice();

    await recordFixes(device, buildFixes(TEST_TIME - MINUTE_MS, 0));

    expect(await device.runQuery(listWalkPoints)).toEqual([]);
  });

  test('keeps the part of a delayed batch that precedes Stop', async () => {
    const { device } = await createWalkingDevice();
    device.clock.advanceTime(3 * MINUTE_MS);
    await device.runCommand(stopWalk);

    await recordFixes(device, buildFixes(TEST_TIME, 10));

    expect(await device.runQuery(listWalkPoints)).toHaveLength(3);
  });

  test('stops storing points at the limit of a route, so that the walk can be saved', async () => {
    const { device } = await createWalkingDevice();
    await recordFixes(device, buildFixes(TEST_TIME, MAX_ROUTE_POINT_COUNT + 5));

    await finishWalk(device);

    expect(await device.listRows('route')).toMatchObject([{ pointCount: 20_000 }]);
  });
});

describe('addWalkMembers', () => {
  test('charges the extra-dog rate for a second dog of a household on the walk', async () => {
    const device = await createOfflineDevice();
    await device.runCommand(updateStandardRates, { extraDogWalkRatePence: 700 });
    const { clientId, dogIds } = await addClient(device, { dogNames: ['Biscuit', 'Pepper'] });
    await device.runCommand(startWalk, { clientId, dogIds: [dogIds[0]], priceListItem: null });

    await device.runCommand(addWalkMembers, { clientId, dogIds: [dogIds[1]], priceListItem: null });

    await finishWalk(device);
    expect(await listAmountsPence(device)).toEqual([1200, 700]);
  });

  test('completes a later booking that joins the walk', async () => {
    const { device } = await createWalkingDevice();
    const tom = await addBookedClient(device, { name: 'Tom Okafor' }, { time: '15:00' });

    await device.runCommand(addWalkMembers, { bookingKeys: [tom.key] });

    await finishWalk(device);
    expect((await listBookingsOn(device, TEST_DATE)).map(({ status }) => status)).toEqual(['completed', 'completed']);
  });
});

test('a walk is saved and charged although its client was deleted while it ran', async () => {
  const { device, hannah } = await createWalkingDevice({}, { ratePence: '9' });
  await device.runCommand(deleteClient, hannah.clientId);

  await finishWalk(device);

  expect(await listAmountsPence(device)).toEqual([900]);
});

test('a walk is charged once although another device logged its booking while it ran', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const hannah = await addBookedClient(device);
  await startBookedWalk(device, [hannah]);
  await syncDevices(device);
  const secondDevice = await createSignedInDevice(server);
  await secondDevice.runCommand(logBookedVisits, [hannah.key]);
  await syncDevices(secondDevice, device);

  await finishWalk(device);

  await syncDevices(device, secondDevice);
  expect(await listAmountsPence(secondDevice)).toEqual([1200]);
});

test('a booking on the live walk cannot be logged as booked', async () => {
  const { device, hannah } = await createWalkingDevice();

  await expect(device.runCommand(logBookedVisits, [hannah.key])).rejects.toThrow(
    'Finish your walk with Biscuit first.',
  );
});

test('a discarded walk leaves no points for the next one', async () => {
  const { device } = await createWalkingDevice();
  await recordFixes(device, buildFixes(TEST_TIME, 3));

  await device.runCommand(discardWalk);

  expect(await device.runQuery(listWalkPoints)).toEqual([]);
});

describe('sign-out', () => {
  test('lists a running walk and unsaved notes as losses', async () => {
    const { device } = await createWalkingDevice();
    const tom = await addBookedClient(device, { name: 'Tom Okafor', dogNames: ['Otis'] }, { time: '09:00' });
    await device.runCommand(storeDrafts, await readBookedDrafts(device, [tom], [buildNoteEdit(tom, 'Muddy')]));

    const losses = await device.runQuery(listSignOutLosses);

    expect(losses.slice(0, 2)).toEqual(['Walk in progress with Biscuit', 'Unsaved visit notes for Otis']);
  });

  test('stops tracking', async () => {
    const { device } = await createWalkingDevice();
    registerWalkRecording(device, device.services.location);
    await device.services.location.startTracking();

    await signOut(device);

    expect(device.services.location.isTracking).toBe(false);
  });
});

test('the location task stops tracking when the database has no walk', async () => {
  const device = await createOfflineDevice();
  registerWalkRecording(device, device.services.location);
  await device.services.location.startTracking();

  await device.services.location.deliverFixes(buildFixes(TEST_TIME, 1));

  expect(device.services.location.isTracking).toBe(false);
});
