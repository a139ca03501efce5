import { groupBy, sortBy } from 'es-toolkit';
import type { Walker } from '../model/walker.ts';
import { listShortWeekdayNames } from '../schedule/describeSchedule.ts';
import { joinNames } from '../text.ts';

function describeWeekdays(weekdays: readonly number[]): string {
  const names = listShortWeekdayNames(weekdays);
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) === weekdays.length - 1;
  return isConsecutive && names.length > 2 ? [names[0], names.at(-1)].join('–') : joinNames(names);
}

/** "Mon–Fri 09:00–17:00 · Sat 09:00–12:00". */
export function describeWorkingHours(workingHours: Walker['workingHours']): string {
  if (workingHours.length === 0) return 'No working days';
  const daysByHours = groupBy(sortBy(workingHours, ['weekday']), (day) => `${day.startTime}–${day.endTime}`);
  return Object.entries(daysByHours)
    .map(([hours, days]) => `${describeWeekdays(days.map((day) => day.weekday))} ${hours}`)
    .join(' · ');
}
