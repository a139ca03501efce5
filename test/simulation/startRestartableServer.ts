import { buildServer } from '@dog-walker/server/buildServer.ts';
import { startTestServer } from '../support/startTestServer.ts';

/** A test server whose HTTP instance can be replaced by a new one on the same database. Each has a new `url`. */
export async function startRestartableServer() {
  const testServer = await startTestServer();
  const { dependencies, paymentProvider } = testServer;
  let instance = testServer.server;
  return {
    ...testServer,
    async restart() {
      await instance.close();
      instance = await buildServer(dependencies);
      paymentProvider.registerRoutes(instance, dependencies);
      this.url = await instance.listen({ host: '127.0.0.1', port: 0 });
    },
    async close() {
      await instance.close();
      await testServer.close();
    },
  };
}
