import formBody from '@fastify/formbody';
import { fastify } from 'fastify';
import { generateKeyPair, jwtVerify } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { createGooglePlayClient } from './createGooglePlayClient.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/uk.example/purchases';
const serviceAccountKeys = await generateKeyPair('RS256');
const activeSubscription = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'walker-id' },
  lineItems: [
    {
      productId: 'autopilot',
      expiryTime: '2027-02-13T10:40:00.123456789Z',
      autoRenewingPlan: { autoRenewEnabled: true },
    },
  ],
};

async function startMockStore({ status = 200, acknowledgementStatus = 204, ...subscriptionFields } = {}) {
  const tokenRequests = [];
  const acknowledgedPaths = [];
  const store = fastify().register(formBody);
  store.addHook('onRequest', async ({ url, headers }, reply) => {
    if (url !== '/token' && headers.authorization !== 'Bearer access-token') await reply.status(401).send();
  });
  store.post('/token', ({ body }) => {
    tokenRequests.push(body);
    return { access_token: 'access-token', token_type: 'Bearer', expires_in: 3600 };
  });
  store.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/secret-token`, (_request, reply) =>
    reply.status(status).send({ ...activeSubscription, ...subscriptionFields }),
  );
  store.post(`${PURCHASES_PATH}/*`, ({ params }, reply) => {
    acknowledgedPaths.push(params['*']);
    return reply.status(acknowledgementStatus).send();
  });
  const apiUrl = await store.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => store.close());

  const tokenUrl = `${apiUrl}/token`;
  const storeClient = createGooglePlayClient({
    apiUrl,
    tokenUrl,
    packageName: 'uk.example',
    clientEmail: 'server@example.com',
    privateKey: serviceAccountKeys.privateKey,
  });
  return { storeClient, tokenUrl, tokenRequests, acknowledgedPaths };
}

test('exchanges a signed assertion for an access token', async () => {
  const { storeClient, tokenUrl, tokenRequests } = await startMockStore();

  await storeClient.findPurchase('secret-token');

  expect(tokenRequests[0].grant_type).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(
    await jwtVerify(tokenRequests[0].assertion, serviceAccountKeys.publicKey, { requiredClaims: ['iat', 'exp'] }),
  ).toMatchObject({
    payload: { iss: 'server@example.com', aud: tokenUrl, scope: 'https://www.googleapis.com/auth/androidpublisher' },
  });
});

test('reads an active subscription', async () => {
  const { storeClient } = await startMockStore();

  expect(await storeClient.findPurchase('secret-token')).toEqual({
    reference: 'secret-token',
    buyerId: 'walker-id',
    state: 'active',
    expiresAt: Date.parse('2027-02-13T10:40:00.123Z'),
    willRenew: true,
  });
});

test.each([
  ['IN_GRACE_PERIOD', 'active'],
  ['CANCELED', 'active'],
  ['PENDING', 'pending'],
  ['ON_HOLD', 'inactive'],
  ['PAUSED', 'inactive'],
  ['EXPIRED', 'inactive'],
])('the state %s is %s', async (stateName, expectedState) => {
  const { storeClient } = await startMockStore({ subscriptionState: `SUBSCRIPTION_STATE_${stateName}` });

  expect(await storeClient.findPurchase('secret-token')).toMatchObject({ state: expectedState });
});

test.each([
  ['ACTIVE', 'PENDING', ['subscriptions/autopilot/tokens/secret-token:acknowledge']],
  ['ACTIVE', 'ACKNOWLEDGED', []],
  ['PENDING', 'PENDING', []],
])('the state %s with acknowledgement %s acknowledges %j', async (stateName, acknowledgementName, expectedPaths) => {
  const { storeClient, acknowledgedPaths } = await startMockStore({
    subscriptionState: `SUBSCRIPTION_STATE_${stateName}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgementName}`,
  });

  await storeClient.findPurchase('secret-token');

  expect(acknowledgedPaths).toEqual(expectedPaths);
});

test('verifies a purchase that a concurrent request is acknowledging', async () => {
  const { storeClient } = await startMockStore({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    acknowledgementStatus: 409,
  });

  expect(await storeClient.findPurchase('secret-token')).toMatchObject({ state: 'active' });
});

test.each([{ status: 400 }, { status: 410 }, { lineItems: [{ productId: 'other' }] }])(
  'finds no purchase in the response %j',
  async (response) => {
    const { storeClient } = await startMockStore(response);

    expect(await storeClient.findPurchase('secret-token')).toBeNull();
  },
);

test('rejects a failed request with an error that omits the purchase token', async () => {
  const { storeClient } = await startMockStore({ status: 503 });

  await expect(storeClient.findPurchase('secret-token')).rejects.toThrow(
    /^127\.0\.0\.1:\d+ responded with status 503$/,
  );
});
