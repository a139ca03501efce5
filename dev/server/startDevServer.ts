import type { AddressInfo } from 'node:net';
import { FakePaymentProvider } from '@dog-walker/fakes/FakePaymentProvider.ts';
import { FakePurchaseVerifier } from '@dog-walker/fakes/FakePurchaseVerifier.ts';
import { FakePushService } from '@dog-walker/fakes/FakePushService.ts';
import { createFileStorage } from '@dog-walker/server/adapters/createFileStorage.ts';
import { createSmtpMailer } from '@dog-walker/server/adapters/createSmtpMailer.ts';
import { buildServer } from '@dog-walker/server/buildServer.ts';
import { openDatabase } from '@dog-walker/server/database/openDatabase.ts';
import type { Server } from '@dog-walker/server/http/Server.ts';
import { openJobQueue } from '@dog-walker/server/jobs/openJobQueue.ts';
import { startJobs } from '@dog-walker/server/jobs/startJobs.ts';
import { MasterKey } from '@dog-walker/server/security/MasterKey.ts';
import type { ServerDependencies } from '@dog-walker/server/ServerDependencies.ts';
import cors from '@fastify/cors';
import { createSignInCode } from './createSignInCode.ts';
import { DEMO_EMAIL } from './demo/demoBusiness.ts';

interface DevServerOptions extends Pick<ServerDependencies, 'clock' | 'logger'> {
  databaseUrl: string;
  smtpPort: number;
  storageDirectory: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** The host in public links. By default the loopback address. */
  publicHost?: string;
  jobQueueOptions?: Parameters<typeof openJobQueue>[2];
}

export interface DevServer {
  url: string;
  server: Server;
  dependencies: ServerDependencies;
  pushService: FakePushService;
  paymentProvider: FakePaymentProvider;
  purchaseVerifier: FakePurchaseVerifier;
  close: () => Promise<void>;
}

export const DEVELOPMENT_MASTER_KEY = '0'.repeat(64);
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server with fakes for outside services. `npm run dev` and the tests both run it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { clock, logger, host, port } = options;
  const database = await openDatabase(options.databaseUrl, logger);
  const fakes = {
    pushService: new FakePushService(),
    paymentProvider: new FakePaymentProvider(),
    purchaseVerifier: new FakePurchaseVerifier(clock),
  };
  const dependencies: ServerDependencies = {
    ...fakes,
    publicUrl: '',
    jobQueue: await openJobQueue(database, logger, options.jobQueueOptions),
    clock,
    logger,
    database,
    masterKey: new MasterKey(DEVELOPMENT_MASTER_KEY),
    mailer: createSmtpMailer(`smtp://127.0.0.1:${options.smtpPort}?ignoreTLS=true`, 'hello@example.com'),
    fileStorage: await createFileStorage({ STORAGE_DIRECTORY: options.storageDirectory }),
  };

  const server = await buildServer(dependencies);
  await server.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  // The session check runs before the plugin's hook, so its 401 would otherwise lack this header.
  server.addHook('onSend', async ({ headers: { origin } }, reply) => {
    if (origin && LOOPBACK_ORIGIN.test(origin)) reply.header('access-control-allow-origin', origin);
  });
  server.post('/dev/demo-code', { schema: { hide: true } }, async () => ({
    email: DEMO_EMAIL,
    code: await createSignInCode(dependencies, DEMO_EMAIL),
  }));
  fakes.paymentProvider.registerRoutes(server, dependencies);
  fakes.purchaseVerifier.registerRoutes(server, dependencies);
  await server.listen({ host, port });
  const assignedPort = (server.server.address() as AddressInfo).port;
  dependencies.publicUrl = `http://${options.publicHost ?? '127.0.0.1'}:${assignedPort}`;
  await startJobs(dependencies);

  return {
    ...fakes,
    url: `http://127.0.0.1:${assignedPort}`,
    server,
    dependencies,
    close: async () => {
      // A browser keeps sockets open that it has never used, and `close` would wait for them.
      const closing = server.close();
      const timer = setInterval(() => server.server.closeAllConnections(), 100);
      await closing;
      clearInterval(timer);
      await dependencies.jobQueue.stop();
      await database.$client.end();
    },
  };
}
