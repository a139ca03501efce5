import { addBookedClient } from '../support/walks.ts';
import { test } from './screenshotTest.ts';

test('slow and failing storage', async ({ phone }) => {
  await phone.openAccount(addBookedClient);
  await phone.expectText('Start walk');
  await phone.setConditions({ isOnline: false });
  await phone.setStorageFault('stalled');
  await phone.openTab('Clients');
  await phone.captureScreen('state-loading', { isLoading: true });
  await phone.setStorageFault('failing');
  await phone.expectText('Something went wrong');
  await phone.captureScreen('state-load-failed');
  await phone.setStorageFault('none');
  await phone.pressControl('Try again');
  await phone.expectText('Hannah Clarke');

  await phone.pressControl('Add client');
  await phone.fillField('Owner’s name', 'Tom Okafor');
  await phone.setStorageFault('failing');
  await phone.pressControl('Save client');
  await phone.captureScreen('state-save-failed');
});

test('a failed action', async ({ phone }) => {
  await phone.openAccount(addBookedClient);
  await phone.expectText('Start walk');
  await phone.captureScreen('today-first-booking');
  await phone.pressControl(/^11:00, Biscuit/);
  await phone.pressControl('Cancel…');
  await phone.expectText('No charge');
  await phone.setStorageFault('failing');
  await phone.pressControl('Cancel this booking');
  await phone.captureScreen('state-action-failed');
  await phone.setStorageFault('none');
  await phone.pressControl('Retry');
  await phone.expectText('Booking cancelled');
});

test('a render error', async ({ phone }) => {
  await phone.openAccount();
  await phone.expectText('No visits today');
  // An invalid time makes Today throw while rendering.
  await phone.advanceTime(NaN);
  await phone.expectText('Something went wrong');
  await phone.captureScreen('state-recovery');
});
