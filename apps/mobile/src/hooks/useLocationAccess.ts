import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocationAccess } from '../services/LocationService.ts';
import { useServices } from './AppContext.ts';
import { useAppStateListener } from './useAppStateListener.ts';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Polls while `isEnabled`, because expo-location has no event for a change of access. */
export function useLocationAccess(isEnabled: boolean): UseQueryResult<LocationAccess> {
  const { location } = useServices();
  const query = useQuery({
    queryKey: ['locationAccess'],
    queryFn: () => location.getAccess(),
    refetchInterval: POLL_INTERVAL_MS,
    staleTime: 0,
    enabled: isEnabled,
  });
  useAppStateListener((status) => isEnabled && status === 'active' && void query.refetch());
  return query;
}
