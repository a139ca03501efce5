import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { markInvoicePaid } from '@dog-walker/mobile/data/payments/markInvoicePaid.ts';
import { deletePayment, recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { runUndoableCommand } from '@dog-walker/mobile/data/runUndoableCommand.ts';
import { logBookedVisits } from '@dog-walker/mobile/data/visits/logBookedVisits.ts';
import { expect } from 'vitest';
import { addSentInvoice } from '../support/billing.ts';
import { syncDevices } from '../support/devices.ts';
import { dropResponses } from '../support/dropResponses.ts';
import { test } from '../support/serverTest.ts';
import { buildNoteEdit, createPhotoEdit, logVisit } from '../support/walks.ts';
import { createDevicePair, mergeChanges } from './devicePair.ts';

async function runAndUndo(device, command, ...commandArguments) {
  const undoCommand = await runUndoableCommand(device, command, ...commandArguments);
  await undoCommand();
}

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

test('Undo of a synced visit is refused once it has a photo from another device', async ({ server }) => {
  const { first, second, client } = await createDevicePair(server);
  await logVisit(first, client, [await createPhotoEdit(first, [client])]);
  const undoCommand = await runUndoableCommand(second, logBookedVisits, [client.key]);
  await mergeChanges(server, first, second);

  await expect(undoCommand()).rejects.toThrow('it can’t be undone');
});

test('Undo restores a row whose deletion time the server has clamped', async ({ server }) => {
  const { second, client } = await createDevicePair(server);
  const payment = { clientId: client.clientId, amountPence: 500, method: 'cash' };
  const undoCommand = await runUndoableCommand(second, deletePayment, await second.runCommand(recordPayment, payment));
  await syncDevices(second);

  await undoCommand();

  expect(await second.listRows('payment')).toMatchObject([{ amountPence: 500 }]);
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
