import type { Invoice } from '../model/billing.ts';
import { countDaysBetween, type IsoDate } from '../time/calendarDate.ts';
import { DAY_MS } from '../time/durations.ts';
import { getLondonDate, getLondonTime, type EpochMs } from '../time/londonTime.ts';

const STAGE_OVERDUE_DAYS = [1, 7, 14];
const WINDOW_START_TIME = '09:00';
const WINDOW_END_TIME = '18:00';

function countStagesReached(dueDate: IsoDate, time: EpochMs): number {
  const overdueDays = countDaysBetween(dueDate, getLondonDate(time));
  return STAGE_OVERDUE_DAYS.filter((stageDays) => overdueDays >= stageDays).length;
}

export function isInReminderWindow(time: EpochMs): boolean {
  const timeOfDay = getLondonTime(time);
  return WINDOW_START_TIME <= timeOfDay && timeOfDay < WINDOW_END_TIME;
}

/** Whether an unpaid invoice has reached a stage that has had no reminder, at least 24 hours after its last message. */
export function isReminderDue(
  { dueDate, sentAt, lastReminderAt }: Pick<Invoice, 'dueDate' | 'sentAt' | 'lastReminderAt'>,
  currentTime: EpochMs,
): boolean {
  if (sentAt === null || !isInReminderWindow(currentTime)) return false;
  if (currentTime - Math.max(sentAt, lastReminderAt ?? 0) < DAY_MS) return false;
  const remindedStageCount = lastReminderAt === null ? 0 : countStagesReached(dueDate, lastReminderAt);
  return countStagesReached(dueDate, currentTime) > remindedStageCount;
}
