import type { ServiceType } from '../model/fieldSchemas.ts';
import { isTrackedWalk } from '../schedule/groupBookings.ts';
import { joinNames } from '../text.ts';

interface Service {
  type: ServiceType;
  priceListItem: { isTracked: boolean } | null;
}

export function getServiceNoun(service: Service): 'walk' | 'stay' | 'visit' {
  if (service.type === 'sit') return 'stay';
  return isTrackedWalk(service) ? 'walk' : 'visit';
}

/** "Biscuit & Pepper’s walk". */
export function formatReportTitle(service: Service, dogs: readonly { name: string }[]): string {
  return `${joinNames(dogs.map((dog) => dog.name))}’s ${getServiceNoun(service)}`;
}

export function buildReportPath(reportToken: string): string {
  return `/r/${reportToken}`;
}
