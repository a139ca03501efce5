import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { use, type ReactNode } from 'react';
import { Button } from '../Button.tsx';
import { EmptyState } from '../EmptyState.tsx';
import { FailureState } from '../FailureState.tsx';
import { LoadingIndicator } from '../LoadingIndicator.tsx';
import { Screen } from './Screen.tsx';
import { StackHeader } from './StackHeader.tsx';
import { TabHeader } from './TabHeader.tsx';

interface Props {
  query: UseQueryResult;
  /** What a null result lacks, in a walker's words: "client". */
  recordName?: string;
}

/** The screen for a query without data: loading, failed, or null because the record has been deleted. */
export function QueryFallbackScreen({ query, recordName = 'record' }: Props): ReactNode {
  const navigation = useNavigation();
  const route = useRoute();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Screen header={isTab ? <TabHeader title={route.name} /> : navigation.canGoBack() && <StackHeader />}>
      {query.isPending && <LoadingIndicator />}
      {query.isError && <FailureState onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={`This ${recordName} is no longer here`}
          message="It was removed, perhaps on another of your devices."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
