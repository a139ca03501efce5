import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSignInCode } from '@dog-walker/dev-server/createSignInCode.ts';
import { createDatabase, dropDatabase, getDatabaseUrl } from '@dog-walker/dev-server/databaseAdministration.ts';
import { startDevServer } from '@dog-walker/dev-server/startDevServer.ts';
import { FakeClock } from '@dog-walker/fakes/FakeClock.ts';
import { createLogger } from '@dog-walker/server/createLogger.ts';
import { startMailbox } from './startMailbox.ts';
import { createDatabaseName } from './templateDatabase.ts';
import { TEST_TIME } from './testTime.ts';

/** The real server on a free port, with its own PostgreSQL database, SMTP server, storage directory and clock. */
export async function startTestServer() {
  const databaseName = createDatabaseName();
  await createDatabase(databaseName, process.env.TEST_TEMPLATE_DATABASE);
  const databaseUrl = getDatabaseUrl(databaseName);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'dog-walker-'));
  const mailbox = await startMailbox();
  const clock = new FakeClock(TEST_TIME);
  const logLines = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const devServer = await startDevServer({
    databaseUrl,
    smtpPort: mailbox.port,
    storageDirectory,
    host: '127.0.0.1',
    port: 0,
    // Tests call the handlers of scheduled jobs themselves, at the time that `clock` shows.
    jobQueueOptions: { schedule: false, supervise: false },
    clock,
    logger,
  });

  return {
    ...devServer,
    databaseUrl,
    storageDirectory,
    mailbox,
    clock,
    logLines,
    createSignInCode: (email) => createSignInCode(devServer.dependencies, email),
    queryRows: async (statement, values?) =>
      (await devServer.dependencies.database.$client.query(statement, values)).rows,
    close: async () => {
      await devServer.close();
      await Promise.all([mailbox.close(), dropDatabase(databaseName), rm(storageDirectory, { recursive: true })]);
    },
  };
}
