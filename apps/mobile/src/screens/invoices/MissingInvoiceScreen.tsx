import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { LoadingIndicator } from '../../components/LoadingIndicator.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { StackHeader } from '../../components/screen/StackHeader.tsx';
import { useSyncOnMount } from '../../hooks/useSyncOnMount.ts';

/** Invoices are never deleted, so a missing one has not been pulled yet. */
export function MissingInvoiceScreen({ isQueryFetching }: { isQueryFetching: boolean }): ReactNode {
  const sync = useSyncOnMount();
  return (
    <Screen header={<StackHeader title="Invoice" />}>
      {sync.isFetching || isQueryFetching ? (
        <LoadingIndicator />
      ) : (
        <EmptyState
          icon={CloudDownload}
          tone="neutral"
          title="Not on this phone yet"
          message="This invoice was made on another of your devices. It appears here as soon as you have signal."
        >
          <Button label="Try again" onPress={() => void sync.refetch()} />
        </EmptyState>
      )}
    </Screen>
  );
}
