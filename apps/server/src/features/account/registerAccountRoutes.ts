import { deletionStatusRequestSchema, deletionStatusResponseSchema } from '@dog-walker/domain/api/account.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { registerPrivateRoutes } from '../auth/registerPrivateRoutes.ts';
import { wasAccountDeleted } from './deleteAccount.ts';
import { registerDeletionPageRoutes } from './registerDeletionPageRoutes.ts';
import { registerDeletionRoutes } from './registerDeletionRoutes.ts';
import { registerDeviceRoutes } from './registerDeviceRoutes.ts';

const deletionStatusSchema = {
  summary: 'Tell a device without a session whether the account that it was signed in to has been deleted',
  body: deletionStatusRequestSchema,
  response: { 200: deletionStatusResponseSchema, default: errorResponseSchema },
};

export function registerAccountRoutes(server: Server, dependencies: ServerDependencies): void {
  server.post('/account/deletion-status', { schema: deletionStatusSchema }, async (request) => ({
    wasDeleted: await wasAccountDeleted(dependencies, request.body),
  }));
  registerDeletionPageRoutes(server, dependencies);
  registerPrivateRoutes(server, dependencies, [registerDeviceRoutes, registerDeletionRoutes]);
}
