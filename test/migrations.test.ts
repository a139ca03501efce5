import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { createDatabase, dropDatabase, getDatabaseUrl } from '@dog-walker/dev-server/databaseAdministration.ts';
import { createLogger } from '@dog-walker/server/createLogger.ts';
import { openDatabase } from '@dog-walker/server/database/openDatabase.ts';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { repositoryDirectory } from './support/runExpoCli.ts';
import { createDatabaseName } from './support/templateDatabase.ts';

test.each([
  ['server', 'postgresql'],
  ['mobile', 'sqlite'],
])('the migrations of apps/%s match its tables', async (app, dialect) => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'dog-walker-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const databaseDirectory = join(repositoryDirectory, 'apps', app, 'src/database');
  await cp(join(databaseDirectory, 'migrations'), outputDirectory, { recursive: true });
  const cliArguments = [
    'generate',
    '--dialect',
    dialect,
    '--schema',
    './tables/*.ts',
    '--out',
    relative(databaseDirectory, outputDirectory),
  ];

  const { stdout } = await promisify(execFile)(
    join(repositoryDirectory, 'node_modules/.bin/drizzle-kit'),
    cliArguments,
    { cwd: databaseDirectory },
  );

  expect(stdout).toContain('No schema changes');
});

test('the bundled SQLite migrations equal the generated files', async () => {
  const migrationsDirectory = join(repositoryDirectory, 'apps/mobile/src/database/migrations');

  const bundledMigrations = JSON.parse(await readFile(join(migrationsDirectory, 'migrations.json'), 'utf8'));

  expect(bundledMigrations).toEqual(
    readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) => migration.sql),
  );
});

test('several server instances can migrate one empty database at once', async () => {
  const databaseName = createDatabaseName();
  await createDatabase(databaseName);
  onTestFinished(() => dropDatabase(databaseName));

  const results = await Promise.allSettled(
    range(4).map(async () => (await openDatabase(getDatabaseUrl(databaseName), createLogger('silent'))).$client.end()),
  );

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled', 'fulfilled']);
});
