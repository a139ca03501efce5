import { z } from 'zod';
import { MAX_DURATION_MIN, MAX_SIT_NIGHT_COUNT, MAX_VISIT_PHOTO_COUNT } from '../limits.ts';
import { countNights } from '../schedule/countNights.ts';
import { getDurationMin } from '../time/londonTime.ts';
import { listAddedPhotoIds, listDraftPhotoIds, listRecipientIds } from '../visits/draftPhotos.ts';
import { getDraftInterval, hasPresentDogs, visitDraftSchema, type VisitDraft } from '../visits/VisitDraft.ts';

function findIntervalError(draft: VisitDraft): string | null {
  const interval = getDraftInterval(draft);
  if (interval.end <= interval.start) return 'The end must be after the start';
  if (draft.plan.type === 'sit') {
    return countNights(interval) > MAX_SIT_NIGHT_COUNT ? `A sit can be up to ${MAX_SIT_NIGHT_COUNT} nights` : null;
  }
  return getDurationMin(interval) > MAX_DURATION_MIN ? `A visit can be up to ${MAX_DURATION_MIN / 60} hours` : null;
}

/** The photos of two devices can exceed the limit together. Such a visit keeps them all, and takes no more. */
function isWithinPhotoLimit(draft: VisitDraft): boolean {
  return draft.photoIds.length <= MAX_VISIT_PHOTO_COUNT || listAddedPhotoIds(draft).length === 0;
}

/** Saving would lose a photo without a recipient. */
function hasRecipientForEachPhoto(drafts: readonly VisitDraft[]): boolean {
  return listDraftPhotoIds(drafts).every((photoId) => listRecipientIds(drafts, photoId).length > 0);
}

const validDraftSchema = visitDraftSchema
  .superRefine((draft, context) => {
    const message = findIntervalError(draft);
    if (message) context.addIssue({ code: 'custom', path: ['actualInterval'], message });
  })
  .refine(isWithinPhotoLimit, {
    path: ['photoIds'],
    message: `A visit can have up to ${MAX_VISIT_PHOTO_COUNT} photos`,
  });

export const visitLogFormSchema = z
  .object({ drafts: z.array(validDraftSchema) })
  .refine(({ drafts }) => drafts.some(hasPresentDogs), {
    path: ['drafts', 0, 'absentDogIds'],
    message: 'Include at least one dog',
  })
  .refine(({ drafts }) => hasRecipientForEachPhoto(drafts), {
    path: ['drafts', 0, 'photoIds'],
    message: 'Choose who gets each photo, or remove it',
  });

export type VisitLogFormValues = z.input<typeof visitLogFormSchema>;
