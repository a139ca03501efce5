import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';

/** Returns the same time until `setTime` or `advanceTime` is called. */
export class FakeClock implements Clock {
  #time: EpochMs;

  constructor(time: EpochMs) {
    this.#time = time;
  }

  getTime(): EpochMs {
    return this.#time;
  }

  setTime(time: EpochMs): void {
    this.#time = time;
  }

  advanceTime(durationMs: number): void {
    this.#time += durationMs;
  }
}
