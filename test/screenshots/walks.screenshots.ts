import { demoClients } from '@dog-walker/dev-server/demo/demoBusiness.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { expect } from '@playwright/test';
import { addBookedClient } from '../support/walks.ts';
import { test } from './screenshotTest.ts';

/** Moves the preview's clock, which makes the fake location service deliver the fixes of that period. */
async function advanceWalk(phone, durationMin) {
  await phone.advanceTime(durationMin * MINUTE_MS);
  await expect(phone.root.getByRole('progressbar', { name: 'Booked time used' })).toHaveAttribute(
    'aria-valuenow',
    /^\d{2,}$/,
  );
}

async function openSharedReport(page, server) {
  const listTokens = () => server.queryRows('select "reportToken" from visits where "reportToken" is not null');
  await expect.poll(listTokens).toHaveLength(1);
  const reportUrl = `${server.url}/r/${(await listTokens())[0].reportToken}`;
  await expect.poll(async () => (await fetch(reportUrl)).text()).not.toContain('still on the way');
  await page.goto(reportUrl);
}

test('walk for one household', async ({ phone, page, server }) => {
  await phone.openAccount((device) => addBookedClient(device, { ...demoClients.hannah, entryInstructions: null }));
  await phone.setConditions({ location: 'notAsked' });
  await phone.pressControl('Start walk');
  await phone.expectText('Record your route');
  await phone.captureScreen('walk-location-explanation');
  await phone.setConditions({ location: 'denied' });
  await phone.expectText('Location off');
  await phone.captureScreen('walk-location-denied');
  await phone.setConditions({ location: 'approximate' });
  await phone.expectText('Precise location off');
  await phone.captureScreen('walk-location-approximate');
  await phone.setConditions({ location: 'servicesOff' });
  await phone.expectText('location services');
  await phone.captureScreen('walk-location-services-off');
  await phone.setConditions({ location: 'noFix' });
  await phone.expectText('Finding your position');
  await phone.captureScreen('walk-no-fix');

  await phone.setConditions({ location: 'allowed' });
  await phone.expectText('Recording route');
  await advanceWalk(phone, 48);
  await phone.pressControl('Biscuit: Wee', 'checkbox');
  await phone.pressControl('Biscuit: Poo', 'checkbox');
  await phone.pressControl('Pepper: Wee', 'checkbox');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expect(page.getByText('0.00', { exact: true })).toHaveCount(0);
  await expect(page.getByTestId('fake-route-map')).toBeVisible();
  await phone.captureScreen('walk');
  await phone.pressControl('Photo');
  await phone.setConditions({ location: 'blocked' });
  await phone.expectText('Location off');
  await phone.captureScreen('walk-location-revoked');
  await phone.setConditions({ location: 'allowed', isOnline: false });
  await phone.expectText('No signal');
  await expect(page.getByTestId('fake-route-map')).toHaveCount(0);
  await phone.captureScreen('walk-offline');
  await phone.setConditions({ isOnline: true });
  await phone.pressControl('Hide walk');
  await phone.captureScreen('walk-bar');

  await phone.pressControl(/^Walk in progress/);
  await phone.pressControl('Stop');
  await phone.fillField('How did Biscuit get on?', 'Great recall by the pond. Towelled off and left with fresh water.');
  await phone.pressControl('Biscuit: Water', 'checkbox');
  await phone.captureScreen('visit-log');
  await phone.pressControl('Dictate a note for Pepper');
  await phone.scrollToEnd();
  await phone.captureScreen('visit-log-dictation');
  await phone.pressControl('Save visit');
  await phone.expectText('Walk saved');
  await phone.captureScreen('visit-saved');
  await phone.pressControl(/Hannah’s report$/);
  await phone.pressControl(/^Medical alert Hannah Clarke/);
  await phone.captureScreen('visit-detail');
  await phone.scrollToEnd();
  await phone.captureScreen('visit-detail-end');
  await phone.pressControl('Photo 1');
  await phone.captureScreen('visit-detail-photo');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.pressControl('Delete visit');
  await phone.captureScreen('visit-delete');
  await openSharedReport(page, server);
  await phone.captureScreen('report');
});

