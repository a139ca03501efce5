import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, getDatabaseUrl } from '@dog-walker/dev-server/databaseAdministration.ts';
import { createLogger } from '@dog-walker/server/createLogger.ts';
import { openDatabase } from '@dog-walker/server/database/openDatabase.ts';
import { openJobQueue } from '@dog-walker/server/jobs/openJobQueue.ts';

export function createDatabaseName() {
  return `dog_walker_test_${randomBytes(8).toString('hex')}`;
}

/** Migrates one database for the test run, which each test server clones. Returns a function that drops it. */
export default async function createTemplateDatabase() {
  const name = createDatabaseName();
  await createDatabase(name);
  const logger = createLogger('silent');
  const database = await openDatabase(getDatabaseUrl(name), logger);
  await (await openJobQueue(database, logger, { schedule: false, supervise: false })).stop();
  await database.$client.end();
  process.env.TEST_TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
