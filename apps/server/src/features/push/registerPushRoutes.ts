import { emptyResponseSchema } from '@dog-walker/domain/api/auth.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { pushTokenRequestSchema } from '@dog-walker/domain/api/notifications.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { registerPushToken } from './pushTokens.ts';

const schema = {
  summary: 'Register the push token of the calling device',
  body: pushTokenRequestSchema,
  response: { 200: emptyResponseSchema, default: errorResponseSchema },
};

export function registerPushRoutes(server: Server, dependencies: ServerDependencies): void {
  server.put('/push-token', { schema }, async (request) => {
    await registerPushToken(dependencies, request.device, request.body.pushToken);
    return {};
  });
}
