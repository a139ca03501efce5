import { addClient } from '../support/records.ts';
import { test } from './screenshotTest.ts';

test('settings', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Settings');
  await phone.captureScreen('settings');
  await phone.press(/^Muddy Paws/);
  await phone.captureScreen('settings-business');
  await phone.press('Close');

  await phone.press(/^Price list/);
  await phone.captureScreen('settings-price-list');
  await phone.press(/^Pop-in/);
  await phone.captureScreen('settings-price-item');
  await phone.press('Close');
  await phone.press(/^Group size/);
  await phone.captureScreen('settings-standard-rates');
  await phone.press('Close');
  await phone.press('Back');

  await phone.setConditions({ isOnline: false });
  await phone.press(/^Time off/);
  await phone.press('Add time off');
  await phone.captureScreen('settings-time-off-editor');
  await phone.press('Save time off');
  await phone.captureScreen('settings-time-off');
  await phone.press('Back');
  await phone.press(/^Sign out/);
  await phone.captureScreen('settings-sign-out');
});

test('backup', async ({ phone, page, server }) => {
  await phone.openAccount(addClient);
  await phone.openTab('Settings');
  await phone.press(/^Backup/);
  await phone.captureScreen('settings-backup');
  await phone.press('Back');

  await server.queryRows('delete from clients');
  await phone.openTab('Clients');
  await phone.press(/Hannah Clarke/);
  for (const isOnline of [true, false]) {
    await phone.setConditions({ isOnline });
    await phone.press('Edit client');
    await phone.fillField('Phone', isOnline ? '07700 900101' : '07700 900102');
    await phone.press('Save client');
    await page.waitForTimeout(1000);
  }
  await phone.press('Back');
  await phone.openTab('Settings');
  await phone.press(/^Backup/);
  await phone.captureScreen('settings-backup-rejected');
});
