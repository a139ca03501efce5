export type PhotoSource = 'camera' | 'library';

/** A JPEG without metadata, no larger than `MAX_PHOTO_EDGE_PX`. */
export interface PickedPhoto {
  bytes: Uint8Array;
  widthPx: number;
  heightPx: number;
}

export interface PhotoPicker {
  /** Resolves to an empty array when the walker cancels. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[] | 'denied'>;
  /** Returns, once, the photos of a `pickPhotos` call that the system interrupted. No picker may be open. */
  recoverPhotos(): Promise<PickedPhoto[]>;
}
