import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../services/SqliteConnection.ts';

const DATABASE_FILE_NAME = 'dog-walker.db';

export async function openExpoSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async query(source, parameters) {
      const statement = await database.prepareAsync(source);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalising a statement that failed fails too, which must not replace the original error.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
  };
}
