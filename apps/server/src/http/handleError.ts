import type { ErrorResponse } from '@dog-walker/domain/api/errorResponse.ts';
import { SECOND_MS } from '@dog-walker/domain/time/durations.ts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { failurePage, notFoundPage } from '../pages/errorPages.ts';
import { sendPage } from '../pages/sendPage.ts';
import { HttpError } from './HttpError.ts';

const MAX_MESSAGE_LENGTH = 500;

/** `statusCode` alone is not enough: an SDK's error has the status of the outside service, and a private message. */
function isCallerError({ code, statusCode = 500 }: FastifyError, request: FastifyRequest): boolean {
  return statusCode < 500 && (/^FST_/.test(code) || request.raw.readableAborted);
}

function convertError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError('payload_too_large', `The body is limited to ${request.routeOptions.bodyLimit} bytes`);
  }
  if (isCallerError(error, request)) {
    return new HttpError('invalid_request', error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  request.log.error({ err: error }, 'Request failed');
  return new HttpError('internal_error', 'Internal server error');
}

/** Responds with a page to a browser, and with JSON to any other caller. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode, code, message, retryAfterMs } = convertError(error, request);
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND_MS));
  reply.status(statusCode);
  if (request.headers.accept?.includes('text/html')) {
    return sendPage(reply, code === 'not_found' ? notFoundPage : failurePage);
  }
  return reply.send({ code, message, retryAfterMs } satisfies ErrorResponse);
}
