import closeWithGrace from 'close-with-grace';
import { createFileStorage } from './adapters/createFileStorage.ts';
import { createSmtpMailer } from './adapters/createSmtpMailer.ts';
import { buildServer } from './buildServer.ts';
import { createLogger } from './createLogger.ts';
import { openDatabase } from './database/openDatabase.ts';
import { readConfiguration } from './readConfiguration.ts';
import { MasterKey } from './security/MasterKey.ts';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const logger = createLogger('info');

async function startServer(): Promise<void> {
  const configuration = readConfiguration(process.env);
  logger.level = configuration.LOG_LEVEL;
  const database = await openDatabase(configuration.DATABASE_URL, logger);
  const server = await buildServer({
    database,
    logger,
    clock: { getTime: Date.now },
    masterKey: new MasterKey(configuration.MASTER_KEY),
    mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
    fileStorage: await createFileStorage(configuration),
    trustProxy: configuration.TRUST_PROXY,
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'Uncaught error');
    await server.close();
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
