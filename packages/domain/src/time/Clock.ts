import type { EpochMs } from './londonTime.ts';

export interface Clock {
  getTime(): EpochMs;
}
