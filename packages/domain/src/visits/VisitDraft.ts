import { difference, union } from 'es-toolkit';
import { z } from 'zod';
import { dogIdsSchema, idSchema, instantSchema } from '../model/fieldSchemas.ts';
import { bookingSchema } from '../model/schedule.ts';
import { dogNoteSchema } from '../model/visit.ts';
import type { Interval } from '../time/londonTime.ts';

export const dogNoteFieldsSchema = dogNoteSchema.pick({
  text: true,
  hasUrinated: true,
  hasDefecated: true,
  wasGivenWater: true,
  wasFed: true,
});

/**
 * One client's visit before it is saved. The walker's input is kept apart from `plan`, so that a booking that is
 * edited in the meantime still applies.
 */
export const visitDraftSchema = z.object({
  visitId: idSchema,
  clientId: idSchema,
  bookingKey: bookingSchema.pick({ id: true, seriesId: true, occurrenceDate: true }).nullable(),
  /** A copy of the booking's values, so that the visit can be saved even if the booking is removed. */
  plan: bookingSchema.pick({
    type: true,
    dogIds: true,
    start: true,
    end: true,
    ratePence: true,
    priceListItemId: true,
  }),
  /** Null while the times are those of `plan`. */
  actualInterval: z.object({ start: instantSchema, end: instantSchema }).nullable(),
  addedDogIds: dogIdsSchema,
  absentDogIds: dogIdsSchema,
  notesByDogId: z.record(idSchema, dogNoteFieldsSchema),
  photoIds: z.array(idSchema),
  /** The visit's photos when the draft was opened. Saving writes only their difference from `photoIds`. */
  savedPhotoIds: z.array(idSchema),
  /** The photos of the group that have no recipient yet. Every draft of the group lists them. */
  unassignedPhotoIds: z.array(idSchema),
});

export type VisitDraft = z.infer<typeof visitDraftSchema>;
export type DogNoteFields = z.infer<typeof dogNoteFieldsSchema>;

export const emptyDogNote: DogNoteFields = {
  text: '',
  hasUrinated: false,
  hasDefecated: false,
  wasGivenWater: false,
  wasFed: false,
};

type RequiredField = 'visitId' | 'clientId' | 'plan';

/** Parsing removes the other fields of a row that is passed as `plan`, as `bookingKey` or as a note. */
export function buildVisitDraft(fields: Pick<VisitDraft, RequiredField> & Partial<VisitDraft>): VisitDraft {
  return visitDraftSchema.parse({
    bookingKey: null,
    actualInterval: null,
    addedDogIds: [],
    absentDogIds: [],
    notesByDogId: {},
    photoIds: [],
    savedPhotoIds: [],
    unassignedPhotoIds: [],
    ...fields,
  });
}

/** Absent dogs included. The first dog that is present pays the full rate. */
export function listDraftDogIds(draft: VisitDraft): string[] {
  return union(draft.plan.dogIds, draft.addedDogIds);
}

export function listPresentDogIds(draft: VisitDraft): string[] {
  return difference(listDraftDogIds(draft), draft.absentDogIds);
}

export function hasPresentDogs(draft: VisitDraft): boolean {
  return listPresentDogIds(draft).length > 0;
}

export function getDogNote(draft: VisitDraft, dogId: string): DogNoteFields {
  return draft.notesByDogId[dogId] ?? emptyDogNote;
}

export function getDraftInterval({ actualInterval, plan }: VisitDraft): Interval {
  return actualInterval ?? { start: plan.start, end: plan.end };
}

/** From the earliest start to the latest end of `drafts`, which must not be empty. */
export function getGroupInterval(drafts: readonly VisitDraft[]): Interval {
  const intervals = drafts.map(getDraftInterval);
  return {
    start: Math.min(...intervals.map((interval) => interval.start)),
    end: Math.max(...intervals.map((interval) => interval.end)),
  };
}
