import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { getLondonDate, type EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { useEffect, useState } from 'react';
import { useServices } from './AppContext.ts';
import { useAppStateListener } from './useAppStateListener.ts';

/** The current time, updated at each multiple of `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = MINUTE_MS): EpochMs {
  const { clock } = useServices();
  // An object, so that each reading restarts the timer even when the time is unchanged.
  const [reading, setReading] = useState(() => ({ time: clock.getTime() }));

  useAppStateListener(() => setReading({ time: clock.getTime() }));
  useEffect(() => {
    const timer = setTimeout(() => setReading({ time: clock.getTime() }), intervalMs - (reading.time % intervalMs));
    return () => clearTimeout(timer);
  }, [clock, intervalMs, reading]);

  return reading.time;
}

export function useCurrentDate(): IsoDate {
  return getLondonDate(useCurrentTime());
}
