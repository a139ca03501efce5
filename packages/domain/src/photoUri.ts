const PHOTO_SCHEME = 'photo:';

/** The value of `Dog.photoUri` for a Photo row. */
export function formatPhotoUri(photoId: string | null): string | null {
  return photoId && PHOTO_SCHEME + photoId;
}

export function parsePhotoId(photoUri: string | null): string | null {
  return photoUri && photoUri.slice(PHOTO_SCHEME.length);
}
