import { hash } from 'node:crypto';

/** A generator whose output depends only on `seed`: SHA-256 of the seed and a counter. */
export function createRandom(seed) {
  let counter = 0;
  const getBytes = (byteCount) => hash('sha256', `${seed}/${counter++}`, 'buffer').subarray(0, byteCount);
  /** From 0 to `limit` - 1. */
  const getInteger = (limit) => Math.floor((getBytes(4).readUInt32BE() / 2 ** 32) * limit);
  return {
    getBytes,
    getInteger,
    getBoolean: (truePercentage = 50) => getInteger(100) < truePercentage,
    /** Undefined if `items` is empty. */
    pickItem: (items) => items[getInteger(items.length)],
    /** `weightedItems` holds `[weight, item]` pairs. */
    pickWeightedItem(weightedItems) {
      return this.pickItem(weightedItems.flatMap(([weight, item]) => Array(weight).fill(item)));
    },
    pickNonEmptySubset(items) {
      const requiredItem = this.pickItem(items);
      return items.filter((item) => item === requiredItem || this.getBoolean(70));
    },
  };
}
