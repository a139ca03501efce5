import type { Dog } from '@dog-walker/domain/model/client.ts';
import { listDraftDogIds } from '@dog-walker/domain/visits/VisitDraft.ts';
import { and, eq, isNull, like } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { visits } from '../../database/tables/visit.ts';
import { CommandError } from '../CommandError.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { listStoredDrafts } from '../visits/storedDrafts.ts';
import { archiveDog } from './archiveDog.ts';
import { replaceDogPhoto } from './dogCommands.ts';

/** Whether a saved or an unsaved visit includes `dog`. */
export async function hasDogVisits(reader: Reader, dog: Pick<Dog, 'id' | 'clientId'>): Promise<boolean> {
  const savedVisits = await reader
    .select({ id: visits.id })
    .from(visits)
    .where(and(eq(visits.clientId, dog.clientId), like(visits.dogIds, `%${dog.id}%`), isNull(visits.deletedAt)))
    .limit(1);
  const drafts = await listStoredDrafts(reader);
  return savedVisits.length > 0 || drafts.some((draft) => listDraftDogIds(draft).includes(dog.id));
}

/** Deletes a dog that has no visits, and takes it off its future bookings. */
export async function deleteDog(context: CommandContext, dogId: string): Promise<void> {
  const dog = await getRow(context.transaction, 'dog', dogId);
  if (await hasDogVisits(context.transaction, dog)) {
    throw new CommandError(`${dog.name} has been on a visit, so can only be archived.`);
  }
  context.describeChange(`${dog.name} deleted`);
  await archiveDog(context, dogId);
  await replaceDogPhoto(context, dog.photoUri, null);
  await context.writer.updateRows('dog', [{ id: dogId, photoUri: null, deletedAt: context.currentTime }]);
}
