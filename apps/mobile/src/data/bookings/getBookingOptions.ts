import type { PriceListItem, Walker } from '@dog-walker/domain/model/walker.ts';
import type { Reader } from '../../database/Database.ts';
import { listClients, type ClientWithDogs } from '../clients/clientQueries.ts';
import { getWalker, listPriceListItems } from '../walker/walkerQueries.ts';

/** What a new booking or an unbooked visit can be made from. */
export interface BookingOptions {
  walker: Walker;
  clients: ClientWithDogs[];
  priceListItems: PriceListItem[];
}

export async function getBookingOptions(reader: Reader): Promise<BookingOptions> {
  return {
    walker: await getWalker(reader),
    clients: await listClients(reader),
    priceListItems: await listPriceListItems(reader),
  };
}
