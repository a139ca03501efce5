import type { Booking } from '../model/schedule.ts';
import { countNights } from '../schedule/countNights.ts';
import { formatDuration } from '../schedule/describeSchedule.ts';
import { formatCount } from '../text.ts';
import { formatDate } from '../time/formatDate.ts';
import { getDurationMin, getLondonDate, getLondonTime, type EpochMs } from '../time/londonTime.ts';

type Timing = Pick<Booking, 'type' | 'start' | 'end'>;

function formatInstant(instant: EpochMs): string {
  return `${formatDate(getLondonDate(instant), 'weekdayDayMonth')}, ${getLondonTime(instant)}`;
}

function describeLength(slot: Timing): string {
  return slot.type === 'walk' ? formatDuration(getDurationMin(slot)) : formatCount(countNights(slot), 'night');
}

/** "Tue 19 Jan, 14:00 · 60 min", or "Fri 22 Jan, 17:00 · 2 nights". */
export function summarizeSlot(slot: Timing): string {
  return `${formatInstant(slot.start)} · ${describeLength(slot)}`;
}

/** Like `summarizeSlot`, with the end of a sit: "Fri 22 Jan, 17:00 to Sun 24 Jan, 10:00 · 2 nights". */
export function describeSlot(slot: Timing): string {
  if (slot.type === 'walk') return summarizeSlot(slot);
  return `${formatInstant(slot.start)} to ${formatInstant(slot.end)} · ${describeLength(slot)}`;
}

export function getServiceName(type: Booking['type'], priceListItem: { name: string } | null): string {
  return type === 'sit' ? 'Sit' : (priceListItem?.name ?? 'Walk');
}
