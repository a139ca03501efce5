import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { callApi, createSession } from '@dog-walker/test/apiRequests.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

const CLIENT_ID = randomUUID();

function buildUpdate(payload, fields = {}) {
  return { id: randomUUID(), entity: 'client', recordId: CLIENT_ID, op: 'upsert', payload, createdAt: 1000, ...fields };
}

function buildCreate(fields = {}) {
  return buildUpdate({ name: 'Hannah', addressText: '', areRemindersEnabled: true, createdAt: 1000 }, fields);
}

function pushOps(server, { sessionToken }, ops) {
  return callApi(server, '/sync/push', { sessionToken, body: { ops } });
}

async function pullPage(server, session, since = 0) {
  return (await callApi(server, `/sync/pull?since=${since}`, session)).body;
}

async function pullClient(server, session) {
  return (await pullPage(server, session)).rows.client[0];
}

describe('merging', () => {
  test.for([
    ['a later write wins', 1001, 'Anna'],
    ['a tie goes to the later arrival', 1000, 'Anna'],
    ['an earlier write loses', 999, 'Hannah'],
  ])('%s', async ([, createdAt, expected], { server }) => {
    const session = await createSession(server);
    await pushOps(server, session, [buildCreate()]);

    await pushOps(server, session, [buildUpdate({ name: 'Anna' }, { createdAt })]);

    expect((await pullClient(server, session)).name).toBe(expected);
  });

  test('compares times field by field', async ({ server }) => {
    const session = await createSession(server);
    await pushOps(server, session, [buildCreate(), buildUpdate({ name: 'Anna' }, { createdAt: 3000 })]);

    await pushOps(server, session, [buildUpdate({ name: 'Joanna', vetName: 'Ashgrove' }, { createdAt: 2000 })]);

    expect(await pullClient(server, session)).toMatchObject({ name: 'Anna', vetName: 'Ashgrove', updatedAt: 3000 });
  });

  test('clamps a future time to the server’s', async ({ server }) => {
    const session = await createSession(server);

    await pushOps(server, session, [buildCreate({ createdAt: TEST_TIME + DAY_MS })]);

    expect((await pullClient(server, session)).updatedAt).toBe(TEST_TIME);
  });

  test('a repeated push with a future time does not overwrite an edit made in between', async ({ server }) => {
    const [first, second] = [await createSession(server), await createSession(server)];
    const ops = [buildCreate({ createdAt: TEST_TIME + DAY_MS })];
    await pushOps(server, first, ops);
    server.clock.advanceTime(1000);
    await pushOps(server, second, [buildUpdate({ name: 'Anna' }, { createdAt: TEST_TIME + 500 })]);

    await pushOps(server, first, ops);

    expect((await pullClient(server, first)).name).toBe('Anna');
  });

  test('a delete sets deletedAt', async ({ server }) => {
    const session = await createSession(server);

    await pushOps(server, session, [buildCreate(), buildUpdate({}, { op: 'delete', createdAt: 2000 })]);

    expect((await pullClient(server, session)).deletedAt).toBe(2000);
  });

  test('a write that loses makes the winning row appear in the next pull', async ({ server }) => {
    const session = await createSession(server);
    await pushOps(server, session, [buildCreate()]);
    const { cursor } = await pullPage(server, session);

    await pushOps(server, session, [buildUpdate({ name: 'Anna' }, { createdAt: 1 })]);

    expect((await pullPage(server, session, cursor)).rows.client).toMatchObject([{ name: 'Hannah' }]);
  });
});

describe('an invalid operation', () => {
  const cardPayment = {
    clientId: CLIENT_ID,
    amountPence: 100,
    paymentDate: '2027-01-13',
    method: 'card',
    createdAt: 1,
  };

  test.for([
    ['an unknown entity', buildUpdate({}, { entity: 'cat' }), 'invalid_operation'],
    ['an update to a missing row', buildUpdate({ name: 'Anna' }), 'row_missing'],
    ['a name over the limit', buildUpdate({ name: 'a'.repeat(201) }), 'invalid_payload'],
    ['an amount over the limit', buildUpdate({ walkRatePence: 10_000_001 }), 'invalid_payload'],
    ['plaintext entry instructions', buildUpdate({ entryInstructions: 'Key safe 4827' }), 'invalid_payload'],
    ['another walker’s id', buildUpdate({ walkerId: randomUUID() }), 'invalid_payload'],
    ['a card payment', buildUpdate(cardPayment, { entity: 'payment' }), 'invalid_payload'],
  ])('with %s is rejected alone', async ([, invalidOp, expectedCode], { server }) => {
    const session = await createSession(server);

    const response = await pushOps(server, session, [invalidOp, buildCreate()]);

    expect(response.body.rejections).toMatchObject([{ syncOpId: invalidOp.id, code: expectedCode }]);
    expect((await pullClient(server, session)).name).toBe('Hannah');
  });

  test.for([{ isSubscribed: true }, { bookingSlug: 'mine' }, { authSubject: CLIENT_ID }, { deletedAt: 1 }])(
    'cannot write %j to the walker',
    async (payload, { server }) => {
      const session = await createSession(server);

      const response = await pushOps(server, session, [
        buildUpdate(payload, { entity: 'walker', recordId: session.authSubject }),
      ]);

      expect(response.body.rejections).toMatchObject([{ code: 'invalid_payload' }]);
    },
  );
});

describe('pulling', () => {
  test('returns at most 1,000 rows in a page', async ({ server }) => {
    const session = await createSession(server);
    await pushOps(
      server,
      session,
      range(1000).map(() => buildCreate({ recordId: randomUUID() })),
    );

    const page = await pullPage(server, session);

    expect(Object.values(page.rows).flat()).toHaveLength(1000);
    expect(page).toMatchObject({ cursor: 1000, latestSyncVersion: 1001 });
  });

  test('misses no row while other devices push', async ({ server }) => {
    const session = await createSession(server);
    const pulledIds = new Set();
    let cursor = 0;
    async function pullNewRows() {
      const page = await pullPage(server, session, cursor);
      page.rows.client?.forEach((client) => pulledIds.add(client.id));
      cursor = page.cursor;
    }

    let isPushing = true;
    const pushes = Promise.all(
      range(100).map(() => pushOps(server, session, [buildCreate({ recordId: randomUUID() })])),
    ).finally(() => (isPushing = false));
    while (isPushing) await pullNewRows();
    await pushes;
    await pullNewRows();

    expect(pulledIds.size).toBe(100);
  });

  test('keeps the rows of two walkers apart when their ids are equal', async ({ server }) => {
    const [session, otherSession] = [await createSession(server), await createSession(server, 'other@example.com')];
    await pushOps(server, session, [buildCreate()]);

    await pushOps(server, otherSession, [buildCreate(), buildUpdate({ name: 'Anna' }, { createdAt: 2000 })]);

    expect((await pullPage(server, session)).rows.client).toMatchObject([{ name: 'Hannah' }]);
  });
});
