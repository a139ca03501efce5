import { createOfflineDevice, createSignedInDevice, WALKER_EMAIL } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { fillField, openTab, pressControl, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteAccount, requestDeletionCode } from '../../data/account/deleteAccount.ts';
import { recordPayment } from '../../data/payments/paymentCommands.ts';

async function openSettingsRow(device, name) {
  await renderApp(device);
  await openTab('Settings');
  await pressControl(name);
}

async function openIncome(device) {
  await openSettingsRow(device, /^Import and export/);
  await pressControl(/^For your accountant/);
}

function listSharedFileNames(device) {
  return device.services.sharing.history.getState().sharedFiles.map((file) => file.name);
}

test('shows an earlier tax year’s income by method', async () => {
  const device = await createOfflineDevice();
  const { clientId } = await addClient(device);
  await device.runCommand(recordPayment, { clientId, amountPence: 3000, method: 'cash', paymentDate: '2026-04-05' });
  await device.runCommand(recordPayment, {
    clientId,
    amountPence: 500,
    method: 'bankTransfer',
    paymentDate: '2026-04-05',
  });
  await openIncome(device);

  await pressControl('Previous tax year');
  await pressControl('By method', 'radio');

  expect(await screen.findByText('Cash')).toBeOnTheScreen();
  expect(screen.getByText('£30.00')).toBeOnTheScreen();
});

test('shares the payments of the tax year', async () => {
  const device = await createOfflineDevice();
  await openIncome(device);

  await pressControl('Share with your accountant');
  await pressControl(/^Payments/);

  await waitFor(() => expect(listSharedFileNames(device)).toEqual(['payments-2026-2027.csv']));
});

test('exports one zip offline', async () => {
  const device = await createOfflineDevice();
  await openSettingsRow(device, /^Import and export/);

  await pressControl('Export everything');

  await waitFor(() => expect(listSharedFileNames(device)).toEqual(['dog-walking-records-2027-01-13.zip']));
});

test('exports nothing when the unlock for entry instructions fails', async () => {
  const device = await createOfflineDevice();
  device.controls.setState({ unlockResult: 'failed' });
  await openSettingsRow(device, /^Import and export/);

  await pressControl('Include entry instructions', 'switch');
  await pressControl('Export everything');

  expect(await screen.findByText('Not unlocked, so entry codes stay hidden.')).toBeOnTheScreen();
  expect(listSharedFileNames(device)).toEqual([]);
});

test('says that the device list needs a connection', async () => {
  await openSettingsRow(await createOfflineDevice(), /^Signed-in devices/);

  expect(await screen.findByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

test('a button is not busy while its confirmation is open', async () => {
  const server = await startServer();
  await createSignedInDevice(server);
  await openSettingsRow(await createSignedInDevice(server), /^Signed-in devices/);

  await pressControl(/^Sign out \w+ phone$/);

  await screen.findByText('Sign it out');
  expect(screen.queryByRole('button', { busy: true, includeHiddenElements: true })).toBeNull();
});

test('signing out a lost phone offers to take over its numbering', async () => {
  const server = await startServer();
  await createSignedInDevice(server);
  await openSettingsRow(await createSignedInDevice(server), /^Signed-in devices/);

  await pressControl(/^Sign out \w+ phone$/);
  await pressControl('Sign it out');
  await fillField('Next invoice number', '44');
  await pressControl('Take over numbering');

  expect(await screen.findByText('Invoice numbers have no letter')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Invoice numbers end in B')).toBeNull());
});

test('deleting the account with the emailed code confirms that the records are gone', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  await addClient(device);
  await openSettingsRow(device, /^Delete account/);
  await pressControl('Email me a code');
  await screen.findByText('Last step');

  await fillField('Code from the email', server.mailbox.readSignInCode(WALKER_EMAIL));
  await pressControl('Delete my account');

  expect(await screen.findByText('Your account and all its records have been deleted.')).toBeOnTheScreen();
  expect(await device.listRows('client')).toHaveLength(0);
});

test('a second phone wipes itself once it finds the account deleted', async () => {
  const server = await startServer();
  const [device, secondDevice] = [await createSignedInDevice(server), await createSignedInDevice(server)];
  await requestDeletionCode(device);
  await deleteAccount(device, server.mailbox.readSignInCode(WALKER_EMAIL));

  await renderApp(secondDevice);

  await waitFor(async () => expect(await secondDevice.listRows('walker')).toHaveLength(0));
});
