import { useRef, useState } from 'react';
import { useOverlays, useServices } from './AppContext.ts';
import { describeError, isExpectedError } from './describeError.ts';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface Action<Arguments extends unknown[] = []> {
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
}

/**
 * Wraps the handler of a tap. A call is ignored while an earlier one is pending and when it completes a double tap.
 * A failure is passed to `onError` in the walker's words, or else shown as a toast.
 */
export function useAction<Arguments extends unknown[]>(
  performAction: (...actionArguments: Arguments) => unknown,
  onError?: (message: string) => void,
): Action<Arguments> {
  const { clock, reportError } = useServices();
  const { showToast } = useOverlays();
  const [isPending, setIsPending] = useState(false);
  // A ref, because a second tap can arrive before the state has rendered.
  const lastRun = useRef({ isPending: false, startedAt: -Infinity });

  async function runAction(...actionArguments: Arguments): Promise<void> {
    const startedAt = clock.getTime();
    if (lastRun.current.isPending || Math.abs(startedAt - lastRun.current.startedAt) < DOUBLE_TAP_INTERVAL_MS) return;
    lastRun.current = { isPending: true, startedAt };
    setIsPending(true);
    try {
      await performAction(...actionArguments);
    } catch (error) {
      const message = describeError(error);
      const retry = { label: 'Retry', run: () => runAction(...actionArguments) };
      if (!isExpectedError(error)) reportError(error);
      if (onError) onError(message);
      else showToast({ message, action: isExpectedError(error) ? undefined : retry });
    } finally {
      lastRun.current.isPending = false;
      setIsPending(false);
    }
  }

  return { run: (...actionArguments) => void runAction(...actionArguments), isPending };
}
