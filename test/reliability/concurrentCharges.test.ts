import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { cancelBooking } from '@dog-walker/mobile/data/bookings/bookingStatusCommands.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import { runUndoableCommand } from '@dog-walker/mobile/data/runUndoableCommand.ts';
import { logBookedVisits } from '@dog-walker/mobile/data/visits/logBookedVisits.ts';
import { saveVisits } from '@dog-walker/mobile/data/visits/saveVisits.ts';
import { deleteVisit, updateVisits } from '@dog-walker/mobile/data/visits/visitCommands.ts';
import { findLoggedHousehold } from '@dog-walker/mobile/data/visits/visitLogQueries.ts';
import { updateStandardRates } from '@dog-walker/mobile/data/walker/walkerCommands.ts';
import { expect } from 'vitest';
import { addSentInvoice } from '../support/billing.ts';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { dropResponses } from '../support/dropResponses.ts';
import { test } from '../support/serverTest.ts';
import { TEST_TIME } from '../support/testTime.ts';
import {
  addBookedClient,
  buildAbsenceEdit,
  buildNoteEdit,
  listAmountsPence,
  readBookedDrafts,
} from '../support/walks.ts';

/** Two devices that share a booking for two dogs. Until it syncs, `second` writes a minute later than `first`. */
async function createDevicePair(server, bookingValues = {}) {
  const first = await createSignedInDevice(server);
  const client = await addBookedClient(first, { dogNames: ['Biscuit', 'Pepper'] }, bookingValues);
  await syncDevices(first);
  const second = await createSignedInDevice(server);
  second.clock.advanceTime(MINUTE_MS);
  return { first, second, client };
}

function mergeChanges(server, ...devices) {
  server.clock.setTime(TEST_TIME + 10 * MINUTE_MS);
  return syncDevices(...devices, ...devices);
}

async function logVisit(device, client, edits = []) {
  await device.runCommand(saveVisits, await readBookedDrafts(device, [client], edits));
}

async function setAbsentDogs(device, { visitId }, absentDogIds) {
  const { draft } = await device.runQuery(findLoggedHousehold, visitId);
  await device.runCommand(updateVisits, [{ ...draft, absentDogIds }]);
}

async function runAndUndo(device, command, ...commandArguments) {
  const undoCommand = await runUndoableCommand(device, command, ...commandArguments);
  await undoCommand();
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

test.for([
  ['before', ({ first, second }) => [second, first]],
  ['after', ({ first, second }) => [first, second]],
])('an undone visit that arrives %s another device’s visit leaves its notes', async ([, getSyncOrder], { server }) => {
  const { first, second, client } = await createDevicePair(server);
  await logVisit(first, client, [buildNoteEdit(client, 'Great recall')]);
  await runAndUndo(second, logBookedVisits, [client.key]);

  await mergeChanges(server, ...getSyncOrder({ first, second }));

  expect(await second.listRows('visit')).toHaveLength(1);
  expect(await second.listRows('dogNote')).toContainEqual(expect.objectContaining({ text: 'Great recall' }));
});

test('Undo of a synced visit leaves the notes that another device wrote', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  await logVisit(first, client, [buildNoteEdit(client, 'Great recall')]);
  const undoCommand = await runUndoableCommand(second, logBookedVisits, [client.key]);
  await mergeChanges(server, first, second);

  await expect(undoCommand()).rejects.toThrow('it can’t be undone');
  expect(await second.listRows('dogNote')).toContainEqual(expect.objectContaining({ text: 'Great recall' }));
});

test('Undo deletes a synced visit that no other device has changed', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  const undoCommand = await runUndoableCommand(first, logBookedVisits, [client.key]);
  await syncDevices(first);

  await undoCommand();

  await syncDevices(first, second);
  expect(await second.listRows('visit')).toEqual([]);
});

test('an undone "Mark paid" leaves the payment that another device recorded', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  const invoice = await addSentInvoice(first, client, 5000);
  await syncDevices(first, second);
  await first.runCommand(markInvoicePaid, invoice.id, 'cash');
  second.clock.advanceTime(MINUTE_MS);
  await runAndUndo(second, markInvoicePaid, invoice.id, 'bankTransfer');

  await mergeChanges(server, first, second);

  expect(await second.listRows('payment')).toMatchObject([{ amountPence: 5000, method: 'cash' }]);
});

test('Undo deletes a visit that reached the server without a response', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  const undoCommand = await runUndoableCommand(first, logBookedVisits, [client.key]);
  dropResponses(first, '/sync/push');
  await first.syncEngine.runSync();

  await undoCommand();
  await first.syncEngine.runSync();

  await syncDevices(second);
  expect(await second.listRows('visit')).toEqual([]);
});
