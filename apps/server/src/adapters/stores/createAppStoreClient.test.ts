import { fastify } from 'fastify';
import { generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { expect, onTestFinished, test } from 'vitest';
import { createAppStoreClient } from './createAppStoreClient.ts';

const EXPIRY_TIME = Date.parse('2027-02-13T10:40:00Z');
const apiKeys = await generateKeyPair('ES256');

function signPayload(payload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(apiKeys.privateKey);
}

async function buildStatusResponse({ status = 1, transaction = {}, renewal = {} } = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: '1000',
    signedTransactionInfo: await signPayload({
      transactionId: '1002',
      productId: 'autopilot',
      expiresDate: EXPIRY_TIME,
      ...transaction,
    }),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }),
  };
  return { bundleId: 'uk.example', data: [{ subscriptionGroupIdentifier: '21', lastTransactions: [lastTransaction] }] };
}

/** `responses` has a body or an error status for each environment. The default is 404. */
async function startMockStore(responses) {
  const tokens = [];
  const store = fastify().get('/:environment/inApps/v1/subscriptions/1002', ({ params, headers }, reply) => {
    tokens.push(headers.authorization.replace('Bearer ', ''));
    const response = responses[params.environment] ?? 404;
    return typeof response === 'number' ? reply.status(response).send() : response;
  });
  const url = await store.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => store.close());
  const storeClient = createAppStoreClient({
    productionUrl: `${url}/production`,
    sandboxUrl: `${url}/sandbox`,
    bundleId: 'uk.example',
    issuerId: 'issuer',
    keyId: 'KEY123',
    privateKey: apiKeys.privateKey,
  });
  return { storeClient, tokens };
}

test('authenticates with an ES256 token for the bundle', async () => {
  const { storeClient, tokens } = await startMockStore({ production: await buildStatusResponse() });

  await storeClient.findPurchase('1002');

  expect(await jwtVerify(tokens[0], apiKeys.publicKey, { requiredClaims: ['iat', 'exp'] })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY123', typ: 'JWT' },
    payload: { iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'uk.example' },
  });
});

test('identifies a subscription by its original transaction and its account token', async () => {
  const production = await buildStatusResponse({ transaction: { appAccountToken: 'WALKER-ID' } });
  const { storeClient } = await startMockStore({ production });

  expect(await storeClient.findPurchase('1002')).toEqual({
    reference: '1000',
    buyerId: 'walker-id',
    state: 'active',
    expiresAt: EXPIRY_TIME,
    willRenew: true,
  });
});

test.each([
  ['expired', 2],
  ['in billing retry', 3],
  ['revoked', 5],
])('a subscription that is %s is inactive', async (_description, status) => {
  const { storeClient } = await startMockStore({ production: await buildStatusResponse({ status }) });

  expect(await storeClient.findPurchase('1002')).toMatchObject({ state: 'inactive' });
});

test('a subscription is active until the end of its grace period', async () => {
  const gracePeriodExpiresDate = Date.parse('2027-03-01');
  const { storeClient } = await startMockStore({
    production: await buildStatusResponse({ status: 4, renewal: { gracePeriodExpiresDate } }),
  });

  expect(await storeClient.findPurchase('1002')).toMatchObject({ state: 'active', expiresAt: gracePeriodExpiresDate });
});

test.each([401, 404])('asks the sandbox when production answers %i', async (production) => {
  const { storeClient } = await startMockStore({ production, sandbox: await buildStatusResponse() });

  expect(await storeClient.findPurchase('1002')).toMatchObject({ state: 'active' });
});

test('finds no purchase for an unknown transaction', async () => {
  const { storeClient } = await startMockStore({});

  expect(await storeClient.findPurchase('1002')).toBeNull();
});

test('finds no purchase for another product', async () => {
  const { storeClient } = await startMockStore({
    production: await buildStatusResponse({ transaction: { productId: 'other' } }),
  });

  expect(await storeClient.findPurchase('1002')).toBeNull();
});

test.each([401, 429, 500])('rejects when both environments answer %i', async (status) => {
  const { storeClient } = await startMockStore({ production: status, sandbox: status });

  await expect(storeClient.findPurchase('1002')).rejects.toThrow(`responded with status ${status}`);
});
