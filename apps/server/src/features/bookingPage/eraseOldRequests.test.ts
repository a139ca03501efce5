import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { acceptRequest, declineRequest } from '@dog-walker/mobile/data/requests/requestCommands.ts';
import { publishBookingPage, receiveRequest } from '@dog-walker/test/autopilot.ts';
import { syncDevices } from '@dog-walker/test/devices.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect, vi } from 'vitest';
import { eraseOldRequests } from './eraseOldRequests.ts';

test.for([
  { outcome: 'kept', dayCount: 29, expected: { requester: { name: 'Nina Foster' }, notes: 'Friendly' } },
  { outcome: 'erased', dayCount: 31, expected: { requester: null, notes: '' } },
])(
  'the personal data of a declined request is $outcome after $dayCount days',
  async ({ dayCount, expected }, { server }) => {
    const device = await publishBookingPage(server);
    await device.runCommand(declineRequest, await receiveRequest(server, device, { notes: 'Friendly' }));
    await syncDevices(device);
    server.clock.advanceTime(dayCount * DAY_MS);

    await eraseOldRequests(server.dependencies);

    await syncDevices(device);
    expect(await device.listRows('booking')).toMatchObject([expected]);
  },
);

test('the personal data of a request that is never answered is erased after its date', async ({ server }) => {
  const device = await publishBookingPage(server);
  await receiveRequest(server, device);
  server.clock.advanceTime(60 * DAY_MS);

  await eraseOldRequests(server.dependencies);

  expect(await server.queryRows('select requester from bookings')).toEqual([{ requester: null }]);
});

test('an accepted request is kept', async ({ server }) => {
  const device = await publishBookingPage(server);
  await device.runCommand(acceptRequest, await receiveRequest(server, device, { notes: 'Friendly' }), null);
  await syncDevices(device);
  server.clock.advanceTime(60 * DAY_MS);

  await eraseOldRequests(server.dependencies);

  expect(await server.queryRows('select notes from bookings')).toEqual([{ notes: 'Friendly' }]);
});

test('a request that is accepted while the job waits for the walker lock stays accepted', async ({ server }) => {
  await receiveRequest(server, await publishBookingPage(server));
  server.clock.advanceTime(60 * DAY_MS);
  const connection = await server.dependencies.database.$client.connect();
  await connection.query(`begin; select from accounts for update; update bookings set "requestState" = 'accepted'`);
  const blockedQueriesSql = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const job = eraseOldRequests(server.dependencies);
  await vi.waitUntil(async () => (await server.queryRows(blockedQueriesSql)).length > 0, 20_000);
  await connection.query('commit');
  connection.release();
  await job;

  expect(await server.queryRows('select "requestState" from bookings')).toEqual([{ requestState: 'accepted' }]);
});
