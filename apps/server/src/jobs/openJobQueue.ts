import { PgBoss, type ConstructorOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Database } from '../database/openDatabase.ts';

/** Starts pg-boss on the server's connection pool. It creates and migrates its own `pgboss` schema. */
export function openJobQueue(database: Database, logger: Logger, options: ConstructorOptions = {}): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    ...options,
    db: { executeSql: (text, values) => database.$client.query(text, values) },
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  return jobQueue.start();
}
