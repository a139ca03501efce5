import type { DatabaseSync } from 'node:sqlite';
import type { SqliteConnection } from '@dog-walker/mobile/services/SqliteConnection.ts';

/** Real SQLite through Node's driver, in place of expo-sqlite. */
export async function openNodeSqliteConnection(database: DatabaseSync): Promise<SqliteConnection> {
  return {
    async query(source, parameters) {
      const statement = database.prepare(source);
      statement.setReturnArrays(true);
      return statement.all(...parameters);
    },
  };
}
