import type { DogDetails } from '@dog-walker/domain/forms/dogForm.ts';
import { parsePhotoId } from '@dog-walker/domain/photoUri.ts';
import type { NewRow } from '../../sync/SyncedWriter.ts';
import type { CommandContext } from '../executeCommand.ts';
import { getRow } from '../getRow.ts';
import { saveDraftPhotos } from '../photos/photoCommands.ts';

export interface NewDog extends Partial<DogDetails> {
  name: string;
}

export const defaultDogFields = {
  birthDate: null,
  ageYears: null,
  breed: '',
  temperament: '',
  diet: '',
  medicalNotes: '',
  photoUri: null,
  archivedAt: null,
};

/** Updates the Photo rows for a change of `Dog.photoUri`. */
export async function replaceDogPhoto(
  context: CommandContext,
  oldUri: string | null,
  newUri: string | null,
): Promise<void> {
  if (oldUri === newUri) return;
  const oldPhotoId = parsePhotoId(oldUri);
  const newPhotoId = parsePhotoId(newUri);
  if (oldPhotoId) await context.writer.deleteRows('photo', [{ id: oldPhotoId }]);
  if (newPhotoId) await saveDraftPhotos(context, [newPhotoId]);
}

export function buildDogRow(context: CommandContext, clientId: string, newDog: NewDog): NewRow<'dog'> {
  return { ...defaultDogFields, ...newDog, id: context.createId(), clientId, ageRecordedDate: context.currentDate };
}

export async function saveDogRows(context: CommandContext, dogs: readonly NewRow<'dog'>[]): Promise<void> {
  for (const dog of dogs) await replaceDogPhoto(context, null, dog.photoUri);
  await context.writer.createRows('dog', dogs);
}

/** Returns the id of the new dog. */
export async function createDog(context: CommandContext, clientId: string, newDog: NewDog): Promise<string> {
  const client = await getRow(context.transaction, 'client', clientId);
  context.describeChange(`New dog: ${newDog.name}`);
  const dog = buildDogRow(context, client.id, newDog);
  await saveDogRows(context, [dog]);
  return dog.id;
}

export async function updateDog(context: CommandContext, dogId: string, changes: Partial<DogDetails>): Promise<void> {
  const dog = await getRow(context.transaction, 'dog', dogId);
  context.describeChange(`Details changed for ${changes.name ?? dog.name}`);
  if (changes.photoUri !== undefined) await replaceDogPhoto(context, dog.photoUri, changes.photoUri);
  const ageRecordedDate = changes.ageYears === undefined ? dog.ageRecordedDate : context.currentDate;
  await context.writer.updateRows('dog', [{ id: dogId, ...changes, ageRecordedDate }]);
}
