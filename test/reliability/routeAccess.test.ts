import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildServer } from '@dog-walker/server/buildServer.ts';
import { createEmailCode } from '@dog-walker/server/features/auth/emailCodes.ts';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { callApi, createSession } from '../support/apiRequests.ts';
import { createSubscribedDevice, publishBookingPage } from '../support/autopilot.ts';
import { addInvoice, CLIENT_EMAIL, enableCardPayments } from '../support/billing.ts';
import { syncDevices, WALKER_EMAIL } from '../support/devices.ts';
import { startTestServer } from '../support/startTestServer.ts';
import { TEST_TIME } from '../support/testTime.ts';
import { addBookedClient, addTrackedWalk, createPhotoEdit } from '../support/walks.ts';

/** These need no session. Each holds nothing private, or checks a secret of its own: a code, a token or a signature. */
const publicRoutes = [
  'GET /assets/bricolage-700.woff2',
  'GET /assets/figtree-500.woff2',
  'GET /assets/figtree-700.woff2',
  'GET /assets/illustration.svg',
  'GET /assets/report-preview.png',
  'GET /b/:slug',
  'GET /b/:slug/request',
  'GET /b/:slug/request/:bookingId',
  'GET /card-setup/expired',
  'GET /card-setup/finished',
  'GET /delete-account',
  'GET /health',
  'GET /ics/:token',
  'GET /openapi.json',
  'GET /pay/:token',
  'GET /privacy',
  'GET /r/:token',
  'GET /r/:token/photos/:photoId',
  'GET /terms',
  'POST /account/deletion-status',
  'POST /auth/refresh',
  'POST /auth/request',
  'POST /auth/sign-out',
  'POST /auth/verify',
  'POST /b/:slug/request',
  'POST /delete-account',
  'POST /delete-account/confirm',
  'POST /pay/:token',
  'POST /webhooks/payments',
];

function buildClientDeletion({ clientId, walkerId }) {
  const syncOp = {
    id: randomUUID(),
    entity: 'client',
    recordId: clientId,
    op: 'delete',
    payload: {},
    createdAt: TEST_TIME,
  };
  return { walkerId, ops: [{ ...syncOp, walkerId }] };
}

const notFound = { status: 404, body: { code: 'not_found' } };

/** `buildBody`, the path and the query string use the owner's ids. `expected` is the response to another walker. */
const privateRoutes = [
  { route: 'GET /booking-slug', expected: { status: 200, body: { isAvailable: false } } },
  { route: 'GET /card-payments', expected: { status: 200, body: { status: 'notConnected' } } },
  { route: 'GET /devices', expected: { status: 200, body: { devices: [{ status: 'current' }] } } },
  { route: 'GET /photos/:photoId', expected: notFound },
  { route: 'GET /subscription', expected: { status: 200, body: { willRenew: true } } },
  { route: 'GET /sync/pull', expected: { status: 200, body: { rows: expect.toSatisfy(hasOnlyOneWalkerRow) } } },
  {
    route: 'POST /account/delete',
    buildBody: ({ deletionCode }) => ({ code: deletionCode }),
    expected: { status: 400 },
  },
  { route: 'POST /account/deletion-code', expected: { status: 200 } },
  { route: 'POST /calendar-feed/reset', expected: { status: 200 } },
  { route: 'POST /card-payments/onboarding', expected: { status: 200 } },
  { route: 'POST /devices/:deviceId/sign-out', expected: notFound },
  { route: 'POST /devices/:deviceId/take-over-numbering', expected: notFound },
  {
    route: 'POST /invoice-emails',
    buildBody: ({ invoiceId }) => ({ invoiceIds: [invoiceId] }),
    expected: { status: 200, body: { queuedCount: 0 } },
  },
  {
    route: 'POST /subscription/purchases',
    buildBody: ({ reference }) => ({ store: 'apple', reference }),
    expected: { status: 200, body: { result: 'otherAccount' } },
  },
  {
    route: 'POST /sync/push',
    buildBody: buildClientDeletion,
    expected: { status: 200, body: { rejections: [{ code: 'row_missing', hasServerRow: false }] } },
  },
  {
    route: 'PUT /booking-slug',
    buildBody: ({ slug }) => ({ slug }),
    expected: { status: 200, body: { isAvailable: false } },
  },
  {
    route: 'PUT /card-payments',
    buildBody: ({ walkerId }) => ({ walkerId, isEnabled: false }),
    expected: { status: 200, body: { status: 'notConnected' } },
  },
  { route: 'PUT /photos/:photoId', buildBody: () => photoBytes, expected: notFound },
  {
    route: 'PUT /push-token',
    buildBody: ({ deviceId }) => ({ deviceId, pushToken: 'other-token' }),
    expected: { status: 200 },
  },
];

let server;
let ownerIds;
let photoBytes;
let revokedSessionToken;