test('group walk', async ({ phone, page, server }) => {
  await phone.openDemoAccount();
  await phone.pressControl(/^13:30, 3 dogs/);
  await phone.pressControl('Pick-up list');
  await phone.pressControl('Show entry instructions for Mabel');
  await phone.captureScreen('pick-ups');
  await phone.pressControl('Back');
  await phone.pressControl('Select');
  await phone.pressControl(/^11:00, Biscuit/);
  await phone.pressControl(/^13:30, 3 dogs/);
  await phone.pressControl('Start walk');
  await phone.expectText('Recording route');
  await phone.pressControl('Add a dog');
  await phone.captureScreen('walk-add-dog');
  await phone.pressControl(/^Rolo/);
  await phone.captureScreen('walk-add-booked-dog');
  await phone.pressControl(/^Use the 15:00 booking/);
  await advanceWalk(phone, 62);
  await phone.pressControl(/^Pepper/, 'radio');
  await phone.pressControl('Pepper: Wee', 'checkbox');
  await phone.pressControl('Photo');
  await phone.expectText('Who gets this photo?');
  await phone.captureScreen('walk-photo-no-recipient');
  await phone.pressControl('Choose later');
  await phone.pressControl('Photo · 1');
  await phone.pressControl(/^Mabel/, 'checkbox');
  await phone.captureScreen('walk-photo-recipients');
  await phone.pressControl('Done');
  await phone.captureScreen('walk-group');
  await phone.pressControl('Pick-ups');
  await phone.pressControl(/^Moss/);
  await phone.pressControl('Not today: Moss');
  await phone.captureScreen('pick-ups-during-walk');
  await phone.pressControl('Back');
  await phone.pressControl('Stop');
  await phone.fillField('How did Biscuit get on?', 'Great recall by the pond.');
  await phone.pressControl('Biscuit: Poo', 'checkbox');
  await phone.captureScreen('visit-log-group');
  await phone.pressControl('Save visits');
  await phone.expectText('Choose who gets each photo');
  await phone.captureScreen('visit-log-photo-without-recipient');
  await phone.pressControl(/Who gets it/);
  await phone.pressControl('Remove');
  await phone.pressControl('Save visits');
  await phone.pressControl('Send report to Dev Patel');
  await phone.expectText('1 of 4 shared');
  await phone.captureScreen('visit-saved-group');
  await phone.pressControl(/^Drop-offs/);
  await phone.captureScreen('pick-ups-after-walk');
  await openSharedReport(page, server);
  await phone.captureScreen('report-without-photos');
});

test('sit, unbooked visit and history', async ({ phone, page }) => {
  await phone.openDemoAccount();
  await phone.pressControl(/^17:00, Luna/);
  await phone.captureScreen('sit-booking');
  await phone.pressControl('Add notes');
  await phone.fillField('How did Luna get on?', 'Settled straight away and slept by the radiator.');
  await phone.pressControl('Add photo');
  await phone.pressControl('Take a photo');
  await phone.captureScreen('sit-notes');
  await phone.pressControl('Save notes');
  await phone.pressControl('Check out');
  await phone.pressControl('Change times');
  await phone.captureScreen('sit-check-out');
  await phone.fillField('How did Luna get on?', 'Woof. '.repeat(2000));
  await phone.pressControl('Save visit');
  await phone.captureScreen('visit-log-error');
  await phone.pressControl('Back');
  await phone.pressControl('Back');

  await phone.pressControl('Log a visit');
  await phone.pressControl('Choose a client');
  await phone.pressControl(/Hannah Clarke/);
  await phone.captureScreen('visit-new');
  await phone.pressControl('Log an extra visit');
  await phone.pressControl('Leave out Pepper');
  await phone.captureScreen('visit-log-unbooked');
  await phone.pressControl('Back');

  await phone.openTab('Clients');
  await phone.pressControl(/Dev Patel/);
  await phone.pressControl('See all visits');
  await phone.captureScreen('visit-history');
  await page.getByRole('button', { name: /^Mon 4 Jan/ }).click();
  await phone.captureScreen('visit-detail-invoiced');
  await phone.pressControl(/^Can’t be changed while on INV-/);
  await expect(page.getByRole('heading', { name: /^INV-/ })).toBeVisible();
});

