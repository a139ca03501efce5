import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import { useRuntime } from './AppContext.ts';

/** Runs one sync, for a screen that a notification can open before its record has been pulled. */
export function useSyncOnMount(): UseQueryResult<boolean> {
  const { syncEngine } = useRuntime();
  return useQuery({ queryKey: ['sync', useId()], queryFn: () => syncEngine.runSync() });
}
