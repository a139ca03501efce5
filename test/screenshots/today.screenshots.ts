import { addBooking, addClient } from '../support/records.ts';
import { test } from './screenshotTest.ts';

test('demo day', async ({ phone, page }) => {
  await phone.openDemoAccount();
  await phone.captureScreen('today');
  await phone.pressControl('Show entry instructions');
  await phone.captureScreen('today-entry-code');
  await phone.pressControl('Hide entry instructions');
  await phone.pressControl(/^13:30, 3 dogs/);
  await phone.scrollToEnd();
  await phone.captureScreen('today-group-expanded');

  const row = await page.getByRole('button', { name: /^15:00, Rolo/ }).boundingBox();
  await page.mouse.move(row.x + row.width - 20, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 30, { steps: 10 });
  await page.mouse.up();
  await phone.captureScreen('today-swipe');
  await page.mouse.click(row.x + row.width - 30, row.y + 30);
  await phone.pressControl('Half', 'radio');
  await phone.captureScreen('today-cancel');
  await phone.pressControl('Cancel this booking');
  await phone.expectText(/^Cancelled$/);
  await phone.captureScreen('today-undo');

  await phone.pressControl('Select');
  await phone.pressControl(/^13:30, 3 dogs/);
  await phone.captureScreen('today-selection');
  await phone.pressControl('Done');
  await phone.pressControl(/^1 (visit )?not logged/);
  await phone.captureScreen('today-unlogged');
});

test('new account', async ({ phone }) => {
  await phone.openAccount();
  await phone.captureScreen('today-first-use');
  await phone.pressControl('Book a walk');
  await phone.captureScreen('booking-new-no-clients');
  await phone.pressControl('Close');
  await phone.openTab('Calendar');
  await phone.captureScreen('calendar-empty');
  await phone.openTab('Settings');
  await phone.pressControl(/^Time off/);
  await phone.captureScreen('settings-time-off-empty');
  await phone.pressControl('Back');
  await phone.pressControl(/^Price list/);
  await phone.captureScreen('settings-price-list-empty');
});

test('empty day', async ({ phone }) => {
  await phone.openAccount(async (device) => addBooking(device, await addClient(device), { date: '2027-01-14' }));
  await phone.setConditions({ isOnline: false });
  await phone.expectText('Offline');
  await phone.captureScreen('today-empty-offline');
});
