import { sumAmountsPence } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { PLANNING_HORIZON_DAYS } from '@dog-walker/domain/schedule/bookingPlan.ts';
import { addDays, type IsoDate } from '@dog-walker/domain/time/calendarDate.ts';
import type { Reader } from '../../database/Database.ts';
import type { BookingDetails } from '../bookings/bookingDetails.ts';
import { listScheduledBookings } from '../bookings/bookingQueries.ts';
import { getBalancesPence } from '../ledger/balances.ts';
import { listUninvoicedEntries } from '../ledger/uninvoicedEntries.ts';
import { listClientVisits } from '../visits/visitQueries.ts';
import { getWalker } from '../walker/walkerQueries.ts';
import { findClientProfile, type ClientProfile } from './clientQueries.ts';

export interface ClientDetail {
  client: ClientProfile;
  walker: Walker;
  balancePence: number;
  uninvoicedPence: number;
  nextBookings: BookingDetails[];
  recentVisits: Visit[];
}

const NEXT_BOOKING_COUNT = 3;
const RECENT_VISIT_COUNT = 5;

export async function findClientDetail(
  reader: Reader,
  clientId: string,
  currentDate: IsoDate,
): Promise<ClientDetail | null> {
  const client = await findClientProfile(reader, clientId);
  if (!client) return null;
  const dateRange = { startDate: currentDate, endDate: addDays(currentDate, PLANNING_HORIZON_DAYS) };
  return {
    client,
    walker: await getWalker(reader),
    balancePence: (await getBalancesPence(reader, clientId)).get(clientId) ?? 0,
    uninvoicedPence: sumAmountsPence(await listUninvoicedEntries(reader, clientId)),
    nextBookings: (await listScheduledBookings(reader, dateRange, clientId)).slice(0, NEXT_BOOKING_COUNT),
    recentVisits: await listClientVisits(reader, clientId, RECENT_VISIT_COUNT),
  };
}
