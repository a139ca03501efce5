import { createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { aeskw } from '@noble/ciphers/aes.js';
import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';

const KEY_BYTE_COUNT = 32;

function deriveSubkey(masterKeyHex: string, purpose: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', hexToBytes(masterKeyHex), '', purpose, KEY_BYTE_COUNT));
}

/** The server's one secret, held outside the database. A database dump alone reveals no data key and no code. */
export class MasterKey {
  readonly #digestKey: Uint8Array;
  readonly #wrappingKey: Uint8Array;

  constructor(masterKeyHex: string) {
    this.#digestKey = deriveSubkey(masterKeyHex, 'digest');
    this.#wrappingKey = deriveSubkey(masterKeyHex, 'wrapping');
  }

  /** A hexadecimal HMAC-SHA-256 of `values`. Digests with different values of `purpose` are unrelated. */
  calculateDigest(purpose: string, ...values: string[]): string {
    return createHmac('sha256', this.#digestKey)
      .update(JSON.stringify([purpose, ...values]))
      .digest('hex');
  }

  createWrappedDataKey(): string {
    return bytesToHex(aeskw(this.#wrappingKey).encrypt(randomBytes(KEY_BYTE_COUNT)));
  }

  unwrapDataKey(wrappedDataKey: string): string {
    return bytesToHex(aeskw(this.#wrappingKey).decrypt(hexToBytes(wrappedDataKey)));
  }
}
