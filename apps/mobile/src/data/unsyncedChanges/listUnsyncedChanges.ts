import type { Rejection } from '@dog-walker/domain/sync/syncOp.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { desc, max, sql } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { syncOps } from '../../database/tables/sync.ts';

/** The queued operations of one command. */
export interface UnsyncedChange {
  kind: 'change';
  id: string;
  description: string;
  changedAt: EpochMs;
  /** Null unless the server rejected one of the operations. */
  rejectionCode: Rejection['code'] | null;
}

/** Newest first. */
export function listUnsyncedChanges(reader: Reader): Promise<UnsyncedChange[]> {
  return reader
    .select({
      kind: sql<'change'>`'change'`,
      id: syncOps.changeId,
      description: syncOps.changeDescription,
      changedAt: sql<EpochMs>`max(${syncOps.createdAt})`,
      rejectionCode: sql<Rejection['code'] | null>`max(${syncOps.rejection} ->> '$.code')`,
    })
    .from(syncOps)
    .groupBy(syncOps.changeId)
    .orderBy(desc(max(syncOps.position)));
}
