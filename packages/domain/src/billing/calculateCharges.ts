import { sumBy } from 'es-toolkit';
import type { Dog } from '../model/client.ts';
import { countNights } from '../schedule/countNights.ts';
import { joinNames } from '../text.ts';
import type { Interval } from '../time/londonTime.ts';
import { resolveRate, type RateInput } from './resolveRate.ts';

export interface ChargeInput extends RateInput, Interval {
  /** The dogs of one client. */
  dogs: readonly Pick<Dog, 'id' | 'name'>[];
}

export interface Charge {
  dogId: string;
  description: string;
  quantity: number;
  amountPence: number;
}

function calculateWalkCharges(input: ChargeInput): Charge[] {
  const { ratePence, extraDogRatePence } = resolveRate(input);
  return input.dogs.map((dog, index) => ({
    dogId: dog.id,
    description: `${input.priceListItem?.name ?? 'Walk'} · ${dog.name}`,
    quantity: 1,
    amountPence: index === 0 ? ratePence : (extraDogRatePence ?? ratePence),
  }));
}

function calculateSitCharges(input: ChargeInput): Charge[] {
  const { ratePence, extraDogRatePence } = resolveRate(input);
  const nightCount = countNights(input);
  const buildCharge = (dogId: string, dogNames: string, nightRatePence: number): Charge => ({
    dogId,
    description: `Sit · ${dogNames}`,
    quantity: nightCount,
    amountPence: nightRatePence * nightCount,
  });

  if (extraDogRatePence === null) {
    const dogNames = joinNames(input.dogs.map((dog) => dog.name));
    return input.dogs.slice(0, 1).map((firstDog) => buildCharge(firstDog.id, dogNames, ratePence));
  }
  return input.dogs.map((dog, index) => buildCharge(dog.id, dog.name, index === 0 ? ratePence : extraDogRatePence));
}

/** A walk has one charge for each dog. A sit has one in total, unless the extra-dog sit rate is set. */
export function calculateCharges(input: ChargeInput): Charge[] {
  return input.type === 'walk' ? calculateWalkCharges(input) : calculateSitCharges(input);
}

export function sumAmountsPence(items: readonly { amountPence: number }[]): number {
  return sumBy(items, (item) => item.amountPence);
}
