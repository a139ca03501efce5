import { deleteClient } from '@dog-walker/mobile/data/clients/deleteClient.ts';
import { encryptEntryInstructions } from '@dog-walker/mobile/data/clients/entryInstructions.ts';
import { range } from 'es-toolkit';
import { syncDevices } from '../support/devices.ts';
import { addClient } from '../support/records.ts';
import { test } from './screenshotTest.ts';

test('demo clients', async ({ phone, page }) => {
  await phone.openDemoAccount();
  await phone.openTab('Clients');
  await phone.captureScreen('clients-list');
  await page.getByRole('searchbox').fill('zebra');
  await phone.captureScreen('clients-no-matches');
  await phone.pressControl('Clear search');

  await phone.pressControl(/Hannah Clarke/);
  await phone.captureScreen('clients-detail');
  await phone.pressControl('Show entry instructions');
  await page.getByRole('button', { name: 'Edit entry instructions' }).scrollIntoViewIfNeeded();
  await phone.captureScreen('clients-detail-revealed');
  await phone.pressControl('Edit entry instructions');
  await phone.captureScreen('clients-entry-editor');
  await phone.pressControl('Close');

  await phone.pressControl(/^Pepper/);
  await phone.captureScreen('clients-dog-editor');
  await phone.pressControl('Add photo');
  await phone.captureScreen('clients-dog-photo-sheet');
  await phone.pressControl('Take a photo');
  await phone.expectText('Change photo');
  await phone.pressControl('Close');
  await phone.captureScreen('clients-dog-discard');
  await phone.pressControl('Keep editing');
  await phone.pressControl('No longer walking Pepper?');
  await phone.captureScreen('clients-dog-archive');
  await phone.pressControl('Not now');
  await phone.pressControl('Save dog');

  await phone.expectText('Recent visits');
  await phone.scrollToEnd();
  await phone.captureScreen('clients-detail-end');
  await phone.pressControl('Delete client');
  await phone.captureScreen('clients-delete');
  await phone.pressControl('Delete client');
  await phone.pressControl('1 deleted client');
  await phone.captureScreen('clients-deleted-list');
});

test('first client', async ({ phone }) => {
  await phone.openAccount();
  await phone.openTab('Clients');
  await phone.captureScreen('clients-empty');
  await phone.pressControl('Add client');
  await phone.fillField('Phone', '123');
  await phone.pressControl('Save client');
  await phone.captureScreen('clients-new-errors');
  await phone.pressControl('Choose from contacts');
  await phone.captureScreen('clients-new');
  await phone.fillField('Opening balance', '45');
  await phone.scrollToEnd();
  await phone.captureScreen('clients-new-end');
  await phone.pressControl('Save client');
  await phone.pressControl('Open');
  await phone.captureScreen('clients-detail-no-dogs');
  await phone.pressControl('Add dog');
  await phone.fillField('Name', 'Juno');
  await phone.captureScreen('clients-dog-new');
  await phone.pressControl('Date of birth', 'radio');
  await phone.pressControl(/^Born/);
  await phone.captureScreen('clients-dog-birth-date');
  await phone.pressControl('Close');
  await phone.fillField('Medical notes', 'Epilepsy: one tablet with lunch. Ring the vet if a fit lasts two minutes.');
  await phone.fillField('Temperament', 'Nervous of bikes');
  await phone.pressControl('Save dog');
  await phone.expectText('Age 1');
  await phone.captureScreen('clients-detail-medical-notes');
  await phone.pressControl(/^Juno/);
  await phone.pressControl('Added by mistake? Delete');
  await phone.captureScreen('clients-dog-delete');
  await phone.pressControl('Delete Juno');
  await phone.expectText('No dogs yet');
});

test('long names and the cap', async ({ phone }) => {
  const name = 'Alexandra Montgomery-Featherstonehaugh';
  const otherDevice = await phone.openAccount(async (device) => {
    await addClient(device, {
      name,
      dogNames: ['Sir Barksalot the Third', 'Lady Wigglebottom', 'Bartholomew'],
      openingBalancePence: -124_500,
    });
    for (const index of range(9)) await addClient(device, { name: `Client ${index + 1}` });
  });
  await phone.openTab('Clients');
  await phone.captureScreen('clients-long-names');
  await phone.pressControl('Add client');
  await phone.expectText(/^Buy/);
  await phone.captureScreen('paywall-at-cap');
  await phone.pressControl('Close');
  await phone.pressControl(new RegExp(name));
  await phone.captureScreen('clients-detail-long-names');
  await phone.pressControl('Delete client');
  await phone.captureScreen('clients-delete-long-names');
  await phone.pressControl('Close');

  const client = (await otherDevice.listRows('client')).find((row) => row.name === name);
  await otherDevice.runCommand(deleteClient, client.id);
  await syncDevices(otherDevice);
  await phone.setConditions({ isOnline: false });
  await phone.setConditions({ isOnline: true });
  await phone.expectText('no longer here');
  await phone.captureScreen('clients-detail-deleted-elsewhere');
});

test('denied permissions', async ({ phone }) => {
  await phone.openAccount((device) =>
    addClient(device, { entryInstructions: encryptEntryInstructions(device, '4827') }),
  );
  await phone.setConditions({ areContactsAllowed: false, isCameraAllowed: false, unlockResult: 'noScreenLock' });
  await phone.openTab('Clients');
  await phone.pressControl('Add client');
  await phone.pressControl('Choose from contacts');
  await phone.captureScreen('clients-contacts-denied');
  await phone.pressControl('Close');
  await phone.pressControl(/^Hannah Clarke/);
  await phone.pressControl('Show entry instructions');
  await phone.captureScreen('clients-no-screen-lock');
  await phone.pressControl(/^Biscuit/);
  await phone.pressControl('Add photo');
  await phone.pressControl('Take a photo');
  await phone.captureScreen('clients-camera-denied');
});
