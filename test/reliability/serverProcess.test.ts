import { expect, onTestFinished, vi } from 'vitest';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from '../support/serverTest.ts';
import { getServerEnvironment, startServerProcess } from '../support/startServerProcess.ts';

const APPLICATION_NAME = 'process_under_test';

async function connectToNewProcess(server, device) {
  const serverProcess = await startServerProcess({ ...getServerEnvironment(server), PGAPPNAME: APPLICATION_NAME });
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  device.services.apiUrl = serverProcess.url;
  return serverProcess;
}

/** Starts pushing a client and a dog, and blocks the transaction after it has written the client. */
async function startBlockedPush(server) {
  const device = await createSignedInDevice(server);
  const serverProcess = await connectToNewProcess(server, device);
  await addClient(device);
  const connection = await server.dependencies.database.$client.connect();
  await connection.query('begin; lock table dogs in share mode');

  const sync = device.syncEngine.runSync();
  await vi.waitUntil(
    async () =>
      (await server.queryRows(`select from pg_locks where relation = 'dogs'::regclass and not granted`)).length > 0,
    20_000,
  );
  const unblockPush = () => connection.query('rollback').then(() => connection.release());
  return { device, serverProcess, sync, unblockPush };
}

function listServerNames(server) {
  return server.queryRows('select name from clients union all select name from dogs order by name');
}

const expectedNames = [{ name: 'Biscuit' }, { name: 'Hannah Clarke' }];

test('the server refuses to start without its configuration, and names the variable', async () => {
  await expect(startServerProcess({})).rejects.toThrow('MASTER_KEY is not set');
});

test('killing the server during a push loses nothing', async ({ server }) => {
  const { device, serverProcess, sync, unblockPush } = await startBlockedPush(server);

  await serverProcess.stop('SIGKILL');
  await unblockPush();
  expect(await sync).toBe(false);
  await connectToNewProcess(server, device);
  await syncDevices(device);

  expect(await listServerNames(server)).toEqual(expectedNames);
});

test('the server recovers by itself when PostgreSQL drops every connection during a push', async ({ server }) => {
  const { device, sync, unblockPush } = await startBlockedPush(server);

  await server.queryRows(
    'select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name = $1 and datname = current_database()',
    [APPLICATION_NAME],
  );
  await unblockPush();
  expect(await sync).toBe(false);
  await syncDevices(device);

  expect(await listServerNames(server)).toEqual(expectedNames);
});

test('SIGTERM lets a running push finish, then exits with code 0', async ({ server }) => {
  const { serverProcess, unblockPush } = await startBlockedPush(server);

  const exit = serverProcess.stop('SIGTERM');
  await unblockPush();

  expect(await exit).toEqual([0, null]);
  expect(await listServerNames(server)).toEqual(expectedNames);
});
