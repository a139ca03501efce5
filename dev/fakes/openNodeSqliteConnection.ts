import type { DatabaseSync } from 'node:sqlite';
import type { SqliteConnection } from '@dog-walker/mobile/services/SqliteConnection.ts';
import { memoize } from 'es-toolkit';

/** Real SQLite through Node's driver, in place of expo-sqlite. Like the phone's adapter, it reuses statements. */
export async function openNodeSqliteConnection(database: DatabaseSync): Promise<SqliteConnection> {
  const prepareStatement = memoize((source: string) => database.prepare(source));
  return {
    async query(source, parameters) {
      const statement = prepareStatement(source);
      statement.setReturnArrays(true);
      return statement.all(...parameters);
    },
  };
}
