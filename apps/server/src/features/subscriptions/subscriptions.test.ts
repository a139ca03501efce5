import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@dog-walker/domain/time/durations.ts';
import { getClientCap } from '@dog-walker/mobile/data/clients/clientQueries.ts';
import { getWalker } from '@dog-walker/mobile/data/walker/walkerQueries.ts';
import { callApi, createSession } from '@dog-walker/test/apiRequests.ts';
import {
  buyAutopilot,
  createSubscribedDevice,
  expireSubscription,
  getSubscriptionService,
  publishBookingPage,
  submitRequest,
} from '@dog-walker/test/autopilot.ts';
import { createSignedInDevice, syncDevices } from '@dog-walker/test/devices.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import { describe, expect } from 'vitest';
import { checkDuePurchases } from './checkDuePurchases.ts';

const EXPIRY_TIME = Date.parse('2027-02-12T10:40:00Z');

async function overridePurchase(server, changes) {
  const [{ reference }] = await server.queryRows('select reference from purchases');
  server.purchaseVerifier.overrides.set(reference, changes);
}

/** Runs the job at `time`, and returns the Walker row that `device` then pulls. */
async function runChecksAt(server, device, time) {
  server.clock.setTime(time);
  await checkDuePurchases(server.dependencies);
  await syncDevices(device);
  return device.runQuery(getWalker);
}

async function reportPurchase(server, email, reference) {
  const { sessionToken } = await createSession(server, email);
  return (await callApi(server, '/subscription/purchases', { sessionToken, body: { store: 'google', reference } })).body
    .result;
}

describe('buying', () => {
  test('a verified purchase grants the autopilot entitlement', async ({ server }) => {
    const device = await createSignedInDevice(server);

    await buyAutopilot(device);

    expect(await getSubscriptionService(device).getStatus()).toEqual({
      entitlement: 'autopilot',
      expiresAt: EXPIRY_TIME,
      willRenew: true,
    });
  });

  test('the cached entitlement holds offline, past its expiry', async ({ server }) => {
    const device = await createSubscribedDevice(server);

    device.setOnline(false);
    device.clock.setTime(EXPIRY_TIME + DAY_MS);

    expect(await device.runQuery(getClientCap)).toMatchObject({ remainingCount: Infinity });
  });

  test('a purchase that the store does not know grants nothing', async ({ server }) => {
    expect(await reportPurchase(server, 'walker@example.com', 'invented')).toBe('inactive');
    expect(await server.queryRows('select "isSubscribed" from walkers')).toEqual([{ isSubscribed: false }]);
  });

  test('a device cannot grant itself the entitlement through sync', async ({ server }) => {
    const { sessionToken, authSubject } = await createSession(server);
    const syncOp = {
      id: randomUUID(),
      entity: 'walker',
      recordId: authSubject,
      op: 'upsert',
      payload: { isSubscribed: true },
      createdAt: TEST_TIME,
    };

    const { body } = await callApi(server, '/sync/push', { sessionToken, body: { ops: [syncOp] } });

    expect(body.rejections).toMatchObject([{ code: 'invalid_payload' }]);
    expect(await server.queryRows('select "isSubscribed" from walkers')).toEqual([{ isSubscribed: false }]);
  });

  test('a purchase belongs to its buyer, even when another walker reports it first', async ({ server }) => {
    const buyer = await createSession(server, 'buyer@example.com');

    expect(await reportPurchase(server, 'other@example.com', `fake:${buyer.authSubject}`)).toBe('otherAccount');
    expect(await server.queryRows('select email from walkers where "isSubscribed"')).toEqual([
      { email: 'buyer@example.com' },
    ]);
  });

  test('a purchase without a buyer goes to one of two walkers who report it together', async ({ server }) => {
    const results = await Promise.all(
      ['a@example.com', 'b@example.com'].map((email) => reportPurchase(server, email, 'fake')),
    );

    expect(results.sort()).toEqual(['otherAccount', 'subscribed']);
  });

  test('the purchase of a deleted account can be restored to a new one', async ({ server }) => {
    expect(await reportPurchase(server, 'new@example.com', `fake:${randomUUID()}`)).toBe('subscribed');
  });

  test.for(['restore', 'getStatus'])(
    '%s completes a purchase whose verification failed',
    async (method, { server }) => {
      const device = await createSignedInDevice(server);
      const service = getSubscriptionService(device);
      server.purchaseVerifier.isAvailable = false;
      await service.purchase((await device.runQuery(getWalker)).id);
      server.purchaseVerifier.isAvailable = true;

      await service[method]();

      expect(await server.queryRows('select "isSubscribed" from walkers')).toEqual([{ isSubscribed: true }]);
    },
  );

  test('a store without configuration gives its own result', async ({ server }) => {
    server.dependencies.purchaseVerifier = { apple: null, google: null };

    expect(await buyAutopilot(await createSignedInDevice(server))).toBe('storeNotConfigured');
  });

  test('a failed verification is logged without the purchase token', async ({ server }) => {
    server.purchaseVerifier.isAvailable = false;

    await reportPurchase(server, 'walker@example.com', 'secret-token');

    expect(server.logLines.join()).toContain('Purchase verification failed');
    expect(server.logLines.join()).not.toContain('secret-token');
  });
});

