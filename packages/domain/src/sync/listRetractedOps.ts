import { groupBy } from 'es-toolkit';
import type { EntityName } from '../model/entities.ts';
import { getChangedFields, getRowKey, type SyncOp } from './syncOp.ts';

/** Their ids are derived, so another device can have recorded real work or money under the same id. */
const RETRACTABLE_ENTITIES: readonly EntityName[] = ['visit', 'dogNote', 'ledgerEntry', 'payment'];

/**
 * The operations on each row that `syncOps` create and then delete, as a walker does who logs a visit or marks an
 * invoice paid, remembers having done so on another device, and presses Undo.
 */
export function listRetractedOps(syncOps: readonly SyncOp[]): [rowKey: string, rowOps: SyncOp[]][] {
  const retractableOps = syncOps.filter((syncOp) => RETRACTABLE_ENTITIES.includes(syncOp.entity));
  const opsByRowKey = groupBy(retractableOps, (syncOp) => getRowKey(syncOp.entity, syncOp.recordId));
  return Object.entries(opsByRowKey).filter(([, rowOps]) => {
    const deletionTimes = rowOps.map((syncOp) => getChangedFields(syncOp).deletedAt);
    return deletionTimes[0] === null && typeof deletionTimes.at(-1) === 'number';
  });
}
