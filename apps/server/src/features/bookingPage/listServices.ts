import { resolveRate } from '@dog-walker/domain/billing/resolveRate.ts';
import { STANDARD_WALK_DURATION_MIN } from '@dog-walker/domain/forms/bookingFormValues.ts';
import type { ServiceType } from '@dog-walker/domain/model/fieldSchemas.ts';
import type { PriceListItem, Walker } from '@dog-walker/domain/model/walker.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { sortBy } from 'es-toolkit';

export interface Service {
  /** The value of the `service` parameter: the id of the price list item, or else the type. */
  key: string;
  name: string;
  type: ServiceType;
  /** Zero for a sit. */
  durationMin: number;
  priceListItem: PriceListItem | null;
  ratePence: number;
  extraDogRatePence: number | null;
}

function addRate(walker: Walker, service: Omit<Service, 'ratePence' | 'extraDogRatePence'>): Service {
  const client = { walkRatePence: null, sitRatePence: null };
  return { ...service, ...resolveRate({ ...service, walker, client, overrideRatePence: null }) };
}

export function buildStandardWalk(walker: Walker): Service {
  const durationMin = STANDARD_WALK_DURATION_MIN;
  return addRate(walker, {
    key: 'walk',
    name: `${formatDuration(durationMin)} walk`,
    type: 'walk',
    durationMin,
    priceListItem: null,
  });
}

export function listServices(walker: Walker, items: readonly PriceListItem[]): Service[] {
  const itemServices = items
    .filter((item) => item.deletedAt === null)
    .map((item) =>
      addRate(walker, {
        key: item.id,
        name: item.name,
        type: 'walk',
        durationMin: item.durationMin,
        priceListItem: item,
      }),
    );
  const walks = sortBy([buildStandardWalk(walker), ...itemServices], ['durationMin', 'name']);
  const sit = addRate(walker, { key: 'sit', name: 'Sit', type: 'sit', durationMin: 0, priceListItem: null });
  return walker.offersSits && sit.ratePence > 0 ? [...walks, sit] : walks;
}
