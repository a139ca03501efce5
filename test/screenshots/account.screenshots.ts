import { randomUUID } from 'node:crypto';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { recordPayment } from '@dog-walker/mobile/data/payments/paymentCommands.ts';
import { callApi } from '../support/apiRequests.ts';
import { createSignedInDevice, WALKER_EMAIL } from '../support/devices.ts';
import { addBooking, addClient } from '../support/records.ts';
import { test } from './screenshotTest.ts';

const OWNER_NAMES = ['Priya Shah', 'Marta Nowak', 'Tom Okafor', 'Alexandra Featherstonehaugh-Cholmondeley'];

const CLIENT_CSV = `My clients 2027
Owner,Mobile,Email,Dogs,Price,Owes,Key safe,Usual days
Hannah Clarke,7700900101,hannah@example.com,Biscuit & Pepper,£15,30,4821,Mon Wed
Siân Evans,07700 900102,sian at example,Rolo,12.50,-10,,Tue
Priya Shah,07700 900103,,Mabel,,,,
,07700 900104,,Ziggy,,,,
Bartholomew Featherstonehaugh-Cholmondeley,,bartholomew.featherstonehaugh@example.com,"Sir Wigglesworth, Lady Marmalade, Captain Crumpet",ask,,,
${['Amy', 'Ben', 'Cal', 'Dev', 'Eve'].map((name) => `${name} Hill,,,Bo,,,,`).join('\n')}`;

async function chooseFile({ phone, page }, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await phone.pressControl('Choose a CSV file');
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function addIncome(device) {
  for (const [clientIndex, name] of OWNER_NAMES.entries()) {
    const household = await addClient(device, { name });
    await addBooking(device, household, { date: '2027-01-20' });
    for (let weekIndex = 0; weekIndex < 50; weekIndex++) {
      await device.runCommand(recordPayment, {
        clientId: household.clientId,
        amountPence: 1500 * (9 - clientIndex + (weekIndex % 5) - Math.floor(weekIndex / 10)),
        paymentDate: addDays('2027-01-12', -7 * weekIndex - clientIndex),
        method: clientIndex === 2 ? 'cash' : 'bankTransfer',
      });
    }
  }
}

async function openSettingsRow(phone, name) {
  await phone.openTab('Settings');
  await phone.pressControl(name);
}

test('income', async ({ phone }) => {
  await phone.openAccount(addIncome);
  await openSettingsRow(phone, /^Import and export/);
  await phone.pressControl(/^For your accountant/);
  await phone.captureScreen('income');
  await phone.pressControl('Previous tax year');
  await phone.captureScreen('income-previous-year');
  await phone.pressControl('Next tax year');
  for (const breakdown of ['month', 'client', 'method']) {
    await phone.pressControl(`By ${breakdown}`, 'radio');
    await phone.scrollToEnd();
    await phone.captureScreen(`income-by-${breakdown}`);
  }
  await phone.pressControl('Share with your accountant');
  await phone.captureScreen('income-share');
});

test('export', async ({ phone }) => {
  await phone.openAccount();
  await phone.openTab('Settings');
  await phone.expectText('Your data');
  await phone.scrollToEnd();
  await phone.captureScreen('account-settings');
  await phone.pressControl(/^Import and export/);
  await phone.captureScreen('export');
  await phone.pressControl(/^For your accountant/);
  await phone.captureScreen('income-empty');
  await phone.pressControl('Back');
  await phone.setConditions({ unlockResult: 'failed' });
  await phone.pressControl('Include entry instructions', 'switch');
  await phone.pressControl('Export everything');
  await phone.captureScreen('export-not-unlocked');
});

test('import', async ({ phone, page }) => {
  await phone.openAccount(async (device) => {
    for (const name of OWNER_NAMES) await addClient(device, { name });
  });
  await openSettingsRow(phone, /^Import and export/);
  await phone.pressControl(/^Import clients/);
  await phone.captureScreen('import');
  await chooseFile({ phone, page }, 'Clients.xlsx', 'PK');
  await phone.captureScreen('import-workbook');
  await chooseFile({ phone, page }, 'list.csv', 'Hannah Clarke,Biscuit,07700 900101');
  await phone.captureScreen('import-no-headings');
  await phone.pressControl('Change file');

  await chooseFile({ phone, page }, 'My clients.csv', CLIENT_CSV);
  await phone.captureScreen('import-preview');
  await phone.pressControl('3 problems', 'radio');
  await phone.captureScreen('import-problems');
  await phone.pressControl('Columns', 'radio');
  await phone.captureScreen('import-columns');
  await phone.pressControl(/^Mobile/);
  await phone.captureScreen('import-column-meaning');
  await phone.pressControl('Close');
  await phone.pressControl('Add 6 clients');
  await phone.captureScreen('import-done');
});

test('devices', async ({ phone, server }) => {
  await phone.openAccount();
  const code = await server.createSignInCode(WALKER_EMAIL);
  const deviceName = 'Samantha’s Galaxy Tab S10 Ultra in the kitchen';
  await callApi(server, '/auth/verify', { body: { email: WALKER_EMAIL, code, deviceId: randomUUID(), deviceName } });

  await phone.setConditions({ isOnline: false });
  await openSettingsRow(phone, /^Signed-in devices/);
  await phone.captureScreen('account-devices-offline');
  await phone.setConditions({ isOnline: true });
  await phone.pressControl('Try again');
  await phone.captureScreen('account-devices');
  await phone.pressControl('Sign out Preview phone');
  await phone.captureScreen('account-devices-sign-out');
  await phone.pressControl('Sign it out');
  await phone.fillField('Next invoice number', '46');
  await phone.captureScreen('account-take-over');
  await phone.pressControl('Take over numbering');
  await phone.expectText('Invoice numbers end in C');
  await phone.captureScreen('account-take-over-done');
});

test('deletion in the app', async ({ phone, server }) => {
  await phone.openAccount();
  await openSettingsRow(phone, /^Delete account/);
  await phone.captureScreen('account-delete');
  await phone.setConditions({ isOnline: false });
  await phone.captureScreen('account-delete-offline');
  await phone.setConditions({ isOnline: true });
  await phone.pressControl('Email me a code');
  await phone.fillField('Code from the email', '123456');
  server.clock.advanceTime(11 * 60_000);
  await phone.pressControl('Delete my account');
  await phone.captureScreen('account-delete-code');
  await phone.pressControl('Send a new code');
  await phone.expectText('A new code is on its way.');
  await phone.fillField('Code from the email', server.mailbox.readSignInCode(WALKER_EMAIL));
  await phone.pressControl('Delete my account');
  await phone.expectText('Your account and all its records have been deleted.');
  await phone.captureScreen('account-deleted');
});

test('deletion on the web', async ({ phone, page, server }) => {
  await createSignedInDevice(server);
  await page.goto(`${server.url}/delete-account`);
  await phone.captureScreen('account-web');
  await phone.fillField('The email address you sign in with', WALKER_EMAIL);
  await phone.pressControl('Email me a code');
  await phone.fillField('Code from the email', '12');
  await phone.pressControl('Delete my account');
  await phone.captureScreen('account-web-code');
  await phone.fillField('Code from the email', server.mailbox.readSignInCode(WALKER_EMAIL));
  await phone.pressControl('Delete my account');
  await phone.captureScreen('account-web-done');
  await page.goto('about:blank');
  await page.setContent(server.mailbox.messages.at(-1).html);
  await phone.captureScreen('account-email');
});
