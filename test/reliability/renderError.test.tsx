import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createOfflineDevice } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { openTab, pressControl, renderApp } from '../support/renderApp.tsx';

test('a render error shows a recovery screen, from which the app starts again', async () => {
  const device = await createOfflineDevice();
  device.services.reportError = jest.fn();
  await addClient(device);
  await renderApp(device);
  await openTab('Clients');
  await screen.findByText('Hannah Clarke');
  // A blob in a text column makes Client detail throw while it renders. React logs that error.
  device.sqlite.exec(`update clients set addressText = x'00'`);
  console.error.mockImplementation(() => {});

  await pressControl(/Hannah Clarke/);
  await pressControl('Try again');

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
  expect(device.services.reportError).toHaveBeenCalledWith(expect.any(TypeError), {
    componentStack: expect.any(String),
  });
  console.error.mockClear();
});
