import { formatCount } from '@dog-walker/domain/text.ts';
import { MINUTE_MS } from '@dog-walker/domain/time/durations.ts';
import { ZodError } from 'zod';
import { CommandError } from '../data/CommandError.ts';
import { ApiError, type RequestErrorCode } from '../services/api/ApiError.ts';

const messagesByCode: Record<string, string> = {
  no_connection: 'No connection. Check your signal and try again.',
  code_incorrect: 'That code isn’t right. Check the newest email and try again.',
  code_expired: 'That code has expired. Send yourself a new one.',
  code_attempts_exceeded: 'Too many wrong tries. Send yourself a new code.',
  email_not_sent: 'We couldn’t send an email to that address. Check it and try again.',
} satisfies Partial<Record<RequestErrorCode, string>>;

function describeApiError({ code, retryAfterMs }: ApiError): string {
  if (retryAfterMs === undefined) return messagesByCode[code] ?? 'Something went wrong at our end. Try again shortly.';
  const waitMin = Math.ceil(retryAfterMs / MINUTE_MS);
  const waitText = waitMin > 90 ? formatCount(Math.ceil(waitMin / 60), 'hour') : formatCount(waitMin, 'minute');
  return `Too many tries for now. Try again in ${waitText}.`;
}

function isStorageFullError(error: unknown): boolean {
  return /disk is full|no space left|isn.t enough space/i.test(String(error));
}

/** What to tell the walker when an action throws `error`. */
export function describeError(error: unknown): string {
  if (error instanceof CommandError) return error.message;
  if (error instanceof ApiError) return describeApiError(error);
  if (error instanceof ZodError) return `That couldn’t be saved. ${error.issues[0]?.message}.`;
  if (isStorageFullError(error)) {
    return 'Your phone’s storage is full, so nothing was saved. Free up some space and try again.';
  }
  return 'Something went wrong and nothing was changed. Try again.';
}

export function isExpectedError(error: unknown): boolean {
  return (
    error instanceof CommandError || error instanceof ApiError || error instanceof ZodError || isStorageFullError(error)
  );
}
