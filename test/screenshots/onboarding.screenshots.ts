import { test } from './screenshotTest.ts';

test('sign-in and setup', async ({ phone, page, server }) => {
  await phone.captureScreen('onboarding-welcome');
  await phone.pressControl('Sign in with email');
  await phone.fillField('Email address', 'sam@example.com');
  await phone.setConditions({ isOnline: false });
  await phone.pressControl('Email me a code');
  await phone.captureScreen('onboarding-email-offline');

  await phone.setConditions({ isOnline: true });
  await phone.pressControl('Email me a code');
  await phone.fillField('Sign-in code', '123');
  await phone.captureScreen('onboarding-code');
  const code = server.mailbox.readSignInCode('sam@example.com');
  await phone.fillField('Sign-in code', code === '000000' ? '111111' : '000000');
  await phone.expectText('That code isn’t right');
  await phone.captureScreen('onboarding-code-wrong');

  const pullRequest = Promise.withResolvers();
  await page.route('**/sync/pull*', (route) => pullRequest.promise.then(() => route.abort()));
  await phone.fillField('Sign-in code', code);
  await phone.expectText('Fetching your records');
  await phone.captureScreen('onboarding-download');
  pullRequest.resolve();
  await phone.expectText('Download paused');
  await phone.captureScreen('onboarding-download-paused');

  await page.unrouteAll();
  await phone.pressControl('Try again');
  await phone.expectText('Your business');
  await phone.captureScreen('onboarding-setup');
  await phone.scrollToEnd();
  await phone.captureScreen('onboarding-setup-end');
  await phone.pressControl('Start walking');
  await page.waitForTimeout(600);
  await phone.captureScreen('onboarding-setup-errors');

  await page.goto('about:blank');
  await page.setContent(server.mailbox.messages[0].html);
  await phone.captureScreen('email-sign-in');
});

test('signed out remotely', async ({ phone, page, server }) => {
  await phone.openAccount();
  await server.queryRows('update devices set "refreshTokenHash" = null, "sessionTokenHash" = null');
  await page.reload();
  await phone.expectText('This phone was signed out');
  await phone.captureScreen('onboarding-revoked');
});