function hasOnlyOneWalkerRow(rows) {
  return Object.values(rows).flat().length === 1 && rows.walker[0].email !== WALKER_EMAIL;
}

/** A walker with one of everything that a private route can address. */
async function createOwner() {
  const device = await publishBookingPage(server);
  await enableCardPayments(server, device);
  const client = await addBookedClient(device, { email: CLIENT_EMAIL });
  const photoEdit = await createPhotoEdit(device, [client]);
  await addTrackedWalk(device, [client], [photoEdit]);
  const invoice = await addInvoice(device, client);
  await syncDevices(device);
  photoBytes = device.services.photoPicker.photo.bytes;

  await server.queryRows('update purchases set "willRenew" = false');
  const [storedIds] = await server.queryRows(
    `select "walkerId", devices.id as "deviceId", reference, "providerAccountId"
     from devices join purchases using ("walkerId") join payment_accounts using ("walkerId")`,
  );
  server.purchaseVerifier.overrides.set(storedIds.reference, { willRenew: false });
  return {
    ...storedIds,
    clientId: client.clientId,
    invoiceId: invoice.id,
    photoId: photoEdit.photoIds[0],
    slug: 'muddy-paws',
    deletionCode: await createEmailCode(server.dependencies, 'accountDeletion', WALKER_EMAIL),
  };
}

/** The token of an owner's device that another of their devices has signed out. */
async function createRevokedSessionToken() {
  const deviceId = randomUUID();
  const revokedSession = await createSession(server, WALKER_EMAIL, deviceId);
  const { sessionToken } = await createSession(server, WALKER_EMAIL);
  await callApi(server, `/devices/${deviceId}/sign-out`, { method: 'POST', sessionToken });
  return revokedSession.sessionToken;
}

/** The routes of the production server. Fastify derives each HEAD route from a GET route, with the same hooks. */
async function listRoutes() {
  const routes = new Set();
  const observeServer = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`));
  subscribe('fastify.initialization', observeServer);
  const productionServer = await buildServer(server.dependencies);
  unsubscribe('fastify.initialization', observeServer);
  await productionServer.ready();
  await productionServer.close();
  return [...routes];
}

async function callRoute({ route, buildBody }, sessionToken?) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_, name) => ownerIds[name]);
  const body = buildBody?.(ownerIds);
  const isPhoto = body === photoBytes;
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(ownerIds)}`, {
    method,
    headers: {
      ...(body && { 'content-type': isPhoto ? 'image/jpeg' : 'application/json' }),
      ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
    },
    body: isPhoto ? body : JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** The owner's rows in every table that has a `walkerId` column, and their photo file. */
async function readOwnerData() {
  const { walkerId, photoId } = ownerIds;
  const tables = await server.queryRows(
    `select table_name as name from information_schema.columns where column_name = 'walkerId' order by 1`,
  );
  return Promise.all([
    server.dependencies.fileStorage.getMetaData(`${walkerId}/photos/${photoId}.jpg`),
    ...tables.map(({ name }) =>
      server.queryRows(`select * from ${name} where "walkerId" = $1 order by ${name}::text`, [walkerId]),
    ),
  ]);
}

async function createOtherWalkerSessionToken() {
  const device = await createSubscribedDevice(server, { email: `${randomUUID()}@example.com` });
  // Every sign-in of this file comes from the loopback address.
  await server.queryRows('delete from rate_limits');
  return device.credentialStore.getCredentials().sessionToken;
}

beforeAll(async () => {
  server = await startTestServer();
  ownerIds = await createOwner();
  revokedSessionToken = await createRevokedSessionToken();
});

afterAll(() => server.close());

test('every route is listed as private or as public', async () => {
  const listedRoutes = [...publicRoutes, ...privateRoutes.map(({ route }) => route)];

  expect((await listRoutes()).toSorted()).toEqual(listedRoutes.toSorted());
});

describe.each(privateRoutes)('$route', (privateRoute) => {
  const unauthorized = { status: 401, body: { code: 'session_invalid' } };

  test('refuses a request without a session', async () => {
    expect(await callRoute(privateRoute)).toMatchObject(unauthorized);
  });

  test('refuses a revoked session', async () => {
    expect(await callRoute(privateRoute, revokedSessionToken)).toMatchObject(unauthorized);
  });

  test('neither returns nor changes the data of the walker whose ids another walker sends', async () => {
    const sessionToken = await createOtherWalkerSessionToken();
    const previousData = await readOwnerData();

    const response = await callRoute(privateRoute, sessionToken);

    expect(response).toMatchObject(privateRoute.expected);
    expect(JSON.stringify(response.body)).not.toMatch(
      new RegExp(`Hannah|${ownerIds.walkerId}|${ownerIds.providerAccountId}`),
    );
    expect(await readOwnerData()).toEqual(previousData);
  });
});
