import { z } from 'zod';
import { MAX_BOOKING_DOG_COUNT, MAX_DURATION_MIN } from '../limits.ts';
import { nameSchema } from '../model/fieldSchemas.ts';
import { allowEmptyInput, createIntegerInputSchema, poundsInputSchema } from './inputSchemas.ts';

export const priceListItemFormSchema = z.object({
  name: nameSchema,
  durationMin: createIntegerInputSchema(1, MAX_DURATION_MIN),
  ratePence: poundsInputSchema,
  extraDogRatePence: allowEmptyInput(poundsInputSchema),
  isTracked: z.boolean(),
});

export const standardRatesFormSchema = z.object({
  defaultWalkRatePence: poundsInputSchema,
  extraDogWalkRatePence: allowEmptyInput(poundsInputSchema),
  defaultSitRatePerNightPence: poundsInputSchema,
  extraDogSitRatePence: allowEmptyInput(poundsInputSchema),
  maxDogsPerWalk: createIntegerInputSchema(1, MAX_BOOKING_DOG_COUNT),
});

export type PriceListItemDetails = z.output<typeof priceListItemFormSchema>;
export type StandardRates = z.output<typeof standardRatesFormSchema>;
