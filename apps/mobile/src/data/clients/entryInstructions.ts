import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, bytesToUtf8, hexToBytes, managedNonce, utf8ToBytes, type Cipher } from '@noble/ciphers/utils.js';
import type { AppRuntime } from '../createAppRuntime.ts';

/** AES-256-GCM under the walker's data key. A random nonce precedes each ciphertext. */
function createCipher({ credentialStore, services }: AppRuntime): Cipher {
  const dataKey = credentialStore.getCredentials()?.dataKey;
  if (!dataKey) throw new Error('dataKey is unavailable: the device is signed out');
  return managedNonce(gcm, (byteCount = 0) => new Uint8Array(services.getRandomBytes(byteCount)))(hexToBytes(dataKey));
}

/** The value for `Client.entryInstructions`. */
export function encryptEntryInstructions(runtime: AppRuntime, plaintext: string): string | null {
  return plaintext === '' ? null : bytesToHex(createCipher(runtime).encrypt(utf8ToBytes(plaintext)));
}

/** Null when `ciphertext` is damaged or was encrypted under another key. */
export function decryptEntryInstructions(runtime: AppRuntime, ciphertext: string): string | null {
  try {
    return bytesToUtf8(createCipher(runtime).decrypt(hexToBytes(ciphertext)));
  } catch {
    return null;
  }
}
