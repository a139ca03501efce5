import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/Button.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Screen } from '../../components/screen/Screen.tsx';
import { syncFailureMessages } from '../../components/sync/describeSyncStatus.ts';
import { Text } from '../../components/Text.tsx';
import { useRuntime } from '../../hooks/AppContext.ts';
import { SignOutButton } from './SignOutButton.tsx';

export function FirstDownloadScreen(): ReactNode {
  const { syncEngine, syncScheduler } = useRuntime();
  const { downloadedFraction, failure, isSyncing } = useStore(syncEngine.progress);
  const failureFooter = (
    <>
      <Button label="Try again" onPress={() => syncScheduler.requestSync()} isPending={isSyncing} />
      <SignOutButton />
    </>
  );

  return (
    <Screen footer={failure && failureFooter}>
      <EmptyState
        title={failure ? 'Download paused' : 'Fetching your records'}
        message={
          failure
            ? `${syncFailureMessages[failure]} We’ll carry on from where we stopped.`
            : 'This happens once. After that, everything works without signal.'
        }
      >
        <ProgressBar label="Download" fraction={downloadedFraction} />
        <Text variant="label" color="textMuted" isTabular>
          {Math.round(downloadedFraction * 100)}%
        </Text>
      </EmptyState>
    </Screen>
  );
}
