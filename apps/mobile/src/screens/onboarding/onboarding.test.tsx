import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { createDevice, createSignedInDevice, WALKER_EMAIL } from '@dog-walker/test/devices.ts';
import { changeAppState, fillField, pressControl, renderApp, startServer } from '@dog-walker/test/renderApp.tsx';
import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { requestSignInCode } from '../../data/session/signIn.ts';

async function openEmailStep() {
  const server = await startServer();
  const device = createDevice(server.url);
  await renderApp(device);
  await pressControl('Sign in with email');
  await fillField('Email address', WALKER_EMAIL);
  return { server, device };
}

async function openCodeStep() {
  const { server, device } = await openEmailStep();
  await pressControl('Email me a code');
  await screen.findByText('Check your email');
  return { server, device, code: server.mailbox.readSignInCode(WALKER_EMAIL) };
}

test('a pasted code signs in, and Business setup leads to Today', async () => {
  const { device, code } = await openCodeStep();

  await fillField('Sign-in code', `Code: ${code.slice(0, 3)} ${code.slice(3)}`);
  await fillField('Business name', 'Muddy Paws');
  await fillField('Your name', 'Sam Reed');
  await fillField('Your phone', '07700 900123');
  await fillField('Trading address', '3 Orchard Lane');
  await fillField('Walk, per dog', '15');
  await fillField('Sit, per night', '35');
  await fillField('Half-hour walk (optional)', '11.50');
  await pressControl('Start walking');

  expect(await screen.findByText('No visits today')).toBeOnTheScreen();
  expect(await device.listRows('priceListItem')).toMatchObject([{ durationMin: 30, ratePence: 1150 }]);
});

test('Business setup shows an error at each missing field', async () => {
  await fillField('Sign-in code', (await openCodeStep()).code);

  await pressControl('Start walking');

  expect(await screen.findAllByRole('alert')).toHaveLength(6);
});

test('a wrong code has its message', async () => {
  const { code } = await openCodeStep();

  await fillField('Sign-in code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/^That code isn’t right/)).toBeOnTheScreen();
});

test('an expired code has its message', async () => {
  const { server, code } = await openCodeStep();
  server.clock.advanceTime(10 * MINUTE_MS);

  await fillField('Sign-in code', code);

  expect(await screen.findByText(/^That code has expired/)).toBeOnTheScreen();
});

test('a new code can be sent after the delay', async () => {
  const { server, device } = await openCodeStep();
  device.clock.advanceTime(MINUTE_MS);
  await changeAppState('active');

  await pressControl('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(server.mailbox.messages).toHaveLength(2);
});

test('a failed request for a new code can be repeated without the delay', async () => {
  const { device } = await openCodeStep();
  device.clock.advanceTime(MINUTE_MS);
  await changeAppState('active');
  device.setOnline(false);

  await pressControl('Send a new code');

  await screen.findByText(/^No connection/);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('the rate limit says how long to wait', async () => {
  const { device } = await openEmailStep();
  await Promise.all(range(5).map(() => requestSignInCode(device, WALKER_EMAIL)));

  await pressControl('Email me a code');

  expect(await screen.findByText('Too many tries for now. Try again in 15 minutes.')).toBeOnTheScreen();
});

test('no connection has its message', async () => {
  const { device } = await openEmailStep();
  device.setOnline(false);

  await pressControl('Email me a code');

  expect(await screen.findByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

test('an interrupted first download continues on "Try again"', async () => {
  const { device, code } = await openCodeStep();
  const fetchSpy = jest
    .spyOn(device.services, 'fetch')
    .mockImplementation((url, options) =>
      url.includes('/sync/') ? Promise.reject(new TypeError('Connection reset')) : fetch(url, options),
    );
  await fillField('Sign-in code', code);
  await screen.findByText('Download paused');
  fetchSpy.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText('Your business')).toBeOnTheScreen();
});

test('a revoked phone warns before another walker signs in', async () => {
  const server = await startServer();
  const device = await createSignedInDevice(server);
  await server.queryRows('update devices set "refreshTokenHash" = null, "sessionTokenHash" = null');
  await renderApp(device);
  await screen.findByText(/^This phone was signed out/);

  await pressControl('Sign in with email');
  await fillField('Email address', 'other@example.com');
  await pressControl('Email me a code');

  expect(await screen.findByText('Replace the records on this phone?')).toBeOnTheScreen();
});
