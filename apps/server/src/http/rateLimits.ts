import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { getTableName, like, or } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimits } from '../database/tables/accounts.ts';
import type { ServerDependencies } from '../ServerDependencies.ts';
import { HttpError } from './HttpError.ts';

interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

interface RateLimiter {
  /** Throws `rate_limited` when `key` is over the limit. */
  countRequest(key: string): Promise<void>;
}

/** Counts in PostgreSQL, so all instances share the limit. Keys are stored as digests, because they are personal data. */
export function createRateLimiter({ database, masterKey }: ServerDependencies, limit: RateLimit): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / SECOND_MS,
  });
  return {
    async countRequest(key) {
      try {
        await limiter.consume(masterKey.calculateDigest('rateLimit', key));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new HttpError('rate_limited', `${limit.name} is limited to ${limit.maxCount}`, error.msBeforeNext);
      }
    },
  };
}

/** Deletes the counters of `keys` in every limiter. */
export async function deleteRateLimits(
  { database, masterKey }: ServerDependencies,
  keys: readonly string[],
): Promise<void> {
  const conditions = keys.map((key) => like(rateLimits.key, `%:${masterKey.calculateDigest('rateLimit', key)}`));
  await database.delete(rateLimits).where(or(...conditions));
}
