import { callApi, createSession } from '@dog-walker/test/apiRequests.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { expect, vi } from 'vitest';
import { notifyWalker } from './notifyWalker.ts';

const content = { title: 'Paid', body: 'Hannah paid £45.00', data: { type: 'invoice_paid' } };

async function registerDevice(server, pushToken, email?) {
  const session = await createSession(server, email);
  await callApi(server, '/push-token', { ...session, method: 'PUT', body: { pushToken } });
  return session;
}

test('stores the push token on the Walker row', async ({ server }) => {
  await registerDevice(server, 'token-1');

  expect(await server.queryRows('select "pushToken" from walkers')).toEqual([{ pushToken: 'token-1' }]);
});

test('notifies each device of the walker, and no other walker’s', async ({ server }) => {
  const { authSubject } = await registerDevice(server, 'token-1');
  await registerDevice(server, 'token-2');
  await registerDevice(server, 'token-3', 'other@example.com');

  await notifyWalker(server.dependencies, authSubject, content);

  expect(server.pushService.messages.map((message) => message.pushToken).sort()).toEqual(['token-1', 'token-2']);
});

test('signing out deletes the push token', async ({ server }) => {
  const { refreshToken } = await registerDevice(server, 'token-1');

  await callApi(server, '/auth/sign-out', { body: { refreshToken, isQueueEmpty: false } });

  expect(await server.queryRows('select "pushToken" from walkers union select "pushToken" from devices')).toEqual([
    { pushToken: null },
  ]);
});

test('a phone that registers for another walker stops receiving the previous walker’s messages', async ({ server }) => {
  const { authSubject } = await registerDevice(server, 'token-1');
  await registerDevice(server, 'token-1', 'other@example.com');

  await notifyWalker(server.dependencies, authSubject, content);

  expect(server.pushService.messages).toEqual([]);
});

test('a failed send is logged', async ({ server }) => {
  const { authSubject } = await registerDevice(server, 'token-1');
  vi.spyOn(server.pushService, 'sendMessage').mockRejectedValue(new Error('Unavailable'));

  await notifyWalker(server.dependencies, authSubject, content);

  expect(server.logLines.join('')).toContain('Push message failed');
});

test('a failed send is not retried', async ({ server }) => {
  const { authSubject } = await registerDevice(server, 'token-1');
  const sendMessage = vi.spyOn(server.pushService, 'sendMessage').mockRejectedValue(new Error('Unavailable'));

  await notifyWalker(server.dependencies, authSubject, content);

  expect(sendMessage).toHaveBeenCalledOnce();
});
