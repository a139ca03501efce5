import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { compact } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { replaceRows } from '../../database/replaceRows.ts';
import { visitDrafts } from '../../database/tables/visitDrafts.ts';
import type { CommandContext } from '../executeCommand.ts';

export async function listStoredDrafts(reader: Reader): Promise<VisitDraft[]> {
  return (await reader.select().from(visitDrafts)).map((row) => row.draft);
}

/** The stored drafts among `visitIds`, in that order. */
export async function readDrafts(reader: Reader, visitIds: readonly string[]): Promise<VisitDraft[]> {
  const drafts = await listStoredDrafts(reader);
  return compact(visitIds.map((visitId) => drafts.find((draft) => draft.visitId === visitId)));
}

export function storeDrafts({ transaction }: CommandContext, drafts: readonly VisitDraft[]): Promise<void> {
  return replaceRows(
    transaction,
    visitDrafts,
    drafts.map((draft) => ({ visitId: draft.visitId, draft })),
  );
}

export async function deleteDrafts({ transaction }: CommandContext, visitIds: readonly string[]): Promise<void> {
  await transaction.delete(visitDrafts).where(isOneOf(visitDrafts.visitId, visitIds));
}
