import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../startTestServer.ts';

/** Playwright's `test` with a `server` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** The preview for `server`, with the phone's clock at the server's time. */
export function getPreviewUrl(server) {
  return `${process.env.PREVIEW_URL}/?api=${server.url}&time=${new Date(server.clock.getTime()).toISOString()}`;
}

/** The steps that a walker takes in `root`: a page that shows the phone alone, or the preview's iframe. */
export function createPhoneDriver(root) {
  const pressControl = (name, role = 'button') => root.getByRole(role, { name, exact: true }).click();
  const fillField = (label, text) => root.getByRole('textbox', { name: label, exact: true }).fill(text);
  const expectText = (text) => expect(root.getByText(text).filter({ visible: true }).first()).toBeVisible();
  return {
    root,
    pressControl,
    fillField,
    expectText,
    openTab: (name) => pressControl(name, 'tab'),
    async signIn(server, email) {
      await pressControl('Sign in with email');
      await fillField('Email address', email);
      await pressControl('Email me a code');
      await expectText('Check your email');
      await fillField('Sign-in code', server.mailbox.readSignInCode(email));
    },
  };
}

/** Opens the preview with its control panel. */
export async function openPreview(page, server) {
  await page.goto(getPreviewUrl(server));
  return createPhoneDriver(page.frameLocator('iframe'));
}
