import { z } from 'zod';

export type ApiErrorCode =
  | 'invalid_request'
  | 'payload_too_large'
  | 'not_found'
  | 'rate_limited'
  | 'code_incorrect'
  | 'code_expired'
  | 'code_attempts_exceeded'
  | 'email_not_sent'
  | 'session_invalid'
  | 'device_revoked'
  | 'database_unavailable'
  | 'internal_error';

export const errorResponseSchema = z.object({
  /** An `ApiErrorCode`. Any string parses, because the server can be newer than the app. */
  code: z.string(),
  message: z.string(),
  retryAfterMs: z.number().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
