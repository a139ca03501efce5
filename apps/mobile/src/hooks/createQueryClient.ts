import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { AppRuntime } from '../data/createAppRuntime.ts';
import { isExpectedError } from './describeError.ts';

export function createQueryClient({ services }: AppRuntime): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error) => {
        if (!isExpectedError(error)) services.reportError(error);
      },
    }),
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false } },
  });
}
