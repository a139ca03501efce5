import { seedDemoAccount } from '@dog-walker/dev-server/demo/seedDemoAccount.ts';
import { expect } from '@playwright/test';
import { test as browserTest, createPhoneDriver, getPreviewUrl } from '../support/browser/browserTest.ts';
import { createSignedInDevice, syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { capturePage } from './capturePage.ts';
import { listScreenViolations } from './listScreenViolations.ts';

/** Long enough for a query, a layout pass and the double-tap interval. */
const SETTLE_DELAY_MS = 450;

async function scrollBy(page, deltaY) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, deltaY);
}

/** Adds a `phone` fixture: the app alone, filling the viewport. */
export const test = browserTest.extend({
  fontScale: [1, { option: true }],
  phone: async ({ page, server, fontScale }, provide) => {
    await page.goto(`${getPreviewUrl(server)}&phone&fontScale=${fontScale}`);
    const driver = createPhoneDriver(page);
    await driver.expectText('Sign in with email');

    await provide({
      ...driver,
      async captureScreen(state, { isLoading = false } = {}) {
        await page.waitForTimeout(SETTLE_DELAY_MS / 2);
        if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await page.waitForTimeout(SETTLE_DELAY_MS / 2);
        await capturePage(page, state, { fullPage: false });
        expect.soft(await listScreenViolations(page), state).toEqual([]);
      },
      scrollToStart: () => scrollBy(page, -10_000),
      scrollToEnd: () => scrollBy(page, 10_000),
      /** Moves the phone's clock, and has the app read it as it does on a return to the foreground. */
      advanceTime: (durationMs) =>
        page.evaluate((offsetMs) => {
          const getTime = Date.now;
          Date.now = () => getTime() + offsetMs;
          document.dispatchEvent(new Event('visibilitychange'));
        }, durationMs),
      /** Changes DeviceConditions, as the preview's panel does. */
      setConditions: (conditions) =>
        page.evaluate((detail) => dispatchEvent(new CustomEvent('setConditions', { detail })), conditions),
      setStorageFault: (fault) =>
        page.evaluate((detail) => dispatchEvent(new CustomEvent('setStorageFault', { detail })), fault),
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
