const STORE_TIMEOUT_MS = 8000;

/** Throws unless the status is a success or one of `expectedErrorStatuses`. */
export async function sendStoreRequest(
  url: string,
  options: RequestInit,
  expectedErrorStatuses: readonly number[] = [],
): Promise<Response> {
  const response = await fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  if (response.ok || expectedErrorStatuses.includes(response.status)) return response;
  // The error is logged, so it omits the path and the body, which can contain the purchase token.
  throw new Error(`${new URL(url).host} responded with status ${response.status}`);
}
