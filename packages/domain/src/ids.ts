import { v5 as createNameBasedUuid, parse as parseUuid } from 'uuid';
import type { LedgerEntry } from './model/billing.ts';
import type { IsoDate } from './time/calendarDate.ts';

// Stored ids depend on this value and on each name below, so none of them can change.
const ID_NAMESPACE = parseUuid('6f1d2c0e-8a57-4b1b-9a43-52d7c1e0b9aa');

/** Two devices that perform the same action derive the same id, and therefore write the same row. */
function deriveId(...nameParts: string[]): string {
  return createNameBasedUuid(nameParts.join('/'), ID_NAMESPACE);
}

export function deriveWalkerId(emailDigest: string): string {
  return deriveId('walker', emailDigest);
}

export function deriveHalfHourItemId(walkerId: string): string {
  return deriveId('halfHourItem', walkerId);
}

export function deriveOccurrenceId(rootSeriesId: string, occurrenceDate: IsoDate): string {
  return deriveId('occurrence', rootSeriesId, occurrenceDate);
}

export function deriveVisitId(bookingId: string): string {
  return deriveId('visit', bookingId);
}

export function deriveDogNoteId(visitId: string, dogId: string): string {
  return deriveId('dogNote', visitId, dogId);
}

export function deriveVisitPhotoId(visitId: string, photoId: string): string {
  return deriveId('visitPhoto', visitId, photoId);
}

/**
 * `sourceId` is the booking id, or the visit id when the visit has no booking. `kind` keeps a cancellation on one device
 * from overwriting the charge of a visit on another. `dogId` is null for a sit's main charge, whichever dog is first.
 */
export function deriveLedgerEntryId(sourceId: string, kind: LedgerEntry['kind'], dogId: string | null): string {
  return deriveId('ledgerEntry', sourceId, kind, dogId ?? 'stay');
}

/** The id of the payment that "Mark paid" records. */
export function deriveFullPaymentId(invoiceId: string, paymentIndex: number): string {
  return deriveId('fullPayment', invoiceId, String(paymentIndex));
}

export function deriveCardPaymentId(providerPaymentId: string): string {
  return deriveId('cardPayment', providerPaymentId);
}

/** The id of the client that accepting a booking request creates. */
export function deriveRequestClientId(bookingId: string): string {
  return deriveId('requestClient', bookingId);
}

export function deriveRequestDogId(bookingId: string, clientId: string, dogIndex: number): string {
  return deriveId('requestDog', bookingId, clientId, String(dogIndex));
}
