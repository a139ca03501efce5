import { retry } from 'es-toolkit';
import pg from 'pg';

export const developmentDatabaseUrl: string =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dog_walker';

/** The URL of another database on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(developmentDatabaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const connection = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  await connection.connect().catch((error: NodeJS.ErrnoException) => {
    const { host, username } = new URL(developmentDatabaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as ${username} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await connection.query(statement, values);
  } finally {
    await connection.end();
  }
}

export async function createDatabase(name: string, templateName = 'template0'): Promise<void> {
  await runStatement(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  // Only a superuser can terminate an autovacuum worker, so for other roles this fails until the worker has finished.
  await retry(() => runStatement(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`), {
    retries: 50,
    delay: 200,
  });
}

export async function ensureDevelopmentDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(developmentDatabaseUrl).pathname.slice(1));
  const { rowCount } = await runStatement('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) await createDatabase(name);
}
