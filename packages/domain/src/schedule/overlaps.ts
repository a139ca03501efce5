import { sortBy, sumBy } from 'es-toolkit';
import type { Interval } from '../time/londonTime.ts';

interface Cluster<Item> extends Interval {
  items: Item[];
}

export function hasOverlap(left: Interval, right: Interval): boolean {
  return left.start < right.end && right.start < left.end;
}

/** The largest number of dogs that `walks` have out at one moment of `interval`. */
export function countPeakDogs(
  walks: readonly (Interval & { dogIds: readonly string[] })[],
  interval: Interval,
): number {
  const overlappingWalks = walks.filter((walk) => hasOverlap(walk, interval));
  const dogCounts = overlappingWalks.map(({ start }) => {
    const instant = Math.max(start, interval.start);
    return sumBy(overlappingWalks, (walk) => (walk.start <= instant && instant < walk.end ? walk.dogIds.length : 0));
  });
  return Math.max(0, ...dogCounts);
}

/** Partitions `items` into runs in which each item overlaps an earlier one. */
export function listOverlapClusters<Item extends Interval>(items: readonly Item[]): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of sortBy(items, ['start'])) {
    const cluster = clusters.at(-1);
    if (cluster && item.start < cluster.end) {
      cluster.items.push(item);
      cluster.end = Math.max(cluster.end, item.end);
    } else {
      clusters.push({ start: item.start, end: item.end, items: [item] });
    }
  }
  return clusters;
}

/** Distributes `items`, which are ordered by start, over the fewest columns without an overlap. */
export function assignColumns<Item extends Interval>(items: readonly Item[]): Item[][] {
  const columns: Item[][] = [];
  for (const item of items) {
    const freeColumn = columns.find((column) => column.every((other) => !hasOverlap(other, item)));
    if (freeColumn) freeColumn.push(item);
    else columns.push([item]);
  }
  return columns;
}
