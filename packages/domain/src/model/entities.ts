import { z } from 'zod';
import { invoiceSchema, ledgerEntrySchema, paymentSchema } from './billing.ts';
import { clientSchema, dogSchema, emergencyContactSchema } from './client.ts';
import { bookingSchema, seriesSchema, timeOffSchema } from './schedule.ts';
import { dogNoteSchema, photoSchema, routeSchema, visitPhotoSchema, visitSchema } from './visit.ts';
import { priceListItemSchema, walkerSchema } from './walker.ts';

/** Every entity that syncs between device and server. */
export const entitySchemas = {
  walker: walkerSchema,
  priceListItem: priceListItemSchema,
  client: clientSchema,
  emergencyContact: emergencyContactSchema,
  dog: dogSchema,
  series: seriesSchema,
  booking: bookingSchema,
  timeOff: timeOffSchema,
  visit: visitSchema,
  dogNote: dogNoteSchema,
  route: routeSchema,
  photo: photoSchema,
  visitPhoto: visitPhotoSchema,
  ledgerEntry: ledgerEntrySchema,
  invoice: invoiceSchema,
  payment: paymentSchema,
};

export type EntityName = keyof typeof entitySchemas;
export type EntityRow<Name extends EntityName> = z.infer<(typeof entitySchemas)[Name]>;

export const entityNameSchema = z.object(entitySchemas).keyof();
export const entityNames: readonly EntityName[] = entityNameSchema.options;

type IsMutuallyAssignable<Left, Right> = [Left, Right] extends [Right, Left] ? true : false;

/**
 * The compile-time check between a database and the schemas. `Tables` is assignable to this type only if each table's
 * row, apart from `ExtraColumn`, has exactly the fields and types of its entity.
 */
export type MatchingTables<
  Tables extends Record<EntityName, { $inferSelect: object }>,
  ExtraColumn extends string = never,
> = {
  [Name in EntityName]: IsMutuallyAssignable<
    Omit<Tables[Name]['$inferSelect'], ExtraColumn>,
    EntityRow<Name>
  > extends true
    ? Tables[Name]
    : `The table of ${Name} differs from its schema`;
};
