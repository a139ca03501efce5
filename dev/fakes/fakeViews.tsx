import { FakeSafeAreaProvider } from './FakeSafeAreaProvider.tsx';

/** The services that are components. */
export const fakeViews = { SafeAreaProvider: FakeSafeAreaProvider, RouteMap: null };
