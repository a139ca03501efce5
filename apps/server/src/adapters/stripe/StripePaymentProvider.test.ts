import { createOnboardingUrl, fetchCardPaymentsStatus } from '@dog-walker/mobile/data/payments/cardPaymentRequests.ts';
import { createInvoicedDevice, startCheckout } from '@dog-walker/test/billing.ts';
import { test as serverTest } from '@dog-walker/test/serverTest.ts';
import { startStripeMock } from '@dog-walker/test/startStripeMock.ts';
import { TEST_TIME } from '@dog-walker/test/testTime.ts';
import Stripe from 'stripe';
import { expect } from 'vitest';
import { recoverCardPayments } from '../../features/billing/cardPayments/recoverCardPayments.ts';
import { createPaymentProvider } from './createPaymentProvider.ts';
import { StripePaymentProvider } from './StripePaymentProvider.ts';

const WEBHOOK_SECRET = 'whsec_test';

/** `stripe` is the mock. The server under test reaches it through the real Stripe client. */
const test = serverTest.extend({
  stripe: async ({ server }, provide) => {
    const stripe = await startStripeMock();
    const stripeClient = new Stripe('sk_test_key', {
      host: '127.0.0.1',
      port: stripe.port,
      protocol: 'http',
      telemetry: false,
    });
    server.dependencies.paymentProvider = new StripePaymentProvider(stripeClient, {
      webhookSecret: WEBHOOK_SECRET,
      isLiveMode: false,
    });
    await provide(stripe);
    await stripe.close();
  },
});

async function createConnectedWalker(server, stripe) {
  const testContext = await createInvoicedDevice(server);
  await createOnboardingUrl(testContext.device.apiClient);
  stripe.accounts[0].charges_enabled = true;
  await fetchCardPaymentsStatus(testContext.device.apiClient);
  return testContext;
}

async function createPaidSession(stripe, invoice) {
  await startCheckout(invoice);
  return Object.assign(stripe.sessions.at(-1), {
    status: 'complete',
    payment_status: 'paid',
    payment_intent: `pi_${stripe.sessions.length}`,
    url: null,
  });
}

function addRefund(stripe, session, fields = {}) {
  stripe.refunds.push({
    id: `re_${stripe.refunds.length + 1}`,
    object: 'refund',
    amount: 1000,
    currency: 'gbp',
    created: Date.parse('2027-07-04T23:30:00Z') / 1000,
    payment_intent: session.payment_intent,
    status: 'succeeded',
    ...fields,
  });
  return stripe.refunds.at(-1);
}

function buildEvent(type, object, fields = {}) {
  const created = Date.parse('2027-06-30T23:30:00Z') / 1000;
  return {
    id: 'evt_1',
    object: 'event',
    account: 'acct_1',
    livemode: false,
    created,
    type,
    data: { object },
    ...fields,
  };
}

async function postEvent(server, event, signingOptions = {}) {
  const payload = JSON.stringify(event, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: WEBHOOK_SECRET, ...signingOptions });
  const headers = { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature };
  return (await fetch(`${server.url}/webhooks/payments`, { method: 'POST', headers, body: payload })).status;
}

/** Returns the session of a £50 payment that the server has recorded. */
async function createRecordedSession(server, stripe) {
  const { invoice } = await createConnectedWalker(server, stripe);
  const session = await createPaidSession(stripe, invoice);
  await postEvent(server, buildEvent('checkout.session.completed', session));
  return session;
}

function listPayments(server) {
  return server.queryRows('select "amountPence", "paymentDate"::text from payments where "deletedAt" is null');
}

async function listRefunds(server) {
  return (await listPayments(server)).filter(({ amountPence }) => amountPence < 0);
}

