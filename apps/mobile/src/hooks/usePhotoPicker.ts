import { storeDraftPhoto } from '../data/photos/photoCommands.ts';
import type { PhotoSource } from '../services/PhotoPicker.ts';
import { useRuntime, useServices } from './AppContext.ts';
import { usePermissionToast } from './usePermissionToast.ts';

/** Returns a function that resolves to the ids of the picked photos, stored as drafts. */
export function usePhotoPicker(): (source: PhotoSource, maxCount: number) => Promise<string[]> {
  const runtime = useRuntime();
  const { photoPicker } = useServices();
  const showPermissionToast = usePermissionToast();

  return async (source, maxCount) => {
    const photos = await photoPicker.pickPhotos(source, maxCount);
    if (photos !== 'denied') return Promise.all(photos.map((photo) => storeDraftPhoto(runtime, photo)));
    showPermissionToast('Allow the camera in your phone’s settings to take a photo.');
    return [];
  };
}
