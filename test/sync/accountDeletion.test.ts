import { readdir } from 'node:fs/promises';
import { DEMO_EMAIL } from '@dog-walker/dev-server/demo/demoBusiness.ts';
import { seedDemoAccount } from '@dog-walker/dev-server/demo/seedDemoAccount.ts';
import { deleteAccount, requestDeletionCode } from '@dog-walker/mobile/data/account/deleteAccount.ts';
import { getDeviceId } from '@dog-walker/mobile/data/session/getDeviceId.ts';
import { signIn } from '@dog-walker/mobile/data/session/signIn.ts';
import { expect } from 'vitest';
import { verifyCode } from '../support/apiRequests.ts';
import { createSignedInDevice, syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { dropResponses } from '../support/dropResponses.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

async function receiveDeletionCode(server, device, email = WALKER_EMAIL) {
  await requestDeletionCode(device);
  return server.mailbox.readSignInCode(email);
}

/** The tables, in every schema, with a row that contains one of `values` in any column. */
async function listTablesContaining(server, values) {
  const tables = await server.queryRows(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by name`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await server.queryRows(`select from ${name} record where record::text like any($1)`, [patterns]);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

/** The demo account, with an unused sign-in code. Returns a device of it. */
async function createUsedAccount(server) {
  await seedDemoAccount(server);
  const device = await createSignedInDevice(server, { email: DEMO_EMAIL });
  await server.createSignInCode(DEMO_EMAIL);
  return device;
}

function getWalkerId(device) {
  return device.credentialStore.getCredentials().authSubject;
}

test('no table of the server has anything of a deleted walker', async ({ server }) => {
  const device = await createUsedAccount(server);
  const code = await receiveDeletionCode(server, device, DEMO_EMAIL);
  const { masterKey } = server.dependencies;
  const identifiers = [
    getWalkerId(device),
    DEMO_EMAIL,
    masterKey.calculateDigest('rateLimit', DEMO_EMAIL),
    masterKey.calculateDigest('codeRecipient', 'signIn', DEMO_EMAIL),
    await getDeviceId(device),
    ...(await device.listRows('client')).flatMap((client) => [client.id, client.name]),
    ...(await device.listRows('invoice')).map((invoice) => invoice.id),
  ];
  expect(await listTablesContaining(server, identifiers)).toEqual(
    expect.arrayContaining(['public.accounts', 'public.rate_limits', 'public.sign_in_codes', 'public.visits']),
  );

  await deleteAccount(device, code);

  expect(await listTablesContaining(server, identifiers)).toEqual([]);
});

test('every table with a walkerId cascades from accounts, including those that the demo account leaves empty', async ({
  server,
}) => {
  const tablesWithoutCascade = await server.queryRows(
    `select table_name from information_schema.columns where column_name = 'walkerId' and not exists (
       select from pg_constraint
       where conrelid = format('%I.%I', table_schema, table_name)::regclass
         and confrelid = 'accounts'::regclass and confdeltype = 'c')`,
  );

  expect(tablesWithoutCascade).toEqual([]);
});

test('deletes the photos of the walker and of nobody else', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const otherWalkerId = getWalkerId(await createSignedInDevice(server, { email: 'other@example.com' }));
  for (const walkerId of [getWalkerId(device), otherWalkerId]) {
    await server.dependencies.fileStorage.put(`${walkerId}/photos/${device.createId()}.jpg`, 'jpeg');
  }

  await deleteAccount(device, await receiveDeletionCode(server, device));

  expect(await readdir(server.storageDirectory)).toEqual([otherWalkerId]);
});

test('keeps the rows of another walker', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await createSignedInDevice(server, { email: 'other@example.com' });

  await deleteAccount(device, await receiveDeletionCode(server, device));

  expect(await server.queryRows('select email from walkers')).toEqual([{ email: 'other@example.com' }]);
});

test('wipes the deleting device even if the response is lost', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addClient(device);
  dropResponses(device, '/account/delete');

  await deleteAccount(device, await receiveDeletionCode(server, device));

  expect(await device.listRows('client')).toEqual([]);
  expect(device.credentialStore.getCredentials()).toBeNull();
});

test('a second device that signs in again after a deletion starts an empty account', async ({ server }) => {
  const [device, secondDevice] = [await createSignedInDevice(server), await createSignedInDevice(server)];
  await addClient(secondDevice);
  await syncDevices(secondDevice);
  await deleteAccount(device, await receiveDeletionCode(server, device));
  await secondDevice.syncEngine.runSync();

  await signIn(secondDevice, WALKER_EMAIL, await server.createSignInCode(WALKER_EMAIL));
  await syncDevices(secondDevice);

  expect(await secondDevice.listRows('client')).toEqual([]);
  expect(await server.queryRows('select from clients')).toEqual([]);
});

test('the server refuses a device of a deleted account that has not wiped itself', async ({ server }) => {
  const device = await createSignedInDevice(server);
  const deviceId = await getDeviceId(device);
  await deleteAccount(device, await receiveDeletionCode(server, device));

  const response = await verifyCode(server, WALKER_EMAIL, await server.createSignInCode(WALKER_EMAIL), deviceId);

  expect(response.body.code).toBe('device_revoked');
});

test('a sign-in code does not delete the account', async ({ server }) => {
  const device = await createSignedInDevice(server);

  const deletion = deleteAccount(device, await server.createSignInCode(WALKER_EMAIL));

  await expect(deletion).rejects.toMatchObject({ code: 'code_expired' });
  expect(await device.listRows('walker')).toHaveLength(1);
});

test('a deletion code does not sign in', async ({ server }) => {
  const code = await receiveDeletionCode(server, await createSignedInDevice(server));

  expect((await verifyCode(server, WALKER_EMAIL, code)).status).toBe(400);
});
