import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';

/** Stands still until it is set or advanced. */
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