test('long names', async ({ phone }) => {
  await phone.openAccount((device) =>
    addBookedClient(device, {
      name: 'Alexandrina Featherstonehaugh-Cholmondeley',
      phone: '+447700900101',
      dogNames: ['Sir Reginald Fluffington the Third', 'Princess Consuela Bananahammock'],
    }),
  );
  await phone.captureScreen('today-long-names');
  await phone.pressControl(/^11:00, /);
  await phone.captureScreen('booking-detail-long-names');
  await phone.pressControl('Skip');
  await phone.expectText('Put back in the diary');
  await phone.captureScreen('booking-detail-skipped');
  await phone.pressControl('Undo');
  await phone.pressControl('Start walk');
  await phone.expectText('Recording route');
  await phone.captureScreen('walk-long-names');
  await phone.pressControl('Stop');
  await phone.expectText('Keep walking');
  await phone.captureScreen('visit-log-long-names');
  await phone.pressControl('Save visit');
  await phone.expectText('Walk saved');
  await phone.captureScreen('visit-saved-long-names');
});

test('a Visit log shows two dogs without scrolling', async ({ phone, page, fontScale }) => {
  test.skip(page.viewportSize().height < 844 || fontScale > 1, 'Applies to 390 × 844 at the default text size');
  await phone.openAccount((device) => addBookedClient(device, { dogNames: ['Biscuit', 'Pepper'] }));
  await phone.pressControl('Start walk');
  await phone.expectText('Recording route');
  await advanceWalk(phone, 48);
  await expect(page.getByText('0.00', { exact: true })).toHaveCount(0);

  await phone.pressControl('Stop');

  await expect(page.getByRole('checkbox', { name: 'Pepper: Fed' })).toBeInViewport({ ratio: 1 });
});

for (const dogCount of [6, 8]) {
  test(`walk with ${dogCount} dogs shows the sixth whole`, async ({ phone, page }) => {
    const dogNames = ['Alfie', 'Biscuit', 'Fig', 'Luna', 'Mabel', 'Otis', 'Pepper', 'Rolo'].slice(0, dogCount);
    await phone.openAccount((device) => addBookedClient(device, { dogNames }));

    await phone.pressControl('Start walk');

    await expect(page.getByRole('radio').nth(5)).toBeInViewport({ ratio: 0.99 });
    await phone.captureScreen(`walk-${dogCount}-dogs`);
  });
}

test('photo that the server rejects', async ({ phone, page }) => {
  await page.route('**/photos/*', (route) => route.continue({ postData: 'Not a JPEG' }));
  await phone.openAccount(addBookedClient);
  await phone.pressControl('Start walk');
  await phone.pressControl('Photo');
  await expect(page.getByRole('button', { name: 'Photo · 1' })).toBeVisible();
  await phone.pressControl('Stop');
  await phone.pressControl('Photo 1');
  await phone.captureScreen('visit-log-photo');
  await phone.pressControl('Done');
  await phone.pressControl('Save visit');
  await phone.pressControl('Done');
  await phone.pressControl('Check backup');
  await phone.expectText('Only on this phone');
  await phone.scrollToEnd();
  await phone.captureScreen('settings-backup-rejected-photo');
});

test('report that has not synced', async ({ phone, page, server }) => {
  await page.goto(`${server.url}/r/${'0'.repeat(32)}`);
  await phone.captureScreen('report-unavailable');
});
