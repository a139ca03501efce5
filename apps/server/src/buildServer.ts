import compress from '@fastify/compress';
import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { fastify, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './features/account/registerAccountRoutes.ts';
import { registerAuthRoutes } from './features/auth/registerAuthRoutes.ts';
import { registerPrivateRoutes } from './features/auth/registerPrivateRoutes.ts';
import { registerAutopilotRoutes } from './features/autopilot/registerAutopilotRoutes.ts';
import { registerBillingRoutes } from './features/billing/registerBillingRoutes.ts';
import { registerHealthRoute } from './features/health/registerHealthRoute.ts';
import { registerLegalRoutes } from './features/legal/registerLegalRoutes.ts';
import { registerPhotoRoutes } from './features/photos/registerPhotoRoutes.ts';
import { registerPushRoutes } from './features/push/registerPushRoutes.ts';
import { registerReportRoutes } from './features/reports/registerReportRoutes.ts';
import { registerSyncRoutes } from './features/sync/registerSyncRoutes.ts';
import { handleError } from './http/handleError.ts';
import { HttpError } from './http/HttpError.ts';
import { registerJsonParser } from './http/registerJsonParser.ts';
import { registerOpenApi } from './http/registerOpenApi.ts';
import type { Server } from './http/Server.ts';
import { registerAssetRoutes } from './pages/registerAssetRoutes.ts';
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
    routerOptions: { ignoreTrailingSlash: true },
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerJsonParser(server);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'No route matches the method and URL');
  });
  // Pages have only relative URLs, so upgrading requests would do nothing but break a server without TLS.
  await server.register(helmet, { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
  await server.register(formBody);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerOpenApi(server);

  registerHealthRoute(server, dependencies);
  registerAssetRoutes(server);
  registerLegalRoutes(server);
  registerAuthRoutes(server, dependencies);
  registerReportRoutes(server, dependencies);
  registerBillingRoutes(server, dependencies);
  registerAutopilotRoutes(server, dependencies);
  registerAccountRoutes(server, dependencies);
  registerPrivateRoutes(server, dependencies, [registerSyncRoutes, registerPhotoRoutes, registerPushRoutes]);
  return server;
}
