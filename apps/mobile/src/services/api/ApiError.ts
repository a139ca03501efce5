import type { ApiErrorCode, ErrorResponse } from '@dog-walker/domain/api/errorResponse.ts';

/** The server's codes, and those for a request that received no usable response. */
export type RequestErrorCode = ApiErrorCode | 'no_connection' | 'unexpected_response';

export class ApiError extends Error {
  readonly code: string;
  readonly retryAfterMs: number | undefined;

  constructor({ code, message, retryAfterMs }: ErrorResponse, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
