import { useQuery } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';
import { FailureState } from '../components/FailureState.tsx';
import { OverlayHost } from '../components/OverlayHost.tsx';
import { Screen } from '../components/screen/Screen.tsx';
import { getOnboardingStep } from '../data/session/getOnboardingStep.ts';
import { restoreSession } from '../data/session/restoreSession.ts';
import { findWalker } from '../data/walker/walkerQueries.ts';
import { recoverWalkPhotos } from '../data/walks/recoverWalkPhotos.ts';
import { useRuntime, useServices } from '../hooks/AppContext.ts';
import { useDatabaseQuery, useRefreshOnCommit } from '../hooks/useDatabaseQuery.ts';
import { AppNavigator } from '../navigation/AppNavigator.tsx';
import { fontAssets } from '../theme/fonts.ts';
import { ThemeProvider } from './ThemeProvider.tsx';

function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Screen>
      <FailureState onRetry={onRetry} />
    </Screen>
  );
}

/** Keeps the splash screen up until the fonts, the session and the appearance have loaded. */
export function AppContent(): ReactNode {
  const runtime = useRuntime();
  const { systemUi, photoPicker, reportError } = useServices();
  useRefreshOnCommit();
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () =>
      Promise.all([
        loadFonts(fontAssets),
        restoreSession(runtime),
        // Before any screen opens, because the Visit log reads the walk's drafts only once.
        recoverWalkPhotos(runtime, photoPicker).catch(reportError),
      ]),
  });
  const walker = useDatabaseQuery(findWalker).data;
  const onboarding = useDatabaseQuery(getOnboardingStep);
  const isLoading = startup.isPending || onboarding.isPending;

  useEffect(() => {
    if (!isLoading) systemUi.hideSplashScreen();
  }, [isLoading, systemUi]);
  if (isLoading) return null;

  return (
    <ThemeProvider appearance={walker?.appearance ?? 'system'}>
      <ErrorBoundary
        onError={reportError}
        fallbackRender={({ resetErrorBoundary }) => <RecoveryScreen onRetry={resetErrorBoundary} />}
      >
        <Portal.Host>
          <OverlayHost>
            {startup.isSuccess && onboarding.data ? (
              <AppNavigator onboardingStep={onboarding.data} />
            ) : (
              <RecoveryScreen onRetry={() => void Promise.all([startup.refetch(), onboarding.refetch()])} />
            )}
          </OverlayHost>
        </Portal.Host>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
