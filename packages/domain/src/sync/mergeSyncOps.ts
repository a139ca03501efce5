import { mapValues, omit } from 'es-toolkit';
import { z } from 'zod';
import type { EntityName } from '../model/entities.ts';
import type { EpochMs } from '../time/londonTime.ts';
import { listRetractedOps } from './listRetractedOps.ts';
import { payloadSchemas } from './payloadSchemas.ts';
import { pickBlankObservations } from './pickBlankObservations.ts';
import {
  DEFAULT_VALUE_TIME,
  getChangedFields,
  getRowKey,
  type FieldValues,
  type Rejection,
  type SyncOp,
} from './syncOp.ts';
import { isServerOwnedRow } from './writableSchemas.ts';

export interface VersionedRow {
  entity: EntityName;
  id: string;
  fields: FieldValues;
  /** The updated time of each field that has been written. */
  fieldTimes: Record<string, EpochMs>;
}

interface MergeInput {
  syncOps: readonly SyncOp[];
  /** The stored rows that `syncOps` target. */
  storedRows: readonly VersionedRow[];
  /** How many leading `syncOps` an earlier push has already delivered. They are validated and not applied again. */
  repeatedCount: number;
  serverTime: EpochMs;
}

interface MergeResult {
  /** Includes the targets of losing and rejected operations, so that the device pulls the stored values. */
  rowsToWrite: VersionedRow[];
  rejections: Rejection[];
}

type Outcome = { row: VersionedRow } | Pick<Rejection, 'code' | 'message'>;

/** The message about unknown fields lists every one of them. */
const MAX_MESSAGE_LENGTH = 500;

/** Only the server merges, so the phone does not pay for this code generation. */
const compiledSchemas = mapValues(payloadSchemas, ({ create, update }) => ({
  create: z.compile(create),
  update: z.compile(update),
}));

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map((issue) => [...issue.path.map(String), issue.message].join(': '))
    .join('; ')
    .slice(0, MAX_MESSAGE_LENGTH);
}

/** The last write wins, field by field. A tie goes to `changes`, as the later arrival. */
export function mergeFields(row: VersionedRow, changes: FieldValues, time: EpochMs): VersionedRow {
  const merged = { ...row, fields: { ...row.fields }, fieldTimes: { ...row.fieldTimes } };
  for (const [field, value] of Object.entries(changes)) {
    if (time < (row.fieldTimes[field] ?? DEFAULT_VALUE_TIME)) continue;
    merged.fields[field] = value;
    merged.fieldTimes[field] = time;
  }
  return merged;
}

function createRow(syncOp: SyncOp, time: EpochMs): Outcome {
  const { entity, recordId } = syncOp;
  const changes = getChangedFields(syncOp);
  const completeFields = compiledSchemas[entity].create.safeParse(changes);
  // The server creates the only Walker row of an account, at the first sign-in.
  if (completeFields.success && entity !== 'walker') {
    const blankFields = pickBlankObservations(entity, changes);
    const fieldTimes = mapValues(changes, (_value, field) => (field in blankFields ? DEFAULT_VALUE_TIME : time));
    return { row: { entity, id: recordId, fields: completeFields.data, fieldTimes } };
  }
  const { error } = compiledSchemas[entity].update.safeParse(changes);
  if (error) return { code: 'invalid_payload', message: describeIssues(error) };
  return { code: 'row_missing', message: `${entity} ${recordId} does not exist` };
}

function updateRow(row: VersionedRow, syncOp: SyncOp, time: EpochMs, isRepeated: boolean): Outcome {
  if (isServerOwnedRow(row.entity, row.fields)) {
    return { code: 'row_read_only', message: `${row.entity} ${row.id} is owned by the server` };
  }
  const changes = compiledSchemas[row.entity].update.safeParse(getChangedFields(syncOp));
  if (!changes.success) return { code: 'invalid_payload', message: describeIssues(changes.error) };
  if (isRepeated) return { row };

  const blankFields = row.fields.deletedAt === null ? pickBlankObservations(row.entity, changes.data) : {};
  return { row: mergeFields(row, omit(changes.data, Object.keys(blankFields)), time) };
}

/** Whether `retractedOps` must overwrite `row`, because it may hold older values from the same device. */
function mustOverwriteRow(row: VersionedRow, retractedOps: readonly SyncOp[]): boolean {
  if (row.fields.deletedAt !== null) return row.fieldTimes.deletedAt !== DEFAULT_VALUE_TIME;
  return retractedOps.some((syncOp) => Object.values(row.fieldTimes).includes(syncOp.createdAt));
}

/** The operations that are merged at time zero, so that they lose to another device's row with the same id. */
function findYieldingOps(newOps: readonly SyncOp[], rowsByKey: ReadonlyMap<string, VersionedRow>): Set<SyncOp> {
  const yieldingOps = listRetractedOps(newOps).flatMap(([rowKey, retractedOps]) => {
    const row = rowsByKey.get(rowKey);
    return row && mustOverwriteRow(row, retractedOps) ? [] : retractedOps;
  });
  return new Set(yieldingOps);
}

/** Applies `syncOps` in order. A time after `serverTime` is clamped, and an invalid operation is rejected alone. */
export function mergeSyncOps({ syncOps, storedRows, repeatedCount, serverTime }: MergeInput): MergeResult {
  const rowsByKey = new Map(storedRows.map((row) => [getRowKey(row.entity, row.id), row]));
  const yieldingOps = findYieldingOps(syncOps.slice(repeatedCount), rowsByKey);
  const rejections: Rejection[] = [];

  for (const [index, receivedOp] of syncOps.entries()) {
    const syncOp = { ...receivedOp, createdAt: Math.min(receivedOp.createdAt, serverTime) };
    const rowKey = getRowKey(syncOp.entity, syncOp.recordId);
    const row = rowsByKey.get(rowKey);
    const time = yieldingOps.has(receivedOp) ? DEFAULT_VALUE_TIME : syncOp.createdAt;
    const outcome = row ? updateRow(row, syncOp, time, index < repeatedCount) : createRow(syncOp, time);
    if ('row' in outcome) rowsByKey.set(rowKey, outcome.row);
    else rejections.push({ syncOpId: syncOp.id, hasServerRow: row !== undefined, ...outcome });
  }

  return { rowsToWrite: [...rowsByKey.values()], rejections };
}
