import { sql, type Column, type SQL } from 'drizzle-orm';
import { compact, uniq } from 'es-toolkit';

/**
 * Matches a UUID column, and binds `ids` as one parameter. The subquery hides their number from the planner, which
 * would otherwise estimate each id and, for a few hundred, scan all of a walker's rows instead of using the index.
 */
export function isOneOf(column: Column, ids: readonly (string | null)[]): SQL {
  return sql`${column} = any(array(select unnest(${sql.param(uniq(compact(ids)))}::uuid[])))`;
}
