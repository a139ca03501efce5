import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { buildPlan, listBookingsOn } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { TEST_DATE } from '@dog-walker/test/testTime.ts';
import {
  addBookedClient,
  addBookedGroup,
  addTrackedWalk,
  buildAbsenceEdit,
  buildNoteEdit,
  createPhotoEdit,
  editVisit,
  listAmountsPence,
  logVisit,
  readBookedDrafts,
} from '@dog-walker/test/walks.ts';
import { describe, expect } from 'vitest';
import { cancelBooking } from '../bookings/bookingStatusCommands.ts';
import { updateBooking } from '../bookings/saveBooking.ts';
import { updateClient } from '../clients/clientCommands.ts';
import { createInvoices } from '../invoices/createInvoices.ts';
import { updateStandardRates } from '../walker/walkerCommands.ts';
import { eraseUnloggedVisits } from './eraseUnloggedVisits.ts';
import { findVisitOverview } from './findVisitOverview.ts';
import { logBookedVisits } from './logBookedVisits.ts';
import { saveSitNotes } from './saveSitNotes.ts';
import { listStoredDrafts, storeDrafts } from './storedDrafts.ts';
import { deleteVisit } from './visitCommands.ts';
import { listVisitPhotoIds } from './visitPhotos.ts';

const twoDogs = { dogNames: ['Biscuit', 'Pepper'], walkRatePence: 1500 };
const twoNightSit = { type: 'sit', sitEndDate: '2027-01-15' };

function buildIntervalEdit(start, end) {
  return { type: 'setInterval', interval: { start: Date.parse(start), end: Date.parse(end) } };
}

describe('saveVisits', () => {
  test('charges the full rate for the second dog when the first is absent', async () => {
    const device = await createOfflineDevice();
    await device.runCommand(updateStandardRates, { extraDogWalkRatePence: 700 });
    const hannah = await addBookedClient(device, twoDogs);

    await logVisit(device, hannah, [buildAbsenceEdit(hannah, [hannah.dogIds[0]])]);

    expect(await device.listRows('ledgerEntry')).toMatchObject([{ description: 'Walk · Pepper', amountPence: 1500 }]);
  });

  test('completes a series occurrence that had no row', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device, {}, { intervalWeeks: 1, weekdays: [3] });

    await logVisit(device, hannah);

    expect(await device.listRows('booking')).toMatchObject([{ occurrenceDate: '2027-01-13', status: 'completed' }]);
  });

  test('replaces the cancellation charge of the booking', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);
    await device.runCommand(cancelBooking, hannah.key, { fee: 'half', scope: 'single' });

    await logVisit(device, hannah);

    expect(await device.listRows('ledgerEntry')).toMatchObject([{ kind: 'walk', amountPence: 1200 }]);
  });

  test.each([
    ['2027-01-13T11:00Z', 'The end must be after the start'],
    ['2027-01-14T11:01Z', 'A visit can be up to 24 hours'],
  ])('refuses an 11:00 walk that ends at %s', async (end, expectedMessage) => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);

    await expect(logVisit(device, hannah, [buildIntervalEdit('2027-01-13T11:00Z', end)])).rejects.toThrow(
      expectedMessage,
    );
  });

  test('refuses a visit without dogs', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);

    await expect(logVisit(device, hannah, [buildAbsenceEdit(hannah, hannah.dogIds)])).rejects.toThrow(
      'Include at least one dog',
    );
  });

  test('refuses a seventh photo', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);
    const edits = await Promise.all(Array.from({ length: 7 }, () => createPhotoEdit(device, [hannah])));

    await expect(logVisit(device, hannah, edits)).rejects.toThrow('A visit can have up to 6 photos');
  });
});

describe('logBookedVisits', () => {
  test('keeps a note that was typed and not saved', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);
    await device.runCommand(storeDrafts, await readBookedDrafts(device, [hannah], [buildNoteEdit(hannah, 'Limping')]));

    await device.runCommand(logBookedVisits, [hannah.key]);

    expect(await device.listRows('dogNote')).toMatchObject([{ text: 'Limping' }]);
  });

  test('does not charge a dog that is absent in the stored draft', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device, twoDogs);
    await device.runCommand(
      storeDrafts,
      await readBookedDrafts(device, [hannah], [buildAbsenceEdit(hannah, [hannah.dogIds[1]])]),
    );

    await device.runCommand(logBookedVisits, [hannah.key]);

    expect(await listAmountsPence(device)).toEqual([1500]);
  });

  test('does not group walks at different times', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);
    const tom = await addBookedClient(device, { name: 'Tom Okafor' }, { time: '09:00' });

    await device.runCommand(logBookedVisits, [hannah.key, tom.key]);

    expect((await device.listRows('visit')).map((visit) => visit.groupId)).toEqual([null, null]);
  });
});

