import type { LedgerEntry } from '../model/billing.ts';
import { resolveRate, type RateInput } from './resolveRate.ts';

interface LoggedVisit {
  dogCount: number;
  entries: readonly Pick<LedgerEntry, 'amountPence' | 'quantity'>[];
}

/**
 * Replaces the rates of `input` with those on the ledger entries of a logged visit. A visit with one dog has fixed
 * no extra-dog rate, so the current one applies to a dog that is added later.
 */
export function applyLoggedRates(input: RateInput, { dogCount, entries }: LoggedVisit): RateInput {
  const unitRatesPence = entries.map((entry) => Math.round(entry.amountPence / entry.quantity));
  // The extra-dog rate is never above the first dog's.
  const [ratePence, loggedExtraDogRatePence = null] = unitRatesPence.sort((left, right) => right - left);
  if (ratePence === undefined) return input;

  const extraDogRatePence = dogCount > 1 ? loggedExtraDogRatePence : resolveRate(input).extraDogRatePence;
  return {
    type: input.type,
    overrideRatePence: null,
    priceListItem: input.priceListItem && { name: input.priceListItem.name, ratePence, extraDogRatePence },
    client: { walkRatePence: ratePence, sitRatePence: ratePence },
    walker: { ...input.walker, extraDogWalkRatePence: extraDogRatePence, extraDogSitRatePence: extraDogRatePence },
  };
}
