import { createHmac } from 'node:crypto';

/** The server's one secret, held outside the database. A database dump alone reveals no data key and no code. */
export class MasterKey {
  readonly #key: Buffer;

  constructor(masterKeyHex: string) {
    this.#key = Buffer.from(masterKeyHex, 'hex');
  }

  /** A hexadecimal HMAC-SHA-256 of `values`. Digests with different values of `purpose` are unrelated. */
  calculateDigest(purpose: string, ...values: string[]): string {
    return createHmac('sha256', this.#key)
      .update(JSON.stringify([purpose, ...values]))
      .digest('hex');
  }
}
