import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@dog-walker/domain/api/sync.ts';
import { MAX_PUSH_BYTES } from '@dog-walker/domain/limits.ts';
import { z } from 'zod';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { preparePull } from './preparePull.ts';
import { pushSyncOps } from './pushSyncOps.ts';

const routeSchemas = {
  push: {
    summary: 'Apply SyncOps in one transaction. Repeating a push is harmless.',
    body: z.compile(pushRequestSchema),
    response: { 200: pushResponseSchema, default: errorResponseSchema },
  },
  pull: {
    summary: 'Read a page of the rows that changed after a cursor',
    querystring: pullQuerySchema,
    response: { 200: pullResponseSchema, default: errorResponseSchema },
  },
};

/** These headers apply only to HTML documents, and would make up a third of a sync with no changes. */
const helmet = {
  contentSecurityPolicy: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xXssProtection: false,
} as const;

export function registerSyncRoutes(server: Server, dependencies: ServerDependencies): void {
  const pullPage = preparePull(dependencies);

  server.post('/sync/push', { schema: routeSchemas.push, bodyLimit: MAX_PUSH_BYTES, helmet }, (request) =>
    pushSyncOps(dependencies, request.device, request.body),
  );
  server.get<{ Querystring: z.infer<typeof pullQuerySchema>; Reply: string }>(
    '/sync/pull',
    { schema: routeSchemas.pull, helmet },
    async ({ device, query }, reply) => {
      const pageJson = await pullPage(device, query.since);
      return reply.type('application/json').send(pageJson);
    },
  );
}
