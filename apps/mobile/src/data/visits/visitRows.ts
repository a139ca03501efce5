import type { Visit } from '@dog-walker/domain/model/visit.ts';
import { formatDate } from '@dog-walker/domain/time/formatDate.ts';
import { getLondonDate } from '@dog-walker/domain/time/londonTime.ts';
import { getDraftInterval, listPresentDogIds, type VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { formatDogNames } from '../bookings/describeBooking.ts';
import type { ChargeSet } from '../ledger/replaceCharges.ts';
import { calculateHouseholdCharges, listPresentDogs, type Household, type PricedHousehold } from './households.ts';

/** The fields of a Visit that the Visit log edits. */
export function getEditableFields(draft: VisitDraft): Pick<Visit, 'dogIds' | 'start' | 'end'> {
  return { dogIds: listPresentDogIds(draft), ...getDraftInterval(draft) };
}

/** "Biscuit & Pepper, Wed 13 Jan". */
export function describeHouseholdVisit(household: Household): string {
  const date = getLondonDate(getDraftInterval(household.draft).start);
  return `${formatDogNames(listPresentDogs(household))}, ${formatDate(date, 'weekdayDayMonth')}`;
}

export function buildVisitChargeSet(household: PricedHousehold, bookingId: string | null): ChargeSet {
  const { visitId, clientId, plan } = household.draft;
  const serviceDate = getLondonDate(getDraftInterval(household.draft).start);
  const charges = calculateHouseholdCharges(household);
  return { clientId, bookingId, visitId, serviceType: plan.type, serviceDate, charges };
}
