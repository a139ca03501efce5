import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './Database.ts';

/**
 * Inserts complete `rows`, replacing those with the same key. A missing field is null and an unknown one is ignored.
 * One JSON parameter carries all rows, which avoids a call into native code for each value.
 */
export async function replaceRows(
  transaction: Transaction,
  table: SQLiteTable,
  rows: readonly object[],
): Promise<void> {
  if (rows.length === 0) return;
  const fields = Object.keys(getTableColumns(table));
  const columns = sql.raw(fields.map((field) => `"${field}"`).join(', '));
  const values = sql.raw(fields.map((field) => `value ->> '$.${field}'`).join(', '));
  // Materialising each row as JSONB parses it once, instead of once for each column.
  await transaction.run(sql`
    with new_rows as materialized (select jsonb(value) as value from json_each(${JSON.stringify(rows)}))
    replace into ${table} (${columns}) select ${values} from new_rows`);
}
