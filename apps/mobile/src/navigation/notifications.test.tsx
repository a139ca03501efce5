import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient, addLoggedVisit } from '@dog-walker/test/records.ts';
import { openTab, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createInvoices } from '../data/invoices/createInvoices.ts';
import { signOut } from '../data/session/signOut.ts';

test('a notification that launches the app opens its invoice', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device));
  const [invoice] = await device.runCommand(createInvoices);

  device.services.notifications.openNotification({ type: 'invoice_paid', invoiceId: invoice.id, amountPence: 1200 });
  await renderApp(device);

  expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
});

test('a notification that arrives while the app is open triggers a sync', async () => {
  const server = await startServer();
  const [device, otherDevice] = [await createSignedInDevice(server), await createSignedInDevice(server)];
  await renderApp(device);
  await openTab('Clients');
  await addClient(otherDevice);
  await syncDevices(device, otherDevice);

  device.services.notifications.receiveNotification();

  expect(await screen.findByText('Hannah Clarke')).toBeOnTheScreen();
});

test('signing out clears the notifications', async () => {
  const device = await createOfflineDevice();
  const { notifications } = device.services;
  await renderApp(device);
  await screen.findByText('No visits today');
  await notifications.scheduleNotification({ title: 'Paid', body: '', data: { type: 'invoice_paid' } }, 0);

  await signOut(device);

  await waitFor(() => expect(notifications.scheduled.size).toBe(0));
});
