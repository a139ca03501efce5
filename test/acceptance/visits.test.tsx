import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createOfflineDevice, createSignedInDevice } from '../support/devices.ts';
import { addBooking, addClient } from '../support/records.ts';
import { openTab, pressControl, renderApp, startServer } from '../support/renderApp.tsx';

async function logBookedWalk() {
  await pressControl(/^11:00, Biscuit/);
  await pressControl('Log visit');
  await pressControl('Save visit');
  await screen.findByText('Walk saved');
}

test('acceptance 4: a two-dog walk at a client rate of £15 makes two entries totalling £30.00', async () => {
  const device = await createOfflineDevice();
  await addBooking(device, await addClient(device, { dogNames: ['Biscuit', 'Pepper'], walkRatePence: 1500 }));
  await renderApp(device);

  await logBookedWalk();

  expect((await device.listRows('ledgerEntry')).map((entry) => entry.amountPence)).toEqual([1500, 1500]);
});

test('acceptance 5: a visit logged offline empties the queue once online and appears on a second device', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  const secondDevice = await createSignedInDevice(server);
  await addBooking(device, await addClient(device));
  device.setOnline(false);
  await renderApp(device);
  await logBookedWalk();

  device.setOnline(true);
  await waitFor(async () => expect(await device.listSyncOps()).toHaveLength(0));

  await renderApp(secondDevice);
  await openTab('Clients');
  await pressControl(/^Hannah Clarke/);
  expect(await screen.findByText('Recent visits')).toBeOnTheScreen();
  expect(screen.getByText('Wed 13 Jan')).toBeOnTheScreen();
});

test('acceptance 6: with location denied, a live walk shows "Location off" and can still be logged', async () => {
  const device = await createOfflineDevice();
  await addBooking(device, await addClient(device));
  device.controls.setState({ location: 'denied' });
  await renderApp(device);

  await pressControl('Start walk');

  expect(await screen.findByText('Location off')).toBeOnTheScreen();
  await pressControl('Log without a route');
  await pressControl('Save visit');
  await screen.findByText('Walk saved');
  expect(await device.listRows('visit')).toMatchObject([{ routeId: null, distanceM: 0 }]);
});
