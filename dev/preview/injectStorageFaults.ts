import type { SqliteConnection } from '@dog-walker/mobile/services/SqliteConnection.ts';

/** `stalled` holds every statement until the fault is cleared; `failing` rejects it. */
type StorageFault = 'none' | 'stalled' | 'failing';

/** Wraps `connection` so that the window's `setStorageFault` event brings up the loading and failure states. */
export function injectStorageFaults(connection: SqliteConnection): SqliteConnection {
  let fault: StorageFault = 'none';
  addEventListener('setStorageFault', (event) => (fault = (event as CustomEvent<StorageFault>).detail));
  return {
    async query(statement, parameters) {
      if (fault === 'stalled') {
        await new Promise((resolve) => addEventListener('setStorageFault', resolve, { once: true }));
      }
      if (fault === 'failing') throw new Error('disk I/O error');
      return connection.query(statement, parameters);
    },
  };
}
