import type { Client } from '../model/client.ts';
import type { ServiceType } from '../model/fieldSchemas.ts';
import type { PriceListItem, Walker } from '../model/walker.ts';

export interface RateInput {
  type: ServiceType;
  overrideRatePence: number | null;
  /** Applies to walks only. */
  priceListItem: Pick<PriceListItem, 'name' | 'ratePence' | 'extraDogRatePence'> | null;
  client: Pick<Client, 'walkRatePence' | 'sitRatePence'>;
  walker: Pick<
    Walker,
    'defaultWalkRatePence' | 'defaultSitRatePerNightPence' | 'extraDogWalkRatePence' | 'extraDogSitRatePence'
  >;
}

interface FirstDogRate {
  source: 'override' | 'priceListItem' | 'client' | 'walker';
  ratePence: number;
}

interface Rate extends FirstDogRate {
  /** The rate for a client's second and further dogs, or null where no extra-dog rate applies. */
  extraDogRatePence: number | null;
}

function resolveFirstDogRate({ type, overrideRatePence, priceListItem, client, walker }: RateInput): FirstDogRate {
  if (overrideRatePence !== null) return { source: 'override', ratePence: overrideRatePence };
  if (type === 'walk' && priceListItem) return { source: 'priceListItem', ratePence: priceListItem.ratePence };
  const clientRatePence = type === 'walk' ? client.walkRatePence : client.sitRatePence;
  if (clientRatePence !== null) return { source: 'client', ratePence: clientRatePence };
  const ratePence = type === 'walk' ? walker.defaultWalkRatePence : walker.defaultSitRatePerNightPence;
  return { source: 'walker', ratePence };
}

function findExtraDogRatePence({ type, overrideRatePence, priceListItem, walker }: RateInput): number | null {
  if (type === 'sit') return walker.extraDogSitRatePence;
  // An override prices every dog on a walk.
  if (overrideRatePence !== null) return null;
  return priceListItem?.extraDogRatePence ?? walker.extraDogWalkRatePence;
}

export function resolveRate(input: RateInput): Rate {
  const firstDogRate = resolveFirstDogRate(input);
  const extraDogRatePence = findExtraDogRatePence(input);
  return {
    ...firstDogRate,
    extraDogRatePence: extraDogRatePence === null ? null : Math.min(extraDogRatePence, firstDogRate.ratePence),
  };
}
