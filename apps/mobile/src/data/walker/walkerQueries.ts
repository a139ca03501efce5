import type { PriceListItem, Walker } from '@dog-walker/domain/model/walker.ts';
import { desc, isNull } from 'drizzle-orm';
import type { Reader } from '../../database/Database.ts';
import { priceListItems, walkers } from '../../database/tables/walker.ts';

/** Null before the first download. */
export async function findWalker(reader: Reader): Promise<Walker | null> {
  const [walker] = await reader.select().from(walkers);
  return walker ?? null;
}

export async function getWalker(reader: Reader): Promise<Walker> {
  const walker = await findWalker(reader);
  if (!walker) throw new Error('walkers has no row: the first download has not completed');
  return walker;
}

export function listPriceListItems(reader: Reader): Promise<PriceListItem[]> {
  return reader
    .select()
    .from(priceListItems)
    .where(isNull(priceListItems.deletedAt))
    .orderBy(desc(priceListItems.isTracked), priceListItems.durationMin, priceListItems.name);
}
