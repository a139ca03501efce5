import { limitAsync } from 'es-toolkit';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection, SqliteValue } from '../services/SqliteConnection.ts';

const DATABASE_FILE_NAME = 'dog-walker.db';

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  // Reuse saves two native calls for each query. Values are always bound, so the number of sources is fixed.
  const statementsBySource = new Map<string, SQLiteStatement>();

  async function runStatement(source: string, parameters: SqliteValue[]): Promise<unknown[]> {
    const statement = statementsBySource.get(source) ?? (await database.prepareAsync(source));
    statementsBySource.set(source, statement);
    try {
      const result = await statement.executeForRawResultAsync(parameters);
      return await result.getAllAsync();
    } catch (error) {
      // A failed statement can keep its lock. Finalising it fails too, which must not replace `error`.
      statementsBySource.delete(source);
      await Promise.allSettled([statement.finalizeAsync()]);
      throw error;
    }
  }

  // A statement has one cursor, so two queries must not use it at once.
  return { query: limitAsync(runStatement, 1) };
}
