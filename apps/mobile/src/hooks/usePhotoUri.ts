import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { useQuery } from '@tanstack/react-query';
import { loadPhotoUri } from '../data/photos/loadPhotoUri.ts';
import { useRuntime } from './AppContext.ts';

const DOWNLOAD_RETRY_DELAY_MS = 20 * SECOND_MS;

/** Null until the file is on this device. */
export function usePhotoUri(photoId: string): string | null {
  const runtime = useRuntime();
  const { data: uri = null } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: () => loadPhotoUri(runtime, photoId),
    refetchInterval: (query) => query.state.status === 'error' && DOWNLOAD_RETRY_DELAY_MS,
  });
  return uri;
}
