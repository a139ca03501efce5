import { z } from 'zod';
import { MAX_PUSH_OP_COUNT } from '../limits.ts';
import { idSchema, instantSchema } from '../model/fieldSchemas.ts';
import { rejectionSchema } from '../sync/syncOp.ts';

const syncResponseSchema = z.object({
  syncEpoch: idSchema.describe('Changes when the database is restored from a backup.'),
  serverTime: instantSchema,
});

export const pushRequestSchema = z.object({
  syncEpoch: idSchema.nullish().describe('The last epoch that the device saw. If it is outdated, no op is applied.'),
  ops: z
    .array(z.looseObject({ id: idSchema }))
    .max(MAX_PUSH_OP_COUNT, `A push is limited to ${MAX_PUSH_OP_COUNT} operations`)
    .describe('SyncOps in queue order: id, entity, recordId, op, payload and createdAt. Each is validated on its own.'),
});

export const pushResponseSchema = syncResponseSchema.extend({ rejections: z.array(rejectionSchema) });

export const pullQuerySchema = z.object({
  since: z.coerce.number().int().min(0).default(0).describe('The cursor of the previous page, or 0.'),
});

export const pullResponseSchema = syncResponseSchema.extend({
  cursor: z.int(),
  latestSyncVersion: z.int().describe('More pages follow while cursor is below this value.'),
  invoiceNumberSuffix: z.string(),
  rows: z
    .record(z.string(), z.array(z.looseObject({ id: z.string(), updatedAt: z.number() })))
    .describe('Complete rows by entity name, deleted rows included.'),
});

export type SyncResponse = z.infer<typeof syncResponseSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
