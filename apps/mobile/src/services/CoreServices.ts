import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import type { FileStore } from './FileStore.ts';
import type { NetworkMonitor } from './NetworkMonitor.ts';
import type { SecureStore } from './SecureStore.ts';
import type { SqliteConnection } from './SqliteConnection.ts';

/** What storage, commands and sync need. It is enough to run the app without screens, in Node too. */
export interface CoreServices {
  apiUrl: string;
  deviceName: string;
  clock: Clock;
  network: NetworkMonitor;
  secureStore: SecureStore;
  fileStore: FileStore;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  getRandomBytes: (byteCount: number) => Uint8Array;
  openSqliteConnection: () => Promise<SqliteConnection>;
  /** Receives unexpected errors that the app has recovered from. */
  reportError: (error: unknown) => void;
}
