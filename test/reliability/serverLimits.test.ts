import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { callApi, createSession } from '../support/apiRequests.ts';
import { publishBookingPage } from '../support/autopilot.ts';
import { getServerEnvironment, startServerProcess } from '../support/startServerProcess.ts';
import { startTestServer } from '../support/startTestServer.ts';

const FORM_TYPE = 'application/x-www-form-urlencoded';

let server;
let serverProcess;
let sessionToken;

beforeAll(async () => {
  server = await startTestServer();
  await publishBookingPage(server);
  const { refreshToken } = await createSession(server);
  serverProcess = await startServerProcess(getServerEnvironment(server), ['--max-old-space-size=256']);
  ({ sessionToken } = (await callApi(serverProcess, '/auth/refresh', { body: { refreshToken } })).body);
});

afterEach(async () => {
  expect((await callApi(serverProcess, '/health')).status).toBe(200);
});

afterAll(async () => {
  await serverProcess.stop('SIGKILL');
  await server.close();
});

/** Annotates the test with the response time, which `--reporter verbose` prints. */
async function sendBody({ annotate }, route, body, contentType = 'application/json') {
  const [method, path] = route.split(' ');
  const headers = { 'content-type': contentType, authorization: `Bearer ${sessionToken}` };
  const startTime = performance.now();
  const response = await fetch(serverProcess.url + path, { method, headers, body });
  const text = await response.text();
  await annotate(`${Math.round(performance.now() - startTime)} ms`);
  return { status: response.status, text };
}

function buildPush(entity, payload, opCount = 1) {
  const buildOp = () => ({ id: randomUUID(), entity, recordId: randomUUID(), op: 'upsert', payload, createdAt: 1 });
  return JSON.stringify({ ops: Array.from({ length: opCount }, buildOp) });
}

function buildObject(keyCount) {
  return Object.fromEntries(Array.from({ length: keyCount }, (_, index) => [`k${index}`, 0]));
}

test.for([
  ['a name of 201 characters', 'client', { name: 'a'.repeat(201) }, 'Use 200 characters or fewer'],
  ['a name of 4 million characters', 'client', { name: 'a'.repeat(4e6) }, 'Use 200 characters or fewer'],
  [
    'an email address of 4 million characters',
    'client',
    { email: `a@${'a.'.repeat(2e6)}` },
    'Use 200 characters or fewer',
  ],
  ['a text of 10,001 characters', 'dog', { diet: 'a'.repeat(10_001) }, 'Use 10,000 characters or fewer'],
  ['an amount of £100,000.01', 'payment', { amountPence: 10_000_001 }, 'more than £100,000.00'],
  ['a route of 20,001 points', 'route', { pointCount: 20_001 }, '<=20000'],
  ['an encoded route of 4 MB', 'route', { encodedPoints: 'a'.repeat(4e6) }, '<=480000'],
  ['99,000 invalid dog ids', 'booking', { dogIds: Array(99_000).fill(0) }, 'Choose up to 50 dogs'],
  ['49,000 empty invoice lines', 'invoice', { lines: Array(49_000).fill({}) }, 'up to 2,000 lines'],
  ['99,000 unknown fields', 'client', buildObject(99_000), 'Unrecognized keys'],
])('an operation with %s is rejected with a short reason', async ([, entity, payload, reason], context) => {
  const { text } = await sendBody(context, 'POST /sync/push', buildPush(entity, payload));

  expect(text.length).toBeLessThan(1000);
  expect(JSON.parse(text).rejections).toMatchObject([
    { code: 'invalid_payload', message: expect.stringContaining(reason) },
  ]);
});

test.for([
  ['1,001 operations', () => buildPush('client', {}, 1001), 400, 'limited to 1000 operations'],
  [
    '99,000 numbers as operations',
    () => JSON.stringify({ ops: Array(99_000).fill(0) }),
    400,
    'limited to 1000 operations',
  ],
  ['a million empty operations', () => JSON.stringify({ ops: Array(1e6).fill({}) }), 413, 'limited to 100000'],
  [
    'a million empty invoice lines',
    () => buildPush('invoice', { lines: Array(1e6).fill({}) }),
    413,
    'limited to 100000',
  ],
  ['2 million nested arrays', () => '['.repeat(2e6) + ']'.repeat(2e6), 413, 'limited to 100000'],
])('a push of %s is refused', async ([, buildBody, status, reason], context) => {
  const response = await sendBody(context, 'POST /sync/push', buildBody());

  expect(response).toEqual({ status, text: expect.stringContaining(reason) });
});

test('a push with the most invalid invoice lines that the limits allow is rejected operation by operation', async (context) => {
  const { text } = await sendBody(
    context,
    'POST /sync/push',
    buildPush('invoice', { lines: Array(2000).fill({}) }, 24),
  );

  expect(JSON.parse(text).rejections).toHaveLength(24);
});

test('eight simultaneous pushes of 1.6 million values each do not exhaust the heap', async (context) => {
  const body = buildPush('invoice', { lines: Array(1.6e6).fill({}) });

  const responses = await Promise.all(Array.from({ length: 8 }, () => sendBody(context, 'POST /sync/push', body)));

  expect(responses).toMatchObject(Array(8).fill({ status: 413 }));
});

test.for([
  ['POST', '/sync/push', 5_000_000, 'application/json'],
  ['PUT', '/photos/00000000-0000-0000-0000-000000000000', 5_000_000, 'image/jpeg'],
  ['POST', '/b/muddy-paws/request', 200_000, FORM_TYPE],
])('%s %s refuses more than %i bytes before receiving them', async ([method, path, limit, contentType]) => {
  const headers = { 'content-type': contentType, 'content-length': limit + 1, authorization: `Bearer ${sessionToken}` };
  const pendingRequest = request(serverProcess.url + path, { method, headers });

  pendingRequest.flushHeaders();

  const [response] = await once(pendingRequest, 'response');
  expect(await json(response)).toEqual({ code: 'payload_too_large', message: `The body is limited to ${limit} bytes` });
});

test('a small JPEG file of 36 million pixels is refused', async (context) => {
  const jpeg = await sharp({ create: { width: 6000, height: 6000, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();

  const response = await sendBody(context, `PUT /photos/${randomUUID()}`, jpeg, 'image/jpeg');

  expect(response).toEqual({ status: 400, text: expect.stringContaining('up to 25000000 pixels') });
});

test('99,000 invalid invoice ids to email are refused', async (context) => {
  const response = await sendBody(
    context,
    'POST /invoice-emails',
    JSON.stringify({ invoiceIds: Array(99_000).fill(0) }),
  );

  expect(response).toEqual({ status: 400, text: expect.stringContaining('limited to 200 invoices') });
});

test('a sign-in address of 190,000 characters is refused', async (context) => {
  const response = await sendBody(context, 'POST /auth/request', JSON.stringify({ email: 'a'.repeat(190_000) }));

  expect(response).toEqual({ status: 400, text: expect.stringContaining('Use 200 characters or fewer') });
});

test.for([
  ['name', 'a'.repeat(190_000), 'Use 200 characters or fewer'],
  ['dogNames', 'a,'.repeat(95_000), 'Use 200 characters or fewer'],
  ['phone', '1'.repeat(190_000), 'phone number'],
  ['notes', 'a'.repeat(190_000), 'Use 2,000 characters or fewer'],
])('a booking request with an oversized %s field is refused', async ([field, value, reason], context) => {
  const response = await sendBody(context, 'POST /b/muddy-paws/request', `${field}=${value}`, FORM_TYPE);

  expect(response).toEqual({ status: 422, text: expect.stringContaining(reason) });
});
