import { createSubscribedDevice, publishBookingPage } from '@dog-walker/test/autopilot.ts';
import { openTab, pressControl, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getWalker } from '../../data/walker/walkerQueries.ts';

async function openSetting(device, name) {
  await renderApp(device);
  await openTab('Settings');
  await pressControl(name);
}

test('publishing claims the suggested slug, switches the page on and registers for notifications', async () => {
  const server = await startServer();
  await openSetting(await createSubscribedDevice(server), /^Booking page/);
  await pressControl('Set up my page');

  await pressControl('Publish my page');

  await waitFor(async () =>
    expect(await server.queryRows('select * from walkers')).toMatchObject([
      { bookingSlug: 'muddy-paws', isBookingPageEnabled: true, pushToken: expect.any(String) },
    ]),
  );
});

test('a slug of another walker is reported before saving', async () => {
  const server = await startServer();
  await publishBookingPage(server);
  await openSetting(await createSubscribedDevice(server, { email: 'other@example.com' }), /^Booking page/);

  await pressControl('Set up my page');

  expect(await screen.findByText(/^Another walker has that link/)).toBeOnTheScreen();
});

test('a working day can be added offline', async () => {
  const device = await publishBookingPage(await startServer());
  device.setOnline(false);
  await openSetting(device, /^Booking page/);
  await pressControl(/^Working hours/);

  await pressControl('Saturday', 'checkbox');
  await pressControl('Save hours');

  expect(await screen.findByText('Mon–Sat 09:00–17:00')).toBeOnTheScreen();
});

test('Share passes the URL of the page to the share sheet', async () => {
  const server = await startServer();
  const device = await publishBookingPage(server);
  await openSetting(device, /^Booking page/);

  await pressControl('Share');

  expect(device.services.sharing.history.getState().sharedTexts).toEqual([
    `See when I’m free and book with Muddy Paws: ${server.url}/b/muddy-paws`,
  ]);
});

test('"Add to my calendar" opens the webcal URL in the calendar of the platform', async () => {
  const device = await createSubscribedDevice(await startServer());
  const webcalUrl = (await device.runQuery(getWalker)).calendarFeedUrl.replace('http:', 'webcal:');
  await openSetting(device, /^Calendar feed/);

  await pressControl('Add to my calendar');

  expect(device.services.linking.history.getState().openedUrls).toEqual([
    Platform.select({
      ios: webcalUrl,
      android: `https://calendar.google.com/calendar/r?cid=${encodeURIComponent(webcalUrl)}`,
    }),
  ]);
});
