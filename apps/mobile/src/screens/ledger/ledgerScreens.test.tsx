import { buyAutopilot } from '@dog-walker/test/autopilot.ts';
import { addCharge, addSentInvoice } from '@dog-walker/test/billing.ts';
import { createOfflineDevice, createSignedInDevice } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { fillField, openTab, pressControl, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { writeOffDebt } from '../../data/payments/writeOffDebt.ts';

async function openStatement(device) {
  await addCharge(device, await addClient(device), 3000);
  await renderApp(device);
  await openTab('Clients');
  await pressControl(/Hannah Clarke/);
  await pressControl('See all charges and payments');
}

test('marking an invoice paid from its row can be undone', async () => {
  const device = await createOfflineDevice();
  await addSentInvoice(device, await addClient(device), 5000);
  await renderApp(device);
  await openTab('Ledger');
  await pressControl('Mark INV-0001 paid');
  await screen.findByText('No unpaid invoices. Nothing to chase.');

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: /INV-0001.*£50.00.*Sent/ })).toBeOnTheScreen();
});

test('the row of a written-off invoice says "Written off"', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addSentInvoice(device, await addClient(device), 5000);
  await device.runCommand(writeOffDebt, { clientId, amountPence: 5000 });
  await renderApp(device);
  await openTab('Ledger');

  await pressControl('Paid', 'radio');

  expect(await screen.findByRole('button', { name: /INV-0001.*£50.00 Written off$/ })).toBeOnTheScreen();
});

test('a discount reduces the amount to invoice', async () => {
  await openStatement(await createOfflineDevice());
  await pressControl('Charge');
  await pressControl('Discount', 'radio');
  await fillField('What it’s for', 'Referral');
  await fillField('Amount', '5');

  await pressControl('Add discount');

  expect(await screen.findByRole('button', { name: 'Invoice £25.00' })).toBeOnTheScreen();
});

test('a prepayment above the balance shows as credit', async () => {
  await openStatement(await createOfflineDevice());
  await pressControl('Payment');
  await fillField('Amount', '100');

  await pressControl('Record payment');

  expect((await screen.findByText('Hannah is in credit by')).parent).toHaveTextContent(/£70.00$/);
});

test('invoicing one client opens the draft', async () => {
  await openStatement(await createOfflineDevice());

  await pressControl('Invoice £30.00');

  expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
});

test('a subscriber can switch reminders off for one client', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  await buyAutopilot(device);
  await openStatement(device);

  await pressControl('Invoices', 'radio');
  await pressControl('Automatic reminders', 'switch');

  await screen.findByRole('switch', { name: 'Automatic reminders', checked: false });
  expect(await device.listRows('client')).toMatchObject([{ areRemindersEnabled: false }]);
});
