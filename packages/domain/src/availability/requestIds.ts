import { v5 as createNameBasedUuid } from 'uuid';

// Two devices that accept the same request derive the same ids, and therefore write the same rows.

export function deriveRequestClientId(bookingId: string): string {
  return createNameBasedUuid('client', bookingId);
}

export function deriveRequestDogId(bookingId: string, clientId: string, dogIndex: number): string {
  return createNameBasedUuid(`dog/${clientId}/${dogIndex}`, bookingId);
}
