import { join } from 'node:path';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const MIGRATION_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 10_000;

async function migrateDatabase(databaseUrl: string): Promise<void> {
  const connection = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await connection.connect();
  try {
    // Serialises instances that start together. Closing the connection releases the lock.
    await connection.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(connection), { migrationsFolder: join(import.meta.dirname, 'migrations') });
  } finally {
    await connection.end();
  }
}

/** Applies pending migrations and returns a connection pool. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  await migrateDatabase(databaseUrl);
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A PostgreSQL restart emits `error` on each connection, which ends the process unless it has a listener.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (connection) => connection.on('error', logConnectionError));
  return drizzle(pool);
}
