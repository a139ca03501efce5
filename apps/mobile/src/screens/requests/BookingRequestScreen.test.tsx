import { expireSubscription, publishBookingPage, receiveRequest } from '@dog-walker/test/autopilot.ts';
import { addBooking, addClient } from '@dog-walker/test/records.ts';
import { openTab, pressControl, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

async function createDeviceWithRequest() {
  const server = await startServer();
  const device = await publishBookingPage(server);
  await receiveRequest(server, device);
  return device;
}

test('a request can be declined offline from Today', async () => {
  const device = await createDeviceWithRequest();
  device.setOnline(false);
  await renderApp(device);
  await pressControl('1 booking request to answer');

  await pressControl('Decline');
  await pressControl('Decline request');

  expect(await screen.findByText('Declined. We’ll email Nina when you’re back online.')).toBeOnTheScreen();
  expect(await device.listRows('booking')).toMatchObject([{ requestState: 'declined' }]);
});

test('a request opened from its Calendar block warns that the slot has filled', async () => {
  const device = await createDeviceWithRequest();
  await addBooking(device, await addClient(device), { date: '2027-01-14', time: '14:00' });
  await renderApp(device);
  await openTab('Calendar');

  await pressControl('Thu 14 Jan, 14:00, Bertie, request');

  expect(await screen.findByText(/^This time has since filled/)).toBeOnTheScreen();
});

test('a request can be accepted for a client that the walker chooses', async () => {
  const device = await createDeviceWithRequest();
  const { clientId } = await addClient(device);
  await renderApp(device);
  await pressControl('1 booking request to answer');
  await pressControl('Change client');
  await pressControl(/^Hannah Clarke/);

  await pressControl('Accept');

  expect(await screen.findByText('Booked. We’ll email Nina now.')).toBeOnTheScreen();
  expect(await device.listRows('booking')).toMatchObject([{ clientId, status: 'scheduled' }]);
});

test('accepting a new client at the free limit opens the Paywall', async () => {
  const device = await createDeviceWithRequest();
  for (const index of range(10)) await addClient(device, { name: `Client ${index}` });
  await expireSubscription(device);
  await renderApp(device);
  await pressControl('1 booking request to answer');

  await pressControl('Accept');

  expect(await screen.findByText('You’ve filled your 10 free client places.')).toBeOnTheScreen();
});
