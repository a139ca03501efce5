import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import {
  decryptEntryInstructions,
  encryptEntryInstructions,
} from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import { getInvoiceNumbering } from '@dog-walker/mobile/data/invoices/getInvoiceNumbering.ts';
import { signIn } from '@dog-walker/mobile/data/session/signIn.ts';
import { recoverFromRestore } from '@dog-walker/server/features/sync/recoverFromRestore.ts';
import { expect } from 'vitest';
import { createSignedInDevice, syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { addClient, addLoggedVisit } from '../support/records.ts';
import { test } from '../support/serverTest.ts';
import { TEST_TIME } from '../support/testTime.ts';

test('devices upload the visits that a restored backup lacks', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addLoggedVisit(device, await addClient(device));
  await syncDevices(device);
  await server.queryRows('truncate clients, dogs, bookings, visits, ledger_entries');

  await recoverFromRestore(server.dependencies, TEST_TIME);
  await syncDevices(device);

  expect(await (await createSignedInDevice(server)).listRows('visit')).toEqual(await device.listRows('visit'));
});

test('reminders are paused for a day', async ({ server }) => {
  await createSignedInDevice(server);

  await recoverFromRestore(server.dependencies, TEST_TIME);

  expect(await server.queryRows('select "remindersPausedUntil"::float8 from accounts')).toEqual([
    { remindersPausedUntil: TEST_TIME + DAY_MS },
  ]);
});

/** The second device of an account that the backup lacks, after it has signed in again. */
async function signInAfterLostAccount(server) {
  await createSignedInDevice(server);
  const device = await createSignedInDevice(server);
  await addClient(device, { entryInstructions: encryptEntryInstructions(device, '4827') });
  await syncDevices(device);
  await server.queryRows('delete from accounts');
  await device.syncEngine.runSync();

  await signIn(device, WALKER_EMAIL, await server.createSignInCode(WALKER_EMAIL));
  await syncDevices(device);
  return device;
}

test('an account that the backup lacks is refilled, with readable entry instructions', async ({ server }) => {
  const device = await signInAfterLostAccount(server);

  const [client] = await server.queryRows('select * from clients');

  expect(decryptEntryInstructions(device, client.entryInstructions)).toBe('4827');
});

test('a device that the backup lacks keeps its invoice number suffix', async ({ server }) => {
  const device = await signInAfterLostAccount(server);

  expect((await device.runQuery(getInvoiceNumbering)).suffix).toBe('B');
});
