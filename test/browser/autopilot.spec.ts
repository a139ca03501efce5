import { expect } from '@playwright/test';
import { sum } from 'es-toolkit';
import { publishBookingPage, REQUESTER_EMAIL } from '../support/autopilot.ts';
import { fillRequestForm, visitBookingPageStates } from '../support/browser/bookingPageStates.ts';
import { openPreview, test } from '../support/browser/browserTest.ts';
import { listAccessibilityViolations } from '../support/browser/listAccessibilityViolations.ts';
import { createSignedInDevice, WALKER_EMAIL } from '../support/devices.ts';
import { fetchCalendarEvents } from '../support/fetchCalendarEvents.ts';

test('a request made without JavaScript becomes a booking, a calendar event and an email', async ({
  page,
  browser,
  server,
}) => {
  await createSignedInDevice(server);
  const phone = await openPreview(page, server);
  const ownerPage = await browser.newPage({ javaScriptEnabled: false });
  const slot = ownerPage.getByRole('radio', { name: '14:00' });

  await test.step('subscribe', async () => {
    await phone.signIn(server, WALKER_EMAIL);
    await phone.openTab('Settings');
    await phone.pressControl(/^Booking page/);
    await phone.pressControl('Buy · £6.99 a month');
    await phone.expectText('You’re on Autopilot');
  });

  await test.step('publish the page', async () => {
    await phone.pressControl(/^Your own booking page/);
    await phone.pressControl('Set up my page');
    await phone.pressControl('Publish my page');
    await expect.poll(async () => (await fetch(`${server.url}/b/muddy-paws`)).status).toBe(200);
  });

  await test.step('request a slot as an owner', async () => {
    await ownerPage.goto(`${server.url}/b/muddy-paws`);
    await ownerPage.getByRole('link', { name: /^Thu 14/ }).click();
    await slot.check();
    await ownerPage.getByRole('button', { name: 'Request Thu 14 Jan, 14:00' }).click();
    await fillRequestForm(ownerPage);
    await ownerPage.getByRole('button', { name: 'Send request' }).click();
    await expect(ownerPage.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  });

  await test.step('accept it in the app', async () => {
    await page.getByRole('button', { name: 'Restart the app' }).click();
    await phone.pressControl('1 booking request to answer');
    await phone.pressControl('Accept');
    await phone.expectText('Booked. We’ll email Nina now.');
  });

  await test.step('see the answer in the inbox', async () => {
    await expect
      .poll(() => server.mailbox.listMessagesTo(REQUESTER_EMAIL))
      .toMatchObject([{ subject: 'Your walk is booked: Thu 14 Jan, 14:00 · 60 min' }]);
  });

  await test.step('see the slot gone', async () => {
    await ownerPage.goto(`${server.url}/b/muddy-paws?date=2027-01-14`);
    await expect(ownerPage.getByRole('radio', { name: '15:00' })).toBeVisible();
    await expect(slot).toHaveCount(0);
  });

  await test.step('see the booking in the feed', async () => {
    const [{ calendarFeedUrl }] = await server.queryRows('select "calendarFeedUrl" from walkers');
    expect(await fetchCalendarEvents(calendarFeedUrl)).toMatchObject([
      { summary: 'Bertie · Walk', start: '2027-01-14T14:00:00Z' },
    ]);
  });
  await ownerPage.close();
});

for (const [layout, viewport] of Object.entries({
  phone: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
})) {
  test(`axe-core finds no violation on the booking and legal pages on a ${layout}, in light or dark`, async ({
    page,
    server,
  }) => {
    const device = await publishBookingPage(server, { boardingLicenceNumber: 'AB/0421' });
    await page.setViewportSize(viewport);

    for await (const state of visitBookingPageStates(page, server, device)) {
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        expect.soft(await listAccessibilityViolations(page), `${state}, ${colorScheme}`).toEqual([]);
      }
    }
  });
}

test('the booking page is under 100 KB with its fonts, before compression', async ({ page, server }) => {
  await publishBookingPage(server);
  const bodies = [];
  page.on('response', (response) => bodies.push(response.body()));

  await page.goto(`${server.url}/b/muddy-paws`, { waitUntil: 'networkidle' });

  expect(sum((await Promise.all(bodies)).map((body) => body.length))).toBeLessThan(100_000);
});
