import { DEMO_EMAIL } from '@dog-walker/dev-server/demo/demoBusiness.ts';
import { seedDemoAccount } from '@dog-walker/dev-server/demo/seedDemoAccount.ts';
import { claimBookingSlug } from '@dog-walker/mobile/data/autopilot/bookingSlug.ts';
import { acceptRequest, declineRequest } from '@dog-walker/mobile/data/requests/requestCommands.ts';
import { expect } from '@playwright/test';
import { range } from 'es-toolkit';
import {
  buyAutopilot,
  createSubscribedDevice,
  expireSubscription,
  publishBookingPage,
  receiveRequest,
  REQUESTER_EMAIL,
} from '../support/autopilot.ts';
import { visitBookingPageStates } from '../support/browser/bookingPageStates.ts';
import { createSignedInDevice, syncDevices } from '../support/devices.ts';
import { addBooking, addClient } from '../support/records.ts';
import { capturePage } from './capturePage.ts';
import { test } from './screenshotTest.ts';

test('paywall', async ({ phone }) => {
  await phone.openAccount();
  await phone.openTab('Settings');
  await phone.captureScreen('autopilot-locked');
  await phone.setConditions({ hasStorePrice: false });
  await phone.pressControl(/^Booking page/);
  await phone.captureScreen('paywall-no-price');
  await phone.setConditions({ hasStorePrice: true });
  await phone.pressControl('Try again');
  await phone.captureScreen('paywall');
  await phone.pressControl('Restore');
  await phone.captureScreen('paywall-nothing-to-restore');
  for (const purchaseResult of ['cancelled', 'pending', 'failed']) {
    await phone.setConditions({ purchaseResult });
    await phone.pressControl(/^Buy/);
    await phone.captureScreen(`paywall-${purchaseResult}`);
  }
  await phone.pressControl('Close');
  await phone.setConditions({ isOnline: false });
  await phone.pressControl(/^Booking page/);
  await phone.captureScreen('paywall-offline');

  await phone.setConditions({ isOnline: true, purchaseResult: 'purchased' });
  const confirmation = Promise.withResolvers();
  await phone.root.route('**/subscription/purchases', (route) => confirmation.promise.then(() => route.continue()));
  await phone.pressControl(/^Buy/);
  await phone.captureScreen('paywall-purchasing');
  confirmation.resolve();
  await phone.expectText(/^Renews on/);
  await phone.captureScreen('paywall-subscribed');
  await phone.pressControl('Manage subscription');
  await phone.expectText(/has ended/);
  await phone.captureScreen('paywall-lapsed');
});

test('autopilot settings', async ({ phone, server }) => {
  const otherWalker = await createSubscribedDevice(server, { email: 'other@example.com' });
  await claimBookingSlug(otherWalker, 'muddy-paws');
  const device = await phone.openAccount(buyAutopilot);
  await phone.openTab('Settings');
  await phone.pressControl(/^Booking page/);
  await phone.captureScreen('autopilot-page-first-use');
  await phone.pressControl('Set up my page');
  await phone.expectText(/^Another walker/);
  await phone.captureScreen('autopilot-page-slug-taken');
  await phone.fillField('Your link', 'muddy-paws-bristol');
  await phone.fillField('Introduction', 'Dog walks and home boarding in BS6 and BS7.');
  await phone.expectText(/is available$/);
  await phone.captureScreen('autopilot-page-editor');
  await phone.pressControl('Publish my page');
  await phone.expectText('On · taking requests');
  await phone.captureScreen('autopilot-page');
  await phone.pressControl(/^Working hours/);
  await phone.captureScreen('autopilot-working-hours');
  await phone.pressControl('Close');
  await phone.pressControl('Back');
  await phone.captureScreen('autopilot-settings');
  await phone.pressControl(/^Booking page/);
  await phone.setConditions({ isOnline: false });
  await phone.pressControl('Take requests', 'switch');
  await phone.captureScreen('autopilot-page-off');
  await phone.scrollToEnd();
  await phone.captureScreen('autopilot-page-options');
  await phone.pressControl('Back');

  await phone.pressControl(/^Calendar feed/);
  await phone.captureScreen('autopilot-feed');
  await phone.pressControl(/^Reset the link/);
  await phone.captureScreen('autopilot-feed-reset');
  await phone.pressControl('Cancel');
  await expireSubscription(device);
  await phone.setConditions({ isOnline: true });
  await phone.expectText('Autopilot has ended');
  await phone.captureScreen('autopilot-feed-lapsed');
});

