import { formatDogAge } from '@dog-walker/domain/clients/dogAge.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import { compact } from 'es-toolkit';

/** "Labrador, 4". Empty for a dog with neither a breed nor an age. */
export function describeDog(dog: Dog, currentDate: IsoDate): string {
  return compact([dog.breed, formatDogAge(dog, currentDate)]).join(', ');
}