test('onboarding creates a UK account that pays its own fees, and links to it', async ({ server, stripe }) => {
  const { device } = await createInvoicedDevice(server);

  const url = await createOnboardingUrl(device.apiClient);

  expect(url).toBe(`${stripe.url}/setup/acct_1`);
  expect(stripe.requests).toMatchObject([
    {
      path: '/v1/accounts',
      body: { country: 'GB', email: 'walker@example.com', 'controller[fees][payer]': 'account' },
    },
    {
      path: '/v1/account_links',
      body: { type: 'account_onboarding', return_url: `${server.url}/card-setup/finished` },
    },
  ]);
});

test('the card button redirects to a Checkout Session on the walker’s own account', async ({ server, stripe }) => {
  const { invoice } = await createConnectedWalker(server, stripe);

  const response = await fetch(invoice.payLinkUrl, { method: 'POST', redirect: 'manual' });

  expect(response.headers.get('location')).toBe(`${stripe.url}/c/pay/cs_test_1`);
  expect(stripe.requests.at(-1)).toMatchObject({
    headers: { authorization: 'Bearer sk_test_key', 'stripe-account': 'acct_1' },
    body: {
      mode: 'payment',
      'line_items[0][price_data][currency]': 'gbp',
      'line_items[0][price_data][unit_amount]': '5000',
      success_url: `${invoice.payLinkUrl}?checkout=completed`,
    },
  });
});

test('an error from Stripe shows the failure page', async ({ server, stripe }) => {
  const { invoice } = await createConnectedWalker(server, stripe);
  stripe.error = { type: 'invalid_request_error', code: 'account_invalid', message: 'The account is not valid.' };

  const response = await fetch(invoice.payLinkUrl, { method: 'POST', redirect: 'manual' });

  expect(await response.text()).toContain('Card payments aren’t working just now');
});

test('a repeated checkout.session.completed records one payment, on the event’s London date', async ({
  server,
  stripe,
}) => {
  const { invoice } = await createConnectedWalker(server, stripe);
  const event = buildEvent('checkout.session.completed', await createPaidSession(stripe, invoice));

  const statuses = [await postEvent(server, event), await postEvent(server, event)];

  expect(statuses).toEqual([200, 200]);
  expect(await listPayments(server)).toEqual([{ amountPence: 5000, paymentDate: '2027-07-01' }]);
});

test.for([
  ['another secret', { secret: 'whsec_other' }],
  ['an expired timestamp', { timestamp: 1 }],
  ['another body', { payload: '{}' }],
])('an event signed with %s is refused', async ([, signingOptions], { server, stripe }) => {
  const { invoice } = await createConnectedWalker(server, stripe);
  const event = buildEvent('checkout.session.completed', await createPaidSession(stripe, invoice));

  expect(await postEvent(server, event, signingOptions)).toBe(400);
  expect(await listPayments(server)).toEqual([]);
});

test.for([
  ['is unpaid', { payment_status: 'unpaid' }, {}],
  ['is in another currency', { currency: 'eur' }, {}],
  ['is not for an invoice', { metadata: {} }, {}],
  ['belongs to an unknown account', {}, { account: 'acct_unknown' }],
  ['is in the other mode', {}, { livemode: true }],
])('a session that %s is acknowledged and not recorded', async ([, sessionFields, eventFields], { server, stripe }) => {
  const { invoice } = await createConnectedWalker(server, stripe);
  const session = { ...(await createPaidSession(stripe, invoice)), ...sessionFields };

  expect(await postEvent(server, buildEvent('checkout.session.completed', session, eventFields))).toBe(200);
  expect(await listPayments(server)).toEqual([]);
});

test.for(['pending', 'succeeded'])(
  'refund.created records a %s refund on its London date',
  async (status, { server, stripe }) => {
    const refund = addRefund(stripe, await createRecordedSession(server, stripe), { status });

    await postEvent(server, buildEvent('refund.created', refund));

    expect(await listRefunds(server)).toEqual([{ amountPence: -1000, paymentDate: '2027-07-05' }]);
  },
);

