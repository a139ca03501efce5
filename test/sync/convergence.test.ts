import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { startRuntime } from '@dog-walker/mobile/app/startRuntime.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { createDog } from '@dog-walker/mobile/data/dogs/dogCommands.ts';
import { createInvoices } from '@dog-walker/mobile/data/invoices/createInvoices.ts';
import { signIn } from '@dog-walker/mobile/data/session/signIn.ts';
import { pullChanges } from '@dog-walker/mobile/sync/pullChanges.ts';
import { range } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { createDevice, createSignedInDevice, restartDevice, syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { addClient, addLoggedVisit } from '../support/records.ts';
import { test } from '../support/serverTest.ts';

function addDogs(device, clientId, dogCount, fields = {}) {
  return device.runCommand(async (context) => {
    for (const index of range(dogCount)) await createDog(context, clientId, { name: `Dog ${index}`, ...fields });
  });
}

async function createDevicePair(server, firstDeviceOptions = {}) {
  const first = await createSignedInDevice(server, firstDeviceOptions);
  const household = await addClient(first);
  await syncDevices(first);
  return { first, second: await createSignedInDevice(server), ...household };
}

function advanceClocks(durationMs, ...clockOwners) {
  for (const { clock } of clockOwners) clock.advanceTime(durationMs);
}

test('edits to different fields on two devices both survive', async ({ server }) => {
  const { first, second, clientId } = await createDevicePair(server);
  await first.runCommand(updateClient, clientId, { name: 'Anna' });
  await second.runCommand(updateClient, clientId, { vetName: 'Ashgrove' });

  await syncDevices(first, second, first);

  expect(await first.listRows('client')).toMatchObject([{ name: 'Anna', vetName: 'Ashgrove' }]);
  expect(await second.listRows('client')).toEqual(await first.listRows('client'));
});

test('the later edit wins over one from a device whose clock is a day ahead', async ({ server }) => {
  const { first, second, clientId } = await createDevicePair(server, { time: server.clock.getTime() + DAY_MS });
  await first.runCommand(updateClient, clientId, { name: 'Earlier' });
  advanceClocks(MINUTE_MS, server, first, second);
  await second.runCommand(updateClient, clientId, { name: 'Later' });

  await syncDevices(second, first);

  expect(await first.listRows('client')).toMatchObject([{ name: 'Later' }]);
});

test('the later edit wins when it comes from a device whose clock is a day behind', async ({ server }) => {
  const { first, second, clientId } = await createDevicePair(server, { time: server.clock.getTime() - DAY_MS });
  await second.runCommand(updateClient, clientId, { name: 'Earlier' });
  advanceClocks(MINUTE_MS, server, first, second);
  await first.runCommand(updateClient, clientId, { name: 'Later' });

  await syncDevices(first, second);

  expect(await second.listRows('client')).toMatchObject([{ name: 'Later' }]);
});

test('a pulled row keeps the fields of pending operations', async ({ server }) => {
  const { first, second, clientId } = await createDevicePair(server);
  await first.runCommand(updateClient, clientId, { vetName: 'Ashgrove' });
  await syncDevices(first);
  await second.runCommand(updateClient, clientId, { name: 'Anna' });

  await pullChanges(second, new AbortController().signal);

  expect(await second.listRows('client')).toMatchObject([{ name: 'Anna', vetName: 'Ashgrove' }]);
});

test.for([
  ['a lost response', (url, options) => fetch(url, options).then(() => Promise.reject(new TypeError('Reset')))],
  ['a captive portal', async () => new Response('<h1>Wi-Fi</h1>', { headers: { 'content-type': 'text/html' } })],
  ['a proxy’s 401', async () => new Response('Unauthorized', { status: 401 })],
  ['an empty JSON body', async () => Response.json({})],
])('%s leaves the queue to be pushed again', async ([, fetchWithFault], { server }) => {
  const device = await createSignedInDevice(server);
  await addClient(device);
  vi.spyOn(device.services, 'fetch').mockImplementationOnce(fetchWithFault);

  await device.syncEngine.runSync();
  expect(await device.listSyncOps()).toHaveLength(2);

  await syncDevices(device);
  expect(await server.queryRows('select name from clients')).toEqual([{ name: 'Hannah Clarke' }]);
});

test('a queue of over 5 MB is split into pushes that the server accepts', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addDogs(device, (await addClient(device, { dogNames: [] })).clientId, 200, { diet: '€'.repeat(10_000) });
  const fetchSpy = vi.spyOn(device.services, 'fetch');

  await syncDevices(device);

  expect(fetchSpy.mock.settledResults.map((result) => result.value.status)).toEqual([200, 200, 200]);
  expect(await server.queryRows('select id from dogs')).toHaveLength(200);
});

test('a proxy with a lower body limit does not block the queue', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addDogs(device, (await addClient(device, { dogNames: [] })).clientId, 20);
  device.services.fetch = async (url, options) =>
    options.body?.length > 2000 ? new Response('', { status: 413 }) : fetch(url, options);

  await syncDevices(device);

  expect(await server.queryRows('select id from dogs')).toHaveLength(20);
});

test('an interrupted first download resumes after its last page', async ({ server }) => {
  const first = await createSignedInDevice(server);
  await addDogs(first, (await addClient(first, { dogNames: [] })).clientId, 1200);
  await syncDevices(first);
  const second = createDevice(server.url);
  await signIn(second, WALKER_EMAIL, await server.createSignInCode(WALKER_EMAIL));
  const fetchSpy = vi
    .spyOn(second.services, 'fetch')
    .mockImplementationOnce(fetch)
    .mockRejectedValueOnce(new TypeError('Reset'));
  await second.syncEngine.runSync();
  fetchSpy.mockClear();

  await syncDevices(await restartDevice(second));

  expect(fetchSpy.mock.calls.map(([url]) => url)).toEqual([`${server.url}/sync/pull?since=1000`]);
  expect(await second.listRows('dog')).toHaveLength(1200);
});

test('an expired session is renewed without the walker', async ({ server }) => {
  const device = await createSignedInDevice(server);
  server.clock.advanceTime(2 * HOUR_MS);

  expect(await device.syncEngine.runSync()).toBe(true);
});

test('the background task uploads the queue without a React tree', async ({ server }) => {
  const device = await createSignedInDevice(server);
  await addClient(device);

  startRuntime(device.services);
  await device.services.backgroundScheduler.runSyncTask();

  expect(await server.queryRows('select name from clients')).toEqual([{ name: 'Hannah Clarke' }]);
});

test('two offline devices issue different invoice numbers', async ({ server }) => {
  const devices = [await createSignedInDevice(server), await createSignedInDevice(server)];
  for (const device of devices) {
    await addLoggedVisit(device, await addClient(device));
    await device.runCommand(createInvoices);
  }

  await syncDevices(...devices);

  expect(await server.queryRows('select number from invoices order by number')).toEqual([
    { number: 'INV-0001' },
    { number: 'INV-0001B' },
  ]);
});

test('after a new syncEpoch a device uploads the rows that the server lost, then its pending edit', async ({
  server,
}) => {
  const { first, clientId } = await createDevicePair(server);
  await server.queryRows('delete from clients');
  await server.queryRows('update accounts set "syncEpoch" = gen_random_uuid()');
  await first.runCommand(updateClient, clientId, { vetName: 'Ashgrove' });

  await syncDevices(first);

  expect(await server.queryRows('select name, "vetName" from clients')).toEqual([
    { name: 'Hannah Clarke', vetName: 'Ashgrove' },
  ]);
  expect(await first.listSyncOps()).toEqual([]);
});
