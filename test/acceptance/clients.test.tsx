import { encryptEntryInstructions } from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createOfflineDevice } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { fillField, openTab, pressControl, renderApp } from '../support/renderApp.tsx';

test('acceptance 1: a first client is listed with a £0.00 balance', async () => {
  await renderApp(await createOfflineDevice());

  await openTab('Clients');
  await pressControl('Add client');
  await fillField('Owner’s name', 'Hannah Clarke');
  await pressControl('Save client');

  expect(await screen.findByRole('button', { name: /^Hannah Clarke/ })).toHaveTextContent(/£0\.00$/);
  expect(screen.getByText('1 of 10 free clients')).toBeOnTheScreen();
});

test('acceptance 2: "+" opens the Paywall at 10 free clients and creates no client', async () => {
  const device = await createOfflineDevice();
  for (const index of range(10)) await addClient(device, { name: `Client ${index}` });
  await renderApp(device);

  await openTab('Clients');
  await pressControl('Add client');

  expect(await screen.findByText('You’ve filled your 10 free client places.')).toBeOnTheScreen();
  expect(await device.listRows('client')).toHaveLength(10);
});

test('acceptance 12: the entry code stays hidden when the device unlock fails', async () => {
  const device = await createOfflineDevice();
  await addClient(device, { entryInstructions: encryptEntryInstructions(device, 'Key safe 4827') });
  device.controls.setState({ unlockResult: 'failed' });
  await renderApp(device);

  await openTab('Clients');
  await pressControl(/^Hannah Clarke/);
  await pressControl('Show entry instructions');

  expect(await screen.findByText('Not unlocked, so entry codes stay hidden.')).toBeOnTheScreen();
  expect(screen.queryByText(/4827/, { includeHiddenElements: true })).toBeNull();
});
