import { DAY_MS, HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { addFullSchedule } from './addFullSchedule.ts';
import { test } from './screenshotTest.ts';

test('a full schedule', async ({ phone }) => {
  await phone.openAccount(addFullSchedule);
  await phone.captureScreen('today-full');
  await phone.scrollToEnd();
  await phone.captureScreen('today-full-end');
  await phone.pressControl('Pick-ups');
  await phone.pressControl('Show entry instructions for Biscuit & Pepper');
  await phone.pressControl(/^Biscuit & Pepper/);
  await phone.captureScreen('pick-ups-full');
  await phone.pressControl('Add a dog');
  await phone.pressControl('Choose a client');
  await phone.root.getByRole('searchbox').fill('zebra');
  await phone.captureScreen('booking-client-picker-no-matches');
  await phone.pressControl('Clear search');
  await phone.pressControl(/^Ada Byrne/);
  await phone.expectText('Your limit is 6');
  await phone.captureScreen('booking-new-over-capacity');
  await phone.fillField('Usual rate, per dog', '1.999');
  await phone.pressControl('Save booking');
  await phone.captureScreen('booking-new-rate-error');
  await phone.pressControl('Close');
  await phone.pressControl('Discard');
  await phone.pressControl('Back');

  await phone.openTab('Clients');
  await phone.captureScreen('clients-full');

  await phone.openTab('Settings');
  await phone.pressControl(/^Time off/);
  await phone.pressControl('Add time off');
  await phone.pressControl(/^Skip Bento/, 'checkbox');
  await phone.captureScreen('settings-time-off-bookings');
  await phone.pressControl('Close');
  await phone.pressControl('Discard');
  await phone.pressControl('Back');

  await phone.openTab('Calendar');
  await phone.captureScreen('calendar-full-week');
  await phone.pressControl(/^Wed 13 Jan, 14:30/);
  await phone.captureScreen('calendar-overlapping-walks');
  await phone.pressControl('Close');
  await phone.pressControl('Next week');
  await phone.captureScreen('calendar-full-time-off');
  for (let weekCount = 0; weekCount < 4; weekCount++) await phone.pressControl('Previous week');
  await phone.captureScreen('calendar-other-year');
  await phone.pressControl('Go to today');
  await phone.advanceTime(4 * HOUR_MS);
  await phone.pressControl('Day', 'radio');
  await phone.captureScreen('calendar-full-day');

  await phone.openTab('Today');
  await phone.scrollToStart();
  await phone.captureScreen('today-full-afternoon');
  await phone.advanceTime(8 * DAY_MS);
  await phone.expectText('You’re off until');
  await phone.captureScreen('today-time-off');
  await phone.pressControl(/visits not logged yet$/);
  await phone.captureScreen('today-unlogged-full');
  await phone.pressControl(/^Log all/);
  await phone.expectText('All caught up');
  await phone.captureScreen('today-unlogged-empty');
});
