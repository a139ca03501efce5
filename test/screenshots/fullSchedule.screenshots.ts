import { DAY_MS, HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { addFullSchedule } from './addFullSchedule.ts';
import { test } from './screenshotTest.ts';

test('a full schedule', async ({ phone }) => {
  await phone.openAccount(addFullSchedule);
  await phone.captureScreen('today-full');
  await phone.scrollToEnd();
  await phone.captureScreen('today-full-end');
  await phone.press('Pick-ups');
  await phone.press('Show entry instructions for Biscuit & Pepper');
  await phone.press(/^Biscuit & Pepper/);
  await phone.captureScreen('pick-ups-full');
  await phone.press('Add a dog');
  await phone.press('Choose a client');
  await phone.root.getByRole('searchbox').fill('zebra');
  await phone.captureScreen('booking-client-picker-no-matches');
  await phone.press('Clear search');
  await phone.press(/^Ada Byrne/);
  await phone.expectText('Your limit is 6');
  await phone.captureScreen('booking-new-over-capacity');
  await phone.fillField('Usual rate, per dog', '1.999');
  await phone.press('Save booking');
  await phone.captureScreen('booking-new-rate-error');
  await phone.press('Close');
  await phone.press('Discard');
  await phone.press('Back');

  await phone.openTab('Clients');
  await phone.captureScreen('clients-full');

  await phone.openTab('Calendar');
  await phone.captureScreen('calendar-full-week');
  await phone.press('Next week');
  await phone.captureScreen('calendar-full-time-off');
  await phone.press('Go to today');
  await phone.advanceTime(4 * HOUR_MS);
  await phone.press('Day', 'radio');
  await phone.captureScreen('calendar-full-day');

  await phone.openTab('Today');
  await phone.scrollToStart();
  await phone.captureScreen('today-full-afternoon');
  await phone.advanceTime(8 * DAY_MS);
  await phone.expectText('You’re off until');
  await phone.captureScreen('today-time-off');
  await phone.press(/visits not logged yet$/);
  await phone.captureScreen('today-unlogged-full');
  await phone.press(/^Log all/);
  await phone.expectText('All caught up');
  await phone.captureScreen('today-unlogged-empty');
});
