import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { resetCalendarFeedUrl } from '@dog-walker/mobile/data/autopilot/resetCalendarFeedUrl.ts';
import {
  cancelBooking,
  reinstateBooking,
  skipBookings,
} from '@dog-walker/mobile/data/bookings/bookingStatusCommands.ts';
import { updateBooking, updateSeriesFrom } from '@dog-walker/mobile/data/bookings/saveBooking.ts';
import { updateClient } from '@dog-walker/mobile/data/clients/clientCommands.ts';
import { deleteClient } from '@dog-walker/mobile/data/clients/deleteClient.ts';
import { encryptEntryInstructions } from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import { updateDog } from '@dog-walker/mobile/data/dogs/dogCommands.ts';
import { createTimeOff } from '@dog-walker/mobile/data/timeOff/timeOffCommands.ts';
import { getWalker } from '@dog-walker/mobile/data/walker/walkerQueries.ts';
import { createSubscribedDevice, publishBookingPage, submitRequest } from '@dog-walker/test/autopilot.ts';
import { syncDevices } from '@dog-walker/test/devices.ts';
import { fetchCalendarEvents } from '@dog-walker/test/fetchCalendarEvents.ts';
import { addBooking, addClient, addLoggedVisit, buildPlan } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';

const mondays = { date: '2027-01-18', intervalWeeks: 1, weekdays: [1] };
const twoMondays = { ...mondays, repeatEndDate: '2027-01-25' };

async function getFeedUrl(device) {
  await syncDevices(device);
  return (await device.runQuery(getWalker)).calendarFeedUrl;
}

async function fetchEvents(device) {
  return fetchCalendarEvents(await getFeedUrl(device));
}

async function fetchEventDates(device) {
  return (await fetchEvents(device)).map((event) => event.start.slice(0, 10));
}

test('ical.js reads back commas, semicolons, backslashes, line breaks and emoji', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  const dogName = `Rex; "King", \\ ${'🐕'.repeat(30)}\nEND:VEVENT`;
  const household = await addClient(device, {
    name: 'O’Neill, Siân;\n👩‍🦰',
    phone: '+447700900101',
    addressText: 'Flat 2; rear\nBristol',
    dogNames: [dogName],
  });
  const { id } = await addBooking(device, household);

  expect(await fetchEvents(device)).toEqual([
    {
      uid: id,
      sequence: expect.any(Number),
      start: '2027-01-13T11:00:00Z',
      end: '2027-01-13T12:00:00Z',
      summary: `${dogName} · Walk`,
      location: 'Flat 2; rear, Bristol',
      description: 'O’Neill, Siân;\n👩‍🦰\n07700 900101',
    },
  ]);
});

test.for([
  { date: '2027-03-22', repeatEndDate: '2027-03-29', expected: ['2027-03-22T11:00:00Z', '2027-03-29T10:00:00Z'] },
  { date: '2027-10-25', repeatEndDate: '2027-11-01', expected: ['2027-10-25T10:00:00Z', '2027-11-01T11:00:00Z'] },
])(
  'a series stays at 11:00 in London across the clock change after $date',
  async ({ expected, ...dates }, { server }) => {
    server.clock.setTime(Date.parse(dates.date));
    const device = await createSubscribedDevice(server);
    await addBooking(device, await addClient(device), { ...mondays, ...dates });

    expect((await fetchEvents(device)).map((event) => event.start)).toEqual(expected);
  },
);

test('shows a series from 4 weeks back to 8 weeks ahead when the phone has not synced for 10 weeks', async ({
  server,
}) => {
  const device = await createSubscribedDevice(server);
  await addBooking(device, await addClient(device), { ...mondays, intervalWeeks: 2 });
  const feedUrl = await getFeedUrl(device);

  server.clock.advanceTime(70 * DAY_MS);

  expect((await fetchCalendarEvents(feedUrl)).map((event) => event.start)).toEqual([
    '2027-03-01T11:00:00Z',
    '2027-03-15T11:00:00Z',
    '2027-03-29T10:00:00Z',
    '2027-04-12T10:00:00Z',
    '2027-04-26T10:00:00Z',
    '2027-05-10T10:00:00Z',
  ]);
});

test('has the one-off bookings from 4 weeks back, however far ahead', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  const household = await addClient(device);
  for (const date of ['2026-12-15', '2026-12-16', '2027-12-24']) await addBooking(device, household, { date });

  expect(await fetchEventDates(device)).toEqual(['2026-12-16', '2027-12-24']);
});

