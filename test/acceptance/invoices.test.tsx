import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createOfflineDevice } from '../support/devices.ts';
import { addClient, addLoggedVisit } from '../support/records.ts';
import { openTab, press, renderApp } from '../support/renderApp.tsx';

test('acceptance 7: "Invoice all" drafts two invoices with consecutive numbers', async () => {
  const device = await createOfflineDevice();
  await addLoggedVisit(device, await addClient(device, { name: 'Hannah Clarke' }));
  await addLoggedVisit(device, await addClient(device, { name: 'Tom Okafor' }));
  await renderApp(device);

  await openTab('Ledger');
  await press('Invoice all · £24.00');

  expect(await screen.findByText(/^INV-0001/)).toBeOnTheScreen();
  expect(screen.getByText(/^INV-0002/)).toBeOnTheScreen();
  expect(screen.getAllByText('Draft')).toHaveLength(2);
});
