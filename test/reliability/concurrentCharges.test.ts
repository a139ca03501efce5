import { cancelBooking } from '@dog-walker/mobile/data/bookings/bookingStatusCommands.ts';
import { deleteVisit, updateVisits } from '@dog-walker/mobile/data/visits/visitCommands.ts';
import { findLoggedHousehold } from '@dog-walker/mobile/data/visits/visitLogQueries.ts';
import { updateStandardRates } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { expect } from 'vitest';
import { syncDevices } from '../support/devices.ts';
import { test } from '../support/serverTest.ts';
import { buildAbsenceEdit, listAmountsPence, logVisit } from '../support/walks.ts';
import { createDevicePair, mergeChanges } from './devicePair.ts';

async function setAbsentDogs(device, { visitId }, absentDogIds) {
  const { draft } = await device.runQuery(findLoggedHousehold, visitId);
  await device.runCommand(updateVisits, [{ ...draft, absentDogIds }]);
}

test('a cancellation fee from another device does not replace the charges of a visit', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  await logVisit(first, client);
  await second.runCommand(cancelBooking, client.key, { fee: 'half', scope: 'single' });

  await mergeChanges(server, first, second);

  expect(await listAmountsPence(second)).toEqual([1200, 1200]);
});

test('a visit from which each device removed a different dog charges the dog that remains', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  await logVisit(first, client);
  await syncDevices(first, second);
  await setAbsentDogs(first, client, [client.dogIds[0]]);
  await setAbsentDogs(second, client, [client.dogIds[1]]);

  await mergeChanges(server, first, second);

  expect(await first.listRows('ledgerEntry')).toMatchObject([{ description: 'Walk · Biscuit' }]);
});

test('a dog that is added to a visit that another device deleted is not charged', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  await logVisit(first, client, [buildAbsenceEdit(client, [client.dogIds[1]])]);
  await syncDevices(first, second);
  await first.runCommand(deleteVisit, client.visitId);
  await setAbsentDogs(second, client, []);

  await mergeChanges(server, first, second);

  expect(await listAmountsPence(second)).toEqual([]);
});

test('a sit that two devices log with different first dogs is charged once', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server, { type: 'sit' });
  await logVisit(first, client, [buildAbsenceEdit(client, [client.dogIds[0]])]);
  await logVisit(second, client);

  await mergeChanges(server, first, second);

  expect(await listAmountsPence(first)).toEqual([3500]);
});

test('the server keeps the extra-dog charge of a sit', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server, { type: 'sit' });
  await first.runCommand(updateStandardRates, { extraDogSitRatePence: 1000 });
  await logVisit(first, client);

  await mergeChanges(server, first, second);

  expect((await listAmountsPence(second)).toSorted()).toEqual([1000, 3500]);
});
