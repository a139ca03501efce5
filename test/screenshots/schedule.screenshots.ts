import { test } from './screenshotTest.ts';

test('calendar', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Calendar');
  await phone.captureScreen('calendar-week');
  await phone.press('Day', 'radio');
  await phone.captureScreen('calendar-day');
  await phone.press(/^Wed 13 Jan, 13:30/);
  await phone.captureScreen('calendar-group');
  await phone.press('Close');
  await phone.press(/^Go to a date/);
  await phone.captureScreen('calendar-date-picker');
  await phone.press('Close');

  await phone.press(/^Wed 13 Jan, 11:00/);
  await phone.captureScreen('booking-detail');
  await phone.press('Edit booking');
  await phone.press(/^Start time/);
  await phone.captureScreen('booking-time-picker');
  await phone.press('Set to 11:00');
  await phone.press('30 min walk', 'radio');
  await phone.press(/^Save booking/);
  await phone.captureScreen('booking-edit-scope');
});

test('booking editor', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.press('New booking');
  await phone.press('Save booking');
  await phone.captureScreen('booking-new-error');
  await phone.press('Choose a client');
  await phone.captureScreen('booking-client-picker');
  await phone.press(/Hannah Clarke/);
  await phone.press('Every 2 weeks', 'radio');
  await phone.press('Monday', 'checkbox');
  await phone.press('Friday', 'checkbox');
  await phone.captureScreen('booking-new-repeating');
  await phone.press('Once', 'radio');
  await phone.press('Sit', 'radio');
  await phone.captureScreen('booking-new-sit');
});
