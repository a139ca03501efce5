import type { Dog } from '../model/client.ts';
import { formatCount } from '../text.ts';
import { countWholeMonthsBetween, type IsoDate } from '../time/calendarDate.ts';

type DogAge = Pick<Dog, 'birthDate' | 'ageYears' | 'ageRecordedDate'>;

export function calculateAgeMonths(
  { birthDate, ageYears, ageRecordedDate }: DogAge,
  currentDate: IsoDate,
): number | null {
  // An imported date can be mistyped.
  if (birthDate) return birthDate > currentDate ? null : countWholeMonthsBetween(birthDate, currentDate);
  if (ageYears === null) return null;
  return Math.round(ageYears * 12) + countWholeMonthsBetween(ageRecordedDate ?? currentDate, currentDate);
}

/** "7 months" for a puppy, otherwise whole years. Empty when the age is unknown. */
export function formatDogAge(dog: DogAge, currentDate: IsoDate): string {
  const ageMonths = calculateAgeMonths(dog, currentDate);
  if (ageMonths === null) return '';
  return ageMonths < 12 ? formatCount(ageMonths, 'month') : String(Math.floor(ageMonths / 12));
}
