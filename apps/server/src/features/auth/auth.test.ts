import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { callApi, createSession, verifyCode } from '@dog-walker/test/apiRequests.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { REFUSED_ADDRESS } from '@dog-walker/test/startMailbox.ts';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

const EMAIL = 'walker@example.com';

function requestCode(server, email = EMAIL) {
  return callApi(server, '/auth/request', { body: { email } });
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

function renewSession(server, { refreshToken }) {
  return callApi(server, '/auth/refresh', { body: { refreshToken } });
}

function signOut(server, { refreshToken }, isQueueEmpty) {
  return callApi(server, '/auth/sign-out', { body: { refreshToken, isQueueEmpty } });
}

describe('requesting a code', () => {
  test('emails a code that signs in, whatever the letter case of the address', async ({ server }) => {
    await requestCode(server, ' Walker@Example.com ');

    const response = await verifyCode(server, EMAIL, server.mailbox.readSignInCode(EMAIL));

    expect(response.status).toBe(200);
  });

  test('gives the same response for a known and an unknown address', async ({ server }) => {
    await createSession(server, EMAIL);

    const responses = [await requestCode(server, EMAIL), await requestCode(server, 'new@example.com')];

    expect(responses.map(({ status, body }) => [status, body])).toEqual([
      [200, {}],
      [200, {}],
    ]);
  });

  test('stores neither the code nor the address', async ({ server }) => {
    await requestCode(server);

    const storedText = JSON.stringify(await server.queryRows('select * from sign_in_codes, rate_limits'));

    expect(storedText).not.toMatch(new RegExp(`"${server.mailbox.readSignInCode(EMAIL)}"|${EMAIL}`));
  });

  test('refuses a sixth code for one address', async ({ server }) => {
    await Promise.all(range(5).map(() => requestCode(server)));

    expect(await requestCode(server)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
  });

  test('refuses a 31st code for one IP address', async ({ server }) => {
    await Promise.all(range(30).map((index) => requestCode(server, `walker${index}@example.com`)));

    expect((await requestCode(server)).status).toBe(429);
  });

  test('reports an address that the mail server refuses', async ({ server }) => {
    expect(await requestCode(server, REFUSED_ADDRESS)).toMatchObject({ status: 502, body: { code: 'email_not_sent' } });
  });

  test('refuses an address with a line break', async ({ server }) => {
    expect((await requestCode(server, 'walker@example.com\nBcc: other@example.com')).status).toBe(400);
  });
});

describe('verifying a code', () => {
  test('refuses it after 10 minutes', async ({ server }) => {
    const code = await server.createSignInCode(EMAIL);
    server.clock.advanceTime(10 * MINUTE_MS);

    expect((await verifyCode(server, EMAIL, code)).body.code).toBe('code_expired');
  });

  test('accepts it once among parallel requests', async ({ server }) => {
    const code = await server.createSignInCode(EMAIL);

    const responses = await Promise.all(range(4).map(() => verifyCode(server, EMAIL, code)));

    expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
  });

  test('compares only 5 of many parallel attempts', async ({ server }) => {
    const code = await server.createSignInCode(EMAIL);

    const responses = await Promise.all(range(12).map(() => verifyCode(server, EMAIL, getWrongCode(code))));

    expect(responses.filter((response) => response.body.code === 'code_incorrect')).toHaveLength(5);
  });

  test('refuses the correct code after 5 wrong ones', async ({ server }) => {
    const code = await server.createSignInCode(EMAIL);
    await Promise.all(range(5).map(() => verifyCode(server, EMAIL, getWrongCode(code))));

    expect((await verifyCode(server, EMAIL, code)).body.code).toBe('code_attempts_exceeded');
  });

  test('stores neither token nor the data key', async ({ server }) => {
    const { sessionToken, refreshToken, dataKey } = await createSession(server);

    const storedText = JSON.stringify(await server.queryRows('select * from accounts, devices'));

    expect(storedText).not.toMatch(new RegExp([sessionToken, refreshToken, dataKey].join('|')));
  });
});

describe('a session', () => {
  test('expires after an hour', async ({ server }) => {
    const session = await createSession(server);
    server.clock.advanceTime(HOUR_MS);

    expect((await callApi(server, '/sync/pull', session)).body.code).toBe('session_invalid');
  });

  test('can be renewed again after a lost response', async ({ server }) => {
    const session = await createSession(server);
    await renewSession(server, session);

    const renewal = await renewSession(server, session);

    expect((await callApi(server, '/sync/pull', renewal.body)).status).toBe(200);
  });

  test.for([true, false])(
    'cannot be renewed after a sign-out with isQueueEmpty %s',
    async (isQueueEmpty, { server }) => {
      const session = await createSession(server);

      await signOut(server, session, isQueueEmpty);

      expect((await renewSession(server, session)).body.code).toBe('device_revoked');
    },
  );
});

describe('the invoice number suffix', () => {
  test('differs between devices that sign in together', async ({ server }) => {
    const sessions = [await createSession(server), await createSession(server), await createSession(server)];

    expect(sessions.map((session) => session.invoiceNumberSuffix)).toEqual(['', 'B', 'C']);
  });

  test('stays with a device that signs in again', async ({ server }) => {
    const deviceId = randomUUID();
    await createSession(server, EMAIL, deviceId);

    expect((await createSession(server, EMAIL, deviceId)).invoiceNumberSuffix).toBe('');
  });

  test.for([
    [true, ''],
    [false, 'B'],
  ])(
    'after a sign-out with isQueueEmpty %s is %j for the next device',
    async ([isQueueEmpty, expected], { server }) => {
      await signOut(server, await createSession(server), isQueueEmpty);

      expect((await createSession(server)).invoiceNumberSuffix).toBe(expected);
    },
  );
});
