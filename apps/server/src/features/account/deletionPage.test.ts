import { callApi } from '@dog-walker/test/apiRequests.ts';
import { createSignedInDevice, WALKER_EMAIL } from '@dog-walker/test/devices.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect } from 'vitest';

async function submitForm(server, path, fields) {
  const response = await fetch(server.url + path, { method: 'POST', body: new URLSearchParams(fields) });
  return { status: response.status, html: await response.text() };
}

test('deletes the account with the emailed code', async ({ server }) => {
  await createSignedInDevice(server);
  await submitForm(server, '/delete-account', { email: ' Walker@Example.com' });
  const code = server.mailbox.readSignInCode(WALKER_EMAIL);

  const { html } = await submitForm(server, '/delete-account/confirm', { email: WALKER_EMAIL, code });

  expect(html).toContain('Your account is deleted');
  expect(await server.queryRows('select from accounts')).toEqual([]);
});

test('keeps the account after a wrong code', async ({ server }) => {
  await createSignedInDevice(server);
  await submitForm(server, '/delete-account', { email: WALKER_EMAIL });
  const code = server.mailbox.readSignInCode(WALKER_EMAIL) === '000000' ? '111111' : '000000';

  const { html } = await submitForm(server, '/delete-account/confirm', { email: WALKER_EMAIL, code });

  expect(html).toContain('That code isn’t right.');
  expect(await server.queryRows('select from accounts')).toHaveLength(1);
});

test('does not reveal whether an account exists', async ({ server }) => {
  const pageWithoutAccount = await submitForm(server, '/delete-account', { email: WALKER_EMAIL });
  await createSignedInDevice(server);

  expect(await submitForm(server, '/delete-account', { email: WALKER_EMAIL })).toEqual(pageWithoutAccount);
});

test('shares its limit on codes with sign-in', async ({ server }) => {
  for (let count = 0; count < 5; count++) await callApi(server, '/auth/request', { body: { email: WALKER_EMAIL } });

  const page = await submitForm(server, '/delete-account', { email: WALKER_EMAIL });

  expect(page).toEqual({ status: 429, html: expect.stringContaining('Too many tries for now.') });
});

test('keeps markup in the address as text', async ({ server }) => {
  const { html } = await submitForm(server, '/delete-account', { email: '"><script>' });

  expect(html).toContain('value="&quot;>&lt;script>"');
});
