import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The visits that have not been saved yet. They exist on this device only. */
export const visitDrafts = sqliteTable('visit_drafts', {
  visitId: text().primaryKey(),
  draft: text({ mode: 'json' }).$type<VisitDraft>().notNull(),
});
