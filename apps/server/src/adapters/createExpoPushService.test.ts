import { fastify } from 'fastify';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const PUSH_TOKEN = 'ExponentPushToken[abc]';
const content = {
  title: 'Paid',
  body: 'Hannah paid £45.00',
  data: { type: 'invoice_paid', invoiceId: 'inv_82', amountPence: 4500 },
};
const respondToPush = vi.fn();
const expoServer = fastify({ forceCloseConnections: true }).post('/--/api/v2/push/send', async (request) =>
  respondToPush(request.body, request.headers.authorization),
);
let pushService;

beforeAll(async () => {
  // expo-server-sdk reads this variable when it is imported.
  vi.stubEnv('EXPO_BASE_URL', await expoServer.listen({ host: '127.0.0.1', port: 0 }));
  pushService = (await import('./createExpoPushService.ts')).createExpoPushService('access-token');
});

afterAll(() => expoServer.close());

test('sends the message with its data, its Android channel and the access token', async () => {
  respondToPush.mockReturnValue({ data: [{ status: 'ok', id: 'ticket-1' }] });

  await pushService.sendMessage(PUSH_TOKEN, content);

  expect(respondToPush.mock.lastCall).toMatchObject([
    [{ ...content, to: PUSH_TOKEN, channelId: 'invoice_paid' }],
    'Bearer access-token',
  ]);
});

test('rejects an error ticket without repeating the push token', async () => {
  respondToPush.mockReturnValue({
    data: [
      { status: 'error', message: `"${PUSH_TOKEN}" is not registered`, details: { error: 'DeviceNotRegistered' } },
    ],
  });

  await expect(pushService.sendMessage(PUSH_TOKEN, content)).rejects.toThrow(
    /^Expo refused the push message: DeviceNotRegistered$/,
  );
});

test('rejects when the service does not respond', async () => {
  respondToPush.mockReturnValue(new Promise(() => {}));

  await expect(pushService.sendMessage(PUSH_TOKEN, content)).rejects.toThrow('timed out');
});
