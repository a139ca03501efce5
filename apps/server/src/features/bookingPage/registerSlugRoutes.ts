import { slugAvailabilitySchema, slugRequestSchema } from '@dog-walker/domain/api/bookingSlug.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { and, DrizzleQueryError, eq, ne } from 'drizzle-orm';
import pg from 'pg';
import { walkers } from '../../database/tables/walker.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { requireEntitlement } from '../subscriptions/entitlement.ts';
import { updateServerRow } from '../sync/versionedRows.ts';
import { withWalkerLock } from '../sync/withWalkerLock.ts';

const UNIQUE_VIOLATION_CODE = '23505';

const response = { 200: slugAvailabilitySchema, default: errorResponseSchema };
const routeSchemas = {
  check: { summary: 'Check whether a booking page slug is available', querystring: slugRequestSchema, response },
  claim: { summary: 'Set the slug of the booking page, if it is available', body: slugRequestSchema, response },
};

function isUniqueViolation(error: unknown): boolean {
  return (
    error instanceof DrizzleQueryError &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.code === UNIQUE_VIOLATION_CODE
  );
}

export function registerSlugRoutes(server: Server, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.get('/booking-slug', { schema: routeSchemas.check }, async ({ device, query }) => {
    const isOtherOwner = and(eq(walkers.bookingSlug, query.slug), ne(walkers.walkerId, device.walkerId));
    return { isAvailable: (await database.$count(walkers, isOtherOwner)) === 0 };
  });

  server.put('/booking-slug', { schema: routeSchemas.claim }, async ({ device: { walkerId }, body }) => {
    await requireEntitlement(database, walkerId);
    try {
      await withWalkerLock(dependencies, walkerId, (lock) =>
        updateServerRow(lock, 'walker', walkerId, { bookingSlug: body.slug }),
      );
      return { isAvailable: true };
    } catch (error) {
      if (isUniqueViolation(error)) return { isAvailable: false };
      throw error;
    }
  });
}
