import closeWithGrace from 'close-with-grace';
import { createExpoPushService } from './adapters/createExpoPushService.ts';
import { createFileStorage } from './adapters/createFileStorage.ts';
import { createSmtpMailer } from './adapters/createSmtpMailer.ts';
import { createPurchaseVerifier } from './adapters/stores/createPurchaseVerifier.ts';
import { createPaymentProvider } from './adapters/stripe/createPaymentProvider.ts';
import { buildServer } from './buildServer.ts';
import { createLogger } from './createLogger.ts';
import { openDatabase } from './database/openDatabase.ts';
import { openJobQueue } from './jobs/openJobQueue.ts';
import { startJobs } from './jobs/startJobs.ts';
import { readConfiguration } from './readConfiguration.ts';
import { MasterKey } from './security/MasterKey.ts';
import type { ServerDependencies } from './ServerDependencies.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = createLogger('info');

async function startServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  logger.level = configuration.LOG_LEVEL;
  const database = await openDatabase(configuration.DATABASE_URL, logger);
  const dependencies: ServerDependencies = {
    database,
    logger,
    clock: { getTime: Date.now },
    masterKey: new MasterKey(configuration.MASTER_KEY),
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    fileStorage: await createFileStorage(configuration),
    jobQueue: await openJobQueue(database, logger),
    pushService: createExpoPushService(configuration.EXPO_ACCESS_TOKEN),
    paymentProvider: createPaymentProvider(configuration),
    purchaseVerifier: await createPurchaseVerifier(configuration),
    publicUrl: configuration.PUBLIC_URL,
    trustProxy: configuration.TRUST_PROXY,
  };
  const server = await buildServer(dependencies);
  await startJobs(dependencies);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'Uncaught error');
    // A connection that finishes its request after this point would otherwise stay open and delay the shutdown.
    server.server.keepAliveTimeout = 1;
    await server.close();
    await dependencies.jobQueue.stop();
    await database.$client.end();
  });
  await server.listen({ host: configuration.HOST, port: configuration.PORT });
}

try {
  await startServer();
} catch (error) {
  logger.fatal({ err: error }, 'The server did not start');
  process.exit(1);
}
