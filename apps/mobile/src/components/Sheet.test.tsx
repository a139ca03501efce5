import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { fillField, openTab, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { addBookedClient } from '@dog-walker/test/walks.ts';
import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const SHEET_TITLE = 'Cancel Biscuit, Wed 13 Jan?';

async function openCancelSheet(device) {
  await addBookedClient(device);
  await renderApp(device);
  await pressControl(/^11:00, Biscuit/);
  await pressControl('Cancel…');
  await screen.findByText(SHEET_TITLE);
}

test('the failure of a sheet’s action is shown in the sheet', async () => {
  const device = await createOfflineDevice();
  jest.spyOn(device.services, 'reportError').mockImplementation(() => {});
  await openCancelSheet(device);
  device.sqlite.exec('pragma query_only = on');

  await pressControl('Cancel this booking');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a sheet closes when a notification opens another screen', async () => {
  const device = await createOfflineDevice();
  await openCancelSheet(device);

  await act(() => device.services.notifications.openNotification({ type: 'walk_overrun' }));

  expect(await screen.findByText('That walk has finished')).toBeOnTheScreen();
  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});

test('a confirmation closes when a notification opens another screen', async () => {
  const device = await createOfflineDevice();
  await renderApp(device);
  await openTab('Clients');
  await pressControl('Add client');
  await fillField('Owner’s name', 'Hannah');
  await pressControl('Close');
  await screen.findByText('Discard your changes?');

  await act(() => device.services.notifications.openNotification({ type: 'walk_overrun' }));

  await waitFor(() => expect(screen.queryByText('Discard your changes?')).toBeNull());
});

test('the back button closes a sheet and stays on its screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCancelSheet(await createOfflineDevice());
  const [, latestListener] = addEventListener.mock.lastCall;

  await act(() => latestListener());

  expect(screen.getByRole('button', { name: 'Cancel…' })).toBeOnTheScreen();
  expect(screen.queryByText(SHEET_TITLE)).toBeNull();
});
