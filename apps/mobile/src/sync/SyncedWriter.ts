import type { EntityName } from '@dog-walker/domain/model/entities.ts';
import { payloadSchemas } from '@dog-walker/domain/sync/payloadSchemas.ts';
import { getChangedFields, type FieldValues, type SyncOp } from '@dog-walker/domain/sync/syncOp.ts';
import type { WritableFields } from '@dog-walker/domain/sync/writableSchemas.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { pick } from 'es-toolkit';
import type { Transaction } from '../database/Database.ts';
import { readRowsById } from '../database/readRows.ts';
import { replaceRows } from '../database/replaceRows.ts';
import { syncedTables } from '../database/syncedTables.ts';
import { planCreate, planDefaultCreate, planDelete, planUpdate, type PlannedOp } from './planWrite.ts';

export type NewRow<Name extends EntityName> = { id: string } & Omit<WritableFields<Name>, 'deletedAt'>;
export type RowChanges<Name extends EntityName> = { id: string } & Partial<WritableFields<Name>>;

/** The update that reverses one operation. */
export interface InverseChange {
  entity: EntityName;
  changes: { id: string };
}

type Planner = (fields: FieldValues, storedRow: FieldValues | undefined) => PlannedOp[];

/** The only way for a command to change a synced table: it validates, writes the rows and records their SyncOps. */
export class SyncedWriter {
  /** The caller appends these to the queue before the transaction commits. */
  readonly recordedOps: Omit<SyncOp, 'id'>[] = [];
  /** In the order of `recordedOps`. */
  readonly inverseChanges: InverseChange[] = [];
  readonly #transaction: Transaction;
  readonly #writeTime: EpochMs;

  constructor(transaction: Transaction, writeTime: EpochMs) {
    this.#transaction = transaction;
    this.#writeTime = writeTime;
  }

  /** A derived id may already have a row, deleted or not. That row takes the given values. */
  createRows<Name extends EntityName>(entity: Name, rows: readonly NewRow<Name>[]): Promise<void> {
    const schema = payloadSchemas[entity].create;
    return this.#writeRows(entity, rows, (fields, storedRow) => planCreate(schema.parse(fields), storedRow));
  }

  /** Creates the rows that are missing or deleted. The values of a missing row lose to any edit from another device. */
  createDefaultRows<Name extends EntityName>(entity: Name, rows: readonly NewRow<Name>[]): Promise<void> {
    const schema = payloadSchemas[entity].create;
    return this.#writeRows(entity, rows, (fields, storedRow) => planDefaultCreate(schema.parse(fields), storedRow));
  }

  updateRows<Name extends EntityName>(entity: Name, changes: readonly RowChanges<Name>[]): Promise<void> {
    return this.#writeRows(entity, changes, (fields, storedRow) => {
      if (!storedRow) throw new Error(`updateRows received the id of a missing ${entity} row`);
      return planUpdate(payloadSchemas[entity].update.parse(fields), storedRow);
    });
  }

  deleteRows(entity: Exclude<EntityName, 'walker'>, rows: readonly { id: string }[]): Promise<void> {
    return this.#writeRows(entity, rows, (_fields, storedRow) => planDelete(storedRow));
  }

  async #writeRows(entity: EntityName, inputs: readonly { id: string }[], planOps: Planner): Promise<void> {
    const ids = inputs.map((input) => input.id);
    const storedRows = await readRowsById(this.#transaction, entity, ids);
    const changedRows = new Map<string, FieldValues>();

    for (const { id, ...fields } of inputs) {
      let row: FieldValues | undefined = changedRows.get(id) ?? storedRows.get(id);
      for (const plannedOp of planOps(fields, row)) {
        const syncOp = { entity, recordId: id, createdAt: this.#writeTime, ...plannedOp };
        const changes = getChangedFields(syncOp);
        const previousValues = row ? pick(row, Object.keys(changes)) : { deletedAt: this.#writeTime };
        this.recordedOps.push(syncOp);
        this.inverseChanges.push({ entity, changes: { id, ...previousValues } });
        row = { ...row, ...changes, id, updatedAt: syncOp.createdAt };
        changedRows.set(id, row);
      }
    }
    await replaceRows(this.#transaction, syncedTables[entity], [...changedRows.values()]);
  }
}
