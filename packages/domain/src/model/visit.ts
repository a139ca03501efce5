import { z } from 'zod';
import { MAX_ROUTE_POINT_COUNT } from '../limits.ts';
import {
  dogIdsSchema,
  idSchema,
  instantSchema,
  serviceTypeSchema,
  syncedRowSchema,
  textSchema,
} from './fieldSchemas.ts';

const MAX_ENCODED_POINT_LENGTH = 24;

export const visitSchema = syncedRowSchema.extend({
  bookingId: idSchema.nullable(),
  clientId: idSchema,
  type: serviceTypeSchema,
  priceListItemId: idSchema.nullable(),
  dogIds: dogIdsSchema,
  start: instantSchema,
  end: instantSchema,
  routeId: idSchema.nullable(),
  distanceM: z.int32().nonnegative(),
  groupId: idSchema.nullable(),
  /** The 128-bit token in the walk report's URL. Null while the report is not shared. */
  reportToken: z.hex().length(32).nullable(),
});

export const dogNoteSchema = syncedRowSchema.extend({
  visitId: idSchema,
  dogId: idSchema,
  text: textSchema,
  hasUrinated: z.boolean(),
  hasDefecated: z.boolean(),
  wasGivenWater: z.boolean(),
  wasFed: z.boolean(),
});

/** The visits of a group walk share one Route. */
export const routeSchema = syncedRowSchema.extend({
  pointCount: z.int().min(0).max(MAX_ROUTE_POINT_COUNT),
  /** The output of `encodeRoutePoints`. */
  encodedPoints: z
    .string()
    .max(MAX_ROUTE_POINT_COUNT * MAX_ENCODED_POINT_LENGTH)
    .regex(/^[ -~]*$/),
});

/** Describes an image file. The file itself is transferred outside the SyncOp queue. */
export const photoSchema = syncedRowSchema.extend({
  widthPx: z.int32().positive(),
  heightPx: z.int32().positive(),
});

/** Links a Photo to a Visit. Each link is a row, so the photos that two devices add to one visit do not conflict. */
export const visitPhotoSchema = syncedRowSchema.extend({
  visitId: idSchema,
  photoId: idSchema,
  /** Orders the links that have the same `updatedAt`, because they were saved together. */
  sortIndex: z.int32().nonnegative(),
});

export type Visit = z.infer<typeof visitSchema>;
export type DogNote = z.infer<typeof dogNoteSchema>;
