import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createSignedInDevice } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { openTab, pressControl, renderApp, startServer } from '../support/renderApp.tsx';

test('acceptance 11: signing out lists the unsynced change, then returns to Sign-in with no local data', async () => {
  const device = await createSignedInDevice(await startServer());
  device.setOnline(false);
  await addClient(device);
  await renderApp(device);

  await openTab('Settings');
  await pressControl(/^Sign out/);
  expect(await screen.findByText('1 change hasn’t been backed up and will be lost')).toBeOnTheScreen();
  expect(screen.getByText('New client: Hannah Clarke')).toBeOnTheScreen();

  await pressControl('Sign out and lose changes');
  expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
  expect(await device.listRows('client')).toHaveLength(0);
  expect(await device.listSyncOps()).toHaveLength(0);
});
