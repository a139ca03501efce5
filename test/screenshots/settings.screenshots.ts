import { addClient } from '../support/records.ts';
import { test } from './screenshotTest.ts';

test('settings', async ({ phone }) => {
  await phone.openDemoAccount();
  await phone.openTab('Settings');
  await phone.captureScreen('settings');
  await phone.pressControl(/^Muddy Paws/);
  await phone.captureScreen('settings-business');
  await phone.pressControl('Close');

  await phone.pressControl(/^Price list/);
  await phone.captureScreen('settings-price-list');
  await phone.pressControl(/^Pop-in/);
  await phone.captureScreen('settings-price-item');
  await phone.pressControl('Close');
  await phone.pressControl(/^Group size/);
  await phone.captureScreen('settings-standard-rates');
  await phone.pressControl('Close');
  await phone.pressControl('Back');

  await phone.setConditions({ isOnline: false });
  await phone.pressControl(/^Time off/);
  await phone.pressControl('Add time off');
  await phone.captureScreen('settings-time-off-editor');
  await phone.pressControl('Save time off');
  await phone.expectText('Time off saved');
  await phone.captureScreen('settings-time-off');
  await phone.pressControl('Back');
  await phone.pressControl(/^Sign out/);
  await phone.captureScreen('settings-sign-out');
});

test('backup', async ({ phone, page, server }) => {
  await phone.openAccount(addClient);
  await phone.openTab('Settings');
  await phone.pressControl(/^Backup/);
  await phone.captureScreen('settings-backup');
  await phone.pressControl('Back');

  await server.queryRows('delete from clients');
  await phone.openTab('Clients');
  await phone.pressControl(/Hannah Clarke/);
  for (const isOnline of [true, false]) {
    await phone.setConditions({ isOnline });
    await phone.pressControl('Edit client');
    await phone.fillField('Phone', isOnline ? '07700 900101' : '07700 900102');
    await phone.pressControl('Save client');
    await page.waitForTimeout(1000);
  }
  await phone.pressControl('Back');
  await phone.openTab('Settings');
  await phone.pressControl(/^Backup/);
  await phone.captureScreen('settings-backup-rejected');
});
