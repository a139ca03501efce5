import { exportPKCS8, generateKeyPair } from 'jose';
import { expect, test } from 'vitest';
import { createPurchaseVerifier } from './createPurchaseVerifier.ts';

const appStoreVariables = {
  APP_STORE_BUNDLE_ID: 'uk.example',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'KEY123',
};

test('has no store client without configuration', async () => {
  expect(await createPurchaseVerifier({})).toEqual({ apple: null, google: null });
});

test('configures one store without the other', async () => {
  const { privateKey } = await generateKeyPair('ES256', { extractable: true });

  const verifier = await createPurchaseVerifier({
    ...appStoreVariables,
    APP_STORE_PRIVATE_KEY: await exportPKCS8(privateKey),
  });

  expect(verifier).toEqual({ apple: { findPurchase: expect.any(Function) }, google: null });
});

test.each([
  ['APP_STORE_PRIVATE_KEY is not set', {}],
  ['APP_STORE_PRIVATE_KEY: must be a PKCS #8 PEM key for ES256', { APP_STORE_PRIVATE_KEY: 'abc' }],
])('rejects with "%s"', async (expectedMessage, variables) => {
  await expect(createPurchaseVerifier({ ...appStoreVariables, ...variables })).rejects.toThrow(expectedMessage);
});
