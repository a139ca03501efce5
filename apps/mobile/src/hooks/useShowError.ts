import { useOverlays, useServices } from './AppContext.ts';
import { describeError, isExpectedError } from './describeError.ts';

/** Returns a function that shows a failure as a toast, for a write that does not go through `useAction`. */
export function useShowError(): (error: unknown) => void {
  const { reportError } = useServices();
  const { showToast } = useOverlays();
  return (error) => {
    if (!isExpectedError(error)) reportError(error);
    showToast({ message: describeError(error) });
  };
}
