import { DEFAULT_VALUE_TIME, type FieldValues, type SyncOp } from '@dog-walker/domain/sync/syncOp.ts';
import { isEqual, isNull, omitBy, pick, pickBy } from 'es-toolkit';

// Each function returns the operations for one row, or none when the row would not change.

/** Without `createdAt`, the operation takes the time of its command. */
export type PlannedOp = Pick<SyncOp, 'op' | 'payload'> & Partial<Pick<SyncOp, 'createdAt'>>;

export function planUpdate(fields: FieldValues, storedRow: FieldValues): PlannedOp[] {
  const changes = pickBy(fields, (value, field) => value !== undefined && !isEqual(value, storedRow[field]));
  if (Object.keys(changes).length === 0) return [];
  // An interval is one value: merging the start of one device with the end of another could reverse them.
  const interval = 'start' in changes || 'end' in changes ? pick(storedRow, ['start', 'end']) : {};
  return [{ op: 'upsert', payload: { ...interval, ...changes } }];
}

/** `fields` has every writable field. */
export function planCreate(fields: FieldValues, storedRow: FieldValues | undefined): PlannedOp[] {
  // `deletedAt` is sent although it is null: another device may have created and deleted a row with this derived id.
  if (!storedRow) return [{ op: 'upsert', payload: { ...omitBy(fields, isNull), deletedAt: null } }];
  // Replacing a deleted row must also clear the fields that it had.
  if (storedRow.deletedAt !== null) return [{ op: 'upsert', payload: fields }];
  return planUpdate(fields, storedRow);
}

export function planDefaultCreate(fields: FieldValues, storedRow: FieldValues | undefined): PlannedOp[] {
  if (storedRow) return storedRow.deletedAt === null ? [] : planCreate(fields, storedRow);
  return [
    { op: 'upsert', payload: omitBy(fields, isNull), createdAt: DEFAULT_VALUE_TIME },
    { op: 'upsert', payload: { deletedAt: null } },
  ];
}

export function planDelete(storedRow: FieldValues | undefined): PlannedOp[] {
  return storedRow?.deletedAt === null ? [{ op: 'delete', payload: {} }] : [];
}
