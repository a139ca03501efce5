import { join } from 'node:path';
import { seedDemoAccount } from '@dog-walker/dev-server/demo/seedDemoAccount.ts';
import { expect } from '@playwright/test';
import { test as browserTest, createPhoneDriver, getPreviewUrl } from '../support/browser/browserTest.ts';
import { createSignedInDevice, syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { listScreenViolations } from './listScreenViolations.ts';
import { screenshotDirectory } from './writeIndex.ts';

/** Long enough for a query, a layout pass and the double-tap interval. */
const SETTLE_DELAY_MS = 450;

/** Adds a `phone` fixture: the app alone, filling the viewport. */
export const test = browserTest.extend({
  fontScale: [1, { option: true }],
  phone: async ({ page, server, fontScale }, provide, testInfo) => {
    await page.goto(`${getPreviewUrl(server)}&phone&fontScale=${fontScale}`);
    const driver = createPhoneDriver(page);
    await driver.expectText('Sign in with email');

    await provide({
      ...driver,
      async captureScreen(state) {
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await page.screenshot({ path: join(screenshotDirectory, `${state}.${testInfo.project.name}.png`) });
        expect.soft(await listScreenViolations(page), state).toEqual([]);
      },
      async scrollToEnd() {
        await page.mouse.move(8, 300);
        await page.mouse.wheel(0, 10_000);
      },
      /** Changes DeviceConditions, as the preview's panel does. */
      setConditions: (conditions) =>
        page.evaluate((detail) => dispatchEvent(new CustomEvent('setConditions', { detail })), conditions),
      async openDemoAccount() {
        await seedDemoAccount(server);
        await page.evaluate(() => dispatchEvent(new Event('openDemoAccount')));
        await driver.expectText('All visits');
      },
      /** Signs in to a set-up account, which `addRecords` fills on another device. Returns that device. */
      async openAccount(addRecords?) {
        const device = await createSignedInDevice(server);
        await addRecords?.(device);
        await syncDevices(device);
        await driver.signIn(server, WALKER_EMAIL);
        await driver.expectText('Calendar');
        return device;
      },
    });
  },
});
