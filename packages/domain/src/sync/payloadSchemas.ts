import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import type { EntityName } from '../model/entities.ts';
import type { FieldValues } from './syncOp.ts';
import { writableSchemas } from './writableSchemas.ts';

interface PayloadSchemas {
  /** Every writable field. An omitted nullable field is null. */
  create: z.ZodType<FieldValues>;
  /** Any subset of the writable fields. */
  update: z.ZodType<FieldValues>;
}

function buildPayloadSchemas(shape: Record<string, z.ZodType>): PayloadSchemas {
  const createShape = mapValues(shape, (field) => (field instanceof z.ZodNullable ? field.default(null) : field));
  return { create: z.strictObject(createShape), update: z.strictObject(shape).partial() };
}

/** The device validates each write with these and the server each SyncOp, so both accept the same values. */
export const payloadSchemas: Record<EntityName, PayloadSchemas> = mapValues(writableSchemas, (schema) =>
  buildPayloadSchemas(schema.shape),
);
