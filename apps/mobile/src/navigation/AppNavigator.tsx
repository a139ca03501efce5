import { createStaticNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { OnboardingStep } from '../data/session/getOnboardingStep.ts';
import { useRuntime } from '../hooks/AppContext.ts';
import { useAppStateListener } from '../hooks/useAppStateListener.ts';
import { navigationThemes } from '../theme/navigationThemes.ts';
import { useActiveScheme } from '../theme/useColors.ts';
import { AppPhaseContext } from './AppPhaseContext.ts';
import { RootStack } from './RootStack.ts';

const Navigation = createStaticNavigation(RootStack);

/** Keeps the scheduler running while the walker is signed in and the app is in the foreground. */
function useSyncScheduler(isSignedIn: boolean): void {
  const { syncScheduler } = useRuntime();
  useEffect(() => {
    if (isSignedIn) syncScheduler.start();
    return () => syncScheduler.stop();
  }, [isSignedIn, syncScheduler]);
  useAppStateListener((status) => {
    if (status === 'background') syncScheduler.stop();
    if (status === 'active' && isSignedIn) syncScheduler.start();
  });
}

export function AppNavigator({ onboardingStep }: { onboardingStep: OnboardingStep }): ReactNode {
  const isSignedIn = useStore(useRuntime().credentialStore.state, (state) => state.credentials !== null);
  useSyncScheduler(isSignedIn);
  return (
    <AppPhaseContext value={isSignedIn ? onboardingStep : 'signedOut'}>
      <Navigation theme={navigationThemes[useActiveScheme()]} />
    </AppPhaseContext>
  );
}
