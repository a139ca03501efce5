import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { AppRuntime } from '../data/createAppRuntime.ts';
import { AppContext } from '../hooks/AppContext.ts';
import { createOverlays } from '../hooks/createOverlays.ts';
import { createQueryClient } from '../hooks/createQueryClient.ts';
import type { Services } from '../services/Services.ts';
import { AppContent } from './AppContent.tsx';

export function App({ runtime, services }: { runtime: AppRuntime; services: Services }): ReactNode {
  const { SafeAreaProvider } = services;
  const [queryClient] = useState(() => createQueryClient(runtime));
  const [appContext] = useState(() => ({ runtime, services, overlays: createOverlays() }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <AppContext value={appContext}>
              <AppContent />
            </AppContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
