import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { usePhotoUri } from '../hooks/usePhotoUri.ts';
import { layout } from '../theme/layout.ts';

interface Props {
  photoId: string;
  /** Shown until the file has been downloaded. */
  fallback: ReactNode;
}

/** Fills its parent. */
export function PhotoImage({ photoId, fallback }: Props): ReactNode {
  const uri = usePhotoUri(photoId);
  // No disk cache: a second copy of the file would outlive the photo's deletion.
  return uri ? <Image source={{ uri }} recyclingKey={photoId} cachePolicy="memory" style={layout.fill} /> : fallback;
}
