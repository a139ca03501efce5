import type { Dog } from '@dog-walker/domain/model/client.ts';
import { getDogNote, type DogNoteFields } from '@dog-walker/domain/visits/VisitDraft.ts';
import type { Household } from './households.ts';

/** One dog on one visit. */
export interface VisitDog {
  key: string;
  visitId: string;
  dog: Dog;
  note: DogNoteFields;
  isPresent: boolean;
}

export function listVisitDogs({ draft, dogs }: Household): VisitDog[] {
  return dogs.map((dog) => ({
    key: `${draft.visitId}/${dog.id}`,
    visitId: draft.visitId,
    dog,
    note: getDogNote(draft, dog.id),
    isPresent: !draft.absentDogIds.includes(dog.id),
  }));
}
