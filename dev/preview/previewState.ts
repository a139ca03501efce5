import { defaultDeviceConditions } from '@dog-walker/fakes/deviceControls.ts';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const urlParameters = new URLSearchParams(location.search);
export const apiUrl: string = urlParameters.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? '';

/** A store in localStorage. It survives a reload, and the page and its iframe see each other's changes. */
export function createSharedStore<State>(name: string, initialState: State): StoreApi<State> {
  const store = createStore(persist(() => initialState, { name }));
  addEventListener('storage', (event) => {
    if (event.key === name) void store.persist.rehydrate();
  });
  return store;
}

export const controls = createSharedStore('controls', defaultDeviceConditions);

/** The last thing that the app passed to the system, which a browser cannot show as a phone would. */
export const activity = createSharedStore('activity', { description: '', url: '' });
