import { createHash } from 'node:crypto';

/** A `getRandomBytes` whose sequence depends on `seed` alone. */
export function createSeededRandom(seed: string): (byteCount: number) => Uint8Array {
  let callCount = 0;
  return (byteCount) => createHash('shake256', { outputLength: byteCount }).update(`${seed}/${callCount++}`).digest();
}
