import type { Dog } from '@dog-walker/domain/model/client.ts';
import { and, isNull } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { dogs } from '../../database/tables/client.ts';

export type ClientAvatarDog = Pick<Dog, 'id' | 'clientId' | 'photoUri'>;

/** The first current dog, by name, of each of `clientIds` that has one. */
export async function getAvatarDogs(
  reader: Reader,
  clientIds: readonly string[],
): Promise<Map<string, ClientAvatarDog>> {
  const rows = await reader
    .select({ id: dogs.id, clientId: dogs.clientId, photoUri: dogs.photoUri })
    .from(dogs)
    .where(and(isOneOf(dogs.clientId, clientIds), isNull(dogs.deletedAt), isNull(dogs.archivedAt)))
    .orderBy(dogs.name);
  return new Map(uniqBy(rows, (dog) => dog.clientId).map((dog) => [dog.clientId, dog]));
}
