import type { VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { replaceDogNotes } from './dogNotes.ts';
import { deleteDrafts } from './storedDrafts.ts';
import { saveVisitPhotos } from './visitPhotos.ts';

/**
 * Saves the notes and photos of a sit, so that they sync. It neither completes nor charges the sit. A sit has no Visit
 * row until check-out, and its DogNote and VisitPhoto rows carry the id that the visit will have.
 */
export async function saveSitNotes(context: CommandContext, drafts: readonly VisitDraft[]): Promise<void> {
  for (const { clientId } of drafts) {
    const client = await getRow(context.transaction, 'client', clientId);
    context.describeChange(`Sit notes saved for ${client.name}`);
  }
  await saveVisitPhotos(context, drafts);
  await replaceDogNotes(context, drafts);
  await deleteDrafts(
    context,
    drafts.map((draft) => draft.visitId),
  );
}
