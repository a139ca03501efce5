import { applyLoggedRates } from '@dog-walker/domain/billing/applyLoggedRates.ts';
import { calculateCharges, type Charge } from '@dog-walker/domain/billing/calculateCharges.ts';
import type { RateInput } from '@dog-walker/domain/billing/resolveRate.ts';
import type { Client, Dog } from '@dog-walker/domain/model/client.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import type { PriceListItem } from '@dog-walker/domain/model/walker.ts';
import { getDraftInterval, listDraftDogIds, type VisitDraft } from '@dog-walker/domain/visits/VisitDraft.ts';
import { and, isNull } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { isOneOf } from '../../database/conditions.ts';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';
import { ledgerEntries } from '../../database/tables/billing.ts';
import { getWalker } from '../walker/walkerQueries.ts';

/** A draft joined to its client and dogs. */
export interface Household {
  draft: VisitDraft;
  client: Client;
  /** Absent dogs included. */
  dogs: Dog[];
}

export interface PricedHousehold extends Household {
  priceListItem: PriceListItem | null;
  rateInput: RateInput;
  /** The Visit row of the draft, if it has been saved before. */
  savedVisit: Visit | null;
}

/** Deleted clients and dogs are joined too, so that a walk can be saved whatever changed while it ran. */
export async function readHouseholds(reader: Reader, drafts: readonly VisitDraft[]): Promise<Household[]> {
  const clientsById = await readRowsById(
    reader,
    'client',
    drafts.map((draft) => draft.clientId),
  );
  const dogsById = await readRowsById(reader, 'dog', drafts.flatMap(listDraftDogIds));
  return drafts.flatMap((draft) => {
    const client = clientsById.get(draft.clientId);
    const dogs = compact(listDraftDogIds(draft).map((dogId) => dogsById.get(dogId)));
    return client ? [{ draft, client, dogs }] : [];
  });
}

/** A visit that has been saved keeps the rates of its ledger entries. Any other has the current rates. */
export async function readPricedHouseholds(reader: Reader, drafts: readonly VisitDraft[]): Promise<PricedHousehold[]> {
  const visitIds = drafts.map((draft) => draft.visitId);
  const walker = await getWalker(reader);
  const itemsById = await readRowsById(
    reader,
    'priceListItem',
    compact(drafts.map(({ plan }) => plan.priceListItemId)),
  );
  const visitsById = await readRowsById(reader, 'visit', visitIds);
  const allEntries = await reader
    .select()
    .from(ledgerEntries)
    .where(and(isOneOf(ledgerEntries.visitId, visitIds), isNull(ledgerEntries.deletedAt)));

  return (await readHouseholds(reader, drafts)).map((household) => {
    const { visitId, plan } = household.draft;
    const priceListItem = itemsById.get(plan.priceListItemId ?? '') ?? null;
    const rateInput = {
      type: plan.type,
      overrideRatePence: plan.ratePence,
      priceListItem,
      client: household.client,
      walker,
    };
    const savedVisit = visitsById.get(visitId);
    if (savedVisit?.deletedAt !== null) return { ...household, priceListItem, rateInput, savedVisit: null };

    const entries = allEntries.filter((entry) => entry.visitId === visitId);
    const loggedRateInput = applyLoggedRates(rateInput, { dogCount: savedVisit.dogIds.length, entries });
    return { ...household, priceListItem, rateInput: loggedRateInput, savedVisit };
  });
}

export function listPresentDogs({ draft, dogs }: Household): Dog[] {
  return dogs.filter((dog) => !draft.absentDogIds.includes(dog.id));
}

export function calculateHouseholdCharges(household: PricedHousehold): Charge[] {
  return calculateCharges({
    ...household.rateInput,
    ...getDraftInterval(household.draft),
    dogs: listPresentDogs(household),
  });
}
