import { Duration } from 'luxon';
import { HOUR_MS } from './durations.ts';

/** "04:12", or "1:04:12" from one hour. A negative `elapsedMs`, after the clock was set back, is "00:00". */
export function formatElapsedTime(elapsedMs: number): string {
  return Duration.fromMillis(Math.max(0, elapsedMs), { locale: 'en-US' }).toFormat(
    elapsedMs < HOUR_MS ? 'mm:ss' : 'h:mm:ss',
  );
}
