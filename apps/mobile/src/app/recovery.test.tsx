import { createOfflineDevice } from '@dog-walker/test/devices.ts';
import { openTab, pressControl, renderApp } from '@dog-walker/test/renderApp.tsx';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

/** Opens the Calendar with an invalid time, which makes it throw a RangeError while rendering. */
async function causeRenderError() {
  const device = await createOfflineDevice();
  const reportError = jest.spyOn(device.services, 'reportError').mockImplementation(() => {});
  await renderApp(device);
  await screen.findByText('No visits today');
  const getTime = jest.spyOn(device.clock, 'getTime').mockReturnValue(NaN);
  // React logs each error that a boundary catches.
  console.error.mockImplementationOnce(() => {});

  await openTab('Calendar');

  getTime.mockRestore();
  console.error.mockClear();
  return reportError;
}

test('a render error shows the recovery screen', async () => {
  await causeRenderError();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('a render error is reported', async () => {
  const reportError = await causeRenderError();

  expect(reportError.mock.calls).toMatchObject([[{ name: 'RangeError' }, {}]]);
});

test('"Try again" recovers from a render error', async () => {
  await causeRenderError();

  await pressControl('Try again');

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
});
