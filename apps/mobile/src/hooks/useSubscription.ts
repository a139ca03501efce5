import type { SubscriptionStatus } from '@dog-walker/domain/api/subscription.ts';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { SubscriptionService } from '../services/SubscriptionService.ts';
import { useRuntime, useServices } from './AppContext.ts';
import { useAppStateListener } from './useAppStateListener.ts';
import { useIsOnline } from './useIsOnline.ts';

interface Subscription {
  service: SubscriptionService;
  /** Undefined until the server has answered. `Walker.isSubscribed` holds the entitlement in the meantime. */
  status: SubscriptionStatus | undefined;
  refreshStatus: () => Promise<void>;
}

const queryKey = ['subscriptionStatus'];

/**
 * Refreshes the status and the Walker row on mounting and on each return to the foreground, which picks up a purchase
 * that was interrupted, approved later or changed in the store.
 */
export function useSubscription(): Subscription {
  const { apiClient, syncEngine } = useRuntime();
  const { createSubscriptionService } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const service = useMemo(() => createSubscriptionService(apiClient), [apiClient, createSubscriptionService]);
  const { data: status, refetch } = useQuery({
    queryKey,
    queryFn: async () => {
      try {
        return await service.getStatus();
      } finally {
        await syncEngine.runSync();
      }
    },
    enabled: isOnline,
    staleTime: 0,
  });
  useAppStateListener((appState) => {
    if (appState === 'active' && isOnline) void refetch();
  });

  async function refreshStatus(): Promise<void> {
    // `refetch` would otherwise join a first fetch that is still running, and that predates the change.
    await queryClient.cancelQueries({ queryKey });
    await refetch();
  }

  return { service, status, refreshStatus };
}
