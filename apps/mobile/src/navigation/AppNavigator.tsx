import { createStaticNavigation, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { OnboardingStep } from '../data/session/getOnboardingStep.ts';
import { useOverlays, useRuntime, useServices } from '../hooks/AppContext.ts';
import { useAppStateListener } from '../hooks/useAppStateListener.ts';
import type { RouteParameters } from '../hooks/useStackNavigation.ts';
import { useSubscription } from '../hooks/useSubscription.ts';
import { navigationThemes } from '../theme/navigationThemes.ts';
import { useActiveScheme } from '../theme/useColors.ts';
import { AppPhaseContext } from './AppPhaseContext.ts';
import { NotificationHandler } from './NotificationHandler.tsx';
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

/** Completes an interrupted purchase without a visit to the Paywall. Google refunds one after three days. */
function SubscriptionRefresher(): null {
  useSubscription();
  return null;
}

export function AppNavigator({ onboardingStep }: { onboardingStep: OnboardingStep }): ReactNode {
  const { notifications, reportError } = useServices();
  const overlays = useOverlays();
  const isSignedIn = useStore(useRuntime().credentialStore.state, (state) => state.credentials !== null);
  const navigation = useNavigationContainerRef<RouteParameters>();
  const [hasTabs, setHasTabs] = useState(false);
  const updateHasTabs = (): void => setHasTabs(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);

  function handleStateChange(): void {
    updateHasTabs();
    // A tapped notification or a remote sign-out has replaced the screen that requested the confirmation.
    overlays.state.getState().confirmation?.resolve(false);
  }

  useSyncScheduler(isSignedIn);
  useEffect(() => {
    if (!isSignedIn) notifications.clearNotifications().catch(reportError);
  }, [isSignedIn, notifications, reportError]);

  return (
    <AppPhaseContext value={isSignedIn ? onboardingStep : 'signedOut'}>
      <Navigation
        ref={navigation}
        theme={navigationThemes[useActiveScheme()]}
        onReady={updateHasTabs}
        onStateChange={handleStateChange}
      />
      {hasTabs && <SubscriptionRefresher />}
      {hasTabs && <NotificationHandler navigation={navigation} />}
    </AppPhaseContext>
  );
}
