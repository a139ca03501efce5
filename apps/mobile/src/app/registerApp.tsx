import { registerRootComponent } from 'expo';
import type { AppRuntime } from '../data/createAppRuntime.ts';
import type { Services } from '../services/Services.ts';
import { App } from './App.tsx';
import { startRuntime } from './startRuntime.ts';

/** Called once by each entry point, at module scope. */
export function registerApp(services: Services): AppRuntime {
  const runtime = startRuntime(services);
  registerRootComponent(() => <App runtime={runtime} services={services} />);
  return runtime;
}
