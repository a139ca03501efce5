import { createFakeServices } from '@dog-walker/fakes/createFakeServices.ts';
import type { DeviceConditions } from '@dog-walker/fakes/deviceControls.ts';
import { fakeViews } from '@dog-walker/fakes/fakeViews.tsx';
import { registerApp } from '@dog-walker/mobile/app/registerApp.tsx';
import type { AppRuntime } from '@dog-walker/mobile/data/createAppRuntime.ts';
import { restoreSession } from '@dog-walker/mobile/data/session/restoreSession.ts';
import { signIn } from '@dog-walker/mobile/data/session/signIn.ts';
import { signOut } from '@dog-walker/mobile/data/session/signOut.ts';
import { openExpoSqliteConnection } from '@dog-walker/mobile/native/openExpoSqliteConnection.ts';
import { connectFakes } from './connectFakes.ts';
import { FakeRouteMap } from './FakeRouteMap.tsx';
import { injectStorageFaults } from './injectStorageFaults.ts';
import { apiUrl, controls, createSharedStore, urlParameters } from './previewState.ts';
import { simulateFontScale } from './simulateFontScale.ts';

async function openDemoAccount(runtime: AppRuntime): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/demo-code`, { method: 'POST' });
  const { email, code } = (await response.json()) as { email: string; code: string };
  controls.setState({ isOnline: true });
  await restoreSession(runtime);
  await runtime.syncEngine.runSync();
  await signOut(runtime);
  await signIn(runtime, email, code);
}

/** Runs the app with fakes. Its clock starts at the `time` parameter, an ISO instant; `fontScale` is its text size. */
export function startPhone(): void {
  simulateFontScale(Number(urlParameters.get('fontScale') ?? 1));
  const startTime = urlParameters.get('time');
  const clockOffsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  const services = createFakeServices({
    apiUrl,
    controls,
    clock: { getTime: () => Date.now() + clockOffsetMs },
    createStringStore: (name) => createSharedStore(name, {}),
    openSqliteConnection: () => openExpoSqliteConnection().then(injectStorageFaults),
  });
  const runtime = registerApp({ ...services, ...fakeViews, RouteMap: FakeRouteMap });

  connectFakes(services);
  addEventListener('openDemoAccount', () => void openDemoAccount(runtime));
  addEventListener('setConditions', (event) => controls.setState((event as CustomEvent<DeviceConditions>).detail));
}
