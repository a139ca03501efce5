import { skipToken, useQuery } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { checkSlugAvailability } from '../../data/autopilot/bookingSlug.ts';
import { useRuntime } from '../../hooks/AppContext.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';

const DEBOUNCE_DELAY_MS = 300;

/** Undefined without `slug`, offline, and until the server has answered. */
export function useSlugAvailability(slug: string | undefined): boolean | undefined {
  const { apiClient } = useRuntime();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['slugAvailability', slug],
    queryFn:
      slug && isOnline
        ? async ({ signal }) => {
            // The next keystroke changes the key, which aborts `signal`.
            await delay(DEBOUNCE_DELAY_MS, { signal });
            return checkSlugAvailability(apiClient, slug, signal);
          }
        : skipToken,
  }).data;
}
