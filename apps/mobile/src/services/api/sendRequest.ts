import { errorResponseSchema } from '@dog-walker/domain/api/errorResponse.ts';
import { compact } from 'es-toolkit';
import type { z } from 'zod';
import type { CoreServices } from '../CoreServices.ts';
import { ApiError } from './ApiError.ts';

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Sent as JSON. A string is JSON text already. */
  body?: object | string;
  jpegBody?: Uint8Array<ArrayBuffer>;
  responseSchema: z.ZodType<Result>;
  sessionToken?: string;
  /** By default 30 s, plus the upload time of `body` on a weak signal. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

const BASE_TIMEOUT_MS = 30_000;
const SLOWEST_UPLOAD_BYTES_PER_MS = 20;

/** Null for any other content type: a proxy or a captive portal answers with HTML, under any status. */
async function readBody(response: Response): Promise<unknown> {
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.startsWith('application/json')) return response.json();
  return contentType === 'image/jpeg' ? new Uint8Array(await response.arrayBuffer()) : null;
}

async function parseResponse<Result>(response: Response, responseSchema: z.ZodType<Result>): Promise<Result> {
  const body = await readBody(response);
  if (response.ok) {
    const result = responseSchema.safeParse(body);
    if (result.success) return result.data;
  }
  throw new ApiError(
    errorResponseSchema.safeParse(body).data ?? {
      code: response.status === 413 ? 'payload_too_large' : 'unexpected_response',
      message: `Unexpected response body with status ${response.status}`,
    },
  );
}

function encodeBody({ body, jpegBody }: ApiRequest<unknown>): string | Uint8Array<ArrayBuffer> | undefined {
  return jpegBody ?? (typeof body === 'object' ? JSON.stringify(body) : body);
}

/** Sends one request. Every failure is an ApiError. */
export async function sendRequest<Result>(services: CoreServices, request: ApiRequest<Result>): Promise<Result> {
  const { method, path, sessionToken } = request;
  const body = encodeBody(request);
  const headers = {
    ...(body && { 'content-type': request.jpegBody ? 'image/jpeg' : 'application/json' }),
    ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
  };
  const timeoutMs = request.timeoutMs ?? BASE_TIMEOUT_MS + Math.ceil((body?.length ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS);
  const signal = AbortSignal.any(compact([AbortSignal.timeout(timeoutMs), request.signal]));

  try {
    const response = await services.fetch(services.apiUrl + path, { method, headers, body, signal });
    return await parseResponse(response, request.responseSchema);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError({ code: 'no_connection', message: `${method} ${path} received no response` }, { cause: error });
  }
}
