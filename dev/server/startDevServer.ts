import type { AddressInfo } from 'node:net';
import { createFileStorage } from '@dog-walker/server/adapters/createFileStorage.ts';
import { createSmtpMailer } from '@dog-walker/server/adapters/createSmtpMailer.ts';
import { buildServer } from '@dog-walker/server/buildServer.ts';
import { openDatabase } from '@dog-walker/server/database/openDatabase.ts';
import { createSignInCode } from '@dog-walker/server/features/auth/signInCodes.ts';
import type { Server } from '@dog-walker/server/http/Server.ts';
import { MasterKey } from '@dog-walker/server/security/MasterKey.ts';
import type { ServerDependencies } from '@dog-walker/server/ServerDependencies.ts';
import cors from '@fastify/cors';
import { DEMO_EMAIL } from './demo/demoBusiness.ts';

interface DevServerOptions extends Pick<ServerDependencies, 'clock' | 'logger'> {
  databaseUrl: string;
  smtpPort: number;
  storageDirectory: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
}

export interface DevServer {
  url: string;
  server: Server;
  dependencies: ServerDependencies;
  close: () => Promise<void>;
}

const DEVELOPMENT_MASTER_KEY = '0'.repeat(64);
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server with fakes for outside services. `npm run dev` and the tests both run it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { clock, logger, host, port } = options;
  const dependencies: ServerDependencies = {
    clock,
    logger,
    database: await openDatabase(options.databaseUrl, logger),
    masterKey: new MasterKey(DEVELOPMENT_MASTER_KEY),
    mailer: createSmtpMailer(`smtp://127.0.0.1:${options.smtpPort}?ignoreTLS=true`, 'hello@example.com'),
    fileStorage: await createFileStorage({ STORAGE_DIRECTORY: options.storageDirectory }),
  };

  const server = await buildServer(dependencies);
  await server.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  server.post('/dev/demo-code', { schema: { hide: true } }, async () => ({
    email: DEMO_EMAIL,
    code: await createSignInCode(dependencies, DEMO_EMAIL),
  }));
  await server.listen({ host, port });

  return {
    url: `http://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    server,
    dependencies,
    close: async () => {
      await server.close();
      await dependencies.database.$client.end();
    },
  };
}
