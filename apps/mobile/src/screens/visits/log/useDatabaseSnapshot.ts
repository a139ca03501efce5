import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';
import type { Reader } from '../../../database/Database.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';

/** Runs `query` once. The Visit log commits each keystroke, which would run a `useScreenQuery` again. */
export function useDatabaseSnapshot<Result>(query: (reader: Reader) => Promise<Result>): UseQueryResult<Result> {
  const { database } = useRuntime();
  return useQuery({ queryKey: ['snapshot', useId()], queryFn: () => database.read(query) });
}
