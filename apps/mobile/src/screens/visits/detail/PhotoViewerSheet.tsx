import type { ReactNode } from 'react';
import { Sheet } from '../../../components/Sheet.tsx';
import { PhotoTile } from '../../../components/visits/PhotoTile.tsx';
import { findRow } from '../../../database/readRows.ts';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.ts';

/** Shows a saved photo uncropped. */
export function PhotoViewerSheet({ photoId, onDismiss }: { photoId: string; onDismiss: () => void }): ReactNode {
  const photo = useDatabaseQuery(findRow<'photo'>, 'photo', photoId).data;
  return (
    <Sheet title="Photo" onDismiss={onDismiss}>
      <PhotoTile photoId={photoId} size={{ aspectRatio: photo ? photo.widthPx / photo.heightPx : 1 }} />
    </Sheet>
  );
}
