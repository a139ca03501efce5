import { HOUR_MS } from '@dog-walker/domain/time/durations.ts';
import { eq, sql } from 'drizzle-orm';
import { devices } from '../../database/tables/accounts.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { hashToken } from './tokens.ts';

export type Device = typeof devices.$inferSelect;

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Set only for the routes of `registerPrivateRoutes`. */
    device: Device;
  }
}

const SESSION_LIFETIME_MS = HOUR_MS;

/** Makes every route of `scope` refuse a request without a valid session token, before its body is read. */
function requireSession(scope: Server, { database, clock }: ServerDependencies): void {
  const deviceQuery = database
    .select()
    .from(devices)
    .where(eq(devices.sessionTokenHash, sql.placeholder('tokenHash')))
    .prepare('device_by_session');

  scope.decorateRequest('device');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const sessionToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const [device] = await deviceQuery.execute({ tokenHash: hashToken(sessionToken) });
    if (!device || device.sessionIssuedAt + SESSION_LIFETIME_MS <= clock.getTime()) {
      throw new HttpError('session_invalid', 'The session token is missing, expired or revoked');
    }
    request.device = device;
  });
}

/** Registers routes that need a session. */
export function registerPrivateRoutes(
  server: Server,
  dependencies: ServerDependencies,
  registrars: ((scope: Server, dependencies: ServerDependencies) => void)[],
): void {
  server.register(async (scope: Server) => {
    requireSession(scope, dependencies);
    for (const registerRoutes of registrars) registerRoutes(scope, dependencies);
  });
}
