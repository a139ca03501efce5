const METRES_PER_MILE = 1609.344;

export function convertToMiles(distanceM: number): number {
  return distanceM / METRES_PER_MILE;
}

export function formatMiles(distanceM: number): string {
  return `${convertToMiles(distanceM).toFixed(1)} mi`;
}