test('requests', async ({ phone, server }) => {
  const device = await publishBookingPage(server);
  const household = await addClient(device, { email: 'hannah@example.com' });
  await receiveRequest(server, device, {
    phone: '07700 900110',
    notes: 'Bertie is a two-year-old cockapoo, and mad about tennis balls.',
  });
  await receiveRequest(server, device, {
    start: '2027-01-15T11:00',
    name: 'Hannah Clarke',
    email: 'hannah@example.com',
    dogNames: 'Biscuit and Pepper',
  });
  await receiveRequest(server, device, {
    service: 'sit',
    startDate: '2027-01-15',
    endDate: '2027-01-17',
    name: 'Alexandra Montgomery-Featherstonehaugh',
    email: 'alexandra.montgomery-featherstonehaugh@example.com',
    dogNames: 'Sir Wigglesworth, Lady Marmalade, Bartholomew',
  });
  await addBooking(device, household, { date: '2027-01-11', intervalWeeks: 1, weekdays: [1, 3, 5] });
  await syncDevices(device);
  await phone.openAccount();

  await phone.captureScreen('requests-today');
  await phone.openTab('Calendar');
  await phone.captureScreen('requests-calendar-week');
  await phone.pressControl('Friday 15 January');
  await phone.captureScreen('requests-calendar-day');
  await phone.pressControl(/^3 (booking )?requests/);
  await phone.captureScreen('requests-list');
  await phone.pressControl(/^Bertie/);
  await phone.captureScreen('requests-new-client');
  await phone.pressControl('Accept');
  await phone.expectText(/^Booked\./);
  await phone.captureScreen('requests-accepted');
  await phone.pressControl(/^Biscuit/);
  await phone.captureScreen('requests-slot-filled');
  await phone.pressControl('Change client');
  await phone.captureScreen('requests-change-client');
  await phone.pressControl('Close');
  await phone.pressControl('Decline');
  await phone.captureScreen('requests-decline');
  await phone.pressControl('Decline request');
  await phone.pressControl(/^Sir Wigglesworth/);
  await phone.captureScreen('requests-long-names');
  await phone.pressControl('Accept');
  await phone.expectText('No requests to answer');
  await phone.captureScreen('requests-empty');
});

test('a request at the client cap, then answered on another device', async ({ phone, server }) => {
  const device = await publishBookingPage(server);
  const bookingId = await receiveRequest(server, device);
  for (const index of range(10)) await addClient(device, { name: `Client ${index}` });
  await expireSubscription(device);
  await syncDevices(device);
  await phone.openAccount();
  await phone.pressControl('1 booking request to answer');
  await phone.expectText('If you accept');
  await phone.scrollToEnd();
  await phone.captureScreen('requests-at-cap');

  await phone.setConditions({ isOnline: false });
  await device.runCommand(declineRequest, bookingId);
  await syncDevices(device);
  await phone.setConditions({ isOnline: true });
  await phone.expectText('Request declined');
  await phone.captureScreen('requests-answered');
});

test('booking page', async ({ page, server }) => {
  await seedDemoAccount(server);
  const device = await createSignedInDevice(server, { email: DEMO_EMAIL });
  const phoneSize = page.viewportSize();
  for await (const state of visitBookingPageStates(page, server, device)) {
    await capturePage(page, `booking-page-${state}`, { fullPage: state !== 'walk' });
    if (test.info().project.name.endsWith('small')) continue;
    await page.setViewportSize({ width: 1280, height: 800 });
    await capturePage(page, `booking-page-desktop-${state}`, { fullPage: false });
    await page.setViewportSize(phoneSize);
  }
});

test('booking page with seven working days', async ({ page, server }) => {
  const workingHours = range(1, 8).map((weekday) => ({ weekday, startTime: '08:00', endTime: '18:00' }));
  await publishBookingPage(server, { workingHours });
  await page.goto(`${server.url}/b/muddy-paws?date=2027-01-19#book`);
  await capturePage(page, 'booking-page-full-week', { fullPage: false });
});

test('answer emails', async ({ page, server }) => {
  const device = await publishBookingPage(server);
  await device.runCommand(declineRequest, await receiveRequest(server, device));
  await device.runCommand(acceptRequest, await receiveRequest(server, device, { start: '2027-01-15T14:00' }), null);
  await syncDevices(device);
  await expect.poll(() => server.mailbox.listMessagesTo(REQUESTER_EMAIL)).toHaveLength(2);
  for (const { subject, html } of server.mailbox.listMessagesTo(REQUESTER_EMAIL)) {
    await page.setContent(html);
    await capturePage(page, subject.startsWith('Sorry') ? 'email-request-declined' : 'email-request-accepted');
  }
});