describe('checking again', () => {
  test('a renewal extends the subscription', async ({ server }) => {
    const device = await createSubscribedDevice(server);

    expect(await runChecksAt(server, device, EXPIRY_TIME)).toMatchObject({
      isSubscribed: true,
      subscriptionExpiresAt: Date.parse('2027-03-14T10:40:00Z'),
    });
  });

  test.for([
    { offsetMs: -1, isSubscribed: true },
    { offsetMs: 0, isSubscribed: false },
  ])(
    'a cancelled subscription has isSubscribed $isSubscribed at $offsetMs ms from its expiry',
    async ({ offsetMs, isSubscribed }, { server }) => {
      const device = await createSubscribedDevice(server);
      await overridePurchase(server, { willRenew: false, expiresAt: EXPIRY_TIME });

      expect(await runChecksAt(server, device, EXPIRY_TIME + offsetMs)).toMatchObject({ isSubscribed });
    },
  );

  test('a refund ends the subscription within a day', async ({ server }) => {
    const device = await createSubscribedDevice(server);
    await overridePurchase(server, { state: 'inactive' });

    expect(await runChecksAt(server, device, TEST_TIME + DAY_MS)).toMatchObject({ isSubscribed: false });
  });

  test('a payment that the store collects after the lapse resumes the subscription', async ({ server }) => {
    const device = await createSubscribedDevice(server);
    await expireSubscription(device);
    await overridePurchase(server, { state: 'active' });

    expect(await runChecksAt(server, device, TEST_TIME + DAY_MS)).toMatchObject({ isSubscribed: true });
  });

  test('a pending payment starts the subscription when it completes', async ({ server }) => {
    const device = await createSignedInDevice(server);
    server.purchaseVerifier.overrides.set('fake', { state: 'pending', expiresAt: null });
    await reportPurchase(server, 'walker@example.com', 'fake');
    await overridePurchase(server, { state: 'active' });

    expect(await runChecksAt(server, device, TEST_TIME)).toMatchObject({ isSubscribed: true });
  });

  test.for([
    { dayCount: 2, isSubscribed: true },
    { dayCount: 3, isSubscribed: false },
  ])(
    'a store outage leaves isSubscribed $isSubscribed at $dayCount days after the expiry',
    async ({ dayCount, isSubscribed }, { server }) => {
      const device = await createSubscribedDevice(server);
      server.purchaseVerifier.isAvailable = false;

      expect(await runChecksAt(server, device, EXPIRY_TIME + dayCount * DAY_MS)).toMatchObject({ isSubscribed });
    },
  );
});

describe('a lapsed subscription', () => {
  async function fetchStatuses(server, feedUrl) {
    return {
      page: (await fetch(`${server.url}/b/muddy-paws`)).status,
      request: (await submitRequest(server)).status,
      feed: (await fetch(feedUrl)).status,
    };
  }

  test('stops the booking page, its requests and the feed', async ({ server }) => {
    const device = await publishBookingPage(server);
    const { calendarFeedUrl } = await device.runQuery(getWalker);

    await expireSubscription(device);

    expect(await fetchStatuses(server, calendarFeedUrl)).toEqual({ page: 404, request: 404, feed: 404 });
  });

  test('resumes at the same URLs when it is bought again', async ({ server }) => {
    const device = await publishBookingPage(server);
    const { calendarFeedUrl } = await device.runQuery(getWalker);
    await expireSubscription(device);

    await buyAutopilot(device);

    expect(await fetchStatuses(server, calendarFeedUrl)).toEqual({ page: 200, request: 200, feed: 200 });
  });
});

test('deleting an account deletes its purchases, feed and email deliveries', async ({ server }) => {
  await publishBookingPage(server);
  await submitRequest(server);

  await server.queryRows('delete from accounts');

  expect(
    await server.queryRows(
      'select from purchases union all select from calendar_feeds union all select from request_emails',
    ),
  ).toEqual([]);
});
