import { updateBookingPage } from '@dog-walker/mobile/data/autopilot/bookingPageCommands.ts';
import { createTimeOff } from '@dog-walker/mobile/data/timeOff/timeOffCommands.ts';
import { REQUESTER_EMAIL } from '../autopilot.ts';
import { syncDevices } from '../devices.ts';
import { addBooking, addClient } from '../records.ts';

export async function fillRequestForm(page) {
  await page.getByLabel('Your name').fill('Nina Foster');
  await page.getByLabel('Email').fill(REQUESTER_EMAIL);
  await page.getByLabel('Address and postcode').fill('12 Berkeley Road, Bristol BS7 8HF');
  await page.getByLabel('Your dog’s name').fill('Bertie');
}

/** Takes `page` through every state of the published page of `device`, then the legal pages, and yields each name. */
export async function* visitBookingPageStates(page, server, device) {
  const pageUrl = `${server.url}/b/muddy-paws`;
  async function followControl(role, name) {
    await Promise.all([page.waitForEvent('load'), page.getByRole(role, { name }).click()]);
  }

  await page.goto(pageUrl);
  yield 'walk';
  await followControl('link', /^Sit/);
  yield 'sit-start';
  await followControl('link', 'Friday 22 January');
  yield 'sit-end';
  await followControl('link', 'Monday 25 January');
  yield 'sit-form';

  await page.goto(`${pageUrl}?date=2027-01-19`);
  await page.getByRole('radio', { name: '15:00' }).check();
  await followControl('button', 'Request Tue 19 Jan, 15:00');
  yield 'form';
  await fillRequestForm(page);
  await page.getByLabel('Phone').fill('0770');
  await followControl('button', 'Send request');
  yield 'field-error';

  await addBooking(device, await addClient(device), { date: '2027-01-19', time: '15:00' });
  await syncDevices(device);
  await page.getByLabel('Phone').fill('07700 900110');
  await followControl('button', 'Send request');
  yield 'slot-taken';
  await page.getByRole('radio', { name: 'Tue 19 Jan, 16:00' }).check();
  await followControl('button', 'Send request');
  await page.getByRole('heading', { name: 'Request sent' }).waitFor();
  yield 'sent';

  await device.runCommand(createTimeOff, {
    clientId: null,
    startDate: '2027-01-13',
    endDate: '2027-04-30',
    skippedBookingIds: [],
  });
  await syncDevices(device);
  await page.goto(pageUrl);
  yield 'fully-booked';
  await device.runCommand(updateBookingPage, { isBookingPageEnabled: false });
  await syncDevices(device);
  await page.reload();
  yield 'switched-off';
  await page.goto(`${server.url}/b/nobody`);
  yield 'unknown';

  for (const name of ['terms', 'privacy']) {
    await page.goto(`${server.url}/${name}`);
    yield name;
  }
}
