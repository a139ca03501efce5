import { DrizzleQueryError, sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Mutex } from 'es-toolkit';
import type { SqliteConnection, SqliteValue } from '../services/SqliteConnection.ts';
import { connectionPragmas } from './connectionPragmas.ts';
import { migrateDatabase } from './migrateDatabase.ts';

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct'>;
export type Transaction = Reader & Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run' | 'values'>;

async function runTransaction<Result>(
  connection: Transaction,
  writeRows: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await connection.run('begin immediate');
  try {
    const result = await writeRows(connection);
    await connection.run('commit');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and the failure of this statement must not replace `error`.
    await Promise.allSettled([connection.run('rollback')]);
    throw error;
  }
}

/**
 * The device's SQLite database, opened on first use. It has one connection, so callbacks run one at a time: a callback
 * uses the handle that it is given, never calls this class, and never awaits the network.
 */
export class Database {
  readonly #openConnection: () => Promise<SqliteConnection>;
  readonly #mutex = new Mutex();
  readonly #commitListeners = new Set<() => void>();
  #connection: Transaction | undefined;

  constructor(openConnection: () => Promise<SqliteConnection>) {
    this.#openConnection = openConnection;
  }

  read<Result>(readRows: (reader: Reader) => Promise<Result>): Promise<Result> {
    return this.#runExclusively(readRows);
  }

  async write<Result>(writeRows: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const result = await this.#runExclusively((connection) => runTransaction(connection, writeRows));
    for (const listener of this.#commitListeners) listener();
    return result;
  }

  /** Deletes every row, then rewrites the file and its log so that no content remains in free pages. */
  async wipe(): Promise<void> {
    await this.write(async (transaction) => {
      const tables = await transaction.values<[string]>(`select name from sqlite_schema where type = 'table'`);
      for (const [tableName] of tables) await transaction.run(sql`delete from ${sql.identifier(tableName)}`);
    });
    await this.#runExclusively(async (connection) => {
      await connection.run('vacuum');
      await connection.run('pragma wal_checkpoint(truncate)');
    });
  }

  /** Returns a function that unsubscribes. */
  subscribeToCommits(listener: () => void): () => void {
    this.#commitListeners.add(listener);
    return () => this.#commitListeners.delete(listener);
  }

  async #runExclusively<Result>(runStatements: (connection: Transaction) => Promise<Result>): Promise<Result> {
    await this.#mutex.acquire();
    try {
      this.#connection ??= await this.#openMigratedConnection();
      return await runStatements(this.#connection);
    } catch (error) {
      // The message of a DrizzleQueryError contains the bound values.
      throw error instanceof DrizzleQueryError && error.cause ? error.cause : error;
    } finally {
      this.#mutex.release();
    }
  }

  async #openMigratedConnection(): Promise<Transaction> {
    const sqlite = await this.#openConnection();
    const connection = drizzle(async (statement, parameters: SqliteValue[]) => ({
      rows: await sqlite.query(statement, parameters),
    }));
    for (const pragma of connectionPragmas) await connection.run(pragma);
    await runTransaction(connection, migrateDatabase);
    return connection;
  }
}
