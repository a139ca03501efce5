import { getBookableRange, listFreeTimes } from '@dog-walker/domain/availability/freeSlots.ts';
import { listDates, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { TimeOfDay } from '@dog-walker/domain/time/londonTime.ts';
import type { PageContext } from './readPageContext.ts';

export interface WalkDay {
  date: IsoDate;
  freeTimes: TimeOfDay[];
}

/** Each bookable date, with the times at which the service is free for `dogCount` dogs. */
export function listWalkDays({ schedule, service, currentTime }: PageContext, dogCount: number): WalkDay[] {
  return listDates(getBookableRange(currentTime)).map((date) => ({
    date,
    freeTimes: listFreeTimes(schedule, { ...service, dogCount }, date, currentTime),
  }));
}
