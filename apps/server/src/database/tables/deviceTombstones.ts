import { pgTable, text } from 'drizzle-orm/pg-core';

/**
 * One row for each device of a deleted account. The digest covers the email address and the device's random id, which
 * only that device still has, so nobody else can link a row to a walker.
 */
export const deviceTombstones = pgTable('device_tombstones', { digest: text().primaryKey() });
