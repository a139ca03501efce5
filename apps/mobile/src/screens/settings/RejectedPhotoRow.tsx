import type { ReactNode } from 'react';
import { PhotoTile } from '../../components/visits/PhotoTile.tsx';
import {
  discardRejectedPhoto,
  retryRejectedPhoto,
  type RejectedPhoto,
} from '../../data/unsyncedChanges/rejectedPhotos.ts';
import type { PhotoRejectionCode } from '../../database/tables/photoFiles.ts';
import { useOverlays, useRuntime } from '../../hooks/AppContext.ts';
import { RejectionRow } from './RejectionRow.tsx';

const reasonsByCode: Record<PhotoRejectionCode, string> = {
  not_found: 'Its details aren’t in your backup. Trying again sends them too.',
  invalid_request: 'Our server couldn’t read this picture.',
  payload_too_large: 'This picture is too large for our server.',
  file_missing: 'The picture is no longer on this phone.',
};

export function RejectedPhotoRow({ photo }: { photo: RejectedPhoto }): ReactNode {
  const runtime = useRuntime();
  const { requestConfirmation } = useOverlays();

  async function discardPhoto(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this photo?',
      message: 'It will be removed from this phone, and from its visit or dog, for good.',
      confirmLabel: 'Discard photo',
    });
    if (isConfirmed) await runtime.runCommand(discardRejectedPhoto, photo.id);
  }

  return (
    <RejectionRow
      title={photo.description}
      reason={photo.rejectionCode && reasonsByCode[photo.rejectionCode]}
      leading={<PhotoTile photoId={photo.id} size={{ width: 56, height: 56 }} />}
      onRetry={() => retryRejectedPhoto(runtime, photo)}
      onDiscard={discardPhoto}
    />
  );
}
