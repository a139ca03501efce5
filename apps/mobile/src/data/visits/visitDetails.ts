import type { Client, Dog } from '@dog-walker/domain/model/client.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import type { PriceListItem } from '@dog-walker/domain/model/walker.ts';
import { compact, sortBy } from 'es-toolkit';
import type { Reader } from '../../database/Database.ts';
import { readRowsById } from '../../database/readRows.ts';

export interface VisitDetails extends Visit {
  client: Client;
  dogs: Dog[];
  priceListItem: PriceListItem | null;
}

/** Joins `visits` to their related rows, deleted ones included. Ordered by start, then by client. */
export async function addVisitDetails(reader: Reader, visits: readonly Visit[]): Promise<VisitDetails[]> {
  const clientsById = await readRowsById(
    reader,
    'client',
    visits.map((visit) => visit.clientId),
  );
  const dogsById = await readRowsById(
    reader,
    'dog',
    visits.flatMap((visit) => visit.dogIds),
  );
  const itemsById = await readRowsById(reader, 'priceListItem', compact(visits.map((visit) => visit.priceListItemId)));
  const details = visits.flatMap((visit) => {
    const client = clientsById.get(visit.clientId);
    const dogs = compact(visit.dogIds.map((dogId) => dogsById.get(dogId)));
    const priceListItem = itemsById.get(visit.priceListItemId ?? '') ?? null;
    return client ? [{ ...visit, client, dogs, priceListItem }] : [];
  });
  return sortBy(details, ['start', (visit) => visit.client.name]);
}
