import { bookingSlugSchema, getBookingPagePath } from '@dog-walker/domain/api/bookingSlug.ts';
import type { Schedule } from '@dog-walker/domain/availability/findSlotConflict.ts';
import { getBookableRange, MAX_REQUEST_NIGHT_COUNT } from '@dog-walker/domain/availability/freeSlots.ts';
import { resolveRate } from '@dog-walker/domain/billing/resolveRate.ts';
import { STANDARD_WALK_DURATION_MIN } from '@dog-walker/domain/forms/bookingFormValues.ts';
import type { ServiceType } from '@dog-walker/domain/model/fieldSchemas.ts';
import type { PriceListItem, Walker } from '@dog-walker/domain/model/walker.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import { eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import type { Database } from '../../database/openDatabase.ts';
import { walkers } from '../../database/tables/walker.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { readSchedule } from '../autopilot/readSchedule.ts';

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

export interface Site {
  walker: Walker;
  path: string;
}

/** What the pages that show availability are rendered from. */
export interface PageContext extends Site {
  services: Service[];
  /** The requested service, or the standard walk if that is not offered. */
  service: Service;
  schedule: Schedule;
  currentTime: EpochMs;
}

function addRate(walker: Walker, service: Omit<Service, 'ratePence' | 'extraDogRatePence'>): Service {
  const client = { walkRatePence: null, sitRatePence: null };
  return { ...service, ...resolveRate({ ...service, walker, client, overrideRatePence: null }) };
}

function buildStandardWalk(walker: Walker): Service {
  const durationMin = STANDARD_WALK_DURATION_MIN;
  return addRate(walker, {
    key: 'walk',
    name: `${formatDuration(durationMin)} walk`,
    type: 'walk',
    durationMin,
    priceListItem: null,
  });
}

function listServices(walker: Walker, items: readonly PriceListItem[]): Service[] {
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

export async function findSite(database: Database, slugText: string): Promise<Site | null> {
  const slug = bookingSlugSchema.safeParse(slugText).data;
  if (!slug) return null;
  const [walker] = await database.select().from(walkers).where(eq(walkers.bookingSlug, slug));
  return walker ? { walker, path: getBookingPagePath(slug) } : null;
}

export async function readPageContext(
  { database, clock }: ServerDependencies,
  site: Site,
  serviceKey: string,
): Promise<PageContext> {
  const { walker } = site;
  const currentTime = clock.getTime();
  const { startDate, endDate } = getBookableRange(currentTime);
  const { bookings, timeOff, sourceRows } = await readSchedule(database, walker.id, {
    startDate,
    endDate: serviceKey === 'sit' ? addDays(endDate, MAX_REQUEST_NIGHT_COUNT) : endDate,
  });
  const services = listServices(walker, sourceRows.priceListItems);
  const service = services.find(({ key }) => key === serviceKey) ?? buildStandardWalk(walker);
  return { ...site, services, service, schedule: { walker, bookings, timeOff }, currentTime };
}
