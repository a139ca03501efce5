import { demoClients } from '@dog-walker/dev-server/demo/demoBusiness.ts';
import { addBooking, addClient } from '../support/records.ts';
import { test } from './screenshotTest.ts';

test('demo day', async ({ phone, page }) => {
  await phone.openDemoAccount();
  await phone.captureScreen('today');
  await phone.press('Show entry instructions');
  await phone.captureScreen('today-entry-code');
  await phone.press('Hide entry instructions');
  await phone.press(/^13:30, 3 dogs/);
  await phone.scrollToEnd();
  await phone.captureScreen('today-group-expanded');

  const row = await page.getByRole('button', { name: /^15:00, Rolo/ }).boundingBox();
  await page.mouse.move(row.x + row.width - 20, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 40, row.y + 30, { steps: 10 });
  await page.mouse.up();
  await phone.captureScreen('today-swipe');
  await page.mouse.click(row.x + row.width - 30, row.y + 30);
  await phone.press('Half', 'radio');
  await phone.captureScreen('today-cancel');
  await phone.press('Cancel this booking');
  await phone.captureScreen('today-undo');

  await phone.press('Select');
  await phone.press(/^13:30, 3 dogs/);
  await phone.captureScreen('today-selection');
  await phone.press('Done');
  await phone.press('1 visit not logged yet');
  await phone.captureScreen('today-unlogged');
});

test('busy day', async ({ phone }) => {
  await phone.openAccount(async (device) => {
    for (const [clientKey, time] of Object.entries({
      ada: '08:00',
      hannah: '11:00',
      priya: '11:00',
      sian: '11:00',
      marta: '11:00',
      tom: '11:00',
      george: '14:00',
      imogen: '14:00',
    })) {
      await addBooking(device, await addClient(device, { ...demoClients[clientKey], entryInstructions: null }), {
        time,
      });
    }
  });
  await phone.captureScreen('today-group-next');
});

test('empty day', async ({ phone }) => {
  await phone.openAccount(async (device) => addBooking(device, await addClient(device), { date: '2027-01-14' }));
  await phone.setConditions({ isOnline: false });
  await phone.captureScreen('today-empty-offline');
});
