import type { Interval } from '@dog-walker/domain/time/londonTime.ts';
import { clamp } from 'es-toolkit';

/** Times are minutes of the day. */
interface GridContents {
  blocks: readonly Interval[];
  /** Null unless the grid shows the current date. */
  currentMinute: number | null;
  visibleHourCount: number;
}

/**
 * The hour that the grid scrolls to. It is the hour before `currentMinute`, but hides no more of `blocks` than is needed
 * to show the last one. Without a current or later block, it is the hour of the first block.
 */
export function getFirstVisibleHour({ blocks, currentMinute, visibleHourCount }: GridContents): number {
  const previousHour = Math.floor((currentMinute ?? 0) / 60) - 1;
  if (blocks.length === 0) return Math.max(0, previousHour);

  const firstBlockHour = Math.floor(Math.min(...blocks.map((block) => block.start)) / 60);
  const lastBlockEnd = Math.max(...blocks.map((block) => block.end));
  if (currentMinute === null || currentMinute >= lastBlockEnd) return firstBlockHour;
  const hourShowingLastBlock = Math.ceil(lastBlockEnd / 60 - visibleHourCount);
  return clamp(previousHour, 0, Math.max(firstBlockHour, hourShowingLastBlock));
}
