import { listDraftPhotoIds, listRecipientIds } from '@dog-walker/domain/visits/draftPhotos.ts';
import { formatDogNames } from '../../../data/bookings/describeBooking.ts';
import { listPresentDogs, type Household } from '../../../data/visits/households.ts';
import type { GridPhoto } from '../PhotoGrid.tsx';

/** In a group, the caption of a photo names its recipients. */
export function listGridPhotos(households: readonly Household[]): GridPhoto[] {
  const drafts = households.map(({ draft }) => draft);
  return listDraftPhotoIds(drafts).map((photoId) => {
    const recipientIds = listRecipientIds(drafts, photoId);
    const firstRecipient = households.find(({ draft }) => draft.visitId === recipientIds[0]);
    if (!firstRecipient) return { photoId, caption: { label: 'Who gets it?', tone: 'warning' } };
    if (households.length === 1) return { photoId };
    const recipientText =
      recipientIds.length > 1 ? `${recipientIds.length} clients` : formatDogNames(listPresentDogs(firstRecipient));
    return { photoId, caption: { label: `For ${recipientText}`, tone: 'primary' } };
  });
}
