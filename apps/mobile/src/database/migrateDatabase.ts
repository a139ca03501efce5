import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import migrations from './migrations/migrations.json' with { type: 'json' };

/** Applies pending migrations inside `transaction`. `user_version` is the number of migrations applied. */
export async function migrateDatabase(transaction: Pick<SqliteRemoteDatabase, 'run' | 'values'>): Promise<void> {
  const [row] = await transaction.values<[number]>('pragma user_version');
  const appliedCount = row?.[0] ?? 0;
  if (appliedCount >= migrations.length) return;
  for (const statement of migrations.slice(appliedCount).flat()) await transaction.run(statement);
  await transaction.run(`pragma user_version = ${migrations.length}`);
}