test.for([
  [
    'moving the occurrence',
    (device, household, key) => device.runCommand(updateBooking, key, buildPlan(household, { date: '2027-01-19' })),
  ],
  [
    'changing this and future',
    (device, household, key) =>
      device.runCommand(updateSeriesFrom, key, buildPlan(household, { ...twoMondays, time: '15:00' })),
  ],
  ['renaming the dog', (device, { dogIds }) => device.runCommand(updateDog, dogIds[0], { name: 'Biccy' })],
  [
    'changing the address',
    (device, { clientId }) => device.runCommand(updateClient, clientId, { addressText: '1 New Road' }),
  ],
])('%s keeps the UID and raises SEQUENCE', async ([, applyChange], { server }) => {
  const device = await createSubscribedDevice(server);
  const household = await addClient(device);
  const key = await addBooking(device, household, twoMondays);
  const eventsBefore = await fetchEvents(device);

  await applyChange(device, household, key);

  const events = await fetchEvents(device);
  expect(events.map((event) => event.uid)).toEqual(eventsBefore.map((event) => event.uid));
  expect(events[0].sequence).toBeGreaterThan(eventsBefore[0].sequence);
});

test('SEQUENCE rises when a skipped occurrence rejoins its series', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  const key = await addBooking(device, await addClient(device), twoMondays);
  const [eventBefore] = await fetchEvents(device);
  await device.runCommand(skipBookings, [key]);

  await device.runCommand(reinstateBooking, key);

  expect((await fetchEvents(device))[0].sequence).toBeGreaterThan(eventBefore.sequence);
});

test.for([
  ['skipped', (device, key) => device.runCommand(skipBookings, [key])],
  ['cancelled', (device, key) => device.runCommand(cancelBooking, key, { fee: 'none', scope: 'single' })],
  [
    'in time off',
    (device) =>
      device.runCommand(createTimeOff, {
        clientId: null,
        startDate: '2027-01-18',
        endDate: '2027-01-18',
        skippedBookingIds: [],
      }),
  ],
])('an occurrence that is %s disappears', async ([, removeOccurrence], { server }) => {
  const device = await createSubscribedDevice(server);
  const key = await addBooking(device, await addClient(device), twoMondays);

  await removeOccurrence(device, key);

  expect(await fetchEventDates(device)).toEqual(['2027-01-25']);
});

test('keeps only the completed bookings of a deleted client', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  const household = await addClient(device);
  await addLoggedVisit(device, household, { date: '2027-01-11' });
  await addBooking(device, household, { date: '2027-01-12' });

  await device.runCommand(deleteClient, household.clientId);

  expect(await fetchEventDates(device)).toEqual(['2027-01-11']);
});

test('has no event for a pending request', async ({ server }) => {
  const device = await publishBookingPage(server);

  await submitRequest(server);

  expect(await fetchEvents(device)).toEqual([]);
});

test('has no event of another walker', async ({ server }) => {
  const otherDevice = await createSubscribedDevice(server, { email: 'other@example.com' });
  await addBooking(otherDevice, await addClient(otherDevice), mondays);
  await syncDevices(otherDevice);

  expect(await fetchEvents(await createSubscribedDevice(server))).toEqual([]);
});

test('contains neither entry instructions nor notes', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  const entryInstructions = encryptEntryInstructions(device, 'Keysafe');
  await addBooking(device, await addClient(device, { entryInstructions }), { notes: 'Keysafe' });

  const feed = await (await fetch(await getFeedUrl(device))).text();

  expect(feed).toContain('Biscuit');
  expect(feed).not.toMatch(new RegExp(`Keysafe|${entryInstructions.slice(0, 16)}`));
});

test('answers 304 to the ETag of an unchanged feed', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  await addBooking(device, await addClient(device));
  const feedUrl = await getFeedUrl(device);
  const headers = { 'if-none-match': (await fetch(feedUrl)).headers.get('etag') };

  server.clock.advanceTime(DAY_MS);

  expect((await fetch(feedUrl, { headers })).status).toBe(304);
});

test('answers 200 to the ETag of a feed that has changed', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  const headers = { 'if-none-match': (await fetch(await getFeedUrl(device))).headers.get('etag') };

  await addBooking(device, await addClient(device));

  expect((await fetch(await getFeedUrl(device), { headers })).status).toBe(200);
});

test('resetting the link replaces the URL', async ({ server }) => {
  const device = await createSubscribedDevice(server);
  const oldUrl = await getFeedUrl(device);

  await resetCalendarFeedUrl(device);

  expect((await fetch(oldUrl)).status).toBe(404);
  expect((await fetch(await getFeedUrl(device))).status).toBe(200);
});
