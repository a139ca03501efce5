import { randomUUID } from 'node:crypto';

/** Sends a real HTTP request. A request with `body` is a JSON POST unless `method` says otherwise. */
export async function callApi(server, path, { body, sessionToken, method = body ? 'POST' : 'GET' } = {}) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}

export function verifyCode(server, email, code, deviceId = randomUUID()) {
  return callApi(server, '/auth/verify', { body: { email, code, deviceId, deviceName: 'Test phone' } });
}

/** Returns the body of a successful `/auth/verify`. */
export async function createSession(server, email = 'walker@example.com', deviceId = randomUUID()) {
  return (await verifyCode(server, email, await server.createSignInCode(email), deviceId)).body;
}
