import { DAY_MS, MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../../http/HttpError.ts';
import { createRateLimiter } from '../../http/rateLimits.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { buildCodeEmail } from './buildCodeEmail.ts';
import { consumeEmailCode, createEmailCode, type CodePurpose } from './emailCodes.ts';

/** Proves that the caller can read an email address. Both methods throw an HttpError with the reason for a refusal. */
interface EmailVerifier {
  sendCode(request: FastifyRequest, email: string): Promise<void>;
  verifyCode(request: FastifyRequest, email: string, code: string): Promise<void>;
}

/** The limits are counted by name in PostgreSQL, so the verifiers of all purposes share them. */
export function createEmailVerifier(dependencies: ServerDependencies, purpose: CodePurpose): EmailVerifier {
  const windowMs = 15 * MINUTE_MS;
  const codesPerIp = createRateLimiter(dependencies, { name: 'codesPerIp', maxCount: 30, windowMs });
  const codesPerEmail = createRateLimiter(dependencies, { name: 'codesPerEmail', maxCount: 5, windowMs });
  const dailyCodes = createRateLimiter(dependencies, { name: 'dailyCodesPerEmail', maxCount: 20, windowMs: DAY_MS });
  const attemptsPerIp = createRateLimiter(dependencies, { name: 'attemptsPerIp', maxCount: 60, windowMs });

  return {
    async sendCode(request, email) {
      await codesPerIp.countRequest(request.ip);
      await codesPerEmail.countRequest(email);
      await dailyCodes.countRequest(email);
      const code = await createEmailCode(dependencies, purpose, email);
      await dependencies.mailer.sendEmail(buildCodeEmail(purpose, email, code)).catch((error: unknown) => {
        request.log.error({ err: error, purpose }, 'Sending the code failed');
        throw new HttpError('email_not_sent', 'The mail server did not accept the message');
      });
    },
    async verifyCode(request, email, code) {
      await attemptsPerIp.countRequest(request.ip);
      await consumeEmailCode(dependencies, purpose, email, code);
    },
  };
}
