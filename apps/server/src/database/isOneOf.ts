import { sql, type Column, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

/** Binds `ids` as one array parameter. */
export function isOneOf(column: Column, ids: readonly (string | null)[]): SQL {
  return sql`${column} = any(${sql.param(uniq(compact(ids)))})`;
}
