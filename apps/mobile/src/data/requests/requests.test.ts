import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { expireSubscription, publishBookingPage, receiveRequest, REQUESTER_EMAIL } from '@dog-walker/test/autopilot.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addBooking, addClient, listBookingsOn } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { updateDog } from '../dogs/dogCommands.ts';
import { acceptRequest, declineRequest } from './requestCommands.ts';
import { findRequestOverview } from './requestQueries.ts';

const REQUEST_DATE = '2027-01-14';

async function receiveRequestOnTwoDevices(server) {
  const phone = await publishBookingPage(server);
  const bookingId = await receiveRequest(server, phone);
  const tablet = await createSignedInDevice(server);
  const advanceClocks = () => [server, phone, tablet].forEach(({ clock }) => clock.advanceTime(MINUTE_MS));
  return { phone, tablet, bookingId, advanceClocks };
}

test('accepting offline creates the client, the dogs and a scheduled booking', async ({ server }) => {
  const device = await publishBookingPage(server);
  const bookingId = await receiveRequest(server, device, { dogNames: 'Bertie and Mo' });
  device.setOnline(false);

  await device.runCommand(acceptRequest, bookingId, null);

  expect(await listBookingsOn(device, REQUEST_DATE)).toMatchObject([
    {
      status: 'scheduled',
      client: { name: 'Nina Foster', email: REQUESTER_EMAIL, addressText: '12 Berkeley Road, Bristol' },
      dogs: [{ name: 'Bertie' }, { name: 'Mo' }],
    },
  ]);
});

test('accepting for an existing client reuses the dog of the same name and adds the other', async ({ server }) => {
  const device = await publishBookingPage(server);
  const { clientId } = await addClient(device, { dogs: [{ name: 'Biscuit', breed: 'Labrador' }] });
  const bookingId = await receiveRequest(server, device, { dogNames: 'biscuit, Mo' });

  await device.runCommand(acceptRequest, bookingId, clientId);

  expect(await listBookingsOn(device, REQUEST_DATE)).toMatchObject([
    {
      clientId,
      dogs: [
        { name: 'Biscuit', breed: 'Labrador' },
        { name: 'Mo', clientId },
      ],
    },
  ]);
});

test.for([{ email: REQUESTER_EMAIL }, { phone: '+447700900110' }])(
  'suggests the client with %j',
  async (fields, { server }) => {
    const device = await publishBookingPage(server);
    const { clientId } = await addClient(device, fields);
    const bookingId = await receiveRequest(server, device, { email: 'Nina@Example.com', phone: '07700 900110' });

    expect(await device.runQuery(findRequestOverview, bookingId)).toMatchObject({ matchingClientId: clientId });
  },
);

test('does not match a client and a requester who both have no phone', async ({ server }) => {
  const device = await publishBookingPage(server);
  await addClient(device);
  const bookingId = await receiveRequest(server, device);

  expect(await device.runQuery(findRequestOverview, bookingId)).toMatchObject({ matchingClientId: null });
});

test('reports a conflict when the slot has since filled', async ({ server }) => {
  const device = await publishBookingPage(server);
  const bookingId = await receiveRequest(server, device);

  await addBooking(device, await addClient(device), { date: REQUEST_DATE, time: '14:30' });

  expect(await device.runQuery(findRequestOverview, bookingId)).toMatchObject({ conflict: 'walk' });
});

test('the client cap applies to accepting for a new client', async ({ server }) => {
  const device = await publishBookingPage(server);
  for (const index of range(10)) await addClient(device, { name: `Client ${index}` });
  const bookingId = await receiveRequest(server, device);
  await expireSubscription(device);

  await expect(device.runCommand(acceptRequest, bookingId, null)).rejects.toThrow('10 free client places');
});

test('an answered request cannot be answered again', async ({ server }) => {
  const device = await publishBookingPage(server);
  const bookingId = await receiveRequest(server, device);
  await device.runCommand(declineRequest, bookingId);

  await expect(device.runCommand(acceptRequest, bookingId, null)).rejects.toThrow('already been answered');
});

test('two devices that accept one request create one client and one dog', async ({ server }) => {
  const { phone, tablet, bookingId } = await receiveRequestOnTwoDevices(server);
  await phone.runCommand(acceptRequest, bookingId, null);
  await tablet.runCommand(acceptRequest, bookingId, null);

  await syncDevices(phone, tablet, phone);

  expect(await phone.listRows('client')).toHaveLength(1);
  expect(await phone.listRows('dog')).toHaveLength(1);
});

test('a later acceptance on a second device keeps the notes entered on the first', async ({ server }) => {
  const { phone, tablet, bookingId, advanceClocks } = await receiveRequestOnTwoDevices(server);
  await phone.runCommand(acceptRequest, bookingId, null);
  const [dog] = await phone.listRows('dog');
  await phone.runCommand(updateDog, dog.id, { medicalNotes: 'Epilepsy' });
  advanceClocks();
  await tablet.runCommand(acceptRequest, bookingId, null);

  await syncDevices(phone, tablet);

  expect(await tablet.listRows('dog')).toMatchObject([{ medicalNotes: 'Epilepsy' }]);
});

test.for([
  { commands: [acceptRequest, declineRequest], expected: { requestState: 'declined', status: 'cancelled' } },
  { commands: [declineRequest, acceptRequest], expected: { requestState: 'accepted', status: 'scheduled' } },
])('opposite answers merge into the later one, $expected.requestState', async ({ commands, expected }, { server }) => {
  const { phone, tablet, bookingId, advanceClocks } = await receiveRequestOnTwoDevices(server);
  await phone.runCommand(commands[0], bookingId, null);
  advanceClocks();
  await tablet.runCommand(commands[1], bookingId, null);

  await syncDevices(tablet, phone);

  expect(await phone.listRows('booking')).toMatchObject([expected]);
});
