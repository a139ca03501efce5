import { test } from './screenshotTest.ts';

test('calendar', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Calendar');
  await phone.captureScreen('calendar-week');
  await phone.pressControl('Day', 'radio');
  await phone.captureScreen('calendar-day');
  await phone.pressControl(/^Wed 13 Jan, 13:30/);
  await phone.captureScreen('calendar-group');
  await phone.pressControl('Close');
  await phone.pressControl(/^Go to a date/);
  await phone.captureScreen('calendar-date-picker');
  await phone.pressControl('Close');

  await phone.pressControl(/^Wed 13 Jan, 11:00/);
  await phone.captureScreen('booking-detail');
  await phone.pressControl('Edit booking');
  await phone.pressControl(/^Start time/);
  await phone.captureScreen('booking-time-picker');
  await phone.pressControl('Set to 11:00');
  await phone.pressControl('30 min walk', 'radio');
  await phone.pressControl(/^Save booking/);
  await phone.captureScreen('booking-edit-scope');
});

test('booking editor', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.pressControl('New booking');
  await phone.pressControl('Save booking');
  await phone.captureScreen('booking-new-error');
  await phone.pressControl('Choose a client');
  await phone.captureScreen('booking-client-picker');
  await phone.pressControl(/Hannah Clarke/);
  await phone.pressControl('Every 2 weeks', 'radio');
  await phone.pressControl('Monday', 'checkbox');
  await phone.pressControl('Friday', 'checkbox');
  await phone.captureScreen('booking-new-repeating');
  await phone.pressControl('Once', 'radio');
  await phone.pressControl('Sit', 'radio');
  await phone.captureScreen('booking-new-sit');
});
