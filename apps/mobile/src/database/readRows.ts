import type { EntityName, EntityRow } from '@dog-walker/domain/model/entities.ts';
import { sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { isInJsonArray } from './conditions.ts';
import type { Reader } from './Database.ts';
import { syncedTables } from './syncedTables.ts';

type RowQueries = Record<EntityName, { all: (parameters: { ids: string }) => Promise<unknown[]> }>;

const rowQueriesByReader = new WeakMap<Reader, RowQueries>();

/** Prepared once for each connection, because Drizzle takes longer to build one of these than SQLite to run it. */
function getRowQueries(reader: Reader): RowQueries {
  const rowQueries =
    rowQueriesByReader.get(reader) ??
    mapValues(syncedTables, (table) =>
      reader
        .select()
        .from(table)
        .where(isInJsonArray(table.id, sql.placeholder('ids')))
        .prepare(),
    );
  rowQueriesByReader.set(reader, rowQueries);
  return rowQueries;
}

/** The rows of `entity` with `ids`, deleted ones included, by id. */
export async function readRowsById<Name extends EntityName>(
  reader: Reader,
  entity: Name,
  ids: readonly string[],
): Promise<Map<string, EntityRow<Name>>> {
  if (ids.length === 0) return new Map();
  // `syncedTables` is checked against the entity types, but Drizzle cannot infer a row type from a generic name.
  const rows = (await getRowQueries(reader)[entity].all({ ids: JSON.stringify(ids) })) as EntityRow<Name>[];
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
