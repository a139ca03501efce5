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
import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { createRateLimiter } from '../../http/createRateLimiter.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { buildSignInEmail } from './buildSignInEmail.ts';
import { renewSession, signOutDevice } from './sessions.ts';
import { consumeSignInCode, createSignInCode } from './signInCodes.ts';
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
  const windowMs = 15 * MINUTE_MS;
  const codesPerIp = createRateLimiter(dependencies, { name: 'codesPerIp', maxCount: 30, windowMs });
  const codesPerEmail = createRateLimiter(dependencies, { name: 'codesPerEmail', maxCount: 5, windowMs });
  const dailyCodes = createRateLimiter(dependencies, { name: 'dailyCodesPerEmail', maxCount: 20, windowMs: DAY_MS });
  const attemptsPerIp = createRateLimiter(dependencies, { name: 'attemptsPerIp', maxCount: 60, windowMs });

  server.post('/auth/request', { schema: routeSchemas.request }, async (request) => {
    const { email } = request.body;
    await codesPerIp.countRequest(request.ip);
    await codesPerEmail.countRequest(email);
    await dailyCodes.countRequest(email);
    const code = await createSignInCode(dependencies, email);
    await dependencies.mailer.sendEmail(buildSignInEmail(email, code)).catch((error: unknown) => {
      request.log.error({ err: error }, 'Sending the sign-in code failed');
      throw new HttpError('email_not_sent', 'The mail server did not accept the message');
    });
    return {};
  });

  server.post('/auth/verify', { schema: routeSchemas.verify }, async (request) => {
    await attemptsPerIp.countRequest(request.ip);
    await consumeSignInCode(dependencies, request.body.email, request.body.code);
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
