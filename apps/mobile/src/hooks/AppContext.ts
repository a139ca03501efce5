import { createContext, use } from 'react';
import type { AppRuntime } from '../data/createAppRuntime.ts';
import type { Services } from '../services/Services.ts';
import type { Overlays } from './createOverlays.ts';

interface AppContextValue {
  runtime: AppRuntime;
  services: Services;
  overlays: Overlays;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider');
  return value;
}

export function useRuntime(): AppRuntime {
  return useAppContext().runtime;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useOverlays(): Overlays {
  return useAppContext().overlays;
}
