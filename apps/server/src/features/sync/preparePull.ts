import type { PullResponse } from '@dog-walker/domain/api/sync.ts';
import { entityNames, entitySchemas, type EntityName } from '@dog-walker/domain/model/entities.ts';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { syncedTables } from '../../database/syncedTables.ts';
import { accounts } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import type { Device } from '../auth/registerPrivateRoutes.ts';

/** A page is a range of versions. No two rows of a walker share a version, so this also bounds its row count. */
const PAGE_VERSION_COUNT = 1000;

function selectChangedRows(entity: EntityName): SQL {
  const columns = Object.keys(entitySchemas[entity].shape).map((field) => sql.identifier(field));
  return sql`
    select ${entity}::text as entity, json_agg(changed) as rows from (
      select ${sql.join(columns, sql`, `)} from ${syncedTables[entity]}
      where "walkerId" = ${sql.placeholder('walkerId')}
        and "syncVersion" > ${sql.placeholder('since')} and "syncVersion" <= ${sql.placeholder('until')}
    ) changed having count(*) > 0`;
}

/**
 * Returns a function that reads one page as the JSON text of a PullResponse, which is sent without being parsed. The
 * page is one statement, and therefore comes from one snapshot.
 */
export function preparePull({
  database,
  clock,
}: ServerDependencies): (device: Device, since: number) => Promise<string> {
  const changedRows = sql.join(entityNames.map(selectChangedRows), sql` union all `);
  const responseFields: Record<keyof PullResponse, SQLWrapper> = {
    syncEpoch: accounts.syncEpoch,
    latestSyncVersion: accounts.latestSyncVersion,
    cursor: sql`least(${sql.placeholder('until')}, ${accounts.latestSyncVersion})`,
    serverTime: sql`${sql.placeholder('serverTime')}::bigint`,
    invoiceNumberSuffix: sql`${sql.placeholder('invoiceNumberSuffix')}::text`,
    rows: sql`(select coalesce(json_object_agg(entity, rows), '{}') from (${changedRows}) page)`,
  };
  const namesAndValues = Object.entries(responseFields).map(([name, value]) => sql`${name}::text, ${value}`);
  const pageQuery = database
    .select({ json: sql<string>`json_build_object(${sql.join(namesAndValues, sql`, `)})::text` })
    .from(accounts)
    .where(eq(accounts.id, sql.placeholder('walkerId')))
    .prepare('pull_page');

  return async ({ walkerId, invoiceNumberSuffix }, since) => {
    const until = since + PAGE_VERSION_COUNT;
    const [page] = await pageQuery.execute({
      walkerId,
      since,
      until,
      invoiceNumberSuffix,
      serverTime: clock.getTime(),
    });
    if (!page) throw new HttpError('not_found', `Walker ${walkerId} does not exist`);
    return page.json;
  };
}
