import { useStore } from 'zustand';
import { useRuntime } from './AppContext.ts';

/** False when the system reports no connection, or when the last sync received no response. */
export function useIsOnline(): boolean {
  const { syncScheduler, syncEngine } = useRuntime();
  const hasConnection = useStore(syncScheduler.connection, (connection) => connection.isOnline);
  const failure = useStore(syncEngine.progress, (progress) => progress.failure);
  return hasConnection && failure !== 'connection';
}
