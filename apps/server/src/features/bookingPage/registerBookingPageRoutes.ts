import { idSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import { and, eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { bookings } from '../../database/tables/schedule.ts';
import { HttpError } from '../../http/HttpError.ts';
import { createRateLimiter } from '../../http/rateLimits.ts';
import type { Server } from '../../http/Server.ts';
import { notFoundPage } from '../../pages/errorPages.ts';
import { buildMessagePage, sendPage } from '../../pages/sendPage.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { createRequest } from './createRequest.ts';
import { findSite, type Site } from './findSite.ts';
import { readPageContext } from './readPageContext.ts';
import { requestValuesSchema } from './requestValues.ts';
import { validateRequest, validateSlot } from './validateRequest.ts';
import { buildPickerPage } from './views/buildPickerPage.ts';
import { buildRequestPage } from './views/buildRequestPage.ts';
import { buildSentPage } from './views/buildSentPage.ts';

const params = z.object({ slug: z.string() });
const routeSchemas = {
  picker: {
    summary: 'The booking page, with the free slots of a service',
    params,
    querystring: z.object({ service: z.string().catch(''), date: z.string().catch('') }),
  },
  form: { summary: 'The request form for a slot', params, querystring: requestValuesSchema },
  submit: {
    summary: 'Create a pending request and redirect to its page, or show the form with its errors',
    consumes: ['application/x-www-form-urlencoded'],
    params,
    body: requestValuesSchema,
  },
  sent: { summary: 'The state of a request', params: params.extend({ bookingId: z.string() }) },
};

function sendNotFoundPage(reply: FastifyReply): FastifyReply {
  return sendPage(reply.status(404), notFoundPage);
}

function sendClosedPage(reply: FastifyReply, site: Site | null): FastifyReply {
  if (!site) return sendNotFoundPage(reply);
  return sendPage(
    reply.status(404),
    buildMessagePage(
      site.walker.businessName,
      'Online requests are closed for now. Get in touch directly, or check back soon.',
    ),
  );
}

function isOpen({ walker }: Site): boolean {
  return walker.isSubscribed && walker.isBookingPageEnabled;
}

export function registerBookingPageRoutes(server: Server, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  const requestsPerIp = createRateLimiter(dependencies, { name: 'requestsPerIp', maxCount: 10, windowMs: HOUR_MS });
  const requestsPerPage = createRateLimiter(dependencies, { name: 'requestsPerPage', maxCount: 100, windowMs: DAY_MS });

  server.get('/b/:slug', { schema: routeSchemas.picker }, async ({ params: { slug }, query }, reply) => {
    const site = await findSite(database, slug);
    if (!site || !isOpen(site)) return sendClosedPage(reply, site);
    return sendPage(reply, buildPickerPage(await readPageContext(dependencies, site, query.service), query.date));
  });

  server.get('/b/:slug/request', { schema: routeSchemas.form }, async ({ params: { slug }, query }, reply) => {
    const site = await findSite(database, slug);
    if (!site || !isOpen(site)) return sendClosedPage(reply, site);
    const context = await readPageContext(dependencies, site, query.service);
    return sendPage(reply, buildRequestPage(context, query, validateSlot(context, query).errors));
  });

  server.post('/b/:slug/request', { schema: routeSchemas.submit }, async ({ params: { slug }, body, ip }, reply) => {
    const site = await findSite(database, slug);
    if (!site || !isOpen(site)) return sendClosedPage(reply, site);
    const context = await readPageContext(dependencies, site, body.service);
    const { value: request, errors } = validateRequest(context, body);
    if (errors) return sendPage(reply.status(422), buildRequestPage(context, body, errors));

    try {
      await requestsPerIp.countRequest(ip);
      await requestsPerPage.countRequest(site.walker.id);
    } catch (error) {
      if (!(error instanceof HttpError) || error.retryAfterMs === undefined) throw error;
      reply.status(error.statusCode).header('retry-after', Math.ceil(error.retryAfterMs / SECOND_MS));
      return sendPage(
        reply,
        buildRequestPage(context, body, {
          form: 'That’s too many requests for now, so this one wasn’t sent. Try again later.',
        }),
      );
    }
    const bookingId = await createRequest(dependencies, site.walker.id, request);
    return reply.redirect(`${site.path}/request/${bookingId}`, 303);
  });

  server.get(
    '/b/:slug/request/:bookingId',
    { schema: routeSchemas.sent },
    async ({ params: { slug, bookingId } }, reply) => {
      const site = await findSite(database, slug);
      if (!site || !idSchema.safeParse(bookingId).success) return sendNotFoundPage(reply);
      const [booking] = await database
        .select()
        .from(bookings)
        .where(and(eq(bookings.walkerId, site.walker.id), eq(bookings.id, bookingId)));
      if (!booking?.requester) return sendNotFoundPage(reply);
      return sendPage(reply, buildSentPage(site, booking, booking.requester));
    },
  );
}
