import { formatDogAge } from '@dog-walker/domain/clients/dogAge.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';

/** "Labrador, 4", or "Age 4" without a breed. Empty for a dog with neither a breed nor an age. */
export function describeDog(dog: Dog, currentDate: IsoDate): string {
  const ageText = formatDogAge(dog, currentDate);
  if (ageText === '') return dog.breed;
  return dog.breed === '' ? `Age ${ageText}` : `${dog.breed}, ${ageText}`;
}
