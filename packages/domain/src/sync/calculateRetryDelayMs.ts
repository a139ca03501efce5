import { MINUTE_MS, SECOND_MS } from '../time/durations.ts';

/** Exponential backoff: 5 s after the first failure, up to 5 min. */
export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(5 * SECOND_MS * 2 ** (failureCount - 1), 5 * MINUTE_MS);
}
