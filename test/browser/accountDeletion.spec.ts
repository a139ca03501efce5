import { expect } from '@playwright/test';
import { test } from '../support/browser/browserTest.ts';
import { listAccessibilityViolations } from '../support/browser/listAccessibilityViolations.ts';

test('both steps of the deletion page have no accessibility violations', async ({ page, server }) => {
  await page.goto(`${server.url}/delete-account`);
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await page.getByLabel('The email address you sign in with').fill('walker@example.com');
  await page.getByRole('button', { name: 'Email me a code' }).click();

  await expect(page.getByLabel('Code from the email')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
