import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { checkSlugAvailability, claimBookingSlug } from '@dog-walker/mobile/data/autopilot/bookingSlug.ts';
import { listPendingRequests } from '@dog-walker/mobile/data/requests/requestQueries.ts';
import { createPriceListItem } from '@dog-walker/mobile/data/walker/priceListCommands.ts';
import { callApi, createSession } from '@dog-walker/test/apiRequests.ts';
import {
  createSubscribedDevice,
  publishBookingPage,
  receiveRequest,
  submitRequest,
} from '@dog-walker/test/autopilot.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { addBooking, addClient } from '@dog-walker/test/records.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

const mondayMornings = { workingHours: [{ weekday: 1, startTime: '10:00', endTime: '13:00' }] };
const sitValues = { service: 'sit', startDate: '2027-01-22', endDate: '2027-01-24' };

async function fetchPage(server, query = '') {
  return (await fetch(`${server.url}/b/muddy-paws${query}`)).text();
}

function listOfferedStarts(html) {
  return [...html.matchAll(/type="radio"[^>]* value="([^"]+)"/g)].map(([, start]) => start);
}

function listStoredRequests(server) {
  return server.queryRows(`select id from bookings where source = 'bookingPage'`);
}

describe('the page', () => {
  test.for([
    ['2027-03-29', ['10:00', '12:00']],
    ['2027-04-05', ['10:00', '10:30', '11:00', '11:30', '12:00']],
  ])(
    'subtracts an alternate-week series on %s when the phone has not synced for 10 weeks',
    async ([date, expectedTimes], { server }) => {
      const device = await publishBookingPage(server, mondayMornings);
      await addBooking(device, await addClient(device), { date: '2027-01-18', intervalWeeks: 2, weekdays: [1] });
      await syncDevices(device);

      server.clock.advanceTime(70 * DAY_MS);

      expect(listOfferedStarts(await fetchPage(server, `?date=${date}`))).toEqual(
        expectedTimes.map((time) => `${date}T${time}`),
      );
    },
  );

  test('never shows who is booked', async ({ server }) => {
    const device = await publishBookingPage(server, { offersGroupSpaces: true });
    await addBooking(device, await addClient(device, { addressText: '14 Alder Road' }));
    await syncDevices(device);

    expect(await fetchPage(server)).not.toMatch(/Hannah|Biscuit|Alder/);
  });

  test('shows the boarding licence number', async ({ server }) => {
    await publishBookingPage(server, { boardingLicenceNumber: 'AB/0421' });

    expect(await fetchPage(server)).toContain('Boarding licence AB/0421');
  });

  test('shows markup in the introduction as text', async ({ server }) => {
    await publishBookingPage(server, { bookingPageIntroduction: '"><script>alert(1)</script>' });

    expect(await fetchPage(server)).not.toContain('<script');
  });

  test('says "Fully booked" when no time is free', async ({ server }) => {
    await publishBookingPage(server, { workingHours: [] });

    expect(await fetchPage(server)).toContain('Fully booked');
  });

  test('says that it is closed when it is switched off', async ({ server }) => {
    await publishBookingPage(server, { isBookingPageEnabled: false });

    expect(await fetchPage(server)).toContain('Online requests are closed for now');
  });

  test.for(['nobody', '%00', 'muddy-paws/request/abc'])('answers /b/%s with a 404 page', async (path, { server }) => {
    const response = await fetch(`${server.url}/b/${path}`);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('We can’t find that page');
  });

  test('shows the first free time for invalid parameters', async ({ server }) => {
    await publishBookingPage(server);

    expect(listOfferedStarts(await fetchPage(server, '?date=abc&service=a&service=b'))[0]).toBe('2027-01-13T11:00');
  });
});

