import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { buyAutopilot } from '../support/autopilot.ts';
import {
  addCharge,
  addInvoice,
  addSentInvoice,
  enableCardPayments,
  payByCard,
  readInvoice,
} from '../support/billing.ts';
import { createOfflineDevice, createSignedInDevice } from '../support/devices.ts';
import { addClient, addLoggedVisit } from '../support/records.ts';
import { openTab, pressControl, renderApp, startServer } from '../support/renderApp.tsx';

test('acceptance 7: "Invoice all" drafts two invoices with consecutive numbers', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device, { name: 'Hannah Clarke' }));
  await addLoggedVisit(device, await addClient(device, { name: 'Tom Okafor' }));
  await renderApp(device);

  await openTab('Ledger');
  await pressControl('Invoice all · £24.00');

  expect(await screen.findByRole('button', { name: /INV-0001.*Draft/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /INV-0002.*Draft/ })).toBeOnTheScreen();
});

test('acceptance 8: a sent invoice that was due yesterday shows as overdue', async () => {
  const device = await createOfflineDevice();
  await addSentInvoice(device, await addClient(device), 5000);
  device.clock.advanceTime(15 * DAY_MS);
  await renderApp(device);

  await openTab('Ledger');

  expect(await screen.findByRole('button', { name: /INV-0001.*1 day overdue/ })).toBeOnTheScreen();
});

test('acceptance 9: a card payment makes the invoice paid and notifies the walker', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  const { notifications } = device.services;
  const { id } = await addInvoice(device, await addClient(device, { phone: '+447700900101' }), 4500);
  await enableCardPayments(server, device);
  await renderApp(device);
  await openTab('Ledger');
  await pressControl(/^Hannah Clarke/);
  await pressControl('Send');
  await pressControl(/^WhatsApp/);
  await waitFor(async () =>
    expect(await server.queryRows('select id from devices where "pushToken" is not null')).toHaveLength(1),
  );

  await payByCard(server, await readInvoice(device, id));
  notifications.receiveNotification();

  expect(server.pushService.messages).toMatchObject([
    { pushToken: notifications.pushToken, data: { type: 'invoice_paid', invoiceId: id, amountPence: 4500 } },
  ]);
  expect(await screen.findByText('Paid by card')).toBeOnTheScreen();
  expect((await readInvoice(device, id)).state).toBe('paid');
});

test('acceptance 10: WhatsApp is disabled for a client with no phone', async () => {
  const device = await createOfflineDevice();
  await addInvoice(device, await addClient(device, { email: 'hannah@example.com' }), 5000);
  await renderApp(device);
  await openTab('Ledger');
  await pressControl(/^Hannah Clarke/);

  await pressControl('Send');

  expect(await screen.findByRole('button', { name: /^WhatsApp.*No phone number saved/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Email/ })).toBeEnabled();
});

test('from the Ledger, invoicing and emailing 25 clients takes 3 taps', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  await buyAutopilot(device);
  const addresses = Array.from({ length: 25 }, (_, index) => `client${index}@example.com`).sort();
  for (const email of addresses) await addCharge(device, await addClient(device, { email }), 1000);
  await renderApp(device);
  await openTab('Ledger');

  await pressControl('Invoice all · £250.00');
  await pressControl('Send all · 25 invoices');
  await pressControl('Email 25 invoices');

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
  expect(server.mailbox.messages.flatMap((message) => message.recipients).sort()).toEqual(addresses);
});
