import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import type { Reader } from '../database/Database.ts';
import { useRuntime } from './AppContext.ts';

/** The arguments must be JSON values, and the result must not be undefined. */
type DatabaseQuery<Arguments extends unknown[], Result> = (
  reader: Reader,
  ...queryArguments: Arguments
) => Promise<Result>;

function useQueryWhile<Arguments extends unknown[], Result>(
  isEnabled: boolean,
  query: DatabaseQuery<Arguments, Result>,
  queryArguments: Arguments,
): UseQueryResult<Result> {
  const { database } = useRuntime();
  // Components do not share cache entries, so an editor never starts from rows that another screen read earlier.
  const componentId = useId();
  return useQuery({
    queryKey: ['database', componentId, ...queryArguments],
    queryFn: () => database.read((reader) => query(reader, ...queryArguments)),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

/** Runs `query` now and after every commit. For sheets and other components outside a screen. */
export function useDatabaseQuery<Arguments extends unknown[], Result>(
  query: DatabaseQuery<Arguments, Result>,
  ...queryArguments: Arguments
): UseQueryResult<Result> {
  return useQueryWhile(true, query, queryArguments);
}

/** Like `useDatabaseQuery`, but a covered screen keeps its data and refreshes when it is focused again. */
export function useScreenQuery<Arguments extends unknown[], Result>(
  query: DatabaseQuery<Arguments, Result>,
  ...queryArguments: Arguments
): UseQueryResult<Result> {
  return useQueryWhile(useIsFocused(), query, queryArguments);
}

/** Refreshes the queries of this module after each commit. Called once, at the root. */
export function useRefreshOnCommit(): void {
  const { database } = useRuntime();
  const queryClient = useQueryClient();
  useEffect(
    () => database.subscribeToCommits(() => void queryClient.invalidateQueries({ queryKey: ['database'] })),
    [database, queryClient],
  );
}
