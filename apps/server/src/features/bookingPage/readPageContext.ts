import type { Schedule } from '@dog-walker/domain/availability/findSlotConflict.ts';
import { getBookableRange, MAX_REQUEST_NIGHT_COUNT } from '@dog-walker/domain/availability/freeSlots.ts';
import { addDays } from '@dog-walker/domain/time/calendarDate.ts';
import type { EpochMs } from '@dog-walker/domain/time/londonTime.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { readSchedule } from '../autopilot/readSchedule.ts';
import type { Site } from './findSite.ts';
import { buildStandardWalk, listServices, type Service } from './listServices.ts';

/** What the pages that show availability are rendered from. */
export interface PageContext extends Site {
  services: Service[];
  /** The requested service, or the standard walk if that is not offered. */
  service: Service;
  schedule: Schedule;
  currentTime: EpochMs;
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
