import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import type { ComponentType, ReactNode } from 'react';
import type { BackgroundScheduler } from './BackgroundScheduler.ts';
import type { ContactPicker } from './ContactPicker.ts';
import type { DeviceUnlock } from './DeviceUnlock.ts';
import type { FileStore } from './FileStore.ts';
import type { Haptics } from './Haptics.ts';
import type { Linking } from './Linking.ts';
import type { NetworkMonitor } from './NetworkMonitor.ts';
import type { PhotoPicker } from './PhotoPicker.ts';
import type { SecureStore } from './SecureStore.ts';
import type { SqliteConnection } from './SqliteConnection.ts';
import type { SystemUi } from './SystemUi.ts';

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

/** Everything that an entry point passes to the app. */
export interface Services extends CoreServices {
  backgroundScheduler: BackgroundScheduler;
  deviceUnlock: DeviceUnlock;
  haptics: Haptics;
  systemUi: SystemUi;
  linking: Linking;
  contactPicker: ContactPicker;
  photoPicker: PhotoPicker;
  SafeAreaProvider: ComponentType<{ children: ReactNode }>;
}
