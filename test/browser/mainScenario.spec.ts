import { expect } from '@playwright/test';
import { openPreview, test } from '../support/browser/browserTest.ts';

test('a walk that is logged and invoiced offline reaches a second device', async ({ page, browser, server }) => {
  const phone = await openPreview(page, server);

  await test.step('sign in and set up the business', async () => {
    await phone.signIn(server, 'sam@example.com');
    await phone.fillField('Business name', 'Muddy Paws');
    await phone.fillField('Your name', 'Sam Reed');
    await phone.fillField('Your phone', '07700 900123');
    await phone.fillField('Trading address', '3 Orchard Lane, Bristol');
    await phone.fillField('Walk, per dog', '12');
    await phone.fillField('Sit, per night', '35');
    await phone.pressControl('Start walking');
  });

  await test.step('add a client with two dogs at £15', async () => {
    await phone.openTab('Clients');
    await phone.pressControl('Add client');
    await phone.fillField('Owner’s name', 'Hannah Clarke');
    await phone.fillField('Dog’s name', 'Biscuit');
    await phone.pressControl('Add another dog');
    await phone.fillField('Dog 2’s name', 'Pepper');
    await phone.fillField('Walk, per dog', '15');
    await phone.pressControl('Save client');
  });

  await test.step('book a walk', async () => {
    await phone.openTab('Today');
    await phone.pressControl('New booking');
    await phone.pressControl('Save booking · £30.00');
  });

  await test.step('start the walk offline', async () => {
    await page.getByRole('button', { name: 'Offline' }).click();
    await phone.pressControl('Start walk');
    await phone.pressControl('Biscuit: Wee', 'checkbox');
    await expect(phone.root.getByRole('checkbox', { name: 'Biscuit: Wee' })).toBeChecked();
    await phone.expectText('No signal · still recording');
  });

  await test.step('restart the app during the walk, then log it', async () => {
    await page.getByRole('button', { name: 'Restart the app' }).click();
    await phone.pressControl('Walk in progress, Biscuit & Pepper');
    await phone.pressControl('Stop');
    await phone.expectText('Adds £30.00 to Hannah Clarke’s account');
    await expect(phone.root.getByRole('checkbox', { name: 'Biscuit: Wee' })).toBeChecked();
    await phone.pressControl('Save visit');
    await phone.pressControl('Done');
    await phone.openTab('Ledger');
    await phone.expectText(/Owed to you\s*£30.00/);
  });

  await test.step('restart the app and invoice', async () => {
    await page.getByRole('button', { name: 'Restart the app' }).click();
    await expect(phone.root.getByRole('heading', { name: 'Today' })).toBeVisible();
    await phone.openTab('Ledger');
    await phone.pressControl('Invoice all · £30.00');
    await phone.expectText('INV-0001');
    expect(await server.queryRows('select id from visits')).toEqual([]);
  });

  await test.step('reconnect', async () => {
    await page.getByRole('button', { name: 'Online' }).click();
    await expect.poll(() => server.queryRows('select number from invoices')).toEqual([{ number: 'INV-0001' }]);
  });

  await test.step('see the visit and the invoice on a second device', async () => {
    const secondPage = await browser.newPage();
    const secondPhone = await openPreview(secondPage, server);
    await secondPhone.signIn(server, 'sam@example.com');
    await secondPhone.expectText('1 of 1');
    await secondPhone.openTab('Ledger');
    await secondPhone.expectText('INV-0001');
    await secondPage.close();
  });
});
