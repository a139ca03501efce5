import type { EntityName, EntityRow } from '@dog-walker/domain/model/entities.ts';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isOneOf } from './conditions.ts';
import type { Reader } from './Database.ts';
import { syncedTables } from './syncedTables.ts';

/** The rows of `entity` with `ids`, deleted ones included, by id. */
export async function readRowsById<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  ids: readonly string[],
): Promise<Map<string, EntityRow<Name>>> {
  if (ids.length === 0) return new Map();
  const table: SQLiteTable = syncedTables[entity];
  // `syncedTables` is checked against the entity types, but Drizzle cannot infer a row type from a generic name.
  const rows = (await reader.select().from(table).where(isOneOf(syncedTables[entity].id, ids))) as EntityRow<Name>[];
  return new Map(rows.map((row) => [row.id, row]));
}

/** Null when the row is missing or deleted. */
export async function findRow<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  id: string | null,
): Promise<EntityRow<Name> | null> {
  if (id === null) return null;
  const row = (await readRowsById(reader, entity, [id])).get(id);
  return row?.deletedAt === null ? row : null;
}
