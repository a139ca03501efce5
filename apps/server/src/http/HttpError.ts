import type { ApiErrorCode } from '@dog-walker/domain/api/errorResponse.ts';

const statusCodes: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_attempts_exceeded: 400,
  session_invalid: 401,
  device_revoked: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  email_not_sent: 502,
  database_unavailable: 503,
};

/** An expected failure. Its code and message are sent to the caller. */
export class HttpError extends Error {
  readonly code: ApiErrorCode;
  readonly statusCode: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.statusCode = statusCodes[code];
    this.retryAfterMs = retryAfterMs;
  }
}
