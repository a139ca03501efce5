import type { Clock } from '@dog-walker/domain/time/Clock.ts';
import type { Disk } from 'flydrive';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Mailer } from './adapters/Mailer.ts';
import type { PaymentProvider } from './adapters/PaymentProvider.ts';
import type { PurchaseVerifier } from './adapters/PurchaseVerifier.ts';
import type { PushService } from './adapters/PushService.ts';
import type { Database } from './database/openDatabase.ts';
import type { MasterKey } from './security/MasterKey.ts';

export interface ServerDependencies {
  database: Database;
  logger: Logger;
  clock: Clock;
  masterKey: MasterKey;
  mailer: Mailer;
  fileStorage: Disk;
  jobQueue: PgBoss;
  pushService: PushService;
  /** Null when card payments are not configured. */
  paymentProvider: PaymentProvider | null;
  purchaseVerifier: PurchaseVerifier;
  /** The origin of the public pages, without a trailing slash. */
  publicUrl: string;
  /** The addresses of the reverse proxies whose X-Forwarded-For header is trusted. */
  trustProxy?: string;
}
