import { slugAvailabilitySchema } from '@dog-walker/domain/api/bookingSlug.ts';
import type { ApiClient } from '../../services/api/ApiClient.ts';
import { CommandError } from '../CommandError.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

export const SLUG_TAKEN_MESSAGE = 'Another walker has that link. Try adding your town.';

export async function checkSlugAvailability(
  apiClient: ApiClient,
  slug: string,
  signal?: AbortSignal,
): Promise<boolean> {
  const path = `/booking-slug?slug=${encodeURIComponent(slug)}`;
  return (await apiClient.sendRequest({ method: 'GET', path, responseSchema: slugAvailabilitySchema, signal }))
    .isAvailable;
}

/** Needs a connection, because slugs are unique across walkers. Throws a CommandError if `slug` is taken. */
export async function claimBookingSlug({ apiClient, syncEngine }: AppRuntime, slug: string): Promise<void> {
  const { isAvailable } = await apiClient.sendRequest({
    method: 'PUT',
    path: '/booking-slug',
    body: { slug },
    responseSchema: slugAvailabilitySchema,
  });
  if (!isAvailable) throw new CommandError(SLUG_TAKEN_MESSAGE);
  await syncEngine.runSync();
}
