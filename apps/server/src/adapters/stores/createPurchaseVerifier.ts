import { importPKCS8, type CryptoKey } from 'jose';
import type { PurchaseVerifier } from '../PurchaseVerifier.ts';
import { createAppStoreClient } from './createAppStoreClient.ts';
import { createGooglePlayClient } from './createGooglePlayClient.ts';
import type { storeVariables } from './storeVariables.ts';

type VariableName = keyof typeof storeVariables;

/** Throws an error that names the variable if a store's configuration is incomplete or its key is unreadable. */
export async function createPurchaseVerifier(
  configuration: Partial<Record<VariableName, string>>,
): Promise<PurchaseVerifier> {
  const hasVariables = (prefix: string): boolean => Object.keys(configuration).some((name) => name.startsWith(prefix));

  function getVariable(name: VariableName): string {
    const value = configuration[name];
    if (!value) throw new Error(`Invalid configuration: ${name} is not set`);
    return value;
  }

  function importKey(name: VariableName, algorithm: string): Promise<CryptoKey> {
    return importPKCS8(getVariable(name), algorithm).catch(() => {
      throw new Error(`Invalid configuration: ${name}: must be a PKCS #8 PEM key for ${algorithm}`);
    });
  }

  return {
    apple: hasVariables('APP_STORE_')
      ? createAppStoreClient({
          productionUrl: 'https://api.storekit.apple.com',
          sandboxUrl: 'https://api.storekit-sandbox.apple.com',
          bundleId: getVariable('APP_STORE_BUNDLE_ID'),
          issuerId: getVariable('APP_STORE_ISSUER_ID'),
          keyId: getVariable('APP_STORE_KEY_ID'),
          privateKey: await importKey('APP_STORE_PRIVATE_KEY', 'ES256'),
        })
      : null,
    google: hasVariables('GOOGLE_PLAY_')
      ? createGooglePlayClient({
          apiUrl: 'https://androidpublisher.googleapis.com',
          tokenUrl: 'https://oauth2.googleapis.com/token',
          packageName: getVariable('GOOGLE_PLAY_PACKAGE_NAME'),
          clientEmail: getVariable('GOOGLE_PLAY_CLIENT_EMAIL'),
          privateKey: await importKey('GOOGLE_PLAY_PRIVATE_KEY', 'RS256'),
        })
      : null,
  };
}
