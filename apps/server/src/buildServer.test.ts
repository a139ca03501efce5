import { callApi } from '@dog-walker/test/apiRequests.ts';
import { test } from '@dog-walker/test/serverTest.ts';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';

async function fetchAsBrowser(server, path) {
  const response = await fetch(server.url + path, { headers: { accept: 'text/html,*/*;q=0.8' } });
  return { status: response.status, text: await response.text() };
}

test('the health route reports a reachable database', async ({ server }) => {
  expect(await callApi(server, '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test('the OpenAPI document describes a route from its schema', async ({ server }) => {
  const { paths } = (await callApi(server, '/openapi.json')).body;

  expect(paths['/auth/request'].post.requestBody.content['application/json'].schema.required).toEqual(['email']);
});

test('a URL with a trailing slash reaches its page', async ({ server }) => {
  expect((await fetch(`${server.url}/terms/`)).status).toBe(200);
});

test('a browser receives a page for an unknown URL', async ({ server }) => {
  expect(await fetchAsBrowser(server, '/b')).toEqual({
    status: 404,
    text: expect.stringContaining('<h1>We can’t find that page</h1>'),
  });
});

test('a browser receives a page for an internal error', async ({ server }) => {
  await server.queryRows('drop table walkers');

  expect(await fetchAsBrowser(server, '/b/muddy-paws')).toEqual({
    status: 500,
    text: expect.stringContaining('<h1>Something went wrong</h1>'),
  });
});

test('the log has the route of a request and not its URL', async ({ server }) => {
  await callApi(server, '/photos/secret-token');

  expect(server.logLines.map((line) => JSON.parse(line).req?.route)).toContain('/photos/:photoId');
  expect(server.logLines.join('')).not.toContain('secret-token');
});

test('the log omits the bound values of a failed query', async ({ server }) => {
  const { database, logger } = server.dependencies;

  await database
    .execute(sql`select ${'bound-secret'} from missing_table`)
    .catch((error) => logger.error({ err: error }, 'Failed'));

  expect(server.logLines.at(-1)).toContain('missing_table');
  expect(server.logLines.at(-1)).not.toContain('bound-secret');
});
