import { round } from 'es-toolkit';
import { z } from 'zod';
import { calculateAgeMonths } from '../clients/dogAge.ts';
import { MAX_DOG_AGE_YEARS } from '../limits.ts';
import { dogSchema, type Dog } from '../model/client.ts';
import { dateSchema, shortTextSchema } from '../model/fieldSchemas.ts';
import type { IsoDate } from '../time/calendarDate.ts';
import { allowEmptyInput } from './inputSchemas.ts';

const AGE_MESSAGE = 'Enter an age in years, like 4 or 0.5';

const ageInputSchema = z
  .string()
  .transform(Number)
  .pipe(z.number(AGE_MESSAGE).min(0, AGE_MESSAGE).max(MAX_DOG_AGE_YEARS, AGE_MESSAGE));

const dogFormSchema = dogSchema
  .pick({ birthDate: true, breed: true, temperament: true, diet: true, medicalNotes: true, photoUri: true })
  .extend({ name: shortTextSchema.min(1, 'Enter the dog’s name'), ageYears: allowEmptyInput(ageInputSchema) });

export type DogFormValues = z.input<typeof dogFormSchema>;
export type DogDetails = z.output<typeof dogFormSchema>;

export function createDogFormSchema(currentDate: IsoDate): z.ZodType<DogDetails, DogFormValues> {
  const birthDate = dateSchema.refine((date) => date <= currentDate, 'Choose a date that isn’t in the future');
  return dogFormSchema.extend({ birthDate: birthDate.nullable() });
}

export function getDogFormValues(dog: Dog | null, currentDate: IsoDate): DogFormValues {
  if (!dog) {
    return {
      name: '',
      breed: '',
      birthDate: null,
      ageYears: '',
      temperament: '',
      diet: '',
      medicalNotes: '',
      photoUri: null,
    };
  }
  const { name, breed, birthDate, temperament, diet, medicalNotes, photoUri } = dog;
  const ageMonths = birthDate ? null : calculateAgeMonths(dog, currentDate);
  const ageYears = ageMonths === null ? '' : String(round(ageMonths / 12, 1));
  return { name, breed, birthDate, ageYears, temperament, diet, medicalNotes, photoUri };
}
