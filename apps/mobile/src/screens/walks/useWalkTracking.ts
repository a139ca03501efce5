import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import type { LiveWalk } from '../../database/tables/liveWalk.ts';
import { useServices } from '../../hooks/AppContext.ts';
import { useAppStateListener } from '../../hooks/useAppStateListener.ts';
import { useLocationAccess } from '../../hooks/useLocationAccess.ts';
import type { Services } from '../../services/Services.ts';

const OVERRUN_REMINDER_DELAY_MIN = 30;

async function scheduleOverrunReminder(
  { notifications, clock }: Services,
  time: EpochMs,
  signal: AbortSignal,
): Promise<void> {
  if (time <= clock.getTime() || !(await notifications.requestPermission()) || signal.aborted) return;
  const body = `Your walk is ${OVERRUN_REMINDER_DELAY_MIN} minutes past its booked length. Tap to stop it if you’re back.`;
  await notifications.scheduleNotification({ title: 'Still walking?', body, data: { type: 'walk_overrun' } }, time);
}

/**
 * Starts and stops location tracking and the overrun reminder with `walk`. Unmounting stops neither, because Android
 * unmounts the React tree when the app is swiped away during a walk.
 */
export function useWalkTracking(walk: LiveWalk | null): void {
  const services = useServices();
  const { location, notifications, reportError } = services;
  const isRunning = walk?.stoppedAt === null;
  const access = useLocationAccess(isRunning).data;
  const isAccessSettled = access !== undefined && access !== 'notAsked';
  const reminderTime = isRunning
    ? walk.startedAt + (walk.bookedDurationMin + OVERRUN_REMINDER_DELAY_MIN) * MINUTE_MS
    : null;

  function updateTracking(): void {
    // Android cannot start a foreground service from the background.
    const canStart = (access === 'precise' || access === 'approximate') && AppState.currentState !== 'background';
    if (!isRunning) location.stopTracking().catch(reportError);
    else if (canStart) location.startTracking().catch(reportError);
  }

  const handleWalkChange = useEffectEvent(updateTracking);
  useEffect(() => handleWalkChange(), [access, isRunning]);
  // The system may have ended the tracking while the app was in the background.
  useAppStateListener((status) => status === 'active' && updateTracking());

  useEffect(() => {
    const controller = new AbortController();
    if (reminderTime === null) notifications.cancelNotification('walk_overrun').catch(reportError);
    // The notification prompt waits for the answer to the location prompt.
    else if (isAccessSettled) scheduleOverrunReminder(services, reminderTime, controller.signal).catch(reportError);
    return () => controller.abort();
  }, [isAccessSettled, notifications, reminderTime, reportError, services]);
}
