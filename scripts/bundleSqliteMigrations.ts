// Copies the SQL that drizzle-kit generated into one JSON module, which both Metro and Node can import.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = join(import.meta.dirname, '../apps/mobile/src/database/migrations');
const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) => migration.sql);

writeFileSync(join(migrationsDirectory, 'migrations.json'), `${JSON.stringify(migrations, null, 2)}\n`);