describe('a request', () => {
  test('reaches the device as a pending booking without a client', async ({ server }) => {
    const device = await publishBookingPage(server);

    await receiveRequest(server, device, {
      dogNames: 'Bertie, Sandy and Mo',
      phone: '07700 900110',
      notes: 'Friendly\0',
    });

    expect(await device.runQuery(listPendingRequests)).toMatchObject([
      {
        clientId: null,
        source: 'bookingPage',
        start: Date.parse('2027-01-14T14:00:00Z'),
        end: Date.parse('2027-01-14T15:00:00Z'),
        notes: 'Friendly',
        requester: { name: 'Nina Foster', phone: '+447700900110', dogNames: ['Bertie', 'Sandy', 'Mo'] },
      },
    ]);
  });

  test('takes the duration of its price list item', async ({ server }) => {
    const device = await publishBookingPage(server);
    const item = { name: 'Pop-in', durationMin: 20, ratePence: 1000, extraDogRatePence: null, isTracked: false };
    const priceListItemId = await device.runCommand(createPriceListItem, item);
    await syncDevices(device);

    await receiveRequest(server, device, { service: priceListItemId });

    expect(await device.runQuery(listPendingRequests)).toMatchObject([
      { priceListItemId, end: Date.parse('2027-01-14T14:20:00Z') },
    ]);
  });

  test('can be for a sit', async ({ server }) => {
    const device = await publishBookingPage(server);

    await receiveRequest(server, device, { ...sitValues, startTime: '18:00', endTime: '09:30' });

    expect(await device.runQuery(listPendingRequests)).toMatchObject([
      { type: 'sit', start: Date.parse('2027-01-22T18:00:00Z'), end: Date.parse('2027-01-24T09:30:00Z') },
    ]);
  });

  test('is refused for a sit when sits are not offered', async ({ server }) => {
    await publishBookingPage(server, { offersSits: false });

    expect((await submitRequest(server, sitValues)).html).toContain('That service is no longer offered');
  });

  test('does not hold its slot', async ({ server }) => {
    await publishBookingPage(server);

    await submitRequest(server);

    expect(listOfferedStarts(await fetchPage(server, '?date=2027-01-14'))).toContain('2027-01-14T14:00');
  });

  test('submitted twice at once makes one booking', async ({ server }) => {
    await publishBookingPage(server);

    await Promise.all([submitRequest(server), submitRequest(server)]);

    expect(await listStoredRequests(server)).toHaveLength(1);
  });

  test('submitted twice at once sends one notification', async ({ server }) => {
    await publishBookingPage(server);
    const { sessionToken } = await createSession(server);
    await callApi(server, '/push-token', { method: 'PUT', sessionToken, body: { pushToken: 'token' } });

    await Promise.all([submitRequest(server), submitRequest(server)]);

    const [request] = await listStoredRequests(server);
    expect(server.pushService.messages).toEqual([
      {
        pushToken: 'token',
        title: 'New walk request from Nina Foster',
        body: 'Bertie · Thu 14 Jan, 14:00 · 60 min',
        data: { type: 'booking_requested', bookingId: request.id },
      },
    ]);
  });

  test.for([
    ['Enter an email address like name@example.com', { email: 'nina' }],
    ['Enter your dog’s name', { dogNames: ' , ' }],
    ['Use 2,000 characters or fewer', { notes: 'a'.repeat(2001) }],
    ['that time isn’t available', { start: '2027-02-30T14:00' }],
    ['that time has just been taken', { start: '2027-01-14T16:30' }],
    ['Choose a stay of 1 to 28 nights', { ...sitValues, endDate: '9999-12-31' }],
    ['Choose a day from today to 10 Mar', { ...sitValues, startDate: '2027-01-12' }],
  ])('is refused with "%s", and keeps the input', async ([expectedMessage, values], { server }) => {
    await publishBookingPage(server);

    const { html } = await submitRequest(server, values);

    expect(html).toContain(expectedMessage);
    expect(html).toContain('value="Nina Foster"');
    expect(await listStoredRequests(server)).toEqual([]);
  });

  test('for a slot that has just been taken is offered the next free times', async ({ server }) => {
    const device = await publishBookingPage(server);
    await addBooking(device, await addClient(device), { date: '2027-01-14', time: '14:30' });
    await syncDevices(device);

    const { status, html } = await submitRequest(server);

    expect(status).toBe(422);
    expect(listOfferedStarts(html).slice(0, 3)).toEqual(['2027-01-14T15:30', '2027-01-14T16:00', '2027-01-15T09:00']);
  });

  test('is refused when its dogs do not all fit in the group', async ({ server }) => {
    const device = await publishBookingPage(server, { offersGroupSpaces: true });
    await addBooking(device, await addClient(device, { dogNames: [...'ABCDE'] }), {
      date: '2027-01-14',
      time: '14:00',
    });
    await syncDevices(device);

    expect((await submitRequest(server, { dogNames: 'Bertie & Mo' })).html).toContain('doesn’t have room for 2 dogs');
  });

  test('is rate limited after 10 from one address, and keeps the input', async ({ server }) => {
    await publishBookingPage(server);
    for (const index of range(10)) await submitRequest(server, { dogNames: `Dog ${index}` });

    const { status, html } = await submitRequest(server);

    expect(status).toBe(429);
    expect(html).toContain('value="Nina Foster"');
    expect(await listStoredRequests(server)).toHaveLength(10);
  });
});

describe('a slug', () => {
  test('is available to its owner', async ({ server }) => {
    const device = await publishBookingPage(server);

    expect(await checkSlugAvailability(device.apiClient, 'muddy-paws')).toBe(true);
  });

  test('is unavailable to another walker, in any letter case', async ({ server }) => {
    await publishBookingPage(server);
    const otherDevice = await createSignedInDevice(server, { email: 'other@example.com' });

    expect(await checkSlugAvailability(otherDevice.apiClient, 'Muddy-Paws')).toBe(false);
  });

  test('cannot be claimed by a second walker', async ({ server }) => {
    await publishBookingPage(server);
    const otherDevice = await createSubscribedDevice(server, { email: 'other@example.com' });

    await expect(claimBookingSlug(otherDevice, 'muddy-paws')).rejects.toThrow('Another walker has that link');
  });

  test('cannot be claimed without a subscription', async ({ server }) => {
    await expect(claimBookingSlug(await createSignedInDevice(server), 'muddy-paws')).rejects.toThrow(
      'The autopilot entitlement is required',
    );
  });
});
