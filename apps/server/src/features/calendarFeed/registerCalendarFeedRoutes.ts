import { hash } from 'node:crypto';
import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { PLANNING_HORIZON_DAYS } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { calendarFeeds } from '../../database/tables/autopilot.ts';
import { walkers } from '../../database/tables/walker.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { registerPrivateRoutes } from '../auth/registerPrivateRoutes.ts';
import { hashToken } from '../auth/tokens.ts';
import { readSchedule } from '../autopilot/readSchedule.ts';
import { requireEntitlement } from '../subscriptions/entitlement.ts';
import { withWalkerLock } from '../sync/withWalkerLock.ts';
import { renderCalendarFeed } from './renderCalendarFeed.ts';
import { resetCalendarFeed } from './resetCalendarFeed.ts';

const LOOKBACK_DAYS = 4 * 7;

const routeSchemas = {
  feed: {
    summary: 'Read the bookings of a subscribed walker as iCalendar. Supports If-None-Match.',
    params: z.object({ token: z.string() }),
  },
  reset: {
    summary: 'Replace the URL of the calendar feed. The next pull returns it.',
    response: { 200: emptyResponseSchema, default: errorResponseSchema },
  },
};

async function readFeed({ database, clock }: ServerDependencies, token: string): Promise<string> {
  const [feed] = await database
    .select({ walkerId: calendarFeeds.walkerId })
    .from(calendarFeeds)
    .innerJoin(walkers, eq(walkers.walkerId, calendarFeeds.walkerId))
    .where(and(eq(calendarFeeds.tokenHash, hashToken(token)), eq(walkers.isSubscribed, true)));
  if (!feed) throw new HttpError('not_found', 'The token is unknown, or the subscription has lapsed');

  const currentDate = getLondonDate(clock.getTime());
  const dateRange = {
    startDate: addDays(currentDate, -LOOKBACK_DAYS),
    endDate: addDays(currentDate, PLANNING_HORIZON_DAYS),
  };
  return renderCalendarFeed(await readSchedule(database, feed.walkerId, dateRange));
}

function registerResetRoute(server: Server, dependencies: ServerDependencies): void {
  server.post('/calendar-feed/reset', { schema: routeSchemas.reset }, async (request) => {
    const { walkerId } = request.device;
    await requireEntitlement(dependencies.database, walkerId);
    await withWalkerLock(dependencies, walkerId, (lock) => resetCalendarFeed(lock, dependencies.publicUrl));
    return {};
  });
}

export function registerCalendarFeedRoutes(server: Server, dependencies: ServerDependencies): void {
  server.get('/ics/:token', { schema: routeSchemas.feed }, async (request, reply) => {
    const feed = await readFeed(dependencies, request.params.token);
    const entityTag = `"${hash('sha256', feed, 'base64url')}"`;
    // The tag is weak because the response may be compressed.
    reply.headers({ etag: `W/${entityTag}`, 'cache-control': 'private, no-cache', 'x-robots-tag': 'noindex' });
    if (request.headers['if-none-match']?.includes(entityTag)) return reply.status(304).send();
    return reply.type('text/calendar; charset=utf-8').send(feed);
  });
  registerPrivateRoutes(server, dependencies, [registerResetRoute]);
}
