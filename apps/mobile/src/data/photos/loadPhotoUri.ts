import { downloadPhoto, getPhotoFileName } from '../../sync/photoTransfer.ts';
import type { AppRuntime } from '../createAppRuntime.ts';

/** The URI of the local file, which is downloaded first if this device lacks it. Throws if the download fails. */
export async function loadPhotoUri(runtime: AppRuntime, photoId: string): Promise<string | null> {
  const { fileStore } = runtime.services;
  const localUri = await fileStore.findFileUri(getPhotoFileName(photoId));
  if (localUri) return localUri;
  await downloadPhoto(runtime, photoId);
  return fileStore.findFileUri(getPhotoFileName(photoId));
}