describe('updateVisits', () => {
  test('keeps the logged rates after the prices have changed', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device, twoDogs);
    await logVisit(device, hannah);
    await device.runCommand(updateClient, hannah.clientId, { walkRatePence: 2000 });
    await device.runCommand(updateStandardRates, { extraDogWalkRatePence: 700 });

    await editVisit(device, hannah, [buildNoteEdit(hannah, 'Found a ball')]);

    expect(await listAmountsPence(device)).toEqual([1500, 1500]);
  });

  test('moves the logged first-dog rate to the dog that remains', async () => {
    const device = await createOfflineDevice();
    await device.runCommand(updateStandardRates, { extraDogWalkRatePence: 700 });
    const hannah = await addBookedClient(device, twoDogs);
    await logVisit(device, hannah);
    await device.runCommand(updateClient, hannah.clientId, { walkRatePence: 2000 });

    await editVisit(device, hannah, [buildAbsenceEdit(hannah, [hannah.dogIds[0]])]);

    expect(await device.listRows('ledgerEntry')).toMatchObject([{ description: 'Walk · Pepper', amountPence: 1500 }]);
  });

  test('charges an added night of a sit at the logged rate', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device, twoDogs, twoNightSit);
    await logVisit(device, hannah);
    await device.runCommand(updateStandardRates, { defaultSitRatePerNightPence: 5000, extraDogSitRatePence: 2000 });

    await editVisit(device, hannah, [buildIntervalEdit('2027-01-13T11:00Z', '2027-01-16T10:00Z')]);

    expect(await device.listRows('ledgerEntry')).toMatchObject([{ quantity: 3, amountPence: 10_500 }]);
  });

  test('moves the service date with the visit', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);
    await logVisit(device, hannah);

    await editVisit(device, hannah, [buildIntervalEdit('2027-01-12T11:00Z', '2027-01-12T12:00Z')]);

    expect(await device.listRows('ledgerEntry')).toMatchObject([{ serviceDate: '2027-01-12' }]);
  });
});

test.each([
  ['editing', (device, hannah) => editVisit(device, hannah, [buildNoteEdit(hannah, 'Late note')])],
  ['deleting', (device, hannah) => device.runCommand(deleteVisit, hannah.visitId)],
])('%s an invoiced visit is refused with the invoice number', async (_title, changeVisit) => {
  const device = await createOfflineDevice();
  const hannah = await addBookedClient(device);
  await logVisit(device, hannah);
  await device.runCommand(createInvoices);

  await expect(changeVisit(device, hannah)).rejects.toThrow('INV-0001');
});

test('the overview of an invoiced visit identifies the invoice', async () => {
  const device = await createOfflineDevice();
  const hannah = await addBookedClient(device);
  await logVisit(device, hannah);
  await device.runCommand(createInvoices);
  const [{ id }] = await device.listRows('invoice');

  const { invoice } = await device.runQuery(findVisitOverview, hannah.visitId);

  expect(invoice).toEqual({ id, number: 'INV-0001' });
});

describe('deleteVisit', () => {
  test.each(['visit', 'ledgerEntry', 'dogNote', 'photo', 'visitPhoto', 'route'])('leaves no %s', async (entity) => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);
    await addTrackedWalk(device, [hannah], [await createPhotoEdit(device, [hannah])]);

    await device.runCommand(deleteVisit, hannah.visitId);

    expect(await device.listRows(entity)).toEqual([]);
  });

  test.each(['photo', 'route'])('keeps a %s that another visit of the group references', async (entity) => {
    const device = await createOfflineDevice();
    const group = await addBookedGroup(device);
    await addTrackedWalk(device, group, [await createPhotoEdit(device, group)]);

    await device.runCommand(deleteVisit, group[0].visitId);

    expect(await device.listRows(entity)).toHaveLength(1);
  });

  test('schedules the booking again', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device);
    await logVisit(device, hannah);

    await device.runCommand(deleteVisit, hannah.visitId);

    expect(await listBookingsOn(device, TEST_DATE)).toMatchObject([{ status: 'scheduled' }]);
  });
});

describe('notes and photos during a sit', () => {
  async function addSitWithNotes(device) {
    const hannah = await addBookedClient(device, {}, twoNightSit);
    const edits = [buildNoteEdit(hannah, 'Slept well'), await createPhotoEdit(device, [hannah])];
    await device.runCommand(saveSitNotes, await readBookedDrafts(device, [hannah], edits));
    return hannah;
  }

  test('neither complete nor charge it', async () => {
    const device = await createOfflineDevice();

    await addSitWithNotes(device);

    expect(await listBookingsOn(device, TEST_DATE)).toMatchObject([{ status: 'scheduled' }]);
    expect(await listAmountsPence(device)).toEqual([]);
  });

  test('are on the visit when a replacement phone checks out', async ({ server }) => {
    const device = await createSignedInDevice(server);
    const hannah = await addSitWithNotes(device);
    await syncDevices(device);
    const secondDevice = await createSignedInDevice(server);

    await logVisit(secondDevice, hannah);

    expect(await secondDevice.listRows('dogNote')).toMatchObject([{ text: 'Slept well' }]);
    expect(await secondDevice.runQuery(listVisitPhotoIds, hannah.visitId)).toHaveLength(1);
  });

  test('do not fix the dates of a sit that is extended afterwards', async () => {
    const device = await createOfflineDevice();
    const hannah = await addBookedClient(device, {}, twoNightSit);
    await device.runCommand(storeDrafts, await readBookedDrafts(device, [hannah], [buildNoteEdit(hannah, 'Settled')]));
    await device.runCommand(updateBooking, hannah.key, buildPlan(hannah, { type: 'sit', sitEndDate: '2027-01-17' }));

    await logVisit(device, hannah);

    expect(await listAmountsPence(device)).toEqual([14_000]);
  });

  test('are erased with the client’s personal data', async () => {
    const device = await createOfflineDevice();
    const hannah = await addSitWithNotes(device);
    await device.runCommand(storeDrafts, await readBookedDrafts(device, [hannah]));

    await device.runCommand(eraseUnloggedVisits, hannah.clientId);

    expect(await device.listRows('dogNote')).toEqual([]);
    expect(await device.listRows('photo')).toEqual([]);
    expect(await device.runQuery(listStoredDrafts)).toEqual([]);
  });
});
