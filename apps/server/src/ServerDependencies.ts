import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import type { Disk } from 'flydrive';
import type { Logger } from 'pino';
import type { Mailer } from './adapters/Mailer.ts';
import type { Database } from './database/openDatabase.ts';
import type { MasterKey } from './security/MasterKey.ts';

export interface ServerDependencies {
  database: Database;
  logger: Logger;
  clock: Clock;
  masterKey: MasterKey;
  mailer: Mailer;
  fileStorage: Disk;
  /** The addresses of the reverse proxies whose X-Forwarded-For header is trusted. */
  trustProxy?: string;
}
