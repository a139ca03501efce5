import { createSubscribedDevice } from '@dog-walker/test/autopilot.ts';
import { createOfflineDevice, createSignedInDevice } from '@dog-walker/test/devices.ts';
import { openTab, pressControl, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { StoreSubscriptionService } from '../../services/StoreSubscriptionService.ts';

const BUY_LABEL = 'Buy · £6.99 a month';

async function openPaywall(device) {
  await renderApp(device);
  await openTab('Settings');
  await pressControl(/^Autopilot, /);
}

test('buying shows the subscription with its renewal date', async () => {
  await openPaywall(await createSignedInDevice(await startServer()));

  await pressControl(BUY_LABEL);

  expect(await screen.findByText('Renews on 12 February 2027.')).toBeOnTheScreen();
});

test.each([
  ['cancelled', /You haven’t been charged/],
  ['pending', /waiting for approval/],
  ['failed', /The store couldn’t complete that/],
])('a %s purchase is explained', async (purchaseResult, expectedMessage) => {
  const device = await createSignedInDevice(await startServer());
  device.controls.setState({ purchaseResult });
  await openPaywall(device);

  await pressControl(BUY_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('Restore completes a purchase that the server could not confirm', async () => {
  const server = await startServer();
  await openPaywall(await createSignedInDevice(server));
  server.purchaseVerifier.isAvailable = false;
  await pressControl(BUY_LABEL);
  await screen.findByText(/You won’t pay twice/);
  server.purchaseVerifier.isAvailable = true;

  await pressControl('Restore');

  expect(await screen.findByText('You’re on Autopilot')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall(await createSignedInDevice(await startServer()));

  await pressControl('Restore');

  expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
});

test('"Try again" fetches a price that the store did not return', async () => {
  jest.spyOn(StoreSubscriptionService.prototype, 'getPriceText').mockResolvedValueOnce(null);
  await openPaywall(await createSignedInDevice(await startServer()));
  await screen.findByText('We couldn’t get the price from the store.');

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeOnTheScreen();
});

test('offline, it says that buying needs a connection', async () => {
  await openPaywall(await createOfflineDevice());

  expect(await screen.findByText(/Autopilot needs a connection/)).toBeOnTheScreen();
});

test('offline, a subscriber sees the cached status', async () => {
  const device = await createSubscribedDevice(await startServer());
  device.setOnline(false);

  await openPaywall(device);

  expect(await screen.findByText('Paid up to 12 February 2027.')).toBeOnTheScreen();
});
