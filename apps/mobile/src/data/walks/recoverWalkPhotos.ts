import type { PhotoPicker } from '../../services/PhotoPicker.ts';
import type { AppRuntime } from '../createAppRuntime.ts';
import { storeDraftPhoto } from '../photos/photoCommands.ts';
import { editWalkDrafts } from './liveWalkCommands.ts';
import { findLiveWalk } from './liveWalkQueries.ts';

/**
 * Android can end the app while the camera is open. This adds the photo to the running or unsaved walk, if there is one.
 * The photo gets no recipient, because it may have been taken for another client's dog or sit.
 */
export async function recoverWalkPhotos(runtime: AppRuntime, photoPicker: PhotoPicker): Promise<void> {
  const photos = await photoPicker.recoverPhotos();
  if (photos.length === 0 || !(await runtime.database.read(findLiveWalk))) return;
  const photoIds = await Promise.all(photos.map((photo) => storeDraftPhoto(runtime, photo)));
  await runtime.runCommand(editWalkDrafts, { type: 'assignPhotos', photoIds, visitIds: [] });
}
