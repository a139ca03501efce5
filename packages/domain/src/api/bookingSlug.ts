import { z } from 'zod';
import { normalizeSearchText } from '../clients/searchClients.ts';

const MAX_SLUG_LENGTH = 40;

export const bookingSlugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(3, 'Use at least 3 letters or numbers')
  .max(MAX_SLUG_LENGTH, `Use ${MAX_SLUG_LENGTH} characters or fewer`)
  .regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/, 'Use letters and numbers, with a dash between words');

export const slugRequestSchema = z.object({ slug: bookingSlugSchema });

/** A walker's own slug is available to that walker. */
export const slugAvailabilitySchema = z.object({ isAvailable: z.boolean() });

export function suggestBookingSlug(businessName: string): string {
  const words = normalizeSearchText(businessName)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}

export function getBookingPagePath(slug: string): string {
  return `/b/${slug}`;
}
