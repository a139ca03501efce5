import { z } from 'zod';
import { entityNameSchema } from '../model/entities.ts';
import { idSchema, instantSchema } from '../model/fieldSchemas.ts';

export type FieldValues = Record<string, unknown>;

/** The `createdAt` of a SyncOp whose values are defaults, which must never overwrite an edit. */
export const DEFAULT_VALUE_TIME = 0;

export const syncOpSchema = z.object({
  id: idSchema,
  entity: entityNameSchema,
  recordId: idSchema,
  op: z.enum(['upsert', 'delete']),
  /** Only the fields that changed. */
  payload: z.record(z.string(), z.unknown()),
  /** The updated time of every field in `payload`. */
  createdAt: instantSchema,
});

export const rejectionSchema = z.object({
  syncOpId: z.string(),
  code: z.enum(['invalid_operation', 'invalid_payload', 'row_missing', 'row_read_only']),
  message: z.string(),
  /** Whether the server has the target row. If so, the next pull returns it. */
  hasServerRow: z.boolean(),
});

export type SyncOp = z.infer<typeof syncOpSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;

export function getChangedFields(syncOp: Pick<SyncOp, 'op' | 'payload' | 'createdAt'>): FieldValues {
  return syncOp.op === 'delete' ? { deletedAt: syncOp.createdAt } : syncOp.payload;
}

export function getRowKey(entity: string, recordId: string): string {
  return `${entity}/${recordId}`;
}
