import { seedDemoAccount } from '@dog-walker/dev-server/demo/seedDemoAccount.ts';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { expect } from '@playwright/test';
import { getPreviewUrl, openPreview, test } from '../support/browser/browserTest.ts';

test('one click opens the demo account, even while the app is loading', async ({ page, server }) => {
  await seedDemoAccount(server);
  await page.goto(getPreviewUrl(server), { waitUntil: 'commit' });

  await page.getByRole('button', { name: 'Open the demo account' }).click();

  await expect(page.getByTitle('Phone').contentFrame().getByText('Biscuit & Pepper').first()).toBeVisible();
});

test('a second tab says that the preview is already open', async ({ page, context, server }) => {
  const phone = await openPreview(page, server);
  await phone.expectText('Sign in with email');

  const secondTab = await context.newPage();
  await secondTab.goto(getPreviewUrl(server));

  await expect(secondTab.getByText('The preview is open in another tab')).toBeVisible();
});

test('the preview renews an expired session', async ({ page, server }) => {
  const phone = await openPreview(page, server);
  await phone.signIn(server, 'sam@example.com');
  await phone.expectText('Your business');
  server.clock.advanceTime(DAY_MS);
  const renewal = page.waitForResponse('**/auth/refresh');

  await page.getByRole('button', { name: 'Restart the app' }).click();

  expect((await renewal).ok()).toBe(true);
});