test('a refund and its session are read from the walker’s own account', async ({ server, stripe }) => {
  const refund = addRefund(stripe, await createRecordedSession(server, stripe));

  await postEvent(server, buildEvent('refund.created', refund));

  expect(stripe.requests.slice(-2)).toMatchObject([
    { path: '/v1/refunds/:id', headers: { 'stripe-account': 'acct_1' } },
    { path: '/v1/checkout/sessions', headers: { 'stripe-account': 'acct_1' }, query: { payment_intent: 'pi_1' } },
  ]);
});

test.for([
  ['refund.failed', 'failed'],
  ['refund.updated', 'canceled'],
])('%s removes a refund whose status is %s', async ([eventType, status], { server, stripe }) => {
  const refund = addRefund(stripe, await createRecordedSession(server, stripe));
  await postEvent(server, buildEvent('refund.created', refund));
  refund.status = status;

  await postEvent(server, buildEvent(eventType, refund));

  expect(await listRefunds(server)).toEqual([]);
});

test('an outdated refund.created does not record a refund that has failed', async ({ server, stripe }) => {
  const refund = addRefund(stripe, await createRecordedSession(server, stripe), { status: 'failed' });

  await postEvent(server, buildEvent('refund.created', { ...refund, status: 'succeeded' }));

  expect(await listRefunds(server)).toEqual([]);
});

test.for([null, 'pi_other'])(
  'a refund of another sale, with payment_intent %s, is acknowledged and not recorded',
  async (paymentIntentId, { server, stripe }) => {
    const refund = addRefund(stripe, await createRecordedSession(server, stripe), { payment_intent: paymentIntentId });

    expect(await postEvent(server, buildEvent('refund.created', refund))).toBe(200);
    expect(await listRefunds(server)).toEqual([]);
  },
);

test('a refund that cannot be read is not acknowledged, so that Stripe repeats its event', async ({
  server,
  stripe,
}) => {
  const refund = addRefund(stripe, await createRecordedSession(server, stripe));
  stripe.error = { type: 'api_error', message: 'An unknown error occurred.' };

  expect(await postEvent(server, buildEvent('refund.created', refund))).toBe(500);
});

test('an outdated account.updated stores the account’s current state', async ({ server, stripe }) => {
  await createConnectedWalker(server, stripe);
  const outdatedEvent = buildEvent('account.updated', { ...stripe.accounts[0] });
  stripe.accounts[0].charges_enabled = false;

  await postEvent(server, outdatedEvent);

  expect(await server.queryRows('select "acceptsCardPayments" from walkers')).toEqual([{ acceptsCardPayments: false }]);
});

test('account.application.deauthorized lets the walker connect again', async ({ server, stripe }) => {
  const { device } = await createConnectedWalker(server, stripe);

  await postEvent(server, buildEvent('account.application.deauthorized', { id: 'ca_1', object: 'application' }));

  expect(await fetchCardPaymentsStatus(device.apiClient)).toBe('notConnected');
});

test('recovery reads every page of completed sessions', async ({ server, stripe }) => {
  const { invoice } = await createConnectedWalker(server, stripe);
  await startCheckout(invoice);
  for (let count = 0; count < 3; count++) await createPaidSession(stripe, invoice);
  await server.queryRows('truncate payment_accounts');

  expect(await recoverCardPayments(server.dependencies, TEST_TIME)).toEqual({ recordedCount: 3, failedWalkerIds: [] });
});

test('recovery reads every page of refunds', async ({ server, stripe }) => {
  const session = await createRecordedSession(server, stripe);
  for (let count = 0; count < 3; count++) addRefund(stripe, session);

  await recoverCardPayments(server.dependencies, TEST_TIME);

  expect(await listRefunds(server)).toHaveLength(3);
});

test('there is no provider without Stripe configuration', () => {
  expect(createPaymentProvider({})).toBeNull();
});

test('a secret key without a webhook secret is refused', () => {
  expect(() => createPaymentProvider({ STRIPE_SECRET_KEY: 'sk_test_key' })).toThrow('must be set together');
});
