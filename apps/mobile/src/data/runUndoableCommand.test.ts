import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { addBookedClient, listAmountsPence } from '@dog-walker/test/walks.ts';
import { expect, test } from 'vitest';
import { createInvoices } from './invoices/createInvoices.ts';
import { runUndoableCommand } from './runUndoableCommand.ts';
import { logBookedVisits } from './visits/logBookedVisits.ts';

test('Undo deletes the rows that the command created', async () => {
  const device = await createOfflineDevice();
  const { key } = await addBookedClient(device);
  const undoCommand = await runUndoableCommand(device, logBookedVisits, [key]);

  await undoCommand();

  expect(await device.listRows('visit')).toEqual([]);
  expect(await listAmountsPence(device)).toEqual([]);
});

test('Undo keeps a visit that has been invoiced since', async () => {
  const device = await createOfflineDevice();
  const { key } = await addBookedClient(device);
  const undoCommand = await runUndoableCommand(device, logBookedVisits, [key]);
  await device.runCommand(createInvoices);

  await expect(undoCommand()).rejects.toThrow('it can’t be undone');
  expect(await listAmountsPence(device)).toEqual([1200]);
});
