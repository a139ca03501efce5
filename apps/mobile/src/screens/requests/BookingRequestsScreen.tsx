import { summarizeSlot } from '@dog-walker/domain/availability/describeSlot.ts';
import { joinNames } from '@dog-walker/domain/text.ts';
import type { ReactNode } from 'react';
import { LedgerIcon } from '../../components/billing/LedgerIcon.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { LoadingIndicator } from '../../components/LoadingIndicator.tsx';
import { RowList } from '../../components/RowList.tsx';
import { QueryFallbackScreen } from '../../components/screen/QueryFallbackScreen.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { listPendingRequests } from '../../data/requests/requestQueries.ts';
import { useScreenQuery } from '../../hooks/useDatabaseQuery.ts';
import { useIsNarrow } from '../../hooks/useIsNarrow.ts';
import { useIsOnline } from '../../hooks/useIsOnline.ts';
import { useStackNavigation } from '../../hooks/useStackNavigation.ts';
import { useSyncOnMount } from '../../hooks/useSyncOnMount.ts';

function NoRequests({ isSyncing }: { isSyncing: boolean }): ReactNode {
  const isOnline = useIsOnline();
  if (isSyncing && isOnline) return <LoadingIndicator />;
  return (
    <EmptyState
      title="No requests to answer"
      message={
        isOnline
          ? 'When an owner asks for a walk or a sit on your booking page, it lands here.'
          : 'You’re offline. New requests arrive when you have a signal again.'
      }
    />
  );
}

export function BookingRequestsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const isNarrow = useIsNarrow();
  const sync = useSyncOnMount();
  const query = useScreenQuery(listPendingRequests);
  const requests = query.data;
  if (!requests) return <QueryFallbackScreen query={query} />;

  return (
    <Screen header={<StackHeader title="Booking requests" />} isScrollable={requests.length === 0}>
      {requests.length === 0 ? (
        <NoRequests isSyncing={sync.isPending} />
      ) : (
        <RowList
          items={requests}
          getKey={(request) => request.id}
          renderRow={(request) => (
            <ListRow
              title={joinNames(request.requester.dogNames)}
              subtitle={`${summarizeSlot(request)}\n${request.requester.name}`}
              leading={!isNarrow && <LedgerIcon kind={request.type} />}
              onPress={() => navigation.navigate('BookingRequest', { bookingId: request.id })}
            />
          )}
        />
      )}
    </Screen>
  );
}
