import {
  codeRequestSchema,
  emptyResponseSchema,
  refreshRequestSchema,
  refreshResponseSchema,
  signOutRequestSchema,
  verifyRequestSchema,
  verifyResponseSchema,
} from '@dog-walker/domain/api/auth.ts';
import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { wasAccountDeleted } from '../account/deleteAccount.ts';
import { createEmailVerifier } from './createEmailVerifier.ts';
import { renewSession, signOutDevice } from './sessions.ts';
import { signInDevice } from './signInDevice.ts';

const routeSchemas = {
  request: {
    summary: 'Email a sign-in code. The response is the same whether or not the account exists.',
    body: codeRequestSchema,
    response: { 200: emptyResponseSchema, default: errorResponseSchema },
  },
  verify: {
    summary: 'Exchange a sign-in code for a session',
    body: verifyRequestSchema,
    response: { 200: verifyResponseSchema, default: errorResponseSchema },
  },
  refresh: {
    summary: 'Renew the session token',
    body: refreshRequestSchema,
    response: { 200: refreshResponseSchema, default: errorResponseSchema },
  },
  signOut: {
    summary: 'Revoke the tokens of the calling device',
    body: signOutRequestSchema,
    response: { 200: emptyResponseSchema, default: errorResponseSchema },
  },
};

export function registerAuthRoutes(server: Server, dependencies: ServerDependencies): void {
  const verifier = createEmailVerifier(dependencies, 'signIn');

  server.post('/auth/request', { schema: routeSchemas.request }, async (request) => {
    await verifier.sendCode(request, request.body.email);
    return {};
  });

  server.post('/auth/verify', { schema: routeSchemas.verify }, async (request) => {
    // Such a device still has the deleted rows, and would upload them. Wiping it gives it a new deviceId.
    if (await wasAccountDeleted(dependencies, request.body)) {
      throw new HttpError('device_revoked', 'deviceId belongs to a deleted account');
    }
    await verifier.verifyCode(request, request.body.email, request.body.code);
    return signInDevice(dependencies, request.body);
  });

  server.post('/auth/refresh', { schema: routeSchemas.refresh }, async (request) => ({
    sessionToken: await renewSession(dependencies, request.body.refreshToken),
  }));

  server.post('/auth/sign-out', { schema: routeSchemas.signOut }, async (request) => {
    await signOutDevice(dependencies, request.body);
    return {};
  });
}
