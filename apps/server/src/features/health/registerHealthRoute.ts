import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { z } from 'zod';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';

export function registerHealthRoute(server: Server, { database }: ServerDependencies): void {
  const schema = {
    summary: 'Check that the server can reach PostgreSQL',
    response: { 200: z.object({ status: z.string() }), default: errorResponseSchema },
  };
  server.get('/health', { schema, logLevel: 'warn' }, async (request) => {
    await database.execute('select 1').catch((error: unknown) => {
      request.log.error({ err: error }, 'Health check failed');
      throw new HttpError('database_unavailable', 'PostgreSQL is unreachable');
    });
    return { status: 'ok' };
  });
}
