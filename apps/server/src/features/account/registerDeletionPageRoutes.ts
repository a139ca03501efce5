import { deletionRequestSchema } from '@dog-walker/domain/api/account.ts';
import type { ApiErrorCode } from '@dog-walker/domain/api/errorResponse.ts';
import { emailSchema } from '@dog-walker/domain/model/fieldSchemas.ts';
import type { FastifyReply } from 'fastify';
import { z, ZodError } from 'zod';
import { HttpError } from '../../http/HttpError.ts';
import type { Server } from '../../http/Server.ts';
import { sendPage, type Page } from '../../pages/sendPage.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { createEmailVerifier } from '../auth/createEmailVerifier.ts';
import { deleteAccount } from './deleteAccount.ts';
import {
  buildCodePage,
  buildEmailPage,
  buildResultPage,
  CONFIRMATION_PATH,
  DELETION_PAGE_PATH,
} from './deletionPages.ts';

// Any text is accepted here, so that a mistake is answered with the form and not with JSON.
const formSchema = z.object({ email: z.string().default(''), code: z.string().default('') });
const formOptions = { consumes: ['application/x-www-form-urlencoded'], produces: ['text/html'], body: formSchema };

const routeSchemas = {
  page: { summary: 'The public page for deleting an account', produces: ['text/html'] },
  requestCode: { ...formOptions, summary: 'Email a deletion code, whether or not the account exists' },
  confirm: { ...formOptions, summary: 'Delete the account that the code was sent to' },
};

const refusalMessages: Partial<Record<ApiErrorCode, string>> = {
  code_incorrect: 'That code isn’t right. Check the newest email.',
  code_expired: 'That code has expired. Start again to get a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Start again to get a new code.',
  email_not_sent: 'We couldn’t send an email to that address. Check it and try again.',
  rate_limited: 'Too many tries for now. Try again later.',
};

/** Shows the form again with the reason. Rethrows an `error` that the visitor cannot act on. */
function sendRefusal(reply: FastifyReply, error: unknown, buildPage: (message: string) => Page): FastifyReply {
  if (error instanceof ZodError && error.issues[0]) {
    return sendPage(reply.status(400), buildPage(error.issues[0].message));
  }
  const message = error instanceof HttpError && refusalMessages[error.code];
  if (!message) throw error;
  return sendPage(reply.status(error.statusCode), buildPage(message));
}

export function registerDeletionPageRoutes(server: Server, dependencies: ServerDependencies): void {
  const verifier = createEmailVerifier(dependencies, 'accountDeletion');

  server.get(DELETION_PAGE_PATH, { schema: routeSchemas.page }, (_request, reply) =>
    sendPage(reply, buildEmailPage('')),
  );

  server.post(DELETION_PAGE_PATH, { schema: routeSchemas.requestCode }, async (request, reply) => {
    try {
      const email = emailSchema.parse(request.body.email);
      await verifier.sendCode(request, email);
      return sendPage(reply, buildCodePage(email));
    } catch (error) {
      return sendRefusal(reply, error, (message) => buildEmailPage(request.body.email, message));
    }
  });

  server.post(CONFIRMATION_PATH, { schema: routeSchemas.confirm }, async (request, reply) => {
    try {
      const email = emailSchema.parse(request.body.email);
      await verifier.verifyCode(request, email, deletionRequestSchema.parse(request.body).code);
      return sendPage(reply, buildResultPage(email, await deleteAccount(dependencies, email)));
    } catch (error) {
      return sendRefusal(reply, error, (message) => buildCodePage(request.body.email, message));
    }
  });
}
