import { pick } from 'es-toolkit';
import type { z } from 'zod';
import { entitySchemas, type EntityName } from '../model/entities.ts';
import type { FieldValues } from './syncOp.ts';

const metadataFields = { id: true, updatedAt: true } as const;

/** The fields that a device may write. Server-owned fields are absent, and a Walker cannot be deleted. */
export const writableSchemas = {
  walker: entitySchemas.walker.omit({
    ...metadataFields,
    deletedAt: true,
    authSubject: true,
    email: true,
    isSubscribed: true,
    subscriptionExpiresAt: true,
    acceptsCardPayments: true,
    pushToken: true,
    calendarFeedUrl: true,
    bookingSlug: true,
  }),
  priceListItem: entitySchemas.priceListItem.omit(metadataFields),
  client: entitySchemas.client.omit(metadataFields),
  emergencyContact: entitySchemas.emergencyContact.omit(metadataFields),
  dog: entitySchemas.dog.omit(metadataFields),
  series: entitySchemas.series.omit(metadataFields),
  booking: entitySchemas.booking.omit(metadataFields),
  timeOff: entitySchemas.timeOff.omit(metadataFields),
  visit: entitySchemas.visit.omit(metadataFields),
  dogNote: entitySchemas.dogNote.omit(metadataFields),
  route: entitySchemas.route.omit(metadataFields),
  photo: entitySchemas.photo.omit(metadataFields),
  visitPhoto: entitySchemas.visitPhoto.omit(metadataFields),
  ledgerEntry: entitySchemas.ledgerEntry.omit(metadataFields),
  invoice: entitySchemas.invoice.omit({ ...metadataFields, payLinkUrl: true, lastReminderAt: true, emailStatus: true }),
  payment: entitySchemas.payment
    .omit(metadataFields)
    .extend({ method: entitySchemas.payment.shape.method.exclude(['card']) }),
} satisfies Record<EntityName, z.ZodObject>;

export type WritableFields<Name extends EntityName> = z.infer<(typeof writableSchemas)[Name]>;

export function pickWritableFields(entity: EntityName, row: FieldValues): FieldValues {
  return pick(row, Object.keys(writableSchemas[entity].shape));
}

/** Whether a device may not write any field of `row`. */
export function isServerOwnedRow(entity: EntityName, row: FieldValues): boolean {
  return entity === 'payment' && row.method === 'card';
}
