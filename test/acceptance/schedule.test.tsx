import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createOfflineDevice } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { openTab, pressControl, renderApp } from '../support/renderApp.tsx';

function countCalendarBlocks() {
  return screen.queryAllByRole('button', { name: /, Biscuit$/ }).length;
}

test('acceptance 3: an alternate-week series from 6 January has none in the next week and 3 in the one after', async () => {
  const device = await createOfflineDevice({ time: Date.parse('2025-01-06T08:00:00Z') });
  await addClient(device);
  await renderApp(device);
  await openTab('Calendar');
  await pressControl('New booking');
  await pressControl('Every 2 weeks', 'radio');
  await pressControl('Wednesday', 'checkbox');
  await pressControl('Friday', 'checkbox');
  await pressControl(/^Save booking/);
  await waitFor(() => expect(countCalendarBlocks()).toBe(3));

  await pressControl('Next week');
  await screen.findByRole('button', { name: /13–19 Jan 2025$/ });
  await screen.findByText(/^Nothing booked this week/);
  expect(countCalendarBlocks()).toBe(0);

  await pressControl('Next week');
  await screen.findByRole('button', { name: /20–26 Jan 2025$/ });
  await waitFor(() => expect(countCalendarBlocks()).toBe(3));
});
