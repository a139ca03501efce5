import { test as baseTest } from 'vitest';
import { startTestServer } from './startTestServer.ts';

/** Vitest's `test` with a `server` fixture, which starts only for a test that uses it. */
export const test = baseTest.extend({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.close();
  },
});
