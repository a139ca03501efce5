import { eq, sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';

export function isInJsonArray(column: Column, jsonArray: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${jsonArray}))`;
}

/** Like Drizzle's `inArray`, with one bound parameter, so that `values` can exceed SQLite's parameter limit. */
export function isOneOf(column: Column, values: readonly string[]): SQL {
  return isInJsonArray(column, JSON.stringify(values));
}

/** An optional filter. `where` and `and` ignore the undefined that is returned without a `value`. */
export function matchesIfSet(column: Column, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}
