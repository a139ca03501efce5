import { createOfflineDevice, createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addClient } from '@dog-walker/test/records.ts';
import { fillField, openTab, pressControl, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { updateClient } from '../../data/clients/clientCommands.ts';
import { updateBusinessDetails } from '../../data/walker/walkerCommands.ts';

async function chooseDarkAppearance() {
  const device = await createOfflineDevice();
  await renderApp(device);
  await openTab('Settings');
  await pressControl('Dark', 'radio');
  await screen.findByRole('radio', { name: 'Dark', checked: true });
  return device;
}

test('choosing Dark changes the theme', async () => {
  await chooseDarkAppearance();

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#EDF2EE' });
});

test('choosing Dark changes the system appearance', async () => {
  const device = await chooseDarkAppearance();

  expect(device.services.systemUi.appearance).toBe('dark');
});

test('saving a form keeps a field that changed while it was open', async () => {
  const device = await createOfflineDevice();
  await renderApp(device);
  await openTab('Settings');
  await pressControl(/^Muddy Paws/);
  await fillField('Business name', 'Clean Paws');

  await device.runCommand(updateBusinessDetails, { termsDays: 30 });
  await pressControl('Save details');

  expect(await device.listRows('walker')).toMatchObject([{ businessName: 'Clean Paws', termsDays: 30 }]);
});

test('the offline badge opens Backup, which lists the pending change', async () => {
  const device = await createOfflineDevice();
  await addClient(device);
  await renderApp(device);

  await pressControl('Offline · 1 to back up');

  expect(await screen.findByText('New client: Hannah Clarke')).toBeOnTheScreen();
});

test('a rejected change can be retried from Backup', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  const { clientId } = await addClient(device);
  await syncDevices(device);
  await server.queryRows('delete from clients');
  await device.runCommand(updateClient, clientId, { vetName: 'Ashgrove' });
  await renderApp(device);

  await pressControl('Check backup');
  await pressControl('Try again');

  expect(await screen.findByText('Everything backed up')).toBeOnTheScreen();
});
