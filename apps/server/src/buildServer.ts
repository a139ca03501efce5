import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAuthRoutes } from './features/auth/registerAuthRoutes.ts';
import { requireSession } from './features/auth/requireSession.ts';
import { registerHealthRoute } from './features/health/registerHealthRoute.ts';
import { registerPhotoRoutes } from './features/photos/registerPhotoRoutes.ts';
import { registerSyncRoutes } from './features/sync/registerSyncRoutes.ts';
import { handleError } from './http/handleError.ts';
import { HttpError } from './http/HttpError.ts';
import { registerOpenApi } from './http/registerOpenApi.ts';
import type { Server } from './http/Server.ts';
import type { ServerDependencies } from './ServerDependencies.ts';

const DEFAULT_BODY_LIMIT_BYTES = 200_000;
const REQUEST_TIMEOUT_MS = 300_000;

export async function buildServer(dependencies: ServerDependencies): Promise<Server> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const server = fastify({
    loggerInstance,
    trustProxy: dependencies.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'No route matches the method and URL');
  });
  await server.register(helmet);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(server);

  registerHealthRoute(server, dependencies);
  registerAuthRoutes(server, dependencies);

  await server.register(async (privateScope: Server) => {
    requireSession(privateScope, dependencies);
    registerSyncRoutes(privateScope, dependencies);
    registerPhotoRoutes(privateScope, dependencies);
  });
  return server;
}
