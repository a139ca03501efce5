import { deriveDogNoteId } from '@dog-walker/domain/ids.ts';
import type { Dog } from '@dog-walker/domain/model/client.ts';
import type { Visit } from '@dog-walker/domain/model/visit.ts';
import { parsePhotoId } from '@dog-walker/domain/photoUri.ts';
import { decodeRoutePoints } from '@dog-walker/domain/route/routeEncoding.ts';
import type { RoutePoint } from '@dog-walker/domain/route/RoutePoint.ts';
import { emptyDogNote, type DogNoteFields } from '@dog-walker/domain/visits/VisitDraft.ts';
import { and, eq, inArray, isNull, type Column, type SQL } from 'drizzle-orm';
import { compact, difference, filterAsync, intersection } from 'es-toolkit';
import type { Database } from '../../database/openDatabase.ts';
import { dogs } from '../../database/tables/client.ts';
import { dogNotes, photos, routes, visitPhotos, visits } from '../../database/tables/visit.ts';
import { priceListItems, walkers } from '../../database/tables/walker.ts';
import type { ServerDependencies } from '../../ServerDependencies.ts';
import { hasPhotoFile } from '../photos/photoFiles.ts';

type ReportDog = Pick<Dog, 'id' | 'name' | 'photoUri'>;

export interface SharedVisit {
  visit: Visit & { walkerId: string };
  dogs: ReportDog[];
  photoIds: string[];
}

/** Of one visit, so it has nothing of the other clients in a group. */
export interface Report {
  visit: Visit;
  businessName: string;
  priceListItem: { isTracked: boolean } | null;
  dogs: (Omit<ReportDog, 'photoUri'> & { photoId: string | null; note: DogNoteFields })[];
  points: RoutePoint[];
  /** The visit's photos whose files have been uploaded. */
  photoIds: string[];
  /** The number of the visit's other photos. */
  pendingPhotoCount: number;
}

async function listVisitPhotoIds(database: Database, { walkerId, id }: SharedVisit['visit']): Promise<string[]> {
  const links = await database
    .select({ photoId: visitPhotos.photoId })
    .from(visitPhotos)
    .innerJoin(photos, and(eq(photos.walkerId, walkerId), eq(photos.id, visitPhotos.photoId), isNull(photos.deletedAt)))
    .where(and(eq(visitPhotos.walkerId, walkerId), eq(visitPhotos.visitId, id), isNull(visitPhotos.deletedAt)))
    .orderBy(visitPhotos.updatedAt, visitPhotos.sortIndex);
  return links.map((link) => link.photoId);
}

/** Null when the token is unknown or withdrawn, or its visit has been deleted. */
export async function findSharedVisit(database: Database, reportToken: string): Promise<SharedVisit | null> {
  const [visit] = await database
    .select()
    .from(visits)
    .where(and(eq(visits.reportToken, reportToken), isNull(visits.deletedAt)));
  if (!visit) return null;
  const dogRows = await database
    .select({ id: dogs.id, name: dogs.name, photoUri: dogs.photoUri })
    .from(dogs)
    .where(and(eq(dogs.walkerId, visit.walkerId), eq(dogs.clientId, visit.clientId), inArray(dogs.id, visit.dogIds)));
  return {
    visit,
    dogs: compact(visit.dogIds.map((dogId) => dogRows.find((dog) => dog.id === dogId))),
    photoIds: await listVisitPhotoIds(database, visit),
  };
}

/** The only photos that the visit's token gives access to. */
export function listSharedPhotoIds({ photoIds, dogs: visitDogs }: SharedVisit): string[] {
  return [...photoIds, ...compact(visitDogs.map((dog) => parsePhotoId(dog.photoUri)))];
}

export async function findReport(dependencies: ServerDependencies, reportToken: string): Promise<Report | null> {
  const { database } = dependencies;
  const sharedVisit = await findSharedVisit(database, reportToken);
  if (!sharedVisit) return null;

  const { visit } = sharedVisit;
  const matchIds = (table: Record<'walkerId' | 'id', Column>, ids: (string | null)[]): SQL | undefined =>
    and(eq(table.walkerId, visit.walkerId), inArray(table.id, compact(ids)));
  const noteIds = visit.dogIds.map((dogId) => deriveDogNoteId(visit.id, dogId));
  const [[walker], [priceListItem = null], [route], notes, uploadedPhotoIds] = await Promise.all([
    database
      .select({ businessName: walkers.businessName })
      .from(walkers)
      .where(matchIds(walkers, [visit.walkerId])),
    database
      .select({ isTracked: priceListItems.isTracked })
      .from(priceListItems)
      .where(matchIds(priceListItems, [visit.priceListItemId])),
    database
      .select()
      .from(routes)
      .where(and(matchIds(routes, [visit.routeId]), isNull(routes.deletedAt))),
    database
      .select()
      .from(dogNotes)
      .where(and(matchIds(dogNotes, noteIds), isNull(dogNotes.deletedAt))),
    filterAsync(listSharedPhotoIds(sharedVisit), (photoId) => hasPhotoFile(dependencies, visit.walkerId, photoId)),
  ]);
  return {
    visit,
    businessName: walker?.businessName ?? '',
    priceListItem,
    dogs: sharedVisit.dogs.map(({ id, name, photoUri }) => ({
      id,
      name,
      photoId: uploadedPhotoIds.find((photoId) => photoId === parsePhotoId(photoUri)) ?? null,
      note: notes.find((note) => note.dogId === id) ?? emptyDogNote,
    })),
    points: route ? decodeRoutePoints(route.encodedPoints) : [],
    photoIds: intersection(sharedVisit.photoIds, uploadedPhotoIds),
    pendingPhotoCount: difference(sharedVisit.photoIds, uploadedPhotoIds).length,
  };
}
