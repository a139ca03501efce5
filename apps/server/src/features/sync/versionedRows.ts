import type { EntityName, EntityRow } from '@dog-walker/domain/model/entities.ts';
import { mergeFields, type VersionedRow } from '@dog-walker/domain/sync/mergeSyncOps.ts';
import type { FieldValues } from '@dog-walker/domain/sync/syncOp.ts';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { isOneOf } from '../../database/isOneOf.ts';
import { syncedTables } from '../../database/syncedTables.ts';
import { accounts } from '../../database/tables/accounts.ts';
import type { WalkerLock } from './withWalkerLock.ts';

type StoredRow = FieldValues & Pick<VersionedRow, 'id' | 'fieldTimes'>;

/** Reads the rows of `targets` that exist, with one statement. */
export async function readVersionedRows(
  { transaction, account }: WalkerLock,
  targets: readonly { entity: EntityName; recordId: string }[],
): Promise<VersionedRow[]> {
  if (targets.length === 0) return [];
  const selects = [...Map.groupBy(targets, (target) => target.entity)].map(([entity, entityTargets]) => {
    const table = syncedTables[entity];
    const ids = entityTargets.map((target) => target.recordId);
    return sql`
      select ${entity}::text as entity, to_json(${table}) as fields from ${table}
      where ${table.walkerId} = ${account.id} and ${isOneOf(table.id, ids)}`;
  });
  const { rows } = await transaction.execute<{ entity: EntityName; fields: StoredRow }>(
    sql.join(selects, sql` union all `),
  );
  return rows.map(({ entity, fields }) => ({ entity, id: fields.id, fields, fieldTimes: fields.fieldTimes }));
}

/** Gives each of `rows` the walker's next syncVersion and stores it, with one statement. */
export async function writeVersionedRows(lock: WalkerLock, rows: readonly VersionedRow[]): Promise<void> {
  const { transaction, account } = lock;
  if (rows.length === 0) return;
  const writes = [...Map.groupBy(rows, (row) => row.entity)].map(([entity, entityRows]) => {
    const records = entityRows.map(({ id, fields, fieldTimes }) => ({
      ...fields,
      walkerId: account.id,
      id,
      fieldTimes,
      updatedAt: Math.max(0, ...Object.values(fieldTimes)),
      syncVersion: ++account.latestSyncVersion,
    }));
    // A plain insert is faster, and only a row that was read from the database has a `syncVersion`.
    const hasStoredRows = entityRows.some((row) => 'syncVersion' in row.fields);
    const statement = hasStoredRows ? buildUpsert(entity, records) : buildInsert(entity, records);
    return sql`${sql.identifier(`${entity}Write`)} as (${statement})`;
  });
  await transaction.execute(sql`
    with ${sql.join(writes, sql`, `)}
    update ${accounts} set "latestSyncVersion" = ${account.latestSyncVersion} where id = ${account.id}`);
}

/** Stores a row that originates on the server. Throws if `row.id` exists. */
export async function createServerRow<Name extends EntityName>(
  lock: WalkerLock,
  entity: Name,
  row: Omit<EntityRow<Name>, 'updatedAt' | 'deletedAt'> & { id: string },
): Promise<void> {
  await writeVersionedRows(lock, [
    mergeFields({ entity, id: row.id, fields: {}, fieldTimes: {} }, row, lock.currentTime),
  ]);
}

/** Changes fields of a stored row, server-owned ones included. Does nothing if the row does not exist. */
export async function updateServerRow<Name extends EntityName>(
  lock: WalkerLock,
  entity: Name,
  recordId: string,
  changes: Partial<EntityRow<Name>>,
): Promise<void> {
  const [row] = await readVersionedRows(lock, [{ entity, recordId }]);
  if (!row) return;
  // Never before a stored time, which another instance with a faster clock may have written.
  const time = Math.max(lock.currentTime, ...Object.values(row.fieldTimes));
  await writeVersionedRows(lock, [mergeFields(row, changes, time)]);
}

/** One JSON parameter carries all of `records`, which avoids a bound value for each field. */
function buildInsert(entity: EntityName, records: readonly FieldValues[]): SQL {
  const table = syncedTables[entity];
  return sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}

function buildUpsert(entity: EntityName, records: readonly FieldValues[]): SQL {
  const columns = Object.keys(getTableColumns(syncedTables[entity]));
  const assignments = sql.raw(columns.map((column) => `"${column}" = excluded."${column}"`).join(', '));
  return sql`${buildInsert(entity, records)} on conflict ("walkerId", id) do update set ${assignments}`;
}
