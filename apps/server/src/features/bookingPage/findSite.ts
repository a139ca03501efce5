import { bookingSlugSchema, getBookingPagePath } from '@dog-walker/domain/api/bookingSlug.ts';
import type { Walker } from '@dog-walker/domain/model/walker.ts';
import { eq } from 'drizzle-orm';
import type { Database } from '../../database/openDatabase.ts';
import { walkers } from '../../database/tables/walker.ts';

export interface Site {
  walker: Walker;
  path: string;
}

export async function findSite(database: Database, slugText: string): Promise<Site | null> {
  const slug = bookingSlugSchema.safeParse(slugText).data;
  if (!slug) return null;
  const [walker] = await database.select().from(walkers).where(eq(walkers.bookingSlug, slug));
  return walker ? { walker, path: getBookingPagePath(slug) } : null;
}
