import { STANDARD_WALK_DURATION_MIN } from '@dog-walker/domain/forms/bookingFormValues.ts';
import type { PriceListItem } from '@dog-walker/domain/model/walker.ts';
import { formatDuration } from '@dog-walker/domain/schedule/describeSchedule.ts';

interface WalkService {
  /** Null for the standard walk. */
  id: string | null;
  name: string;
  durationMin: number;
}

/** The standard walk, then `priceListItems`. */
export function listWalkServices(priceListItems: readonly PriceListItem[]): WalkService[] {
  const durationMin = STANDARD_WALK_DURATION_MIN;
  return [{ id: null, name: formatDuration(durationMin), durationMin }, ...priceListItems];
}
